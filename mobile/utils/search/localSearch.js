import {
  createAddressIndex,
  createDistrictLocator,
  createSpotAddressIndex,
  createWhereabouts,
} from '@free-parking-map/rules';
import { visitInSlices } from '../slices.js';

/** An index of the offline pack's street and metro names. */
export async function indexPackNames(names, districts) {
  const index = createAddressIndex();
  const locate = createDistrictLocator(districts);
  const whereabouts = createWhereabouts(districts);
  await visitInSlices(names, (place) =>
    index.addPlace(place, whereabouts({ districtId: locate(place) })),
  );
  return index;
}

/**
 * Gives a function that brings one index of spot addresses up to date and resolves to it.
 * Only new and changed addresses cost time, and updates run one after another.
 */
export function createSpotIndexer(readSpotAddresses) {
  const index = createSpotAddressIndex();
  let latest = Promise.resolve();

  async function update() {
    const ids = new Set();
    await visitInSlices(await readSpotAddresses(), (spot) => {
      ids.add(spot.id);
      index.put(spot);
    });
    await visitInSlices(index.ids(), (id) => ids.has(id) || index.remove(id));
    return index;
  }

  return () => (latest = latest.then(update, update));
}
