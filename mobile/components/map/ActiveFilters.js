import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { radius, sizes, space } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Names every filter that hides spots, since its chip may be scrolled out of sight. */
export function ActiveFilters({ titles, inset, onShowAll }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View testID="active-filters" style={[styles.bar, { marginHorizontal: inset }]}>
      <Icon name="funnel" size={sizes.iconSmall} color={tones.info.text} />
      <Text variant="tag" color={tones.info.text} style={styles.names}>
        {titles.join(' · ')}
      </Text>
      <Button compact variant="plain" title={t('map.filters.reset')} onPress={onShowAll} />
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: tones.info.background,
  },
  names: { flex: 1, paddingVertical: space.xs },
}));
