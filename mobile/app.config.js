const { execFileSync } = require('node:child_process');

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

module.exports = ({ config }) => {
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
  return {
    ...config,
    plugins: [
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      './plugins/withReleaseChecks',
    ],
    extra: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL || undefined,
      mapboxStyleUrl: process.env.EXPO_PUBLIC_MAPBOX_STYLE_URL || undefined,
      mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || undefined,
      fakeServer: ['1', 'true'].includes(process.env.EXPO_PUBLIC_FAKE_SERVER),
      hasGoogleMapsKey: Boolean(googleMapsKey),
      build: buildStamp(),
    },
  };
};
