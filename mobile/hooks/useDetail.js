import { blockNameOf, hasDetail } from '@free-parking-map/rules/detail';
import { useQueries } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { storedFiles } from '../offline/pack';
import { readDetailCell } from '../stores/map/detail';
import { pack } from '../stores/map/pack';
import { chooseDetail } from '../utils/detail/chooseDetail';
import { cellsOfFrame, frameOfView } from '../utils/detail/frame';
import { useConnection } from './useConnection';
import { useTheme } from './useTheme';

const NO_DETAIL = { key: '', layers: [], labels: [] };
const CELL_KEPT_MS = 60_000;
const TRY_AGAIN_MS = 5000;

/** The server's files while it answers, since its tiles are shown then, and otherwise the pack's. */
function filesToDraw(state, isOnline) {
  const [offered, stored] = [state.offer?.files, storedFiles(state)];
  return (isOnline ? [offered, stored] : [stored, offered]).find((files) => hasDetail(files));
}

/** What `chooseDetail` gives for the view, with a `key` that changes whenever that does. */
export function useDetail(view, size, isWanted) {
  const { isNight } = useTheme();
  const isOnline = useConnection().online === true;
  const files = useStore(
    pack.store,
    useShallow((state) => filesToDraw(state, isOnline)),
  );
  // As text, so that a pan within the frame changes nothing. The pins are drawn first.
  const frameText = useDeferredValue(JSON.stringify(isWanted ? frameOfView(view, size) : null));
  const frame = useMemo(() => JSON.parse(frameText), [frameText]);

  const queries = (frame && files ? cellsOfFrame(frame) : []).map((cell) => {
    const hash = files[blockNameOf(cell)]?.hash;
    return {
      queryKey: ['detail', cell, hash],
      queryFn: ({ signal }) => readDetailCell(cell, hash, signal),
      staleTime: Infinity,
      gcTime: CELL_KEPT_MS,
      structuralSharing: false,
      refetchInterval: ({ state }) => isOnline && state.status === 'error' && TRY_AGAIN_MS,
    };
  });
  const results = useQueries({ queries });
  const cells = useShallow((found) => found.flatMap(({ data }) => data ?? []))(results);
  const key = `${frameText}/${isNight}/${results.map(({ dataUpdatedAt }) => dataUpdatedAt)}`;

  return useMemo(
    () => (cells.length > 0 ? { key, ...chooseDetail(frame, cells, isNight) } : NO_DETAIL),
    [key, frame, cells, isNight],
  );
}
