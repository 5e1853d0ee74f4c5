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

const { green, amber, grey, muted } = markerColors;

/** One look for each trust state. Fill, letter and badge tell them all apart without colour. */
export const PIN_LOOKS = {
  fresh: { ...solid(green), badge: 'checkmark-sharp' },
  freshDaysOff: { ...hollow(green), badge: 'calendar-clear-outline' },
  freshNights: { ...hollow(green), badge: 'moon' },
  freshRecheck: { ...hollow(green), badge: 'help-sharp' },
  freshAuthor: { ...hollow(green), badge: 'person' },
  freshUnconfirmed: { ...hollow(green), badge: 'add-sharp' },
  ageing: { ...solid(grey, amber), badge: 'refresh-sharp' },
  ageingUnconfirmed: { ...hollow(muted, amber), badge: 'refresh-sharp' },
  stale: solid(grey),
  staleUnconfirmed: hollow(muted, grey),
  listed: { ...hollow(muted, grey), badge: 'list-sharp' },
  tooShort: { ...solid(grey), badge: 'hourglass' },
  outsideHours: { ...solid(grey), badge: 'time-outline' },
  underReview: { ...hollow(muted, grey), badge: 'eye-off' },
  disputed: { ...hollow(markerColors.destructive), letter: '!' },
  reportedPaid: { ...solid(markerColors.red), letter: '!' },
};
