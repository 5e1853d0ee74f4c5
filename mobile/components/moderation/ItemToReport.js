import { useComments } from '../../hooks/useComments';
import { driverName } from '../../utils/wording/driverWords';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReportedTarget } from './ReportedTarget';

/** The comment or the photo on `spot` that a driver is about to report. */
export function ItemToReport({ spot, targetType, targetId }) {
  // With the older ones, if the driver has loaded them on the screen beneath.
  const { comments } = useComments(spot);
  const item = [...comments, ...spot.photos].find(({ id }) => id === targetId);
  if (!item) return null;
  return (
    <Card testID="item-to-report">
      <ReportedTarget targetType={targetType} target={item} isFromCopy />
      {targetType === 'comment' && <Text variant="muted">{driverName(item.authorName)}</Text>}
    </Card>
  );
}
