import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { createLog } from '../log.js';
import { clientFor } from './client.js';
import { startServerProcess } from './serverProcess.js';
import { createTestStorage } from './storage.js';

/** Two server processes on one PostgreSQL database, and the test's own connection to it. */
export async function startServerPair(settings) {
  const storage = await createTestStorage();
  const env = { ...storage.env, ...settings };
  const servers = await Promise.all([startServerProcess(env), startServerProcess(env)]);
  const config = readConfig(env);
  const db = await openDatabase(config, createLog(config));
  return {
    servers,
    db,
    dataDir: config.dataDir,
    /** The driver, calling each of the two by turns. */
    via: (driver, turn) => ({ ...driver, api: clientFor(servers[turn % 2].url, driver.token) }),
    async close() {
      await Promise.all([db.close(), ...servers.map((server) => server.stop())]);
      await storage.remove();
    },
  };
}
