import {
  COMMENTS_PER_PAGE,
  distanceMetres,
  isConfirmation,
  isRecentCheck,
  isSameValue,
  MINUTE_MS,
  timeOfCheck,
  trustFacts,
  warningOf,
} from '@free-parking-map/rules';

// A smaller move only corrects the pin.
const MOVE_METRES = 5;

export const hasWarning = (spot, now) => Boolean(warningOf(trustFacts(spot), now));

const keyOf = ({ verdict, createdAt }) => `${verdict} ${createdAt}`;

// The feed names nobody's checks, and the server may have put an unsynced one's time back a little.
const isAmong = (ownChecks, check) =>
  ownChecks.some(
    (own) =>
      own.verdict === check.verdict && Math.abs(timeOfCheck(own) - timeOfCheck(check)) < MINUTE_MS,
  );

function othersNewChecks(before, after, { ownChecks, now }) {
  const known = new Set(before.checks.map(keyOf));
  return after.checks.filter(
    (check) => !known.has(keyOf(check)) && isRecentCheck(check, now) && !isAmong(ownChecks, check),
  );
}

function hasOthersNewComment(before, after, accountId) {
  const known = new Set(before.comments.map(({ id }) => id));
  // A deletion lets an old comment into the newest page.
  const since = before.comments.length < COMMENTS_PER_PAGE ? '' : before.comments.at(-1).createdAt;
  return after.comments.some(
    ({ id, authorId, createdAt }) => !known.has(id) && authorId !== accountId && createdAt > since,
  );
}

const hoursOf = ({ conditions }) => [conditions?.freeTimes ?? [], conditions?.maxStayMinutes ?? 0];

/**
 * What others did between two versions of an active spot, as kinds of news. `driver` is
 * `{ accountId, ownChecks, isEditor, now }`, with the driver's own checks of this spot.
 */
export function changesByOthers(before, after, driver) {
  const { accountId, isEditor, now } = driver;
  const checks = othersNewChecks(before, after, driver);
  const isWarned = hasWarning(after, now);
  const happened = {
    disputed: isWarned && !checks.every(isConfirmation),
    freeAgain: !isWarned && hasWarning(before, now) && checks.some(isConfirmation),
    hoursChanged: !isEditor && !isSameValue(hoursOf(before), hoursOf(after)),
    moved: !isEditor && distanceMetres(before, after) > MOVE_METRES,
    commented: hasOthersNewComment(before, after, accountId),
  };
  return Object.keys(happened).filter((kind) => happened[kind]);
}
