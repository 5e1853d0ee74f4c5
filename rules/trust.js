import { isConfirmation } from './checks.js';
import { DAY_MS, HOUR_MS } from './limits.js';

const FRESH_MS = 30 * DAY_MS;
const AGEING_MS = 180 * DAY_MS;
export const RECENT_CHECKS_MS = 60 * DAY_MS;
const REPORTED_PAID_BALANCE = -3;
// Moscow keeps no summer time.
const MOSCOW_OFFSET_MS = 3 * HOUR_MS;

export const TRUST_STATES = [
  'fresh',
  'ageing',
  'stale',
  'freshUnconfirmed',
  'ageingUnconfirmed',
  'staleUnconfirmed',
  'disputed',
  'reportedPaid',
];

const timeOf = (check) => Date.parse(check.createdAt);
const isDispute = (check) => !isConfirmation(check);
const isIndependentConfirmation = (check) => isConfirmation(check) && !check.byAuthor;
const isRecent = (time, now) => now - time <= RECENT_CHECKS_MS;

function latest(checks, matches) {
  let found;
  for (const check of checks) {
    if (matches(check) && (!found || timeOf(check) > timeOf(found))) found = check;
  }
  return found;
}

/** The dispute that no driver but the author has answered with a later confirmation. */
function standingDispute(checks) {
  const dispute = latest(checks, isDispute);
  const answer = dispute && latest(checks, isIndependentConfirmation);
  return answer && timeOf(answer) > timeOf(dispute) ? undefined : dispute;
}

/** A Date whose UTC fields show the wall clock in Moscow. */
export function moscowClock(time) {
  return new Date(time + MOSCOW_OFFSET_MS);
}

/** The checks that trust depends on from `now` onwards, newest first. */
export function checksForTrust(checks, now) {
  const decisive = [isDispute, isConfirmation, isIndependentConfirmation].map((matches) =>
    latest(checks, matches),
  );
  return checks
    .filter((check) => isRecent(timeOf(check), now) || decisive.includes(check))
    .sort((one, other) => timeOf(other) - timeOf(one));
}

/** The little that a pin must keep to know its state at any later time, without the spot. */
export function trustFacts({ checks, createdAt, lastConfirmedAt }) {
  const disputes = checks.filter(isDispute);
  const canBeReportedPaid = -disputes.length <= REPORTED_PAID_BALANCE;
  return {
    since: Date.parse(lastConfirmedAt ?? createdAt),
    confirmed: Boolean(lastConfirmedAt),
    disputed: Boolean(standingDispute(checks)),
    votes: canBeReportedPaid
      ? { free: checks.filter(isConfirmation).map(timeOf), paid: disputes.map(timeOf) }
      : null,
  };
}

function freshnessOf({ since }, now) {
  if (now - since <= FRESH_MS) return 'fresh';
  return now - since <= AGEING_MS ? 'ageing' : 'stale';
}

function isReportedPaid({ free, paid }, now) {
  const countRecent = (times) => times.filter((time) => isRecent(time, now)).length;
  return countRecent(free) - countRecent(paid) <= REPORTED_PAID_BALANCE;
}

/** One of TRUST_STATES. Only `fresh` means confirmed, recent and undisputed. */
export function trustState(facts, now) {
  if (facts.votes && isReportedPaid(facts.votes, now)) return 'reportedPaid';
  if (facts.disputed) return 'disputed';
  const freshness = freshnessOf(facts, now);
  return facts.confirmed ? freshness : `${freshness}Unconfirmed`;
}

/** How far to trust a spot at `now` (ms). Every pin, badge and list shows this one answer. */
export function assessTrust(spot, now) {
  const facts = trustFacts(spot);
  const dispute = standingDispute(spot.checks);
  const recentConfirmations = spot.checks.filter(
    (check) => isConfirmation(check) && isRecent(timeOf(check), now),
  );
  return {
    state: trustState(facts, now),
    freshness: freshnessOf(facts, now),
    since: facts.since,
    confirmed: facts.confirmed,
    confirmedByAuthor: latest(spot.checks, isConfirmation)?.byAuthor ?? false,
    disputedAt: dispute ? timeOf(dispute) : null,
    sundaysOnly:
      recentConfirmations.length > 0 &&
      recentConfirmations.every((check) => moscowClock(timeOf(check)).getUTCDay() === 0),
  };
}
