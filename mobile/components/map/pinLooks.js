// Read by Pin, and by the script that draws the same pins as Android's bundled icons.
import { markerColors } from '../../theme.js';

/** In points. The frame is the touch target; the tip of the point is the middle of its foot. */
export const PIN = {
  frame: 44,
  bubble: 34,
  ring: 3,
  point: 12,
  pointDrop: 6,
  letter: 17,
  badge: 16,
  badgeIcon: 12,
  selectedScale: 1.3,
};

const solid = (fill, ring = markerColors.surface) => ({
  fill,
  ring,
  ink: markerColors.onColor,
  letter: 'P',
});
const hollow = (ink, ring = ink) => ({ fill: markerColors.surface, ring, ink, letter: 'P' });

/** One look for each trust state. Fill, letter and badge tell them all apart without colour. */
export const PIN_LOOKS = {
  fresh: { ...solid(markerColors.green), badge: 'checkmark-sharp' },
  ageing: { ...solid(markerColors.grey, markerColors.amber), badge: 'time-outline' },
  stale: solid(markerColors.grey),
  freshUnconfirmed: { ...hollow(markerColors.green), badge: 'add-sharp' },
  ageingUnconfirmed: { ...hollow(markerColors.muted, markerColors.amber), badge: 'time-outline' },
  staleUnconfirmed: hollow(markerColors.muted, markerColors.grey),
  disputed: { ...hollow(markerColors.destructive), letter: '!' },
  reportedPaid: { ...solid(markerColors.red), letter: '!' },
};
