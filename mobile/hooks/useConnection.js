import { useShallow } from 'zustand/react/shallow';
import { useEngineState } from '../stores/engine';

/** `online` is whether our server answers, and null until that is known. */
export const useConnection = () =>
  useEngineState(useShallow(({ online, onWifi }) => ({ online, onWifi })));
