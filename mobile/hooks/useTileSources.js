import { TILE_ZOOMS } from '@free-parking-map/rules';
import { hasDetail } from '@free-parking-map/rules/detail';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useStore } from 'zustand';
import { mapboxTileUrl, PROBE_AGAIN_MS, probeMapbox } from '../api/mapbox';
import { packDir } from '../offline/pack/folders';
import { pack } from '../stores/map/pack';
import { api } from '../stores/engine';
import { showToast } from '../stores/messages/toast';
import { MAP_ZOOMS } from '../utils/map/mapView';
import { i18n } from '../utils/wording/i18n';
import { useConnection } from './useConnection';

async function probeAndTell(url) {
  const verdict = await probeMapbox(url);
  if (verdict === 'refused') showToast(i18n.t('map.mapboxRefused'), { durationMs: 8000 });
  return verdict;
}

/** Mapbox's URL template while it serves tiles, otherwise null. */
function useMapboxUrl(isOnline) {
  const url = mapboxTileUrl(Constants.expoConfig?.extra ?? {});
  const holdsFor = ({ state }) => PROBE_AGAIN_MS[state.data] ?? false;
  const { data } = useQuery({
    queryKey: ['mapbox', url],
    queryFn: () => probeAndTell(url),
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

/** While online, the last value from before. */
function useHeldWhileOnline(value, isOnline) {
  const [held, setHeld] = useState(value);
  if (!isOnline && held !== value) setHeld(value);
  return held;
}

/** Our server's tiles, which HTTP caches keep for good under their version. */
function useOwnTiles() {
  const offer = useStore(pack.store, (state) => state.offer);
  return {
    url: api.url(`/tiles/{z}/{x}/{y}.png${offer ? `?v=${offer.version}` : ''}`),
    maxZoom: hasDetail(offer?.files) ? MAP_ZOOMS.lastOfTiles : TILE_ZOOMS.max,
  };
}

/**
 * The layers to draw: the pack at the bottom and, while the server answers, an online one above.
 * With no pack the online layer stays through an outage, so that the streets in view do not vanish;
 * its URL changes afterwards, since no map asks again for a tile that failed. The pack's `revision`
 * reloads it, which waits until no layer covers it.
 */
export function useTileSources() {
  const isOnline = useConnection().online !== false;
  // Part of a first pack is better than no map.
  const version = useStore(pack.store, (state) => (state.installed ?? state.unfinished)?.version);
  const revision = useHeldWhileOnline(
    useStore(pack.store, (state) => state.revision),
    isOnline,
  );
  const mapboxUrl = useMapboxUrl(isOnline);
  const own = useOwnTiles();
  const { url, maxZoom } = mapboxUrl ? { url: mapboxUrl, maxZoom: TILE_ZOOMS.max } : own;
  const reconnections = useReconnections(isOnline);
  const again = `${url.includes('?') ? '&' : '?'}again=${reconnections}`;
  const isShown = isOnline || !version;
  return {
    pack: version ? { dir: packDir(version), revision } : null,
    online: isShown ? { url: reconnections && !version ? url + again : url, maxZoom } : null,
    isMapbox: Boolean(isShown && mapboxUrl),
  };
}
