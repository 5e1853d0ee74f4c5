import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { api, readSpotAddresses } from '../stores/engine';
import { showError } from '../stores/messages/toast';
import { createSpotIndexer, indexPackNames } from '../utils/search/localSearch';
import { useConnection } from './useConnection';
import { useDistricts } from './useDistricts';
import { usePackNames } from './usePackNames';
import { usePins } from './usePins';

// Kept between visits to Search, since the first indexing of a large copy takes seconds.
const updateSpots = createSpotIndexer(readSpotAddresses);

/** `{ index }` once `build` has finished. While it runs again, the earlier one stays in use. */
function useBuiltIndex(build, isActive, source) {
  const [built, setBuilt] = useState(null);
  const isCurrent = built?.build === build && built.source === source;
  useEffect(() => {
    if (!isActive || isCurrent) return undefined;
    let isWanted = true;
    build().then((index) => isWanted && setBuilt({ index, build, source }), showError);
    return () => {
      isWanted = false;
    };
  }, [build, isActive, isCurrent, source]);
  return built;
}

/**
 * `places` come from the server, or from the offline pack while it has none to give. `spots` come
 * from the copy on the phone. Indexes are kept up to date only while `isActive`.
 */
export function useAddressSearch(query, isActive) {
  const isOffline = useConnection().online === false;
  const { districts } = useDistricts();
  const names = usePackNames();
  const buildNames = useCallback(() => indexPackNames(names, districts), [names, districts]);

  const geocoded = useQuery({
    queryKey: ['geocode', query],
    queryFn: ({ signal }) => api.get('/geocode', { params: { q: query }, signal }),
    enabled: Boolean(query) && !isOffline,
  });
  const fromServer = geocoded.data?.results ?? [];
  const spotIndex = useBuiltIndex(updateSpots, isActive, usePins());
  const nameIndex = useBuiltIndex(buildNames, isActive);

  const spots = useMemo(() => spotIndex?.index.search(query) ?? [], [spotIndex, query]);
  const fromPack = useMemo(() => nameIndex?.index.search(query) ?? [], [nameIndex, query]);
  return {
    places: fromServer.length > 0 ? fromServer : fromPack,
    spots,
    isLoading: (geocoded.isLoading && !isOffline) || !spotIndex || !nameIndex,
    isSavedOnly: !geocoded.data && (isOffline || geocoded.isError),
  };
}
