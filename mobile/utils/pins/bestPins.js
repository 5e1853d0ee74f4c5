import { isOffered, trustState } from '@free-parking-map/rules';
import { pinsByDistance } from './nearestPins.js';
import { passesFilters } from './pinFilters.js';

const SUGGESTED = 3;
/** About half an hour on foot. Further off, being confirmed no longer makes up for the walk. */
export const WALK_METRES = 2000;

/**
 * The spots to suggest for `origin`: those within a walk that are solid green for `stay`, then the
 * others by distance. One that is disputed, or not free for the stay, is never suggested.
 */
export function bestPins(pins, origin, { filters, stay, leftOut }) {
  const [green, others] = [[], []];
  for (const { pin, metres } of pinsByDistance(pins, origin)) {
    const isWalkable = metres <= WALK_METRES;
    if (green.length + (isWalkable ? 0 : others.length) >= SUGGESTED) break;
    if (leftOut.includes(pin.id) || !passesFilters(filters, pin, stay)) continue;
    const state = trustState(pin.facts, stay);
    if (isOffered(state)) (state === 'fresh' && isWalkable ? green : others).push(pin);
  }
  return [...green, ...others].slice(0, SUGGESTED);
}
