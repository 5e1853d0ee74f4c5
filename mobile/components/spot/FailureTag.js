import { DeliveryTag } from '../sync/DeliveryTag';

/** Flags the driver's check or rating, which has no tag of its own, if one of `items` is stuck. */
export function FailureTag({ items }) {
  return (
    <DeliveryTag delivery={items.find(({ delivery }) => delivery?.state === 'failed')?.delivery} />
  );
}
