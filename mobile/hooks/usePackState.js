import { hasDetail } from '@free-parking-map/rules/detail';
import { useStore } from 'zustand';
import { bytesLeft } from '../offline/pack/folders';
import { isSameMap } from '../offline/pack/manifest';
import { pack } from '../stores/map/pack';
import { useConnection } from './useConnection';

function tilesStateOf({ installed, unfinished, progress, error }) {
  if (progress) return 'downloading';
  if (error || unfinished || installed?.isDamaged) return 'failed';
  return installed ? 'ready' : 'none';
}

/** Why a download is not moving, and what will take it up: `{ cause, next }`, or null. */
function stopOf({ unfinished, progress, error }, { online, onWifi }) {
  if (!unfinished || error === 'storage_full') return error && { cause: error, next: 'tap' };
  const needsWifi = !onWifi && !unfinished.onMobileData;
  const cause = error ?? (online === false ? 'network' : null);
  if (progress) return cause && { cause, next: 'retry' };
  if (needsWifi) return { cause: online === false ? cause : 'no_wifi', next: 'wifi' };
  return cause && { cause, next: online === false ? 'connection' : 'retry' };
}

/** What an update would bring that the pack has none of. */
function gainOf({ installed, offer }) {
  if (!installed || !offer) return null;
  if (offer.hasStreets && !installed.hasStreets) return 'streets';
  return hasDetail(offer.files) && !hasDetail(installed.files) ? 'detail' : null;
}

/** The pack's store, with its `tilesState`: 'none', 'downloading', 'ready' or 'failed'. */
export function usePackState() {
  const state = useStore(pack.store);
  const { installed, offer, progress } = state;
  return {
    ...state,
    tilesState: tilesStateOf(state),
    percent: progress?.percent ?? 0,
    stop: stopOf(state, useConnection()),
    hasUpdate: Boolean(installed && offer) && !isSameMap(installed, offer),
    gain: gainOf(state),
    bytesLeft: offer && bytesLeft(state),
  };
}
