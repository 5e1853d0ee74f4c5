import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { hideToast, useToast } from '../../stores/messages/toast';
import { colors, radius, shadows, sizes, space } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Under the header, where the keyboard cannot cover it, unless the screen wants them low. */
export function ToastHost() {
  const { toast, aboveFoot } = useToast();
  const { top } = useScreenInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.lane, aboveFoot === null ? { top } : { bottom: aboveFoot }]}>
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
            style={styles.action}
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
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.content,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.title,
    pointerEvents: 'box-none',
    ...shadows.floating,
  },
  action: { maxWidth: '50%' },
  error: { backgroundColor: colors.destructive },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
});
