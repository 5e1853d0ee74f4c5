import { rmSync } from 'node:fs';
import { connectEmbedded } from '../db/embedded.js';
import { createTestStorage } from './storage.js';

/** A test runner's global setup: makes the blank embedded database that each test copies. */
export default async function prepareTemplate() {
  const { DATA_DIR } = (await createTestStorage({ embedded: true })).env;
  await (await connectEmbedded(DATA_DIR)).close();
  process.env.TEST_DATA_TEMPLATE = DATA_DIR;
  process.once('exit', () => rmSync(DATA_DIR, { recursive: true, force: true }));
}
