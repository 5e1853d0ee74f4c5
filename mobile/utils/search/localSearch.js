import {
  createAddressIndex,
  createDistrictLocator,
  createHousesWriter,
  createSpotAddressIndex,
  createWhereabouts,
  localityNames,
} from '@free-parking-map/rules';
import { visitInSlices } from '../slices.js';

/** A pack from release 1.0.0 has no houses file, so one is made of its street and metro names. */
export async function writeNamesFile(names, districts) {
  const writer = createHousesWriter(localityNames(districts));
  const locate = createDistrictLocator(districts);
  const whereabouts = createWhereabouts(districts);
  await visitInSlices(names, (place) =>
    writer.addPlace(place, whereabouts({ districtId: locate(place) })),
  );
  return writer.finish(visitInSlices);
}

/** Indexes the names of an open houses file. Its houses stay as bytes until they are asked for. */
export async function indexHousesFile(file) {
  const index = createAddressIndex(file);
  await visitInSlices(file.records, index.add);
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
