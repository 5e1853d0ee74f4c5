import { useOffline } from '../stores/runtime';

/** The time (ms) by the server's clock, renewed each minute. */
export const useNow = () => useOffline((state) => state.now);
