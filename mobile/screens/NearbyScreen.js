import { useTranslation } from 'react-i18next';
import { NearestSpots } from '../components/map/NearestSpots';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { useFollowDriver } from '../hooks/useMyLocation';

export function NearbyScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  useFollowDriver();
  // The parameters may come from a link.
  const hasPlace = Math.abs(params?.lat) <= 90 && Math.abs(params?.lon) <= 180;
  const legendButton = (
    <IconButton
      icon="help-circle-outline"
      label={t('map.legend.title')}
      onPress={() => navigation.navigate('Legend')}
    />
  );
  return (
    <Screen title={t('map.nearby.title')} actions={legendButton} scroll={false}>
      <NearestSpots point={hasPlace ? params : undefined} />
    </Screen>
  );
}
