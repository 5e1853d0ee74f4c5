import { isConfirmation } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReturnQuestion } from '../../hooks/useReturnQuestion';
import { useSpot } from '../../hooks/useSpot';
import { useLastCheck } from '../../stores/trip/lastCheck';
import { endTrip, useTrip } from '../../stores/trip/trip';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CheckButtons } from './CheckButtons';

function Question({ spot }) {
  const { t } = useTranslation();
  const answer = useLastCheck(spot.id);
  if (!useReturnQuestion(spot.id)) return null;
  const title = answer
    ? t('spot.returned.saved', { verdict: t(`spot.check.${answer.verdict}`) })
    : t('spot.returned.question');
  return (
    <Card floating testID="return-card">
      <View style={styles.top}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="muted" numberOfLines={1}>
            {spot.address}
          </Text>
        </View>
        {/* After a dispute, declining the offer below closes the card. */}
        {(!answer || isConfirmation(answer)) && (
          <IconButton
            icon="close"
            label={t(answer ? 'common.close' : 'spot.returned.dismiss')}
            onPress={endTrip}
          />
        )}
      </View>
      <CheckButtons spot={spot} />
    </Card>
  );
}

/** Asks once, when the driver is back from the navigator. `onlyFor` limits it to one spot's id. */
export function ReturnCard({ onlyFor }) {
  const { spot } = useSpot(useTrip(({ trip }) => trip?.spotId));
  return spot && (!onlyFor || onlyFor === spot.id) ? <Question spot={spot} /> : null;
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
