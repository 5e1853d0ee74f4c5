import { useEngineState } from '../stores/engine';

/** The driver's own spots, unsent and hidden ones included. */
export const useMySpotIds = () => useEngineState((state) => state.mySpotIds);
