import { useTranslation } from 'react-i18next';
import { showOnMap } from '../../stores/map/view';
import { forgetRecentDestinations } from '../../stores/trip/destination';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ResultList } from './ResultList';

const renderPlace = ({ item }) => (
  <Row icon="time-outline" title={item.label} titleLines={2} onPress={() => showOnMap(item)} />
);

export function RecentDestinations({ places }) {
  const { t } = useTranslation();
  return (
    <ResultList
      sections={[{ title: t('trip.recent'), data: places }]}
      keyExtractor={({ lat, lon, label }) => `${lat} ${lon} ${label}`}
      renderItem={renderPlace}
      ListFooterComponent={
        <Button
          compact
          variant="plain"
          title={t('trip.forgetRecent')}
          onPress={forgetRecentDestinations}
        />
      }
    />
  );
}
