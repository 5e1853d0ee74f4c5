import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { sizes, space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show, and what to do next. `action` is `{ title, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      {icon && <Icon name={icon} size={sizes.iconLarge} color={colors.mauve} />}
      <Text variant="strong" centred>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="muted" centred>
          {message}
        </Text>
      )}
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  action: { minWidth: '50%', marginTop: space.xs },
});
