import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { readDistrictCollection } from '../../rules/index.js';

export const BUNDLE_FILE = fileURLToPath(
  new URL('../../rules/districts.geo.json', import.meta.url),
);

export const sortByName = (districts) =>
  districts.toSorted((one, other) => one.name.localeCompare(other.name, 'ru'));

export async function readBundledDistricts(file = BUNDLE_FILE) {
  const text = await readFile(file, 'utf8');
  const version = `bundled-${createHash('sha256').update(text).digest('hex').slice(0, 8)}`;
  return { ...readDistrictCollection(JSON.parse(text)), version };
}

/** One district a line, so that a change reads well in version control. */
export async function writeBundledDistricts(districts, source, file = BUNDLE_FILE) {
  const approximate = districts.some((district) => district.approximate);
  const head = JSON.stringify({ type: 'FeatureCollection', approximate, source }).slice(0, -1);
  const features = sortByName(districts).map(({ id, polygon, ...properties }) =>
    JSON.stringify({ type: 'Feature', id, properties, geometry: polygon }),
  );
  await writeFile(file, `${head},"features":[\n${features.join(',\n')}\n]}\n`);
}
