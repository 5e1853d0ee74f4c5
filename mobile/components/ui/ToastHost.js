import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { hideToast, useToast } from '../../stores/toast';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Under the header, where neither the keyboard nor a sheet covers it. */
export function ToastHost() {
  const toast = useToast((state) => state.toast);
  const { top } = useScreenInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.lane, { top }]}>
      <View role="alert" style={[styles.toast, toast.isError && styles.error]}>
        <View style={styles.message}>
          <Text variant="muted" color={colors.onColor}>
            {toast.message}
          </Text>
        </View>
        {toast.action && (
          <Button
            compact
            variant="plain"
            color={colors.onColor}
            title={toast.action.title}
            onPress={() => {
              hideToast();
              toast.action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: sizes.content,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.title,
    pointerEvents: 'box-none',
    ...shadows.floating,
  },
  error: { backgroundColor: colors.destructive },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
});
