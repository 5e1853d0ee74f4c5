import { useOffline } from '../stores/runtime';

/** Every spot's pin. The array is the same one until a pin changes. */
export const usePins = () => useOffline((state) => state.pins);
