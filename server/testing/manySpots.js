import { publishSpots } from '../spots/publish.js';

/** Publishes many spots of one driver at once, and gives their ids in the feed's order. */
export function publishMany({ db, now }, driver, count, description = '') {
  return db.transaction(async (tx) => {
    const rows = await tx.query(
      `INSERT INTO spots (id, author_id, lat, lon, address, kind, description, created_at, updated_at)
       SELECT gen_random_uuid(), $1, 56, 37, 'Лесная улица', 'street', $2, $3, $3
       FROM generate_series(1, $4::int) RETURNING id`,
      [driver.id, description, new Date(now()), count],
    );
    const ids = rows.map(({ id }) => id).sort();
    await publishSpots(tx, ids, now());
    return ids;
  });
}
