import { useTranslation } from 'react-i18next';
import { openDriver } from '../../stores/moderation';
import { driverName } from '../../utils/wording/driverWords';
import { Row } from '../ui/Row';

/** Names an item's author, and leads a moderator to their other work. A listed spot has none. */
export function AuthorRow({ item: { authorId, authorName } }) {
  const { t } = useTranslation();
  if (!authorId) return null;
  return (
    <Row
      icon="person-outline"
      title={driverName(authorName)}
      titleLines={1}
      detail={t('moderation.authorsWork')}
      onPress={() => openDriver(authorId)}
    />
  );
}
