import { formatCoordinates, isInMoscow, parseCoordinates } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { showOnMap } from '../../stores/map/view';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { ResultList } from './ResultList';

const FRACTION_OR_DEGREE = /\d\.\d|\d,\d{2}|°/;

/** `parseCoordinates`' answer, or null for what is more likely an address, such as "7 с 1". */
export function readPastedPosition(text) {
  const { position, suggestion, problem } = parseCoordinates(text);
  const isMeant = position
    ? isInMoscow(position) || FRACTION_OR_DEGREE.test(text)
    : problem === 'link' || (problem !== 'unreadable' && FRACTION_OR_DEGREE.test(text));
  return isMeant ? { position: position ?? suggestion, problem } : null;
}

/** Stands in for the address results when Search holds coordinates or a map's link. */
export function PastedPosition({ position, problem }) {
  const { t } = useTranslation();
  const isUsable = position && isInMoscow(position);
  const renderPosition = ({ item }) => (
    <Row
      icon="locate-outline"
      title={item.label}
      detail={t(`trip.${problem ?? 'pasted'}`)}
      onPress={() => showOnMap(item)}
    />
  );
  const place = isUsable && { ...position, label: formatCoordinates(position) };
  return (
    <ResultList
      sections={place ? [{ title: t('adding.coordinates.label'), data: [place] }] : []}
      renderItem={renderPosition}
      ListEmptyComponent={
        <EmptyState
          icon="locate-outline"
          title={t(position ? 'trip.outsideMoscow' : `adding.coordinates.${problem}`)}
        />
      }
    />
  );
}
