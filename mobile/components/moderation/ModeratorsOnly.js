import { useTranslation } from 'react-i18next';
import { useSession } from '../../stores/account/session';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** A link can lead anyone to a moderator's screen. */
export function ModeratorsOnly({ title, children }) {
  const { t } = useTranslation();
  if (useSession(({ isModerator }) => isModerator)) return children;
  return (
    <Screen title={title}>
      <EmptyState icon="lock-closed-outline" title={t('moderation.queue.moderatorsOnly')} />
    </Screen>
  );
}
