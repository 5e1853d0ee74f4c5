import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { api, readSpotAddresses, useEngineState } from '../stores/engine';
import { pack } from '../stores/map/pack';
import { showError } from '../stores/messages/toast';
import { createSpotIndexer, indexPackNames } from '../utils/search/localSearch';
import { useConnection } from './useConnection';
import { useDistricts } from './useDistricts';

// Kept between visits to Search, since the first indexing of a large copy takes seconds.
const updateSpots = createSpotIndexer(readSpotAddresses);

/** Gives `{ index }` as `data`. While it is built again, the earlier one stays in use. */
function useIndex(queryKey, build, isActive) {
  return useQuery({
    queryKey,
    queryFn: async () => ({ index: await build().catch(showError) }),
    enabled: isActive,
    placeholderData: keepPreviousData,
    // An index is updated in place, so only a new wrapper tells of the change.
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

function useSpotIndex(isActive) {
  const spotsVersion = useEngineState((state) => state.spotsVersion);
  return useIndex(['spotIndex', spotsVersion], updateSpots, isActive);
}

/** Over the downloaded street and metro names. */
function useNameIndex(isActive) {
  const { districts, version: districtsVersion } = useDistricts();
  const version = useStore(pack.store, ({ installed }) => installed?.version);
  const build = async () => indexPackNames(version ? await pack.readNames(version) : [], districts);
  return useIndex(['nameIndex', version, districtsVersion], build, isActive);
}

/**
 * `places` come from the server, or from the offline pack while it has none to give. `spots` come
 * from the copy on the phone. Indexes are kept up to date only while `isActive`.
 */
export function useAddressSearch(query, isActive) {
  const isOffline = useConnection().online === false;
  const geocoded = useQuery({
    queryKey: ['geocode', query],
    queryFn: ({ signal }) => api.get('/geocode', { params: { q: query }, signal }),
    enabled: Boolean(query) && !isOffline,
  });
  const fromServer = geocoded.data?.results ?? [];
  const spotIndex = useSpotIndex(isActive).data;
  const nameIndex = useNameIndex(isActive).data;

  const spots = useMemo(() => spotIndex?.index?.search(query) ?? [], [spotIndex, query]);
  const fromPack = useMemo(() => nameIndex?.index?.search(query) ?? [], [nameIndex, query]);
  return {
    places: fromServer.length > 0 ? fromServer : fromPack,
    spots,
    isLoading: (geocoded.isLoading && !isOffline) || !spotIndex || !nameIndex,
    isSavedOnly: !geocoded.data && (isOffline || geocoded.isError),
  };
}
