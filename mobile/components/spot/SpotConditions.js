import { useTranslation } from 'react-i18next';
import { useStay } from '../../hooks/useStay';
import { useTheme } from '../../hooks/useTheme';
import {
  describeConditions,
  describeFreeSpell,
  describeFreeTimes,
  describeSize,
  formatDuration,
} from '../../utils/wording/conditionWords';
import { Text } from '../ui/Text';
import { Note } from './Note';

/** "free until…" would be a promise, so a spot under a warning makes none. */
function useFreeSpell(spot, trust) {
  const { parkAt } = useStay();
  return trust.dispute ? null : describeFreeSpell(spot.conditions, parkAt);
}

const joined = (...parts) => parts.filter(Boolean).join(' · ');

/** The conditions in one line, for the preview and for rows. */
export function ConditionsLine({ spot, trust }) {
  const { colors } = useTheme();
  const line = joined(describeConditions(spot.conditions), useFreeSpell(spot, trust));
  if (!line) return null;
  return (
    <Text variant="muted" color={colors.text}>
      {line}
    </Text>
  );
}

/** The same as icon rows, for Spot detail. */
export function ConditionRows({ spot, trust }) {
  const { t } = useTranslation();
  const { maxStayMinutes, barrier, size } = spot.conditions;
  const rows = {
    'time-outline': joined(describeFreeTimes(spot.conditions), useFreeSpell(spot, trust)),
    'hourglass-outline':
      maxStayMinutes && t('trust.conditions.maxStay', { stay: formatDuration(maxStayMinutes) }),
    'remove-circle-outline': barrier && t('trust.conditions.hasBarrier'),
    'car-outline': size && describeSize(size),
  };
  const said = Object.entries(rows).filter(([, words]) => words);
  if (said.length === 0) return null;
  return (
    <>
      {said.map(([icon, words]) => (
        <Note key={icon} icon={icon}>
          {words}
        </Note>
      ))}
      <Text variant="caption">{t('trust.conditions.authorsAccount')}</Text>
    </>
  );
}
