import { isInMoscow, isSamePoint } from '@free-parking-map/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';
import { api } from '../stores/engine';
import { hasNewPosition } from '../utils/spotForm/spotDraft';
import { useConnection } from './useConnection';

const PAUSE_MS = 250;

// An answer carries its own position, so a slow one can never pass for a newer pin's.
const lookupQuery = (position) => ({
  queryKey: ['reverse', position.lat, position.lon],
  staleTime: 60 * 1000,
  async queryFn({ signal }) {
    const { address } = await api.get('/reverse', { params: position, signal });
    return { ...position, address };
  },
});

/**
 * Keeps `draft.lookup` in step with the pin. `status` is 'idle', 'looking', 'answered' or
 * 'offline'; `finish()` resolves once the pin's lookup has ended, one way or another.
 */
export function useAddressLookup(draft, editor, { enabled }) {
  const queryClient = useQueryClient();
  const { online } = useConnection();
  const [paused] = useDebounce(draft.position, PAUSE_MS);
  const isWanted = (current) => enabled && hasNewPosition(current) && isInMoscow(current.position);
  const isAtRest = isSamePoint(paused, draft.position);
  const { data, isError } = useQuery({
    ...lookupQuery(draft.position),
    enabled: isWanted(draft) && isAtRest && online !== false,
  });

  useEffect(() => {
    if (data) editor.adjust({ lookup: data });
  }, [data, editor]);

  async function finish() {
    const current = editor.read();
    if (!isWanted(current) || online === false || current.typedAddress !== null) return;
    const lookup = await queryClient.fetchQuery(lookupQuery(current.position)).catch(() => null);
    if (lookup && isSamePoint(lookup, editor.read().position)) editor.adjust({ lookup });
  }

  function findStatus() {
    if (!isWanted(draft)) return 'idle';
    if (data) return 'answered';
    return isError || online === false ? 'offline' : 'looking';
  }
  return { status: findStatus(), finish };
}
