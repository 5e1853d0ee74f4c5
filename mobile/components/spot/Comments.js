import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComments } from '../../hooks/useComments';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { openComposer, useCommentDrafts, useComposer } from '../../stores/drafts/commentDrafts';
import { radius, sizes, space } from '../../theme';
import { formatNumber } from '../../utils/wording/format';
import { describeError } from '../../utils/wording/problems';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Comment } from './Comment';

/** Looks like the field that it opens above the keyboard, and shows any unsent text. */
function Invitation({ spotId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const draft = useCommentDrafts(({ drafts }) => drafts[spotId]?.trim());
  const isOpen = useComposer(({ target }) => target?.spotId === spotId && !target.comment);
  if (isOpen) return null;
  return (
    <Touchable onPress={() => openComposer(spotId)} style={styles.invitation}>
      <Icon name="chatbubble-outline" color={colors.muted} />
      <View style={styles.words}>
        <Text variant={draft ? 'caption' : 'body'} color={colors.muted}>
          {t(draft ? 'spot.comments.resume' : 'spot.comments.write')}
        </Text>
        {Boolean(draft) && <Text numberOfLines={1}>{draft}</Text>}
      </View>
    </Touchable>
  );
}

export function Comments({ spot }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { comments, hasOlder, loadOlder, isLoading, error } = useComments(spot);
  const count = hasOlder ? spot.commentCount : comments.length;
  const title = [t('spot.comments.title'), count > 0 && formatNumber(count)];
  return (
    <View style={styles.section}>
      <SectionTitle>{title.filter(Boolean).join(' · ')}</SectionTitle>
      <Invitation spotId={spot.id} />
      {comments.length === 0 && !hasOlder && (
        <Text variant="muted">{t('spot.comments.empty')}</Text>
      )}
      <View>
        {comments.map((comment) => (
          <Comment key={comment.id} comment={comment} />
        ))}
      </View>
      {hasOlder && error && <ErrorText centred>{describeError(error)}</ErrorText>}
      {hasOlder && (
        <Button
          compact
          variant="outline"
          title={t('spot.comments.older')}
          busy={isLoading}
          onPress={loadOlder}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: space.sm },
  invitation: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  words: { flex: 1 },
}));
