// Small enough that the embedded database, which shares our thread, answers in a few ms.
const PAGE_ROWS = 2000;

/** All rows of a table in pages, so that other calls are served in between. */
async function* readPages(db, table, columns) {
  let afterId = -1;
  for (;;) {
    // One JSON value crosses the driver several times faster than a row apiece.
    const [{ rows }] = await db.query(
      `SELECT json_agg(page ORDER BY id) AS rows
       FROM (SELECT id, ${columns}, lat, lon, district_id AS "districtId"
             FROM ${table} WHERE id > $1 ORDER BY id LIMIT ${PAGE_ROWS}) page`,
      [afterId],
    );
    if (!rows) return;
    yield rows;
    afterId = rows.at(-1).id;
  }
}

export const readAddressPages = (db) => readPages(db, 'addresses', 'street, house, town');
export const readPlacePages = (db) => readPages(db, 'places', 'kind, name, lines, town');
