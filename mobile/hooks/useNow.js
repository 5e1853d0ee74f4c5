import { useEngineState } from '../stores/engine';

/** The time (ms) by the server's clock, renewed each minute. */
export const useNow = () => useEngineState((state) => state.now);
