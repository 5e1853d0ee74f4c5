import { readSpotAddresses, useEngineState } from '../stores/engine';
import { createSpotIndexer } from '../utils/search/localSearch';
import { usePlaceSearch } from './usePlaceSearch';
import { useSearchIndex } from './useSearchIndex';

// Kept between visits to Search, so that only changed addresses are indexed again.
const build = createSpotIndexer(readSpotAddresses);

/** What usePlaceSearch gives, and `spots` from the copy on the phone. */
export function useAddressSearch(query, isActive) {
  const found = usePlaceSearch(query, isActive);
  const key = ['spotIndex', useEngineState((state) => state.spotsVersion)];
  const spots = useSearchIndex(query, { key, build, isActive });
  return { ...found, spots: spots ?? [], isLoading: found.isLoading || !spots };
}
