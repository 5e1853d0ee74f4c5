// The little that a pin keeps of its spot, so as to know its state at any time without it.
import { isConfirmation, latestCheck, timeOfCheck } from './checks.js';
import { freeHoursOf } from './conditions.js';
import { disputedUntil, FOREVER, sortChecks } from './disputes.js';
import { DAY_MS } from './limits.js';

export const FRESH_MS = 30 * DAY_MS;
export const DISPUTES_TO_REPORT_PAID = 3;

const vouchesAlways = ({ period }) => period.isWorking && !period.isNight;

/** The times of other drivers' confirmations that can give a solid green, less needless ones. */
function vouchingTimes({ answers, excused }) {
  const kept = [];
  const isNeedless = (answer) =>
    kept.some(({ period, time }) => {
      const covers = period === answer.period || (period.isWorking && answer.period.isNight);
      return covers || time - answer.time > FRESH_MS;
    });
  for (const answer of answers) {
    if (answer.time <= excused[0]?.time) break;
    if (vouchesAlways(answer)) return { always: answer.time, partly: kept };
    if (!isNeedless(answer)) kept.push(answer);
  }
  return { always: null, partly: kept };
}

function votesOf(checks) {
  const timesOf = (matches) => checks.filter(matches).map(timeOfCheck);
  const paid = timesOf((check) => !isConfirmation(check));
  if (paid.length < DISPUTES_TO_REPORT_PAID) return null;
  const freeBy = (isAuthor) =>
    timesOf((check) => isConfirmation(check) && Boolean(check.byAuthor) === isAuthor);
  return { paid, free: freeBy(false), authors: freeBy(true) };
}

function limitsOf(conditions) {
  const { maxStayMinutes = null, barrier = false } = conditions ?? {};
  const hours = freeHoursOf(conditions ?? {});
  return hours || maxStayMinutes || barrier ? { hours, maxStayMinutes, barrier } : null;
}

/** The state that a spot has for what it is, whatever the hour. */
function fixedStateOf({ status, source, lastConfirmedAt }) {
  if (status === 'hidden') return 'underReview';
  return source && !lastConfirmedAt ? 'listed' : null;
}

/**
 * Plain JSON. `vouchedAt` is the last confirmation that vouches for any time, and `partlyVouchedAt`
 * has the later ones, made at night or on days that may be off, newest first.
 */
export function trustFacts(spot, sorted = sortChecks(spot.checks, spot.conditions ?? {})) {
  const { checks, createdAt, lastConfirmedAt } = spot;
  const { always, partly } = vouchingTimes(sorted);
  // A copy from before 1.1 left out old disputes that may stand now. Only a confirmation that
  // vouches for any time has surely answered them.
  const mayHideDispute = spot.hasUnlistedDisputes && !sorted.answers.some(vouchesAlways);
  return {
    since: Date.parse(lastConfirmedAt ?? createdAt),
    confirmed: Boolean(lastConfirmedAt),
    byAuthor: Boolean(latestCheck(checks, isConfirmation)?.byAuthor),
    vouchedAt: always,
    partlyVouchedAt: partly.length > 0 ? partly.map(({ time }) => time) : null,
    disputedUntil: mayHideDispute ? FOREVER : disputedUntil(sorted),
    votes: votesOf(checks),
    limits: limitsOf(spot.conditions),
    fixedState: fixedStateOf(spot),
  };
}
