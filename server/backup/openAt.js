import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { connectEmbedded } from '../db/embedded.js';
import { connectPostgres } from '../db/postgres.js';

/** Opens the database and applies no migration with a number above `upTo`. */
export async function openDatabaseAt(config, log, upTo) {
  const db = config.databaseUrl
    ? connectPostgres(config.databaseUrl, log)
    : await connectEmbedded(config.dataDir);
  const options = {
    dir: fileURLToPath(new URL('../db/migrations', import.meta.url)),
    direction: 'up',
    count: upTo,
    timestamp: true,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  };
  try {
    await db.withClient((dbClient) => runner({ dbClient, ...options }));
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
}
