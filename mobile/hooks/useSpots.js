import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { offline, useOffline } from '../stores/runtime';

const NOTHING_READ = { accountId: undefined, spots: new Map() };

/** Those of the spots that exist, in the order of `ids`, with unsent work laid over them. */
export function useSpots(ids) {
  const idList = ids.join(' ');
  const version = useOffline((state) => state.spotsVersion);
  const accountId = useOffline((state) => state.session.accountId);
  const [read, setRead] = useState(NOTHING_READ);

  useEffect(() => {
    let isWanted = true;
    offline
      .readSpots(idList.split(' ').filter(Boolean))
      .then((spots) => isWanted && setRead({ accountId, spots }));
    return () => {
      isWanted = false;
    };
  }, [idList, version, accountId]);

  // While a changed spot is being read, its last version stays on screen.
  function latest(id) {
    const spot = offline.peekSpot(id);
    if (spot !== undefined) return spot;
    return read.accountId === accountId ? read.spots.get(id) : undefined;
  }

  const found = ids.map(latest);
  const spots = useShallow((all) => all.filter(Boolean))(found);
  return { spots, loading: found.includes(undefined) };
}
