import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function administer(serverUrl, sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/**
 * Settings for an empty data directory and database: on the PostgreSQL server at
 * TEST_DATABASE_URL if that is set, else embedded.
 */
export async function createTestStorage({ embedded = !process.env.TEST_DATABASE_URL } = {}) {
  const dataDir = await mkdtemp(path.join(os.tmpdir(), 'free-parking-test-'));
  const removeDir = () => rm(dataDir, { recursive: true, force: true });
  if (embedded) {
    // Copying a ready database is several times quicker than making one.
    const template = process.env.TEST_DATA_TEMPLATE;
    if (template) await cp(template, dataDir, { recursive: true });
    // Benchmarks have no template, and get the database as it is shipped.
    const tuning = template && { NODE_OPTIONS: '--require ./server/testing/quickWasm.cjs' };
    return { env: { DATA_DIR: dataDir, DATABASE_URL: '', ...tuning }, remove: removeDir };
  }
  const serverUrl = process.env.TEST_DATABASE_URL;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  const url = Object.assign(new URL(serverUrl), { pathname: name });
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    remove: () =>
      Promise.all([removeDir(), administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`)]),
  };
}
