import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showError } from '../stores/messages/toast';

/**
 * Searches an index that `build` gives, and builds it again for a new `key`. Meanwhile the earlier
 * one stays in use. Gives null until the first is there.
 */
export function useSearchIndex(query, { key, build, isActive, gcTime = 0 }) {
  const { data } = useQuery({
    queryKey: key,
    queryFn: async () => ({ index: await build().catch(showError) }),
    enabled: isActive,
    placeholderData: keepPreviousData,
    // An index is updated in place, so only a new wrapper tells of the change.
    structuralSharing: false,
    staleTime: Infinity,
    gcTime,
  });
  return useMemo(() => (data ? (data.index?.search(query) ?? []) : null), [data, query]);
}
