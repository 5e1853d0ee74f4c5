import { findAddressAt, isInMoscow, isSamePoint } from '@free-parking-map/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { api } from '../stores/engine';
import { hasNewPosition } from '../utils/spotForm/spotDraft';
import { useConnection } from './useConnection';
import { readSavedHouses, useHousesHash } from './useSavedHouses';

const PAUSE_MS = 250;

/** The pack comes first, since it gives the server's answer with no wait for a weak signal. */
async function lookUp(position, hash, signal) {
  const file = hash && (await readSavedHouses(hash).catch(() => null));
  if (file) return findAddressAt(file, position);
  return (await api.get('/reverse', { params: position, signal })).address;
}

// An answer carries its own position, so a slow one can never pass for a newer pin's.
const lookupQuery = (position, hash) => ({
  queryKey: ['reverse', position.lat, position.lon, hash],
  staleTime: 60 * 1000,
  queryFn: async ({ signal }) => ({ ...position, address: await lookUp(position, hash, signal) }),
});

/** The address at `position`, or nothing until one is known. */
export function useAddressAt(position) {
  const query = lookupQuery(position, useHousesHash());
  return useQuery({ ...query, enabled: isInMoscow(position) }).data?.address;
}

/**
 * Keeps `draft.lookup` in step with the pin. `status` is 'idle', 'looking', 'answered' or
 * 'offline', when there is neither a server nor a pack with houses; `finish()` resolves once the
 * pin's lookup has ended, one way or another.
 */
export function useAddressLookup(draft, editor, { enabled }) {
  const queryClient = useQueryClient();
  const { online } = useConnection();
  const hash = useHousesHash();
  const canAsk = Boolean(hash) || online !== false;
  const [paused] = useDebounce(draft.position, PAUSE_MS);
  const isWanted = (current) => enabled && hasNewPosition(current) && isInMoscow(current.position);
  const isAtRest = isSamePoint(paused, draft.position);
  const { data, isError } = useQuery({
    ...lookupQuery(draft.position, hash),
    enabled: isWanted(draft) && isAtRest && canAsk,
  });

  useEffect(() => {
    if (data) editor.adjust({ lookup: data });
  }, [data, editor]);

  async function finish() {
    const current = editor.read();
    if (!isWanted(current) || !canAsk || current.typedAddress !== null) return;
    const lookup = await queryClient
      .fetchQuery(lookupQuery(current.position, hash))
      .catch(() => null);
    if (lookup && isSamePoint(lookup, editor.read().position)) editor.adjust({ lookup });
  }

  function findStatus() {
    if (!isWanted(draft)) return 'idle';
    if (data) return 'answered';
    return isError || !canAsk ? 'offline' : 'looking';
  }
  return { status: findStatus(), finish };
}
