// When a dispute stands. docs/trust.md gives the rules and their reasons.
import { periodOf, vouches } from './calendar.js';
import { isConfirmation, isIndependentConfirmation, timeOfCheck } from './checks.js';
import { freeHoursOf, minutesOutside } from './conditions.js';
import { DAY_MS } from './limits.js';

export const RECENT_CHECKS_MS = 60 * DAY_MS;
export const FOREVER = Number.MAX_SAFE_INTEGER;
const GRACE_MINUTES = 60;
// No account of a spot's hours explains these.
const REASONS_AT_ANY_HOUR = ['no_parking', 'barrier'];

export const isRecentCheck = (check, now) => now - timeOfCheck(check) <= RECENT_CHECKS_MS;

function dated(check) {
  const time = timeOfCheck(check);
  return { check, time, period: periodOf(time) };
}

/**
 * The `disputes` and the confirmations that could be their `answers`, newest first, each as
 * `{ check, time, period }`. A dispute made well outside the free times is in `excused` instead.
 */
export function sortChecks(checks, conditions) {
  const hours = freeHoursOf(conditions);
  const isExcused = ({ check, time }) =>
    !REASONS_AT_ANY_HOUR.includes(check.reason) && minutesOutside(hours, time) > GRACE_MINUTES;
  const sorted = { answers: [], disputes: [], excused: [] };
  const newestFirst = checks.map(dated).sort((one, other) => other.time - one.time);
  for (const one of newestFirst) {
    if (isIndependentConfirmation(one.check)) sorted.answers.push(one);
    else if (!isConfirmation(one.check)) sorted[isExcused(one) ? 'excused' : 'disputes'].push(one);
  }
  return sorted;
}

const isAnswerTo = (dispute, answer) =>
  answer.time > dispute.time && vouches(answer.period, dispute.period);

export const findAnswer = (dispute, answers) => answers.find((one) => isAnswerTo(dispute, one));

/**
 * Gives the `disputes` an answer each, in turn, and returns those left without. An earlier one
 * gives up its answer whenever another will do for it, so as few as possible are left.
 */
function leftWithoutAnswer(disputes, answers) {
  const holders = new Map();
  const tried = new Set();
  function assign(dispute) {
    const fitting = answers.filter((answer) => !tried.has(answer) && isAnswerTo(dispute, answer));
    fitting.forEach((answer) => tried.add(answer));
    const taken =
      fitting.find((answer) => !holders.has(answer)) ??
      fitting.find((answer) => assign(holders.get(answer)));
    if (taken) holders.set(taken, dispute);
    return Boolean(taken);
  }
  return disputes.filter((dispute) => {
    const isAnswered = assign(dispute);
    // What a failed search has tried stays of no use until an answer changes hands.
    if (isAnswered) tried.clear();
    return !isAnswered;
  });
}

/** The last time (ms) at which some dispute stands, if no more checks come. Null if none does. */
export function disputedUntil({ disputes, answers }) {
  if (disputes.length === 0) return null;
  if (!disputes.every((dispute) => findAnswer(dispute, answers))) return FOREVER;
  const needingOwn = disputes.filter(({ check }) => !check.repeat);
  const [unanswered] = leftWithoutAnswer(needingOwn, answers);
  return unanswered ? unanswered.time + RECENT_CHECKS_MS : null;
}

/** The checks of the disputes that stand at `now`, newest first. The oldest are answered first. */
export function standingDisputes({ disputes, answers }, now) {
  const needsOwn = ({ check }) => !check.repeat && isRecentCheck(check, now);
  const left = new Set(leftWithoutAnswer(disputes.filter(needsOwn).reverse(), answers));
  return disputes
    .filter((dispute) => left.has(dispute) || !findAnswer(dispute, answers))
    .map(({ check }) => check);
}

/** Those of `checks` that are disputes with no answer at `now`, whatever hours would excuse them. */
export const unansweredDisputes = (checks, now) => standingDisputes(sortChecks(checks), now);
