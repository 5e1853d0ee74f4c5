import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

/** Offers a better `value` for the field above, and never puts it there unasked. */
export function Suggestion({ value, onPress }) {
  const { t } = useTranslation();
  return <Button compact variant="plain" title={t('adding.use', { value })} onPress={onPress} />;
}
