import { useShallow } from 'zustand/react/shallow';
import { useOffline } from '../stores/runtime';

/** `online` is whether our server answers, and null until that is known. */
export const useConnection = () =>
  useOffline(useShallow(({ online, onWifi }) => ({ online, onWifi })));
