import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToast } from '../stores/messages/toast';

/** While this screen is in view, toasts stand `floor` above its foot; null leaves them at the top. */
export function useToastFloor(floor) {
  useFocusEffect(
    useCallback(() => {
      useToast.setState({ floor });
      return () => useToast.setState({ floor: null });
    }, [floor]),
  );
}
