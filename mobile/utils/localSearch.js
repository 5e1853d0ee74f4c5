import {
  createAddressIndex,
  createDistrictLocator,
  createSpotAddressIndex,
  createWhereabouts,
} from '@free-parking-map/rules';

const SLICE_MS = 12;

/** Visits every item, and lets typing and drawing have the thread between slices. */
async function visitInSlices(items, visit) {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < sliceEnd) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEnd = performance.now() + SLICE_MS;
  }
}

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
