import { useOffline } from '../stores/runtime';

/** `{ districts, approximate }`: the bundled ones, until the server has given its own. */
export const useDistricts = () => useOffline((state) => state.districts);
