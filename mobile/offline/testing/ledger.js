// The simulation's record of what drivers did, and the check of the server against it. A subject
// is one thing that a driver can set: a noun, then the spot and the item that it belongs to. An
// entry is `{ accountId, device, subject, value, isSaved }`, where no value means "gone".

export const commentSubject = ({ spotId, text }) => `comment ${spotId} ${text.split(' ')[0]}`;
export const photoSubject = ({ spotId, id }) => `photo ${spotId} ${id}`;

/** Whether the fate of `op` may decide that of the subject. */
export function bearsOn(op, subject) {
  const [noun, spotId = null] = subject.split(' ');
  const isWholeSpot = ['createSpot', 'deleteSpot'].includes(op.kind);
  return op.spotId === spotId && (isWholeSpot || op.kind.toLowerCase().includes(noun));
}

/** What the server holds for one driver: a list of values for each subject. */
async function observe(driver, feed) {
  const { ratings, checks, comments, reports } = await driver.read('/me/activity');
  const { favorites } = await driver.read('/favorites');
  const { hasDefaultName, displayName, avatarUrl } = await driver.read('/me');
  const own = (items) => items.filter(({ authorId }) => authorId === driver.id);
  const photos = [...feed.values()].flatMap((spot) => spot.photos);
  const found = new Map();
  const add = (subject, value) => found.set(subject, [...(found.get(subject) ?? []), value]);
  own([...feed.values()]).forEach(({ id, description }) => add(`spot ${id}`, description));
  own(photos).forEach((photo) => add(photoSubject(photo), true));
  comments.forEach((comment) => add(commentSubject(comment), comment.text));
  ratings.forEach(({ spotId, stars }) => add(`rating ${spotId}`, stars));
  checks.forEach(({ spotId, verdict }) => add(`check ${spotId}`, verdict));
  favorites.forEach(({ spotId }) => add(`favorite ${spotId}`, true));
  reports.forEach(({ targetId }) => add(`report ${targetId}`, true));
  if (!hasDefaultName) add('name', displayName);
  if (avatarUrl) add('avatar', true);
  return found;
}

/** Devices race, so any device's last saved value may win, and so may a write cut short by a kill. */
function expectSubjectSettled(subject, entries, value) {
  const isOverwritten = (entry, index) =>
    entries.slice(index + 1).some((later) => later.isSaved && later.device === entry.device);
  const allowed = entries
    .filter((entry, index) => !isOverwritten(entry, index))
    .map((entry) => entry.value);
  if (!entries.some(({ isSaved }) => isSaved)) allowed.push(undefined);
  expect(allowed.map((one) => [subject, one])).toContainEqual([subject, value]);
}

/** Every saved write of `driver` must be on the server once, unless one of the `flagged` ops holds it. */
export async function expectLedgerSettled(ledger, driver, feed, flagged) {
  const wasDeleted = (spotId) =>
    !feed.has(spotId) && ledger.some((entry) => entry.subject === `spot ${spotId}` && !entry.value);
  const found = await observe(driver, feed);
  const mine = ledger.filter(({ accountId }) => accountId === driver.id);
  for (const subject of new Set([...mine.map((entry) => entry.subject), ...found.keys()])) {
    const isFlagged = flagged.some((op) => op.accountId === driver.id && bearsOn(op, subject));
    const [value, ...repeats] = found.get(subject) ?? [];
    expect({ subject, repeats }).toEqual({ subject, repeats: [] });
    const entries = mine.filter((entry) => entry.subject === subject);
    const isOutdone = ({ isSeed }) => isSeed && entries.some(({ isSaved }) => isSaved);
    const standing = entries.filter((entry) => !isOutdone(entry));
    if (!isFlagged && !wasDeleted(subject.split(' ')[1]))
      expectSubjectSettled(subject, standing, value);
  }
}
