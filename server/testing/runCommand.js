import { execFile, spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createNeighbourhood } from './neighbourhood.js';

/** Runs one of the server's commands on the storage that `env` names, and rejects if it fails. */
export const runCommand = (env, ...args) =>
  promisify(execFile)(process.execPath, ['server/index.js', ...args], {
    // Empty rather than absent, so that a developer's .env cannot fill them in.
    env: { NODE_ENV: '', JWT_SECRET: '', ...env },
    maxBuffer: Infinity,
  });

/** As `npm run` starts it for a user who stands in the data directory. A failure is in its `status`. */
export const runScript = (env, name, ...args) =>
  spawnSync(process.execPath, ['server/index.js', name, ...args], {
    env: { ...env, INIT_CWD: env.DATA_DIR, npm_lifecycle_event: name },
    encoding: 'utf8',
  });

export async function importNeighbourhood(env) {
  const extract = path.join(env.DATA_DIR, 'neighbourhood.osm.pbf');
  await writeFile(extract, createNeighbourhood().toBuffer());
  await runCommand(env, 'import', extract);
}
