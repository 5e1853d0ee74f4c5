import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Whether iOS's screen reader is on. */
export function useVoiceOver() {
  const [isOn, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => isEnabled && setOn(true));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => subscription.remove();
  }, []);
  return isOn;
}
