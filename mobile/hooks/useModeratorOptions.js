import { useTranslation } from 'react-i18next';
import { useSession } from '../stores/account/session';
import { hideItem, openDriver } from '../stores/moderation';

/** What a moderator's menu adds for a spot or a comment that is not their own. */
export function useModeratorOptions(targetType, item) {
  const { t } = useTranslation();
  const applies = useSession(
    ({ isModerator, accountId }) => isModerator && accountId !== item.authorId,
  );
  if (!applies) return [];
  const hide = {
    title: t(`moderation.hide.${targetType}`),
    icon: 'eye-off-outline',
    destructive: true,
    value: () => hideItem(targetType, item),
  };
  const author = {
    title: t('moderation.authorsWork'),
    icon: 'person-outline',
    value: () => openDriver(item.authorId),
  };
  return item.authorId ? [hide, author] : [hide];
}
