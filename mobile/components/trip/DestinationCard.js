import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBestSpots } from '../../hooks/useBestSpots';
import { useSyncState } from '../../hooks/useSyncState';
import { clearDestination, foldDestination, useDestinations } from '../../stores/trip/destination';
import { sizes, space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BestSpotRow } from './BestSpotRow';

// The header, the chips, the buttons, the tab bar, and enough map to get one's bearings.
const TAKEN_BY_THE_REST = 480;
const HEIGHTS = { least: 190, most: 320 };

/** How high the open card may grow. Its rows scroll beyond that. */
export function useDestinationCardHeight() {
  const { height } = useWindowDimensions();
  return Math.min(HEIGHTS.most, Math.max(HEIGHTS.least, height - TAKEN_BY_THE_REST));
}

function BestSpots({ destination }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastSyncedAt } = useSyncState();
  const best = useBestSpots(destination);
  return (
    <ScrollView nestedScrollEnabled role="group" aria-label={t('trip.best')} style={styles.rows}>
      {best.map(({ id }) => (
        <BestSpotRow key={id} spotId={id} from={destination} />
      ))}
      {best.length === 0 && (
        <Text variant="muted">{t(lastSyncedAt ? 'trip.noneOffered' : 'sync.notLoaded')}</Text>
      )}
      <Button
        compact
        variant="plain"
        icon="list"
        title={t('map.spotsNearPlace')}
        onPress={() => navigation.navigate('Nearby')}
      />
    </ScrollView>
  );
}

/** Names where the driver is going, over the best spots for it. A tap on the name folds them away. */
export function DestinationCard({ destination }) {
  const { t } = useTranslation();
  const isFolded = useDestinations((state) => state.isFolded);
  return (
    <Card
      floating
      testID="place-card"
      style={[styles.card, { maxHeight: useDestinationCardHeight() }]}
    >
      <View style={styles.top}>
        <Touchable
          aria-expanded={!isFolded}
          style={styles.name}
          onPress={() => foldDestination(!isFolded)}
        >
          <Icon name="flag" size={sizes.iconSmall} />
          <Text variant="strong" numberOfLines={isFolded ? 1 : 2} style={styles.address}>
            {destination.label}
          </Text>
          <Icon name={isFolded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
        <IconButton
          icon="close"
          label={t('map.forgetPlace')}
          style={styles.close}
          onPress={clearDestination}
        />
      </View>
      {!isFolded && <BestSpots destination={destination} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, minHeight: sizes.touch, gap: 0, paddingVertical: 0 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  address: { flex: 1 },
  close: { marginRight: -space.sm },
  rows: { flexGrow: 0 },
});
