import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNews } from '../../hooks/useNews';
import { themedStyles } from '../../hooks/useTheme';
import { radius, space } from '../../theme';

const DOT_ID = 'news-dot';

/** For Profile's tab: `dot` shows unseen news, and the other props tell a screen reader of it. */
export function useNewsDot() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useNews().some(({ seenAt }) => seenAt === null)) return {};
  const label = t('saved.news.dot');
  return {
    accessibilityHint: label,
    'aria-describedby': DOT_ID,
    dot: <View id={DOT_ID} testID={DOT_ID} role="img" aria-label={label} style={styles.dot} />,
  };
}

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.sm,
    width: space.md,
    height: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.destructive,
  },
}));
