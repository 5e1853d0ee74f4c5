import { openHousesFile } from '@free-parking-map/rules';
import { useStore } from 'zustand';
import { storedFiles } from '../offline/pack';
import { pack } from '../stores/map/pack';
import { queryClient } from '../stores/queryClient';

/** The hash of the offline pack's houses file, or undefined if the phone has none. */
export const useHousesHash = () => useStore(pack.store, (state) => storedFiles(state).houses?.hash);

/** Opens that file at its first use, for Search and the form alike. Null if it has gone. */
export const readSavedHouses = (hash) =>
  queryClient.fetchQuery({
    queryKey: ['houses', hash],
    async queryFn() {
      const bytes = await pack.readFile('houses');
      return bytes && openHousesFile(bytes);
    },
    structuralSharing: false,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
