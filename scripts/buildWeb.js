// Builds the web app into dist/web, unless that is up to date.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import dotenv from 'dotenv';
import { waitForLock } from 'fs-native-extensions';
import { addServiceWorker, SERVICE_WORKER_SOURCE } from './addServiceWorker.js';
import { ROOT, runExpo } from './expo.js';

const DIST = path.join(ROOT, 'dist');
const WEB = path.join(DIST, 'web');
const STAMP = path.join(DIST, 'web.stamp');
const NOT_BUNDLED = /^(\..*|node_modules|ios|android|testing|.*\.test\.js)$/;

async function* sourceFiles(directory) {
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    if (NOT_BUNDLED.test(entry.name)) continue;
    const file = path.join(directory, entry.name);
    if (entry.isDirectory()) yield* sourceFiles(file);
    else yield file;
  }
}

async function hashInputs() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256')
    .update(JSON.stringify(settings.sort()))
    .update(await readFile(SERVICE_WORKER_SOURCE))
    .update(await readFile(path.join(ROOT, 'package-lock.json')));
  for (const directory of ['mobile', 'rules']) {
    for await (const file of sourceFiles(path.join(ROOT, directory))) {
      hash.update(path.relative(ROOT, file)).update(await readFile(file));
    }
  }
  return hash.digest('hex');
}

async function build() {
  const unfinished = `${WEB}.new`;
  await runExpo(['export', '--platform', 'web', '--output-dir', unfinished]);
  await addServiceWorker(unfinished);
  await rm(WEB, { recursive: true, force: true });
  await rename(unfinished, WEB);
}

dotenv.config({ quiet: true });
await mkdir(DIST, { recursive: true });
// Two commands started together would build into the same directory.
const stamp = await open(STAMP, 'a+');
await waitForLock(stamp.fd);
const inputs = await hashInputs();
if (!existsSync(WEB) || (await stamp.readFile('utf8')) !== inputs) {
  await stamp.truncate();
  await build();
  await stamp.write(inputs);
}
await stamp.close();
