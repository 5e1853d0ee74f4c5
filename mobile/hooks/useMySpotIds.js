import { useOffline } from '../stores/runtime';

/** The driver's own spots, unsent and hidden ones included. */
export const useMySpotIds = () => useOffline((state) => state.mySpotIds);
