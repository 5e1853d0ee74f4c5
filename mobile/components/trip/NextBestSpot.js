import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNextBestSpot } from '../../hooks/useBestSpots';
import { space } from '../../theme';
import { Text } from '../ui/Text';
import { BestSpotRow } from './BestSpotRow';

/** Plan B, for when `spot` was full or not free. */
export function NextBestSpot({ spot }) {
  const { t } = useTranslation();
  const { next, from } = useNextBestSpot(spot);
  if (!next) return <Text variant="muted">{t('trip.noNextBest')}</Text>;
  return (
    <View testID="next-best" style={styles.block}>
      <Text variant="section">{t('trip.nextBest')}</Text>
      <BestSpotRow spotId={next.id} from={from} driveLabel="trip.navigateToNext" />
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.xs } });
