import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { forgetNewsOf, useNewsStore } from '../stores/account/news';
import { isCurrent } from '../utils/news/items';
import { useActivity } from './useActivity';
import { useFavoriteIds } from './useFavoriteIds';
import { useMySpotIds } from './useMySpotIds';
import { useNow } from './useNow';

/** The news of the spots that are still the driver's own or saved, the worst first. */
export function useNews() {
  const now = useNow();
  const items = useNewsStore(
    useShallow((state) => state.items.filter((item) => isCurrent(item, now))),
  );
  const [favoriteIds, ownIds, { goneFavorites }] = [
    useFavoriteIds(),
    useMySpotIds(),
    useActivity(),
  ];
  return useMemo(() => {
    if (items.length === 0) return items;
    const watched = new Set([
      ...favoriteIds,
      ...ownIds,
      ...goneFavorites.map(({ spotId }) => spotId),
    ]);
    return items.filter(({ spotId }) => watched.has(spotId));
  }, [items, favoriteIds, ownIds, goneFavorites]);
}

/** A spot that the driver is looking at has no more news for them. */
export function useNewsIsRead(spotId) {
  const hasNews = useNewsStore(({ items }) => items.some((item) => item.spotId === spotId));
  const isFocused = useIsFocused();
  useEffect(() => {
    if (hasNews && isFocused) forgetNewsOf(spotId);
  }, [hasNews, isFocused, spotId]);
}
