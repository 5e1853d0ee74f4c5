// Runs the server's tests, the races among them, on a throwaway PostgreSQL cluster.
import { spawnSync } from 'node:child_process';
import { startCluster } from '../server/testing/postgresCluster.js';

const cluster = await startCluster();
const { status } = spawnSync(
  process.execPath,
  [process.env.npm_execpath, 'run', 'test:server', '--', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  },
);
await cluster.remove();
process.exitCode = status ?? 1;
