import { useMyTake } from './useMyTake';
import { useNow } from './useNow';

export function useCanCheck(spotId) {
  const { nextCheckAt } = useMyTake(spotId);
  const now = useNow();
  return { canCheck: !nextCheckAt || nextCheckAt <= now, nextCheckAt };
}
