import { useStore } from 'zustand';
import { pack } from '../stores/map/pack';

function tilesStateOf({ installed, unfinished, progress, error }) {
  if (progress) return 'downloading';
  if (error || unfinished) return 'failed';
  return installed ? 'ready' : 'none';
}

/** The pack's store, with its `tilesState`: 'none', 'downloading', 'ready' or 'failed'. */
export function usePackState() {
  const state = useStore(pack.store);
  const { installed, offer, progress } = state;
  return {
    ...state,
    tilesState: tilesStateOf(state),
    percent: progress?.percent ?? 0,
    hasUpdate: Boolean(installed && offer) && offer.version !== installed.version,
  };
}
