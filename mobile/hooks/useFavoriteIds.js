import { useOffline } from '../stores/runtime';

/** Newest first. */
export const useFavoriteIds = () => useOffline((state) => state.favoriteIds);
