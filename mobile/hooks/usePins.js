import { useEngineState } from '../stores/engine';

/** Every spot's pin. The array is the same one until a pin changes. */
export const usePins = () => useEngineState((state) => state.pins);
