import { useTranslation } from 'react-i18next';
import { NearestSpots } from '../components/map/NearestSpots';
import { PinLegend } from '../components/map/PinLegend';
import { Screen } from '../components/ui/Screen';

export function NearbyScreen({ route: { params } }) {
  const { t } = useTranslation();
  // The parameters may come from a link.
  const hasPlace = Math.abs(params?.lat) <= 90 && Math.abs(params?.lon) <= 180;
  return (
    <Screen title={t('map.nearby.title')} scroll={false}>
      <NearestSpots place={hasPlace ? params : undefined} header={<PinLegend />} />
    </Screen>
  );
}
