import { useEffect, useReducer, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { engine, useEngineState } from '../stores/engine';

const NOTHING_READ = { accountId: undefined, spots: new Map() };

const isUnread = (peeked) => typeof peeked === 'number';

let wanted = [];
let nextRead = null;

/** Rows that appear together share one read of the disk, and so are drawn together. */
function readTogether(ids) {
  wanted.push(ids);
  nextRead ??= Promise.resolve().then(() => {
    const all = [...new Set(wanted.flat())];
    [wanted, nextRead] = [[], null];
    return engine.readSpots(all);
  });
  return nextRead;
}

/** Those of the spots that exist, in the order of `ids`, with unsent work laid over them. */
export function useSpots(ids) {
  const stableIds = useShallow((same) => same)(ids);
  const accountId = useEngineState((state) => state.session.accountId);
  // A row redraws only for its own spot. One that is not in memory stands as the spots' version,
  // since any change may be to it.
  const peeked = useEngineState(
    useShallow(({ spotsVersion }) =>
      ids.map(engine.peekSpot).map((spot) => (spot === undefined ? spotsVersion : spot)),
    ),
  );
  const read = useRef(NOTHING_READ);
  const [, redraw] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!peeked.some(isUnread)) {
      read.current = { accountId, spots: new Map(stableIds.map((id, at) => [id, peeked[at]])) };
      return undefined;
    }
    let isWanted = true;
    readTogether(stableIds).then((spots) => {
      if (!isWanted) return;
      read.current = { accountId, spots };
      redraw();
    });
    return () => {
      isWanted = false;
    };
  }, [stableIds, peeked, accountId]);

  // While a changed spot is being read, its last version stays on screen.
  const lastRead = read.current.accountId === accountId ? read.current : NOTHING_READ;
  const found = peeked.map((spot, at) => (isUnread(spot) ? lastRead.spots.get(ids[at]) : spot));
  const spots = useShallow((all) => all.filter(Boolean))(found);
  return { spots, loading: found.includes(undefined) };
}
