import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../stores/engine';
import { useSession } from '../stores/account/session';

/** One case a target, in the order of each one's newest report. */
function groupByTarget(reports) {
  const cases = new Map();
  for (const report of reports) {
    const { targetType, targetId, target } = report;
    if (!cases.has(targetId))
      cases.set(targetId, { id: targetId, targetType, target, reports: [] });
    cases.get(targetId).reports.push(report);
  }
  return [...cases.values()];
}

/** `state` is 'open' or 'hidden'. Gives the `cases` and the query that loads them. */
export function useModerationQueue(state) {
  const { accountId, expired } = useSession();
  const query = useInfiniteQuery({
    queryKey: ['moderation', accountId, expired, state],
    queryFn: ({ pageParam, signal }) =>
      api.get('/moderation/reports', { params: { state, before: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: ({ reports, hasMore }) => (hasMore ? reports.at(-1).id : undefined),
    // Hidden text stays in memory no longer than it is on screen.
    gcTime: 0,
  });
  const cases = useMemo(
    () => groupByTarget(query.data?.pages.flatMap(({ reports }) => reports) ?? []),
    [query.data],
  );
  return { cases, query };
}

/** A call whose answer only a moderator may see. Each of their decisions reads it again. */
export function useModeratorQuery(path, params) {
  const { accountId, expired } = useSession();
  return useQuery({
    queryKey: ['moderation', accountId, expired, path, params],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    gcTime: 0,
  });
}
