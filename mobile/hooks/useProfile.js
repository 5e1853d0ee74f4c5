import { useOffline } from '../stores/runtime';

/** As GET /me, with unsent work laid over it. Null until the account's first sync. */
export const useProfile = () => useOffline((state) => state.profile);
