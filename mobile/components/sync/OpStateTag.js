import { useTranslation } from 'react-i18next';
import { Tag } from '../ui/Tag';

const LOOKS = {
  pending: { icon: 'time-outline', tone: 'caution' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  duplicate: { icon: 'help-circle-outline', tone: 'caution' },
};

/** An op's state in words. Inside a row that can be pressed, it stands in for DeliveryTag. */
export function OpStateTag({ state }) {
  const { t } = useTranslation();
  return <Tag title={t(`sync.states.${state}`)} {...LOOKS[state]} />;
}
