/** The rows of a query as one JSON column, in which times are text. */
export const asList = (rows) => `(SELECT coalesce(json_agg(item), '[]') FROM (${rows}) item)`;

/** Waits until no other transaction holds the lock of this name, and holds it to the end of `tx`. */
export const takeLock = (tx, name) =>
  tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
