import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useStore } from 'zustand';
import { mapboxTileUrl, PROBE_AGAIN_MS, probeMapbox } from '../api/mapbox';
import { packDir } from '../offline/pack/folders';
import { pack } from '../stores/map/pack';
import { api } from '../stores/engine';
import { useConnection } from './useConnection';

/** Mapbox's URL template while it serves tiles, otherwise null. */
function useMapboxUrl(isOnline) {
  const url = mapboxTileUrl(Constants.expoConfig?.extra ?? {});
  const holdsFor = ({ state }) => PROBE_AGAIN_MS[state.data] ?? false;
  const { data } = useQuery({
    queryKey: ['mapbox', url],
    queryFn: () => probeMapbox(url),
    enabled: Boolean(url) && isOnline,
    staleTime: (query) => holdsFor(query) || Infinity,
    refetchInterval: holdsFor,
  });
  return data === 'works' ? url : null;
}

function useReconnections(isOnline) {
  const [seen, setSeen] = useState({ isOnline, count: 0 });
  if (seen.isOnline !== isOnline) setSeen({ isOnline, count: seen.count + Number(isOnline) });
  return seen.count;
}

/**
 * The layers to draw: the pack at the bottom and, while the server answers, an online one above.
 * With no pack the online layer stays through an outage, so that the streets in view do not vanish;
 * its `key` changes afterwards, since no map asks again for a tile that failed.
 */
export function useTileSources() {
  const isOnline = useConnection().online !== false;
  // Part of a first pack is better than no map.
  const version = useStore(pack.store, (state) => (state.installed ?? state.unfinished)?.version);
  const revision = useStore(pack.store, (state) => state.revision);
  const mapboxUrl = useMapboxUrl(isOnline);
  const ownUrl = api.url('/tiles/{z}/{x}/{y}.png');
  const url = mapboxUrl ?? ownUrl;
  const reconnections = useReconnections(isOnline);
  const online = isOnline || !version ? { url, key: `${url}/${reconnections}` } : null;
  return {
    pack: version ? { dir: packDir(version), key: `${version}/${revision}` } : null,
    ownUrl,
    online,
    isMapbox: Boolean(online && mapboxUrl),
  };
}
