// Exports the iOS and Android release bundles, which catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT, runExpo } from './expo.js';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /fakeServer|demoSpots|\/testing\/|\.web\.js$|\/leaflet\//;
const output = path.join(ROOT, 'dist/phones');

// Hermes' compiler is missing on some machines, and a store build runs it anyway. Minifying
// changes no import.
await runExpo(
  [
    'export',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    '--output-dir',
    output,
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ],
  { EXPO_PUBLIC_FAKE_SERVER: '1' },
);

for (const platform of PLATFORMS) {
  const directory = path.join(output, '_expo/static/js', platform);
  const map = (await readdir(directory)).find((file) => file.endsWith('.map'));
  const { sources } = JSON.parse(await readFile(path.join(directory, map), 'utf8'));
  assert.ok(sources.some((source) => source.includes('react-native-maps')));
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, with no fake server or web code`);
}
