import { useTranslation } from 'react-i18next';
import { useTrust } from '../../hooks/useTrust';
import { formatDateWithWeekday } from '../../utils/wording/format';
import { Text } from '../ui/Text';

export function LastConfirmed({ spot }) {
  const { t } = useTranslation();
  const { confirmed, confirmedByAuthor, since } = useTrust(spot);
  if (!confirmed) return null;
  const key = confirmedByAuthor ? 'trust.lastConfirmedByAuthor' : 'trust.lastConfirmed';
  // The line may break after the weekday, but not inside the date.
  const date = formatDateWithWeekday(since).replace(/([^,]) /g, '$1\u00a0');
  return <Text variant="caption">{t(key, { date })}</Text>;
}
