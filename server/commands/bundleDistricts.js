import { SetupError } from '../config.js';
import { BUNDLE_FILE, writeBundledDistricts } from '../geo/bundledDistricts.js';
import { readImportedDistricts } from '../geo/queries.js';
import { withGeo } from '../geo/withGeo.js';

export async function run(config, [file = BUNDLE_FILE]) {
  const { districts = [] } = (await withGeo(config, ({ db }) => readImportedDistricts(db))) ?? {};
  if (districts.length === 0) {
    throw new SetupError('No districts are imported. First run: npm run import -- FILE.osm.pbf');
  }
  await writeBundledDistricts(districts, '© OpenStreetMap contributors, ODbL', file);
  const approximateCount = districts.filter(({ approximate }) => approximate).length;
  console.log(`Wrote ${districts.length} districts (${approximateCount} approximate) to ${file}`);
}
