import { useOffline } from '../stores/runtime';

/** As GET /me/activity, with unsent work laid over it. */
export const useActivity = () => useOffline((state) => state.activity);
