import { assessTrust } from '@free-parking-map/rules';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDateWithWeekday } from '../../utils/wording/format';
import { Text } from '../ui/Text';

export function LastConfirmed({ spot }) {
  const { t } = useTranslation();
  const { confirmed, confirmedByAuthor, since } = assessTrust(spot, useNow());
  if (!confirmed) return null;
  const key = confirmedByAuthor ? 'spot.trust.lastConfirmedByAuthor' : 'spot.trust.lastConfirmed';
  // The line may break after the weekday, but not inside the date.
  const date = formatDateWithWeekday(since).replace(/([^,]) /g, '$1\u00a0');
  return <Text variant="caption">{t(key, { date })}</Text>;
}
