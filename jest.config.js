import os from 'node:os';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

// The rules and the server. The app has its own config in mobile/.
export default {
  roots: ['rules', 'server', 'scripts'],
  transform: {},
  testTimeout: 180_000,
  maxWorkers: Math.min(os.availableParallelism(), 4),
  // Jest keeps each file's ES modules for good, and a worker slows as they pile up.
  workerIdleMemoryLimit: '500MB',
  globalSetup: './server/testing/prepareTemplate.js',
  setupFiles: ['./server/testing/quickWasm.cjs'],
  // Races need several connections, and serve.test.js is about the embedded database alone.
  testPathIgnorePatterns: [onPostgres ? '/server/serve\\.test\\.js$' : '\\.postgres\\.test\\.js$'],
};
