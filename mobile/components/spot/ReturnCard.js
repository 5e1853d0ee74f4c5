import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanCheck } from '../../hooks/useCanCheck';
import { useNow } from '../../hooks/useNow';
import { useSpot } from '../../hooks/useSpot';
import { useLastCheck } from '../../stores/lastCheck';
import { endTrip, isTripRecent, markTripAsked, useTrip } from '../../stores/trip';
import { colors, shadows, space } from '../../theme';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CheckButtons } from './CheckButtons';

function Question({ spotId, style }) {
  const { t } = useTranslation();
  const { spot } = useSpot(spotId);
  const { canCheck } = useCanCheck(spotId);
  const isJustAnswered = useLastCheck(({ check }) => check?.spotId === spotId);
  const isShown = Boolean(spot) && (canCheck || isJustAnswered);

  useEffect(() => {
    if (isShown) markTripAsked();
  }, [isShown]);

  if (!isShown) return null;
  return (
    <Card testID="return-card" style={[styles.card, style]}>
      <View style={styles.top}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="strong">{t('spot.returned.question')}</Text>
          <Text variant="muted" numberOfLines={1}>
            {spot.address}
          </Text>
        </View>
        <IconButton icon="close" label={t('spot.returned.dismiss')} onPress={endTrip} />
      </View>
      <CheckButtons spot={spot} />
    </Card>
  );
}

/** Asks once, when the driver is back from the navigator. Otherwise it draws nothing. */
export function ReturnCard({ style }) {
  const trip = useTrip(({ trip, phase }) => (phase === 'back' ? trip : null));
  const now = useNow();
  return trip && isTripRecent(trip, now) ? <Question spotId={trip.spotId} style={style} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md, backgroundColor: colors.surface, ...shadows.floating },
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingLeft: space.xs },
});
