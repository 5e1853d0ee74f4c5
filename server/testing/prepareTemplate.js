import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const CACHE = path.resolve('node_modules/.cache/blank-databases');
const INPUTS = ['node_modules/@electric-sql/pglite/package.json', 'server/db/embedded.js'];

async function makeTemplate(template) {
  const { connectEmbedded } = await import('../db/embedded.js');
  await mkdir(CACHE, { recursive: true });
  const unfinished = await mkdtemp(`${template}-`);
  await (await connectEmbedded(unfinished)).close();
  // Another test run may have made it meanwhile.
  if (existsSync(template)) await rm(unfinished, { recursive: true });
  else await rename(unfinished, template);
}

/** A test runner's global setup: finds or makes the blank embedded database that tests copy. */
export default async function prepareTemplate() {
  const hash = createHash('sha1');
  for (const file of INPUTS) hash.update(await readFile(file));
  const template = path.join(CACHE, hash.digest('hex'));
  if (!existsSync(template)) await makeTemplate(template);
  process.env.TEST_DATA_TEMPLATE = template;
}
