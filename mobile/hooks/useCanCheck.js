import { useMemo } from 'react';
import { nextCheckTimesOf } from '../offline/overlay/account';
import { useActivity } from './useActivity';
import { useNow } from './useNow';

/** A confirmation that was sent late lets the driver dispute sooner than confirm again. */
export function useCanCheck(spotId) {
  const activity = useActivity();
  const { nextCheckAt, nextDisputeAt } = useMemo(
    () => nextCheckTimesOf(activity, spotId),
    [activity, spotId],
  );
  const now = useNow();
  return {
    canConfirm: !(nextCheckAt > now),
    canDispute: !(nextDisputeAt > now),
    nextCheckAt,
    nextDisputeAt,
  };
}
