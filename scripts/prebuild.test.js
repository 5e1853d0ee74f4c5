import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './expo.js';

const NEEDED = ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins', 'locales'];
const projects = [];

/** Writes the native projects' files for a copy of the app. It needs no SDK. */
function prebuild(platform, env) {
  const project = mkdtempSync(path.join(os.tmpdir(), 'free-parking-prebuild-'));
  projects.push(project);
  for (const name of NEEDED)
    cpSync(path.join(ROOT, 'mobile', name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: project,
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        HOME: project,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...env,
      },
    },
  );
  const files = readdirSync(path.join(project, platform), { recursive: true });
  const find = (ending) =>
    path.join(
      project,
      platform,
      files.find((file) => file.endsWith(ending)),
    );
  return { find, read: (ending) => readFileSync(find(ending), 'utf8') };
}

/** Gradle merges these into the app's manifest, permissions and all. */
const libraryManifests = () =>
  Object.keys(JSON.parse(readFileSync(path.join(ROOT, 'package-lock.json'))).packages)
    .map((directory) => path.join(ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));

const meanColour = async (file) =>
  (await sharp(file).stats()).channels.slice(0, 3).map(({ mean }) => mean);

afterAll(() => projects.forEach((project) => rmSync(project, { recursive: true })));

describe('Android', () => {
  let android;
  beforeAll(() => {
    android = prebuild('android', {
      GOOGLE_MAPS_API_KEY: 'test-key',
      EXPO_PUBLIC_API_URL: 'https://parking.example.org',
    });
  });

  test('asks only for the permissions in use', () => {
    const tags = [android.read('main/AndroidManifest.xml'), ...libraryManifests()]
      .join()
      .match(/<uses-permission\s[^>]*>/g);
    const nameOf = (tag) => tag.match(/permission\.(\w+)/)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const asked = [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
    // The camera needs the last one before Android 10.
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has the map key, room for the spots and the Russian name', () => {
    expect(android.read('main/AndroidManifest.xml')).toMatch(
      /geo\.API_KEY" android:value="test-key"/,
    );
    expect(android.read('gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
    expect(android.read('values-b+ru/strings.xml')).toContain('Бесплатные парковки');
    expect(android.read('app/build.gradle')).not.toContain('A release needs');
  });

  test("the system's pickers stay light, like the app, on a phone in dark mode", () => {
    expect(android.read('values/strings.xml')).toMatch(/user_interface_style"[^>]*>light</);
  });

  test.each(['xxxhdpi/splashscreen_logo.png', 'xxxhdpi/ic_launcher.webp'])(
    '%s is our purple',
    async (file) => {
      const [red, green, blue] = await meanColour(android.find(file));
      expect(blue).toBeGreaterThan(red);
      expect(red).toBeGreaterThan(green);
    },
  );

  test('without the key and the server, Gradle is told to refuse a release', () => {
    expect(prebuild('android').read('app/build.gradle')).toContain(
      'A release needs GOOGLE_MAPS_API_KEY and an https EXPO_PUBLIC_API_URL',
    );
  });
});

describe('iOS', () => {
  let ios;
  beforeAll(() => (ios = prebuild('ios')));

  test('asks only for the permissions in use, each with a Russian text', () => {
    const asked = ios.read('/Info.plist').match(/NS\w+UsageDescription/g);
    const translated = ios
      .read('ru.lproj/InfoPlist.strings')
      .match(/NS\w+UsageDescription(?="? = "[А-Я])/g);
    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      // For a development build, which looks for the API on the local network.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(translated.sort()).toEqual(asked);
  });

  test('has our icon', async () => {
    const ours = await meanColour(path.join(ROOT, 'mobile/assets/icon.png'));
    expect(await meanColour(ios.find('1024x1024@1x.png'))).toEqual(
      ours.map((mean) => expect.closeTo(mean, 0)),
    );
  });
});
