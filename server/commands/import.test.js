import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readDistrictCollection } from '../../rules/index.js';
import { createNeighbourhood } from '../testing/neighbourhood.js';
import { runScript } from '../testing/runCommand.js';
import { createTestStorage } from '../testing/storage.js';

let storage;
beforeAll(async () => (storage = await createTestStorage()));
afterAll(() => storage.remove());

const inDataDir = (name) => path.join(storage.env.DATA_DIR, name);

const command = (...args) => runScript(storage.env, ...args);

test.each([
  [['import'], 'Name one file'],
  [['import', 'absent.osm.pbf'], 'absent.osm.pbf does not exist'],
  [['import', '.'], 'is not a file'],
  [['districts:bundle'], 'No districts are imported'],
])('%j fails with one line that names the cause', (args, cause) => {
  const { status, stderr } = command(...args);
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
});

test('import shows progress and a summary, and districts:bundle writes its borders', async () => {
  await writeFile(inDataDir('near.osm.pbf'), createNeighbourhood().toBuffer());
  const imported = command('import', 'near.osm.pbf');
  expect(imported.status).toBe(0);
  expect(imported.stderr).toMatch(/Reading ways .* 100%/);
  expect(imported.stdout).toMatch(/Addresses: +5\n/);

  expect(command('districts:bundle', inDataDir('bundle.json')).status).toBe(0);
  const collection = JSON.parse(await readFile(inDataDir('bundle.json')));
  const arbat = readDistrictCollection(collection).districts.find(({ id }) => id === 'arbat');
  expect(collection).toMatchObject({
    type: 'FeatureCollection',
    source: expect.stringContaining('ODbL'),
  });
  expect(arbat).toMatchObject({ name: 'Арбат', okrug: 'Центральный', approximate: false });
  expect(arbat.polygon.coordinates[0]).toContainEqual([37.616, 55.76]);
});
