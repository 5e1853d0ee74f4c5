import { openDatabase } from '../db/index.js';
import { createLog } from '../log.js';
import { createGeo } from './index.js';

/** Runs a command's `work` with the database and the geo service, and no other. */
export async function withGeo(config, work) {
  const db = await openDatabase(config, createLog(config));
  try {
    return await work({ db, geo: await createGeo({ db }), now: Date.now });
  } finally {
    await db.close();
  }
}
