import { useMyMarks } from './useMyMarks';
import { useNow } from './useNow';

export function useCanCheck(spotId) {
  const { nextCheckAt } = useMyMarks(spotId);
  const now = useNow();
  return { canCheck: !nextCheckAt || nextCheckAt <= now, nextCheckAt };
}
