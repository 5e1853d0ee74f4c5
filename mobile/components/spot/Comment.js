import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModeratorOptions } from '../../hooks/useModeratorOptions';
import { useNow } from '../../hooks/useNow';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { withAccount } from '../../stores/account/withAccount';
import { choose, confirm } from '../../stores/messages/dialog';
import { forgetComment, openComposer, useCommentDrafts } from '../../stores/drafts/commentDrafts';
import { writes } from '../../stores/engine';
import { useSession } from '../../stores/account/session';
import { sizes, space } from '../../theme';
import { driverName } from '../../utils/wording/driverWords';
import { formatAgo } from '../../utils/wording/format';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { StatusTags } from './StatusTags';

export function Comment({ comment }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { id, spotId, text } = comment;
  const isMine = useSession(({ accountId }) => accountId === comment.authorId);
  const moderatorOptions = useModeratorOptions('comment', comment);
  const hasUnsavedEdit = useCommentDrafts(({ drafts }) => id in drafts);

  async function remove() {
    const isSure = await confirm({
      title: t('spot.comments.deleteQuestion'),
      confirmTitle: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    await writes.deleteComment(comment);
    forgetComment(id);
  }

  const edit = () => openComposer(spotId, comment);
  const report = () =>
    navigation.navigate('Report', { targetType: 'comment', targetId: id, spotId });
  const openMenu = useOneAtATime(async () => {
    const options = isMine
      ? [
          { title: t('common.edit'), icon: 'pencil-outline', value: edit },
          { title: t('common.delete'), icon: 'trash-outline', value: remove, destructive: true },
        ]
      : [
          { title: t('spot.comments.report'), icon: 'flag-outline', value: report },
          ...moderatorOptions,
        ];
    const act = await choose({ title: t('spot.comments.actions'), options });
    if (act) withAccount(act);
  });

  const when = [formatAgo(comment.createdAt, now), comment.editedAt && t('spot.comments.edited')];
  return (
    <View testID="comment" style={styles.comment}>
      <View style={styles.top}>
        <View style={styles.byline}>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {isMine ? t('spot.comments.you') : driverName(comment.authorName)}
          </Text>
          <Text variant="caption">{when.filter(Boolean).join(' · ')}</Text>
          <StatusTags item={comment} />
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('spot.comments.actions')}
          color={colors.muted}
          size={sizes.iconSmall + 2}
          onPress={openMenu}
          style={styles.menu}
        />
      </View>
      <Text selectable>{text}</Text>
      {hasUnsavedEdit && <Text variant="caption">{t('spot.comments.unsavedEdit')}</Text>}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  comment: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  top: { flexDirection: 'row', alignItems: 'center' },
  byline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingTop: space.xs,
  },
  name: { maxWidth: '100%' },
  menu: { marginRight: -space.md },
}));
