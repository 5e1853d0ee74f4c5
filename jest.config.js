const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

// The rules and the server. The app has its own config in mobile/.
export default {
  roots: ['rules', 'server', 'scripts'],
  transform: {},
  testTimeout: 60_000,
  globalSetup: './server/testing/prepareTemplate.js',
  // Races need several connections, which the embedded database does not have.
  testPathIgnorePatterns: onPostgres ? [] : ['\\.postgres\\.test\\.js$'],
};
