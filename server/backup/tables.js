import { once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';

// Tables are saved as JSON lines, which PostgreSQL and the embedded database both read.

const FETCH_ROWS = 500;
const INSERT_CHARACTERS = 2 ** 21;

const quote = pg.escapeIdentifier;
const fileOf = (directory, table) => path.join(directory, 'tables', `${table}.jsonl`);

export async function listTables(db) {
  const rows = await db.query(
    `SELECT relname FROM pg_class
     WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'migrations'
     ORDER BY oid`,
  );
  return rows.map(({ relname }) => relname);
}

export async function listMigrations(db) {
  return (await db.query('SELECT name FROM migrations ORDER BY name')).map(({ name }) => name);
}

export const lockTables = (tx, tables) =>
  tx.query(`LOCK TABLE ${tables.map(quote).join()} IN EXCLUSIVE MODE`);

/** Newlines occur only as spacing in a json column; the Unicode separators occur in text. */
const asLine = (json) =>
  json
    .replace(/[\r\n]/g, ' ')
    .replaceAll('\u2028', '\\u2028')
    .replaceAll('\u2029', '\\u2029');

/** Gives the number of rows saved. */
export async function saveTable(tx, table, directory) {
  let count = 0;
  async function* lines() {
    let rows;
    while ((rows = await tx.query(`FETCH ${FETCH_ROWS} FROM saved`)).length > 0) {
      count += rows.length;
      yield rows.map(({ json }) => `${asLine(json)}\n`).join('');
    }
  }
  const file = fileOf(directory, table);
  await mkdir(path.dirname(file), { recursive: true });
  await tx.query(
    `DECLARE saved CURSOR FOR SELECT row_to_json(item)::text AS json FROM ${quote(table)} item`,
  );
  await pipeline(lines, createWriteStream(file, { flush: true }));
  await tx.query('CLOSE saved');
  return count;
}

async function* readBatches(file) {
  const input = createReadStream(file);
  await once(input, 'open');
  let batch = [];
  let characters = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    batch.push(line);
    characters += line.length;
    if (characters < INSERT_CHARACTERS) continue;
    yield batch;
    [batch, characters] = [[], 0];
  }
  yield batch;
}

/** Without those that the database computes from others. */
function listStoredColumns(tx, table) {
  return tx.query(
    `SELECT attname AS name, pg_get_serial_sequence($1::text, attname) IS NOT NULL AS "hasSequence"
     FROM pg_attribute
     WHERE attrelid = $1::text::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''`,
    [quote(table)],
  );
}

async function advanceSequences(tx, table, columns) {
  for (const { name } of columns.filter(({ hasSequence }) => hasSequence)) {
    await tx.query(
      `SELECT setval(pg_get_serial_sequence($1, $2), max(${quote(name)})) FROM ${quote(table)}`,
      [table, name],
    );
  }
}

/** Replaces the table's rows with the saved ones, and gives their number. */
export async function loadTable(tx, table, directory) {
  let count = 0;
  const columns = await listStoredColumns(tx, table);
  const names = columns.map(({ name }) => quote(name)).join();
  // The saved rows already hold all that triggers once did.
  await tx.query(`ALTER TABLE ${quote(table)} DISABLE TRIGGER USER`);
  await tx.query(`DELETE FROM ${quote(table)}`);
  for await (const lines of readBatches(fileOf(directory, table))) {
    await tx.query(
      `INSERT INTO ${quote(table)} (${names}) OVERRIDING SYSTEM VALUE
       SELECT ${names} FROM json_populate_recordset(NULL::${quote(table)}, $1::text::json)`,
      [`[${lines.join()}]`],
    );
    count += lines.length;
  }
  await tx.query(`ALTER TABLE ${quote(table)} ENABLE TRIGGER USER`);
  await advanceSequences(tx, table, columns);
  await tx.query(`ANALYZE ${quote(table)}`);
  return count;
}

/** Lets tables be loaded in any order. Gives a function that puts the keys back and checks them. */
export async function liftForeignKeys(tx) {
  const keys = await tx.query(
    `SELECT conrelid::regclass::text AS owner, conname AS name, pg_get_constraintdef(oid) AS rule
     FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`,
  );
  for (const { owner, name } of keys) {
    await tx.query(`ALTER TABLE ${owner} DROP CONSTRAINT ${quote(name)}`);
  }
  return async () => {
    for (const { owner, name, rule } of keys) {
      await tx.query(`ALTER TABLE ${owner} ADD CONSTRAINT ${quote(name)} ${rule}`);
    }
  };
}
