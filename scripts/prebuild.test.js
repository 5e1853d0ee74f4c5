import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './expo.js';

const NEEDED = ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins', 'locales'];
const projects = [];

const SERVER = 'https://parking.example.org';

/** Writes the native projects' files for a copy of the app, beside a `.env`. It needs no SDK. */
function prebuild(platform, dotEnv = '') {
  const root = mkdtempSync(path.join(os.tmpdir(), 'free-parking-prebuild-'));
  const project = path.join(root, 'mobile');
  projects.push(root);
  for (const name of NEEDED)
    cpSync(path.join(ROOT, 'mobile', name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  writeFileSync(path.join(root, '.env'), dotEnv);
  const run = (args, env) =>
    execFileSync(process.execPath, args, {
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
    });
  run(['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', platform]);

  /** The step of a native build in which expo-constants embeds the settings. */
  function embedSettings(env) {
    run(['node_modules/expo-constants/scripts/getAppConfig.js', project, root], env);
    return JSON.parse(readFileSync(path.join(root, 'app.config'))).extra;
  }

  /** What CocoaPods is told of the app's modules. */
  const autolinking = () =>
    JSON.parse(
      run(['node_modules/expo/bin/autolinking', 'resolve', '--platform', 'apple', '--json']),
    );

  const files = readdirSync(path.join(project, platform), { recursive: true });
  const find = (ending) =>
    path.join(
      project,
      platform,
      files.find((file) => file.endsWith(ending)),
    );
  return { find, embedSettings, autolinking, read: (ending) => readFileSync(find(ending), 'utf8') };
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

// Gradle and CocoaPods lay the app's flags over the library's.
test('Reanimated keeps the place of a sheet that rose just before the app was left', () => {
  const read = (file) => JSON.parse(readFileSync(path.join(ROOT, file)));
  const ofLibrary = read('node_modules/react-native-reanimated/src/featureFlags/staticFlags.json');
  const flags = { ...ofLibrary, ...read('mobile/package.json').reanimated?.staticFeatureFlags };
  expect(Object.keys(flags)).toEqual(Object.keys(ofLibrary));
  expect(flags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS).toBe(false);
});

describe('Android', () => {
  let android;
  beforeAll(() => {
    android = prebuild('android', `GOOGLE_MAPS_API_KEY=test-key\nEXPO_PUBLIC_API_URL=${SERVER}`);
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
  });

  test('a release gets its settings from the same .env as prebuild', () => {
    expect(android.embedSettings({ CONFIGURATION: 'Release' })).toMatchObject({
      apiUrl: SERVER,
      hasGoogleMapsKey: true,
    });
  });

  test('backs up neither files nor the database', () => {
    const manifest = android.read('main/AndroidManifest.xml');
    const library = path.join(ROOT, 'node_modules/expo-secure-store/android/src/main/res');
    for (const setting of ['fullBackupContent', 'dataExtractionRules']) {
      const [, name] = manifest.match(`${setting}="@(.+?)"`);
      const included = readFileSync(`${library}/${name}.xml`, 'utf8').match(/<include \S+/g);
      expect(new Set(included)).toEqual(new Set(['<include domain="sharedpref"']));
    }
  });

  test("the system's pickers follow the phone's dark mode, like the app", () => {
    expect(android.read('values/strings.xml')).toMatch(/user_interface_style"[^>]*>automatic</);
  });

  test.each(['xxxhdpi/splashscreen_logo.png', 'xxxhdpi/ic_launcher.webp'])(
    '%s is our purple',
    async (file) => {
      const [red, green, blue] = await meanColour(android.find(file));
      expect(blue).toBeGreaterThan(red);
      expect(red).toBeGreaterThan(green);
    },
  );

  test('Gradle tells the task that embeds the settings that it makes a release', () => {
    const library = path.join(ROOT, 'node_modules/expo-constants/scripts');
    const [, task] = readFileSync(`${library}/get-app-config-android.gradle`, 'utf8').match(
      /tasks\.register\('(\w+)', Exec\)/,
    );
    expect(android.read('app/build.gradle')).toContain(
      `it.name == '${task}' }*.environment('CONFIGURATION', 'Release')`,
    );
  });

  test('a release needs no Google key, and the app believes in none that prebuild missed', () => {
    const keyless = prebuild('android', `EXPO_PUBLIC_API_URL=${SERVER}`);
    expect(keyless.read('main/AndroidManifest.xml')).not.toContain('geo.API_KEY');
    expect(
      keyless.embedSettings({ CONFIGURATION: 'Release', GOOGLE_MAPS_API_KEY: 'late' }),
    ).toMatchObject({ hasGoogleMapsKey: false });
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
      // The App Store refuses a build that links Core Motion, as expo-location does, without it.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(translated.sort()).toEqual(asked);
  });

  test('adopts the scene life cycle, without which iOS 27 does not start it', () => {
    expect(ios.read('/Info.plist')).toContain('EXExpoAppSceneDelegate');
    expect(ios.read('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('compiles Reanimated, since a ready-made one ignores our flags', () => {
    expect(ios.autolinking().configuration?.buildFromSource).toEqual([
      'react-native-reanimated',
      'react-native-worklets',
    ]);
  });

  test('keeps every file out of iCloud, like the records that point to them', () => {
    const delegate = ios.read('AppDelegate.swift');
    expect(delegate).toMatch(/didEnterBackground[^}]+keepFilesOutOfBackup\(\) }\s+return super/);
    expect(delegate).toMatch(/for var entry in entries \?\? \[\] {[^}]+ExcludedFromBackup = true/);
    // Without this key AsyncStorage leaves itself out.
    expect(ios.read('/Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
  });

  test.each([undefined, 'http://192.168.1.5:3001'])(
    'a release for the server %s is refused',
    (url) => {
      const env = { EXPO_PUBLIC_API_URL: url };
      expect(() => ios.embedSettings({ ...env, CONFIGURATION: 'Release' })).toThrow(
        'A release needs an https EXPO_PUBLIC_API_URL',
      );
      expect(ios.embedSettings({ ...env, CONFIGURATION: 'Debug' }).apiUrl).toBe(url);
    },
  );

  test('has our icon', async () => {
    const ours = await meanColour(path.join(ROOT, 'mobile/assets/icon.png'));
    expect(await meanColour(ios.find('1024x1024@1x.png'))).toEqual(
      ours.map((mean) => expect.closeTo(mean, 0)),
    );
  });
});
