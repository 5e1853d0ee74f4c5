// A pin's `trustFacts` as stored cells. Changing them takes a `segment` migration.

export function packFacts(facts) {
  const { since, confirmed, byAuthor, vouchedAt, partlyVouchedAt, disputedUntil } = facts;
  const cells = [since, confirmed + 2 * byAuthor, vouchedAt, partlyVouchedAt, disputedUntil];
  cells.push(facts.votes, facts.limits, facts.fixedState);
  // The last ones are the rarest, and most pins need none of them.
  while (!cells.at(-1) && cells.length > 1) cells.pop();
  return cells;
}

export const unpackFacts = (cells, from) => ({
  since: cells[from],
  confirmed: (cells[from + 1] & 1) !== 0,
  byAuthor: (cells[from + 1] & 2) !== 0,
  vouchedAt: cells[from + 2] || null,
  partlyVouchedAt: cells[from + 3] ?? null,
  disputedUntil: cells[from + 4] || null,
  votes: cells[from + 5] ?? null,
  limits: cells[from + 6] ?? null,
  fixedState: cells[from + 7] ?? null,
});
