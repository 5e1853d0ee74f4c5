import { useEngineState } from '../stores/engine';

/** Newest first. */
export const useFavoriteIds = () => useEngineState((state) => state.favoriteIds);
