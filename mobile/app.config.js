const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const dotenv = require('dotenv');

// Expo alone would read only mobile/.env, and prebuild would not see what `npm run mobile` does.
const env = { ...process.env };
dotenv.config({ path: path.join(__dirname, '../.env'), processEnv: env, quiet: true });

/** The commit that a build comes from, shown in About. A source archive has none. */
function buildStamp() {
  try {
    const commit = execFileSync('git', ['log', '-1', '--format=%h %cs'], {
      cwd: __dirname,
      stdio: 'pipe',
    });
    const [sha, date] = commit.toString().trim().split(' ');
    return { sha, date };
  } catch {
    return {};
  }
}

/** Android's map crashes unless prebuild has put the key into the native project. */
function hasGoogleMapsKey() {
  const manifest = path.join(__dirname, 'android/app/src/main/AndroidManifest.xml');
  return existsSync(manifest)
    ? readFileSync(manifest, 'utf8').includes('com.google.android.geo.API_KEY')
    : Boolean(env.GOOGLE_MAPS_API_KEY);
}

/** Xcode and Gradle run this file again to embed its values, so that is when they are checked. */
function apiUrl() {
  const { CONFIGURATION, EXPO_PUBLIC_API_URL: url } = env;
  if (CONFIGURATION === 'Release' && !url?.startsWith('https://')) {
    throw new Error('A release needs an https EXPO_PUBLIC_API_URL. Set it in .env.');
  }
  return url || undefined;
}

module.exports = ({ config }) => ({
  ...config,
  plugins: [
    ...config.plugins,
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY || undefined }],
  ],
  extra: {
    apiUrl: apiUrl(),
    mapboxStyleUrl: env.EXPO_PUBLIC_MAPBOX_STYLE_URL || undefined,
    mapboxToken: env.EXPO_PUBLIC_MAPBOX_TOKEN || undefined,
    fakeServer: ['1', 'true'].includes(env.EXPO_PUBLIC_FAKE_SERVER),
    hasGoogleMapsKey: hasGoogleMapsKey(),
    build: buildStamp(),
  },
});
