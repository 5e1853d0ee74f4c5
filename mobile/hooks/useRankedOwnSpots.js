import { shallow } from 'zustand/shallow';
import { pinsWithIds } from '../utils/pins/nearestPins';
import { rankOwnSpots } from '../utils/pins/ownSpots';
import { useMySpotIds } from './useMySpotIds';
import { useNow } from './useNow';
import { usePins } from './usePins';

// Profile's row and the list that it opens share one ranking.
let last = {};

function rank(...inputs) {
  if (!shallow(inputs, last.inputs)) {
    const [all, ids, now] = inputs;
    const pins = pinsWithIds(all, ids);
    last = { inputs, ranked: { pins, ...rankOwnSpots(pins, now) } };
  }
  return last.ranked;
}

/** `{ pins, ids, toCheck }`: the driver's spots in the order of My spots, and how many need them. */
export const useRankedOwnSpots = () => rank(usePins(), useMySpotIds(), useNow());
