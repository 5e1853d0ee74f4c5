import { useTranslation } from 'react-i18next';
import { openTab } from '../../stores/navigation/navigationRef';
import { EmptyState } from '../ui/EmptyState';

/** An empty list of the driver's own. `list` is 'spots', 'checks' or 'comments'. */
export function NoContributions({ list, icon }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t(`profile.${list}.empty`)}
      message={t(`profile.${list}.emptyDetail`)}
      action={{ title: t('profile.openMap'), onPress: () => openTab('Map') }}
    />
  );
}
