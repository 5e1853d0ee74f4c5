import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Takes Android's Back while `isActive`. The newest listener is asked first, so this one is not
 * added anew at a render, which would put it over a dialog's.
 */
export function useBackButton(onBack, isActive = true) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
