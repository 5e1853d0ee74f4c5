// Makes the iOS and Android release bundles as Xcode and Gradle do, which catches
// imports that only the web accepts.
import assert from 'node:assert/strict';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { ROOT, runExpo } from './expo.js';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /fakeServer|demoSpots|\/testing\/|\.web\.js$|\/leaflet\//;
const output = path.join(ROOT, 'dist/phones');

await rm(output, { recursive: true, force: true });
for (const platform of PLATFORMS) {
  const directory = path.join(output, platform);
  const map = path.join(directory, 'index.map');
  await mkdir(directory, { recursive: true });
  // Minifying changes no import.
  await runExpo(
    [
      ...['export:embed', '--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', path.join(ROOT, 'mobile/index.js'), '--assets-dest', directory],
      ...['--bundle-output', path.join(directory, 'index.js'), '--sourcemap-output', map],
    ],
    { EXPO_PUBLIC_FAKE_SERVER: '1' },
  );
  const { sources } = JSON.parse(await readFile(map, 'utf8'));
  assert.ok(sources.some((source) => source.includes('react-native-maps')));
  assert.deepEqual(
    sources.filter((source) => NOT_FOR_RELEASE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, with no fake server or web code`);
}
