import { useEffect, useReducer, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { engine, useEngineState } from '../stores/engine';

const NOTHING_READ = { accountId: undefined, spots: new Map() };

const isUnread = (peeked) => typeof peeked === 'number';

// As many as are suggested for a destination. With more, a list's first rows would come later.
const SPOTS_PER_READ = 3;
let batch = null;

function startBatch() {
  const ids = [];
  const spots = Promise.resolve().then(() => {
    batch = null;
    return engine.readSpots([...new Set(ids)]);
  });
  return { ids, spots };
}

/** Rows that appear together share one read of the disk, and so are drawn together. */
function readTogether(ids) {
  if (!batch || batch.ids.length >= SPOTS_PER_READ) batch = startBatch();
  batch.ids.push(...ids);
  return batch.spots;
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
