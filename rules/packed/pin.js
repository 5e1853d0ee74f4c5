// A spot's pin with its `trustFacts`, as the cells of an array.

// The first six cells are also part of the details, so every format must keep them.
export function packPin({ id, lat, lon, kind, districtId, authorId }, facts) {
  const { since, confirmed, byAuthor, vouchedAt, partlyVouchedAt, disputedUntil } = facts;
  const cells = [id, lat, lon, kind, districtId, authorId];
  cells.push(since, confirmed + 2 * byAuthor, vouchedAt, partlyVouchedAt, disputedUntil);
  cells.push(facts.votes, facts.limits, facts.fixedState);
  // The last ones are the rarest, and most pins need none of them.
  while (!cells.at(-1) && cells.length > 7) cells.pop();
  return cells;
}

/** `segment` and `row` are left for the copy, which says there where it keeps the details. */
export const unpackPin = (cells) => ({
  // By index, since destructuring an array runs an iterator, which is slow without a JIT.
  id: cells[0],
  lat: cells[1],
  lon: cells[2],
  kind: cells[3],
  districtId: cells[4],
  authorId: cells[5],
  facts: {
    since: cells[6],
    confirmed: (cells[7] & 1) !== 0,
    byAuthor: (cells[7] & 2) !== 0,
    vouchedAt: cells[8] || null,
    partlyVouchedAt: cells[9] ?? null,
    disputedUntil: cells[10] || null,
    votes: cells[11] ?? null,
    limits: cells[12] ?? null,
    fixedState: cells[13] ?? null,
  },
  segment: '',
  row: 0,
});
