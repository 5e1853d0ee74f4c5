import { isConfirmation } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActivity } from '../../hooks/useActivity';
import { useCanCheck } from '../../hooks/useCanCheck';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useTrust } from '../../hooks/useTrust';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { checkSpot, undoCheck, useLastCheck } from '../../stores/trip/lastCheck';
import { sizes, space } from '../../theme';
import { formatDateTime } from '../../utils/wording/format';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { DisputeOffer } from './DisputeOffer';
import { FailureTag } from './FailureTag';

function Verdicts({ spot, disabled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const check = useOneAtATime((verdict) => checkSpot(spot, verdict));
  // A solid green button reads as a verdict, so a doubtful spot does not get one.
  const isTrusted = useTrust(spot).state === 'fresh';
  const buttonFor = (verdict) => ({
    compact: true,
    title: t(`spot.check.${verdict}`),
    disabled,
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

function DailyLimit({ nextCheckAt, lastCheck }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.limit}>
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
          style={styles.undo}
        />
      )}
    </View>
  );
}

/** Both verdicts, one tap each. After a dispute, the offer to add evidence takes their place. */
export function CheckButtons({ spot }) {
  const styles = useStyles();
  const myChecks = useActivity().checks.filter(({ spotId }) => spotId === spot.id);
  const { canCheck, nextCheckAt } = useCanCheck(spot.id);
  const lastCheck = useLastCheck(spot.id);
  const isJustDisputed = !canCheck && lastCheck && !isConfirmation(lastCheck);
  return (
    <View style={styles.block}>
      {isJustDisputed ? (
        <DisputeOffer spot={spot} />
      ) : (
        <Verdicts spot={spot} disabled={!canCheck} />
      )}
      <FailureTag items={myChecks} />
      {!canCheck && <DailyLimit nextCheckAt={nextCheckAt} lastCheck={lastCheck} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  block: { gap: space.sm },
  hollow: { backgroundColor: colors.surface },
  // As high with Undo as without, so that nothing jumps under the thumb when it goes.
  limit: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  undo: { maxWidth: '60%' },
}));
