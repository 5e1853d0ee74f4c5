// Runs the tests that open a database, the races among them, on a throwaway PostgreSQL cluster.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../server/testing/postgresCluster.js';

const WITH_A_DATABASE = [
  '--findRelatedTests',
  'server/testing/storage.js',
  'server/testing/postgresCluster.js',
];
const chosen = process.argv.slice(2);

const cluster = await startCluster({ durable: false });
const { status } = spawnSync(
  process.execPath,
  [
    process.env.npm_execpath,
    'run',
    'test:server',
    '--',
    ...(chosen.length ? chosen : WITH_A_DATABASE),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  },
);
await cluster.remove();
process.exitCode = status ?? 1;
