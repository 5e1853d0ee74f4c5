import { asList } from '../db/sql.js';

export async function readImportVersion(db) {
  const [row] = await db.query('SELECT version FROM geo_import');
  return row?.version;
}

/** One statement, so that the version and the districts come from the same import. */
export async function readImportedDistricts(db) {
  const [row] = await db.query(
    `SELECT version, ${asList('SELECT * FROM districts')} AS districts FROM geo_import`,
  );
  return row;
}

/** Waits for an import that is reassigning spots, and makes a later one wait for `tx`. */
export async function holdDistricts(tx) {
  await tx.query('SELECT FROM spots WHERE false FOR SHARE');
}
