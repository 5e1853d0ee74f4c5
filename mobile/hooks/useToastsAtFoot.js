import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToast } from '../stores/messages/toast';

/** While this screen is in view, toasts stand `aboveFoot` points up; null leaves them at the top. */
export function useToastsAtFoot(aboveFoot) {
  useFocusEffect(
    useCallback(() => {
      useToast.setState({ aboveFoot });
      return () => useToast.setState({ aboveFoot: null });
    }, [aboveFoot]),
  );
}
