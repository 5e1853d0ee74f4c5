/** Every row of every table as one text, whatever tables there are. */
export async function readTables(db) {
  const tables = await db.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const rows = [];
  for (const { tablename } of tables) rows.push(await db.query(`SELECT * FROM "${tablename}"`));
  return JSON.stringify(rows);
}
