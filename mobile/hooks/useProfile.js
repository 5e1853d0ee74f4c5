import { useEngineState } from '../stores/engine';

/** As GET /me, with unsent work laid over it. Null until the account's first sync. */
export const useProfile = () => useEngineState((state) => state.profile);
