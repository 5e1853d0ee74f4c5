import { useTranslation } from 'react-i18next';
import { formatDateWithWeekday } from '../../utils/format';
import { Text } from '../ui/Text';

export function LastConfirmed({ spot: { lastConfirmedAt } }) {
  const { t } = useTranslation();
  if (!lastConfirmedAt) return null;
  return (
    <Text variant="caption">
      {t('spot.trust.lastConfirmed', { date: formatDateWithWeekday(lastConfirmedAt) })}
    </Text>
  );
}
