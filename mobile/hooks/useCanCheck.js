import { useMyRatingAndCheck } from './useMyRatingAndCheck';
import { useNow } from './useNow';

/** A confirmation that was sent late lets the driver dispute sooner than confirm again. */
export function useCanCheck(spotId) {
  const { nextCheckAt, nextDisputeAt } = useMyRatingAndCheck(spotId);
  const now = useNow();
  return {
    canConfirm: !(nextCheckAt > now),
    canDispute: !(nextDisputeAt > now),
    nextCheckAt,
    nextDisputeAt,
  };
}
