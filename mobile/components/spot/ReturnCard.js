import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEndedTrip, useReturnQuestion } from '../../hooks/useReturnQuestion';
import { useSpot } from '../../hooks/useSpot';
import { useLastCheck } from '../../stores/trip/lastCheck';
import { endTrip, useTrip } from '../../stores/trip/trip';
import { space } from '../../theme';
import { NextBestSpot } from '../trip/NextBestSpot';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { CheckButtons } from './CheckButtons';

// Of the window's height. What follows a dispute is taller than that on a small phone.
const SHARE_FOR_ANSWERS = 0.45;

function Question({ spot }) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * SHARE_FOR_ANSWERS;
  const answer = useLastCheck(spot.id);
  const hadNoRoom = useEndedTrip(spot.id)?.hadNoRoom;
  if (!useReturnQuestion(spot.id) && !hadNoRoom) return null;
  let title = t(hadNoRoom ? 'spot.returned.hadNoRoom' : 'spot.returned.question');
  if (answer && !hadNoRoom) {
    title = t('spot.returned.saved', { verdict: t(`spot.check.${answer.verdict}`) });
  }
  return (
    <Card floating testID="return-card">
      <View style={styles.top}>
        <View style={styles.words}>
          <LiveText variant="strong">{title}</LiveText>
          <Text variant="muted" numberOfLines={1}>
            {spot.address}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t(answer || hadNoRoom ? 'common.close' : 'spot.returned.dismiss')}
          onPress={endTrip}
        />
      </View>
      <ScrollView nestedScrollEnabled style={{ maxHeight }} contentContainerStyle={styles.answers}>
        {hadNoRoom ? (
          <>
            <Text variant="caption">{t('spot.returned.noRoomDetail')}</Text>
            <NextBestSpot spot={spot} />
          </>
        ) : (
          <CheckButtons spot={spot} />
        )}
      </ScrollView>
    </Card>
  );
}

/** Asks when the driver is back from the navigator. `onlyFor` limits it to one spot's id. */
export function ReturnCard({ onlyFor }) {
  const { spot } = useSpot(useTrip(({ trip }) => trip?.spotId));
  return spot && (!onlyFor || onlyFor === spot.id) ? <Question spot={spot} /> : null;
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  answers: { gap: space.sm },
});
