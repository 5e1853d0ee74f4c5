import { useEngineState } from '../stores/engine';

/** As GET /me/activity, with unsent work laid over it. */
export const useActivity = () => useEngineState((state) => state.activity);
