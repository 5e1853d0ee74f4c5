import { createDistrictLocator } from '../../rules/index.js';
import { readBundledDistricts, sortByName } from './bundledDistricts.js';
import { holdDistricts, readImportedDistricts, readImportVersion } from './queries.js';

export { geoRoutes } from './routes.js';

export async function createGeo({ db }) {
  const bundled = await readBundledDistricts();
  let loaded;

  const version = async (tx = db.shared) => (await readImportVersion(tx)) ?? bundled.version;

  /** Another process may import at any time, so every use asks the database for the version. */
  async function currentDistricts(tx = db.shared) {
    const known = loaded;
    if (known?.version === (await version(tx))) return known;
    const imported = await readImportedDistricts(tx);
    const districts = imported?.districts.length
      ? sortByName(imported.districts)
      : bundled.districts;
    loaded = {
      version: imported?.version ?? bundled.version,
      districts,
      approximate: districts.some((district) => district.approximate),
      locate: createDistrictLocator(districts),
    };
    return loaded;
  }

  return {
    version,
    bundledVersion: bundled.version,
    currentDistricts,

    /** Inside a transaction, the answer stays true until it commits. */
    async districtIdAt(point, tx) {
      await holdDistricts(tx);
      return (await currentDistricts(tx)).locate(point);
    },
  };
}
