import { isInBox } from '@free-parking-map/rules';
import { useMemo } from 'react';
import { outlineLayer } from '../utils/detail/outlineLayer';
import { boxOfView, shiftViewUp } from '../utils/map/mapView';
import { useTheme } from './useTheme';

// In points: what the flag covers, and how far under its middle a number is clear of it.
const FLAG = { width: 40, height: 36 };
const BELOW_FLAG = 28;

/** The flag stands just where the number of the house that was searched for is written. */
function clearOfFlag(labels, flag) {
  const covered = boxOfView(flag, FLAG);
  const { lat } = shiftViewUp(flag, BELOW_FLAG);
  return labels.map((label) =>
    label.kind === 'house' && isInBox(label, covered) ? { ...label, lat } : label,
  );
}

/** `detail` with the border of `outline` on top, and its house numbers clear of the flag at `place`. */
export function useOverlays(detail, { outline, place, zoom }) {
  const { colors } = useTheme();
  const border = useMemo(() => outline && outlineLayer(outline, colors.primary), [outline, colors]);
  const layers = useMemo(() => detail.layers.concat(border ?? []), [detail, border]);
  const labels = useMemo(
    () => (place ? clearOfFlag(detail.labels, { ...place, zoom }) : detail.labels),
    [detail, place, zoom],
  );
  return { key: `${detail.key}/${border?.shapes[0].id}`, layers, labels };
}
