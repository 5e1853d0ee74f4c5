import { useMemo } from 'react';
import { isBadNews } from '../utils/news/items';
import { pinsWithIds } from '../utils/pins/nearestPins';
import { rankByNeed } from '../utils/pins/ownSpots';
import { useActivity } from './useActivity';
import { useFavoriteIds } from './useFavoriteIds';
import { useNews } from './useNews';
import { useNow } from './useNow';
import { usePins } from './usePins';

/**
 * `{ pins, ids, lostIds }`. The order is bad news, then favourites that are hidden or deleted
 * (`lostIds`), then those that need a check, then the last saved.
 */
export function useRankedFavorites() {
  const [all, savedIds, news, now] = [usePins(), useFavoriteIds(), useNews(), useNow()];
  const { goneFavorites } = useActivity();
  const pins = useMemo(() => pinsWithIds(all, savedIds), [all, savedIds]);
  return useMemo(() => {
    const places = new Map(savedIds.map((id, place) => [id, place]));
    const lostIds = goneFavorites.map(({ spotId }) => spotId);
    const ranked = rankByNeed(pins, now, ({ id }) => places.get(id)).ids;
    const alarming = news
      .filter((item) => isBadNews(item) && places.has(item.spotId))
      .map(({ spotId }) => spotId);
    return { pins, lostIds, ids: [...new Set([...alarming, ...lostIds, ...ranked])] };
  }, [pins, savedIds, goneFavorites, news, now]);
}
