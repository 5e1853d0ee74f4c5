import { checkApplies, checksForTrust, isConfirmation } from '../../rules/index.js';

const total = (groups) => groups.reduce((sum, { count }) => sum + count, 0);
const kindOf = ({ verdict, byAuthor, lat, lon, time }) =>
  [verdict, byAuthor, lat, lon, time].join();

function checkView({ verdict, time, byAuthor, lat, lon }, position) {
  const view = { verdict, createdAt: new Date(time).toISOString(), byAuthor };
  const madeElsewhere = lat !== position.lat || lon !== position.lon;
  // With this a phone can warn of the confirmations that a further move would drop.
  return isConfirmation(view) && madeElsewhere ? { ...view, lat, lon } : view;
}

/**
 * What a spot at `position` shows of its checks, without reading its whole history into memory.
 * `groups` count all checks by verdict, place and authorship, each with its latest `time` (ms).
 */
export function summariseChecks({ groups, recent }, position, now) {
  const applies = (check) => checkApplies(check, position);
  const counted = groups.filter(applies);
  const confirmations = counted.filter(isConfirmation);
  const listed = new Set(recent.map(kindOf));
  const candidates = [
    ...recent.filter(applies),
    ...counted.filter((group) => !listed.has(kindOf(group))),
  ];
  const checks = checksForTrust(
    candidates.map((check) => checkView(check, position)),
    now,
  );
  return {
    confirmFree: total(confirmations),
    confirmPaid: total(counted) - total(confirmations),
    lastConfirmedAt: checks.find(isConfirmation)?.createdAt ?? null,
    checks,
  };
}
