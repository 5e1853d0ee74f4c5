import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNextBestSpot } from '../../hooks/useBestSpots';
import { selectSpot } from '../../stores/map/view';
import { openTab } from '../../stores/navigation/navigationRef';
import { space } from '../../theme';
import { Text } from '../ui/Text';
import { BestSpotRow } from './BestSpotRow';

/** The driver comes back to the map, where the question about the new spot waits. */
function showMap() {
  selectSpot(null);
  openTab('Map');
}

/** Plan B, for when `spot` was full or not free. */
export function NextBestSpot({ spot }) {
  const { t } = useTranslation();
  const { next, from } = useNextBestSpot(spot);
  if (!next) return <Text variant="muted">{t('trip.noNextBest')}</Text>;
  return (
    <View testID="next-best" style={styles.block}>
      <Text variant="section">{t('trip.nextBest')}</Text>
      <BestSpotRow
        spotId={next.id}
        from={from}
        driveLabel="trip.navigateToNext"
        onDrive={showMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs } });
