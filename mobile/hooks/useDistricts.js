import { useEngineState } from '../stores/engine';

/** `{ districts, approximate }`: the bundled ones, until the server has given its own. */
export const useDistricts = () => useEngineState((state) => state.districts);
