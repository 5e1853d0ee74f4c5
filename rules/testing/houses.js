import { createHousesWriter, openHousesFile } from '../address/file.js';
import { createAddressIndex } from '../address/search.js';

/** The bytes of a houses file with what `addRows(writer)` puts in it. */
export function writeHouses(addRows, districtNames) {
  const writer = createHousesWriter(districtNames);
  addRows(writer);
  return writer.finish((items, visit) => [...items].forEach(visit));
}

export async function searchOver(addRows, districtNames) {
  const file = openHousesFile(await writeHouses(addRows, districtNames));
  const index = createAddressIndex(file);
  file.records.forEach(index.add);
  return index;
}
