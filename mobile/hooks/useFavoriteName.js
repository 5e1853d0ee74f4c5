import { useEngineState } from '../stores/engine';

/** The driver's own name for a favourite, if they gave it one. */
export const useFavoriteName = (spotId) =>
  useEngineState(({ favoriteNames }) => favoriteNames[spotId]);
