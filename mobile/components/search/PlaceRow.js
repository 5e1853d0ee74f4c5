import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Row';

const ICONS = {
  street: 'trail-sign-outline',
  metro: 'subway-outline',
  park: 'leaf-outline',
  mall: 'bag-handle-outline',
  station: 'train-outline',
  hospital: 'medkit-outline',
  theatre: 'ticket-outline',
  stadium: 'football-outline',
};

function describe(t, { match, missingHouse: number, isSimilar, near }) {
  const kind = t(`search.matches.${match}`, '');
  if (number) {
    const shown = match === 'street' || match === 'nearest' ? match : 'place';
    return t(`search.missingHouse.${isSimilar ? 'similar' : shown}`, { number });
  }
  return [kind, isSimilar && t('search.similar'), near].filter(Boolean).join(' · ');
}

/** A result of an address search, with what it is, and whether it is what was typed. */
export function PlaceRow({ place, onPress }) {
  const { t } = useTranslation();
  const isOther = Boolean(place.missingHouse || place.isSimilar);
  return (
    <Row
      icon={isOther ? 'help-circle-outline' : (ICONS[place.match] ?? 'location-outline')}
      title={place.address}
      detail={describe(t, place)}
      onPress={onPress}
    />
  );
}

/** Malls of one chain share a name. */
export const keyOfPlace = ({ match, address, lat, lon }) => `${match} ${address} ${lat} ${lon}`;
