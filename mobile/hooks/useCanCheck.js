import { useMyRatingAndCheck } from './useMyRatingAndCheck';
import { useNow } from './useNow';

export function useCanCheck(spotId) {
  const { nextCheckAt } = useMyRatingAndCheck(spotId);
  const now = useNow();
  return { canCheck: !nextCheckAt || nextCheckAt <= now, nextCheckAt };
}
