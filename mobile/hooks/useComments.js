import { newestFirst } from '@free-parking-map/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { hasId } from '../offline/overlay/items';
import { api } from '../stores/engine';
import { useSession } from '../stores/account/session';
import { useActivity } from './useActivity';

const isOlderOrSame = (comment, other) => newestFirst(comment, other) >= 0;

/**
 * The server's pages beyond the comments in the copy. `newest` rides along with the first page, so
 * that no gap opens when a new comment pushes one of them out of the copy.
 */
function useOlderPages({ id, updatedAt }, newest, accountId) {
  const query = useInfiniteQuery({
    queryKey: ['comments', id, accountId],
    enabled: false,
    gcTime: 0,
    initialPageParam: null,
    getNextPageParam: ({ comments, hasMore }) => (hasMore ? comments.at(-1).id : undefined),
    async queryFn({ pageParam, signal }) {
      const params = { before: pageParam ?? newest.at(-1)?.id };
      const page = await api.get(`/spots/${id}/comments`, { params, signal });
      return pageParam ? page : { ...page, comments: [...newest, ...page.comments] };
    },
  });
  const renew = useEffectEvent(() => query.data && query.refetch());
  useEffect(() => {
    renew();
  }, [updatedAt]);
  return query;
}

/** A spot's comments, newest first: those in the copy, and older ones once they are asked for. */
export function useComments(spot) {
  const accountId = useSession((session) => session.accountId);
  const activity = useActivity();
  const visible = spot.comments.filter(({ status }) => status !== 'hidden');
  const newest = visible.filter(({ delivery }) => !delivery);
  const query = useOlderPages(spot, newest, accountId);
  const hasOlder = query.data ? query.hasNextPage : spot.commentCount > visible.length;

  const fetched = query.data?.pages.flatMap((page) => page.comments) ?? [];
  // The driver's own come from their activity, which knows of unsent edits and deletions.
  const own = activity.comments.filter(
    (comment) =>
      query.data &&
      comment.spotId === spot.id &&
      (!hasOlder || isOlderOrSame(fetched.at(-1), comment)),
  );
  const older = [...fetched.filter(({ authorId }) => authorId !== accountId), ...own].filter(
    (comment) =>
      !hasId(spot.comments, comment.id) &&
      (newest.length === 0 || isOlderOrSame(comment, newest.at(-1))),
  );

  return {
    comments: [...spot.comments, ...older].sort(newestFirst),
    hasOlder,
    loadOlder: () => (query.data ? query.fetchNextPage() : query.refetch()),
    isLoading: query.isFetching,
    error: query.error,
  };
}
