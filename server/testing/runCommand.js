import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createNeighbourhood } from './neighbourhood.js';

/** Runs one of the server's commands on the storage that `env` names, and rejects if it fails. */
export const runCommand = (env, ...args) =>
  promisify(execFile)(process.execPath, ['server/index.js', ...args], { env, maxBuffer: Infinity });

export async function importNeighbourhood(env) {
  const extract = path.join(env.DATA_DIR, 'neighbourhood.osm.pbf');
  await writeFile(extract, createNeighbourhood().toBuffer());
  await runCommand(env, 'import', extract);
}
