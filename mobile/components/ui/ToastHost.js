import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTheme } from '../../hooks/useTheme';
import { hideToast, useToast } from '../../stores/messages/toast';
import { radius, shadows, sizes, space } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Under the header, where the keyboard cannot cover it, unless the screen wants them low. */
export function ToastHost() {
  const { tones } = useTheme();
  const { toast, aboveFoot } = useToast();
  const { top } = useScreenInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const tone = toast.isError ? tones.alarm : tones.strong;
  return (
    <View style={[styles.lane, aboveFoot === null ? { top } : { bottom: aboveFoot }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: tone.background }]}>
        <View style={styles.message}>
          <Text variant="muted" color={tone.text}>
            {toast.message}
          </Text>
        </View>
        {toast.action && (
          <Button
            compact
            variant="plain"
            color={tone.text}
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
    pointerEvents: 'box-none',
    ...shadows.floating,
  },
  action: { maxWidth: '50%' },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
});
