import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

/** A string that a screen reader reads out when it appears or changes. */
export function LiveText({ children, ...props }) {
  // iOS has no live regions. Queued, it does not cut off a toast or another error.
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
  }, [children]);

  // React Native heeds `aria-live` only on a View, and reads out no alert by itself.
  const urgency = props.role === 'alert' ? 'assertive' : 'polite';
  return (
    <Text accessibilityLiveRegion={urgency} {...props}>
      {children}
    </Text>
  );
}
