import { assessTrust, isConfirmation } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActivity } from '../../hooks/useActivity';
import { useCanCheck } from '../../hooks/useCanCheck';
import { useNow } from '../../hooks/useNow';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { checkSpot, undoCheck, useLastCheck } from '../../stores/lastCheck';
import { colors, sizes, space } from '../../theme';
import { formatDateTime } from '../../utils/format';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { DisputeOffer } from './DisputeOffer';
import { FailureTag } from './FailureTag';

/** Both verdicts, one tap each; then the daily limit, a moment to undo, and a dispute's offer. */
export function CheckButtons({ spot }) {
  const { t } = useTranslation();
  const myChecks = useActivity().checks.filter(({ spotId }) => spotId === spot.id);
  const { canCheck, nextCheckAt } = useCanCheck(spot.id);
  const lastCheck = useLastCheck(spot.id);
  const check = useOneAtATime((verdict) => checkSpot(spot, verdict));
  // A solid green button reads as a verdict, so a doubtful spot does not get one.
  const isTrusted = assessTrust(spot, useNow()).state === 'fresh';
  const buttonFor = (verdict) => ({
    compact: true,
    title: t(`spot.check.${verdict}`),
    disabled: !canCheck,
    onPress: () => check(verdict),
  });
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <Button
          {...buttonFor('free')}
          variant={isTrusted ? 'filled' : 'outline'}
          color={colors.green}
          style={[styles.confirm, !isTrusted && styles.hollow]}
        />
        <Button
          {...buttonFor('paid_or_forbidden')}
          variant="outline"
          color={colors.destructive}
          style={[styles.dispute, styles.hollow]}
        />
      </View>
      <FailureTag items={myChecks} />
      {!canCheck && (
        <View style={[styles.row, styles.limit]}>
          <View aria-live="polite" style={styles.words}>
            <Text variant="tag">{t('common.errors.check_too_soon')}</Text>
            <Text variant="caption">
              {t('spot.check.nextAt', { time: formatDateTime(nextCheckAt) })}
            </Text>
          </View>
          {lastCheck?.canUndo && (
            <Button
              compact
              variant="outline"
              icon="arrow-undo-outline"
              title={t('spot.check.undo')}
              onPress={() => undoCheck(lastCheck)}
            />
          )}
        </View>
      )}
      {!canCheck && lastCheck && !isConfirmation(lastCheck) && <DisputeOffer spot={spot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  confirm: { flex: 2 },
  dispute: { flex: 3 },
  hollow: { backgroundColor: colors.surface },
  // As high with Undo as without, so that nothing jumps under the thumb when it goes.
  limit: { minHeight: sizes.touch, alignItems: 'center' },
  words: { flex: 1 },
});
