import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { engine, useEngineState } from '../stores/engine';

const NOTHING_READ = { accountId: undefined, spots: new Map() };

const isUnread = (peeked) => typeof peeked === 'number';

/** Those of the spots that exist, in the order of `ids`, with unsent work laid over them. */
export function useSpots(ids) {
  const idList = ids.join(' ');
  const accountId = useEngineState((state) => state.session.accountId);
  // A row redraws only for its own spot. One that is not in memory stands as the spots' version,
  // since any change may be to it.
  const peeked = useEngineState(
    useShallow(({ spotsVersion }) =>
      ids.map(engine.peekSpot).map((spot) => (spot === undefined ? spotsVersion : spot)),
    ),
  );
  const [read, setRead] = useState(NOTHING_READ);

  useEffect(() => {
    let isWanted = true;
    engine.readSpots(idList.split(' ').filter(Boolean)).then((spots) => {
      const isSame = (last) => last.accountId === accountId && shallow(last.spots, spots);
      if (isWanted) setRead((last) => (isSame(last) ? last : { accountId, spots }));
    });
    return () => {
      isWanted = false;
    };
  }, [idList, peeked, accountId]);

  // While a changed spot is being read, its last version stays on screen.
  const lastRead = (id) => (read.accountId === accountId ? read.spots.get(id) : undefined);
  const found = peeked.map((spot, at) => (isUnread(spot) ? lastRead(ids[at]) : spot));
  const spots = useShallow((all) => all.filter(Boolean))(found);
  return { spots, loading: found.includes(undefined) };
}
