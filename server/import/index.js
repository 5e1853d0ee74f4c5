import { randomBytes } from 'node:crypto';
import { createDistrictLocator } from '../../rules/index.js';
import { addDistricts } from '../tiles/districtLayer.js';
import { createMapBuilder } from '../tiles/mapBuilder.js';
import { planPack } from '../tiles/pack.js';
import { createAddressBook } from './addresses.js';
import { mergeDistricts } from './districts.js';
import { refuseLosses } from './losses.js';
import { addMapFeatures } from './mapFeatures.js';
import { createPlaceList } from './places.js';
import { readExtract } from './readExtract.js';
import { countStored, reclaimSpace, storeImport, takeImportTurn } from './store.js';

async function prepare(pbf, { currentDistricts, stored }, progress) {
  const addressBook = createAddressBook();
  const placeList = createPlaceList();
  const map = createMapBuilder();
  const readElement = (element) => {
    addressBook.read(element);
    placeList.read(element);
    addMapFeatures(map, element);
  };
  const { boundaries, cutSign } = await readExtract(pbf, readElement, progress);
  const { districts, importedCount } = mergeDistricts(boundaries, currentDistricts);
  const addresses = addressBook.rows;
  const featureCount = map.countShapes();
  if (addresses.length + featureCount + importedCount === 0) {
    throw pbf.refuse('has no addresses, streets or districts inside the Moscow box');
  }

  const places = placeList.rowsWith(addresses);
  const countPlaces = (kind) => places.filter((place) => place.kind === kind).length;
  const found = {
    addresses: addresses.length,
    streets: countPlaces('street'),
    features: featureCount,
  };
  if (stored) refuseLosses(pbf, { stored, found, cutSign });

  const locate = createDistrictLocator(districts);
  for (const row of [...addresses, ...places]) row.districtId = locate(row);
  for (const { isBuilding, lon, lat, house } of addresses) {
    if (!isBuilding) map.addMark('house', [lon, lat], house);
  }
  addDistricts(map, districts, { hasStreets: true });
  const { cells, cellFor } = map.finish((zooms) => progress.over('Placing labels', zooms));
  const pack = await planPack(
    addresses.filter(({ districtId }) => districtId),
    cellFor,
    (zooms) => progress.over('Sizing the pack', zooms),
  );
  return {
    contents: {
      addresses,
      places,
      cells,
      featureCount,
      pack,
      districts: importedCount > 0 ? districts : undefined,
    },
    summary: {
      ...found,
      cutSign,
      metroStations: countPlaces('metro'),
      namedPlaces: places.length - found.streets - countPlaces('metro'),
      importedDistricts: importedCount,
      keptDistricts: districts.length - importedCount,
      packTiles: pack.tileCount,
      packBytes: pack.bytes,
    },
  };
}

/** Replaces the geographic data with that of an open extract, wholly or not at all. */
export async function importExtract({ db, geo, now }, pbf, progress, { allowLoss } = {}) {
  const result = await db.transaction(async (tx) => {
    await tx.allowPauses();
    await takeImportTurn(tx);
    const { districts: currentDistricts } = await geo.currentDistricts(tx);
    const stored = allowLoss ? null : await countStored(tx);
    const { contents, summary } = await prepare(pbf, { currentDistricts, stored }, progress);
    const version = randomBytes(6).toString('hex');
    const reassignedSpots = await storeImport(tx, { ...contents, version }, { now, progress });
    return { ...summary, reassignedSpots };
  });
  await reclaimSpace(db);
  return result;
}
