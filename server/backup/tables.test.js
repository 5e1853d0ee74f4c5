import path from 'node:path';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { createLog } from '../log.js';
import { createTestStorage } from '../testing/storage.js';
import { loadTables } from './restore.js';
import { saveTable } from './tables.js';

// What later migrations may bring: keys in a circle, a computed column, a serial and a trigger.
const SCHEMA = [
  'CREATE TABLE hens (id serial PRIMARY KEY, egg int, twice int GENERATED ALWAYS AS (id * 2) STORED)',
  'CREATE TABLE eggs (id serial PRIMARY KEY, hen int REFERENCES hens)',
  'ALTER TABLE hens ADD FOREIGN KEY (egg) REFERENCES eggs',
  `CREATE FUNCTION lay() RETURNS trigger LANGUAGE plpgsql
   AS 'BEGIN INSERT INTO eggs (hen) VALUES (NEW.id); RETURN NULL; END'`,
  'CREATE TRIGGER lay AFTER INSERT ON hens FOR EACH ROW EXECUTE FUNCTION lay()',
  'INSERT INTO hens DEFAULT VALUES',
  'UPDATE hens SET egg = 1',
];

let storage, db, directory;
beforeAll(async () => {
  storage = await createTestStorage();
  const config = readConfig({ LOG_LEVEL: 'silent', ...storage.env });
  directory = path.join(config.dataDir, 'backup');
  db = await openDatabase(config, createLog(config), 0);
  for (const sql of SCHEMA) await db.query(sql);
});
afterAll(async () => {
  await db.close();
  await storage.remove();
});

const save = (table) => db.transaction((tx) => saveTable(tx, table, directory));
const load = (rows) =>
  db.transaction((tx) => loadTables(tx, Object.keys(rows), directory, { rows }));

test('tables of any design come back as they were, with their keys and triggers', async () => {
  const rows = { eggs: await save('eggs'), hens: await save('hens') };
  await db.query('TRUNCATE hens, eggs RESTART IDENTITY');
  await load(rows);
  expect(await db.query('SELECT * FROM hens')).toEqual([{ id: 1, egg: 1, twice: 2 }]);

  await db.query('INSERT INTO hens DEFAULT VALUES');
  expect(await db.query('SELECT hen FROM eggs ORDER BY id')).toEqual([{ hen: 1 }, { hen: 2 }]);
  await expect(db.query('INSERT INTO eggs (hen) VALUES (9)')).rejects.toThrow('foreign key');

  // The saved eggs now refer to a hen that the saved hens lack.
  await expect(load({ ...rows, eggs: await save('eggs') })).rejects.toThrow('a row is missing');
});
