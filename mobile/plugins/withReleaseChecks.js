const { withAppBuildGradle } = require('expo/config-plugins');

const MARKER = '// Release checks';

/** A store build without these would have no map or no server, so Gradle refuses to make it. */
function findMissing({ hasGoogleMapsKey, apiUrl }) {
  return [
    ...(hasGoogleMapsKey ? [] : ['GOOGLE_MAPS_API_KEY']),
    ...(apiUrl?.startsWith('https://') ? [] : ['an https EXPO_PUBLIC_API_URL']),
  ];
}

const refuseRelease = (missing) => `${MARKER}
tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst { throw new GradleException('A release needs ${missing.join(' and ')}. Run expo prebuild again with that set.') }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const missing = findMissing(config.extra);
    const [script] = gradle.modResults.contents.split(MARKER);
    gradle.modResults.contents = missing.length > 0 ? script + refuseRelease(missing) : script;
    return gradle;
  });
