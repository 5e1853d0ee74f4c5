import { MINUTE_MS, openHousesFile } from '@free-parking-map/rules';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { api } from '../stores/engine';
import { pack } from '../stores/map/pack';
import { indexHousesFile, writeNamesFile } from '../utils/search/localSearch';
import { useConnection } from './useConnection';
import { useDistricts } from './useDistricts';
import { readSavedHouses, useHousesHash } from './useSavedHouses';
import { useSearchIndex } from './useSearchIndex';

const RETRY_MS = 5000;

function useSavedPlaces(query, hash, isActive) {
  const { districts, version: districtsVersion } = useDistricts();
  const { version, isDamaged } = useStore(pack.store, ({ installed }) => installed) ?? {};

  async function build() {
    const file = hash && (await readSavedHouses(hash));
    if (file) return indexHousesFile(file);
    const names = version ? await pack.readNames(version) : [];
    return indexHousesFile(openHousesFile(await writeNamesFile(names, districts)));
  }
  // A file that was lost comes back under the same hash.
  const key = ['placeIndex', hash ?? [version, districtsVersion], Boolean(isDamaged)];
  // Kept for a while, so that a second spot's form does not index the names again.
  return useSearchIndex(query, { key, build, isActive, gcTime: 5 * MINUTE_MS });
}

/**
 * Houses, streets and named places for `query`. The offline pack answers at once, and the server's
 * newer data takes its place on arrival. The pack is indexed only while `isActive`.
 */
export function usePlaceSearch(query, isActive) {
  const isOffline = useConnection().online === false;
  const hash = useHousesHash();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['geocode', query],
    queryFn: ({ signal }) => api.get('/geocode', { params: { q: query }, signal }),
    enabled: Boolean(query) && isActive && !isOffline,
    // A server can fail and recover without ever counting as offline.
    refetchInterval: ({ state }) => !state.data && state.errorUpdateCount > 0 && RETRY_MS,
  });
  const saved = useSavedPlaces(query, hash, isActive);

  const isSavedOnly = !data && (isOffline || errorUpdateCount > 0);
  const isAsking = Boolean(query) && !data && !isSavedOnly;
  // Without houses, the pack would say "not found" of one that is on its way from the server.
  const stopgap = isAsking && !hash ? [] : (saved ?? []);
  const places = data?.results.length > 0 ? data.results : stopgap;
  return {
    places,
    isLoading: places.length === 0 && (isAsking || !saved),
    isSavedOnly,
    hasSavedHouses: Boolean(hash),
  };
}
