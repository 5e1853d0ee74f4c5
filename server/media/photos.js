export async function findPhotoWithSpot(db, id) {
  const [row] = await db.query(
    `SELECT p.*, s.status AS spot_status, s.author_id AS spot_author_id
     FROM photos p JOIN spots s ON s.id = p.spot_id WHERE p.id = $1`,
    [id],
  );
  return row;
}

/** Everyone's, if `authorId` is null. */
export async function countShownPhotos(db, spotId, authorId) {
  const [{ count }] = await db.query(
    `SELECT count(*) FROM photos WHERE spot_id = $1 AND status = 'ready'
       AND ($2::uuid IS NULL OR author_id = $2)`,
    [spotId, authorId],
  );
  return count;
}

/** The date (ms) of the newest photo that another driver has on the spot, or 0. */
export async function readOthersLatestTime(db, { spotId, authorId }) {
  const [{ latest }] = await db.query(
    'SELECT max(created_at) AS latest FROM photos WHERE spot_id = $1 AND author_id <> $2',
    [spotId, authorId],
  );
  return latest?.getTime() ?? 0;
}

export async function insertPhoto(tx, { id, spotId, authorId, storageKey, width, height }, time) {
  const [row] = await tx.query(
    `INSERT INTO photos (id, spot_id, author_id, storage_key, width, height, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING *`,
    [id, spotId, authorId, storageKey, width, height, new Date(time)],
  );
  return row;
}

/**
 * Empties the photos whose `column` (a name from this code, never from a request) has `value`.
 * The rows stay, so that a replayed upload changes nothing.
 */
export async function erasePhotos(tx, column, value) {
  const rows = await tx.query(
    `WITH before AS (
       SELECT id, storage_key FROM photos WHERE ${column} = $1 AND status <> 'deleted' FOR UPDATE
     )
     UPDATE photos SET status = 'deleted', storage_key = NULL
     FROM before WHERE photos.id = before.id
     RETURNING photos.spot_id, before.storage_key`,
    [value],
  );
  return {
    spotIds: [...new Set(rows.map((row) => row.spot_id))],
    storageKeys: rows.map((row) => row.storage_key),
  };
}

export async function isAvatarInUse(db, storageKey) {
  const rows = await db.query('SELECT FROM profiles WHERE avatar_key = $1', [storageKey]);
  return rows.length > 0;
}
