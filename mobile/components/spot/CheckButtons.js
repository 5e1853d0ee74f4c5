import { isConfirmation } from '@free-parking-map/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActivity } from '../../hooks/useActivity';
import { useCanCheck } from '../../hooks/useCanCheck';
import { useNow } from '../../hooks/useNow';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useReturnQuestion } from '../../hooks/useReturnQuestion';
import { useTrust } from '../../hooks/useTrust';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { checkSpot, undoLastCheck, useLastCheck } from '../../stores/trip/lastCheck';
import { noteNoRoom } from '../../stores/trip/trip';
import { sizes, space } from '../../theme';
import { formatDateTime } from '../../utils/wording/format';
import { describeNextCheck } from '../../utils/wording/problems';
import { OpStateTag } from '../sync/OpStateTag';
import { NextBestSpot } from '../trip/NextBestSpot';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { DisputeOffer } from './DisputeOffer';
import { FailureTag } from './FailureTag';

function Verdicts({ spot, canConfirm, canDispute }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const check = useOneAtATime((verdict) => checkSpot(spot, verdict));
  // A solid green button reads as a verdict, so a doubtful spot does not get one.
  const isTrusted = useTrust(spot).state === 'fresh';
  const buttonFor = (verdict) => ({
    compact: true,
    title: t(`spot.check.${verdict}`),
    disabled: !(isConfirmation({ verdict }) ? canConfirm : canDispute),
    onPress: () => check(verdict),
  });
  return (
    <ButtonRow weights={[2, 3]}>
      <Button
        {...buttonFor('free')}
        variant={isTrusted ? 'filled' : 'outline'}
        color={colors.green}
        style={!isTrusted && styles.hollow}
      />
      <Button
        {...buttonFor('paid_or_forbidden')}
        variant="outline"
        color={colors.destructive}
        style={styles.hollow}
      />
    </ButtonRow>
  );
}

function DailyLimit({ allowed, lastCheck, isPending }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const { canDispute, nextCheckAt, nextDisputeAt } = allowed;
  // It keeps its height when Undo and the tag go, so that nothing jumps under the thumb.
  const [minHeight, setMinHeight] = useState(sizes.touch);
  const nextAt = canDispute ? nextCheckAt : nextDisputeAt;
  return (
    <View
      style={[styles.limit, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      {/* At the left, away from the finger that has just disputed. */}
      {lastCheck?.canUndo && (
        <Button
          compact
          variant="outline"
          icon="arrow-undo-outline"
          title={t('spot.check.undo')}
          onPress={undoLastCheck}
          style={styles.undo}
        />
      )}
      <View style={styles.words}>
        <LiveText variant="tag">
          {canDispute ? t('spot.check.onlyDispute') : describeNextCheck(nextAt, now)}
        </LiveText>
        <View style={styles.smallPrint}>
          <Text variant="caption">{t('spot.check.nextAt', { time: formatDateTime(nextAt) })}</Text>
          {isPending && <OpStateTag state="pending" />}
        </View>
      </View>
    </View>
  );
}

/**
 * Both verdicts, one tap each, and "No room" for a driver who has just been there. After a dispute,
 * the offer to say why and the next best spot take their place.
 */
export function CheckButtons({ spot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const myChecks = useActivity().checks.filter(({ spotId }) => spotId === spot.id);
  const allowed = useCanCheck(spot.id);
  const lastCheck = useLastCheck(spot.id);
  const isAsking = useReturnQuestion(spot.id) && !lastCheck;
  const isJustDisputed = !allowed.canDispute && lastCheck && !isConfirmation(lastCheck);
  const isPending = myChecks.some(({ delivery }) => delivery?.state === 'pending');
  return (
    <View style={styles.block}>
      {!isJustDisputed && <Verdicts spot={spot} {...allowed} />}
      {isAsking && (
        <Button
          compact
          variant="outline"
          title={t('spot.returned.noRoom')}
          onPress={noteNoRoom}
          style={styles.hollow}
        />
      )}
      <FailureTag items={myChecks} />
      {!allowed.canConfirm && (
        <DailyLimit allowed={allowed} lastCheck={lastCheck} isPending={isPending} />
      )}
      {isJustDisputed && <NextBestSpot spot={spot} />}
      {isJustDisputed && <DisputeOffer spot={spot} reason={lastCheck.reason} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { gap: space.sm },
  hollow: { backgroundColor: colors.surface },
  limit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  smallPrint: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  undo: { maxWidth: '60%' },
}));
