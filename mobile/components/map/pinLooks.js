// Read by Pin, and by the script that draws the same pins as Android's bundled icons.
import { colors } from '../../theme.js';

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

const solid = (fill, ring = colors.surface) => ({ fill, ring, ink: colors.onColor, letter: 'P' });
const hollow = (ink, ring = ink) => ({ fill: colors.surface, ring, ink, letter: 'P' });

/** One look for each trust state. Fill, letter and badge tell them all apart without colour. */
export const PIN_LOOKS = {
  fresh: { ...solid(colors.green), badge: 'checkmark-sharp' },
  ageing: { ...solid(colors.grey, colors.amber), badge: 'time-outline' },
  stale: solid(colors.grey),
  freshUnconfirmed: { ...hollow(colors.green), badge: 'add-sharp' },
  ageingUnconfirmed: { ...hollow(colors.muted, colors.amber), badge: 'time-outline' },
  staleUnconfirmed: hollow(colors.muted, colors.grey),
  disputed: { ...hollow(colors.destructive), letter: '!' },
  reportedPaid: { ...solid(colors.red), letter: '!' },
};
