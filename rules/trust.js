// How far to trust a spot for a stay. docs/trust.md gives the rules and their reasons.
import { minuteOfWeek, periodOf, periodsBetween, startOfDay, vouches } from './calendar.js';
import {
  CLOCK_SLACK_MS,
  isConfirmation,
  isConfirmedAhead,
  isIndependentConfirmation,
  latestCheck,
  newestFirst,
} from './checks.js';
import { freeMinutesFrom } from './conditions.js';
import {
  findAnswer,
  isRecentCheck,
  RECENT_CHECKS_MS,
  sortChecks,
  standingDisputes,
} from './disputes.js';
import { DAY_MS, MINUTE_MS } from './limits.js';
import { DISPUTES_TO_REPORT_PAID, FRESH_MS, trustFacts } from './trustFacts.js';

const AGEING_MS = 180 * DAY_MS;

const UNFIT_STATES = ['tooShort', 'outsideHours', 'underReview', 'disputed', 'reportedPaid'];

/** Best first. Only `fresh` is solid green, and the others that begin so are hollow green. */
export const TRUST_STATES = [
  'fresh',
  'freshDaysOff',
  'freshNights',
  'freshRecheck',
  'freshAuthor',
  'freshUnconfirmed',
  'ageing',
  'ageingUnconfirmed',
  'stale',
  'staleUnconfirmed',
  'listed',
  ...UNFIT_STATES,
];

/** Whether nothing that is known speaks against parking there. */
export const isOffered = (state) => !UNFIT_STATES.includes(state);

/** What the driver asks at `now` (ms), worked out once for any number of spots. */
export function stayAt(now, parkAt = now, minutes = 0) {
  const periods = periodsBetween(parkAt, parkAt + minutes * MINUTE_MS);
  const freshFrom = now - FRESH_MS;
  // Unless a day is surely off, no night or day off before it vouches for its daytime.
  const daytime = periods.find(({ isNight, isOff }) => !isNight && !isOff);
  const partlyFrom = Math.max(freshFrom, daytime ? startOfDay(daytime.day) : 0);
  const latest = now + CLOCK_SLACK_MS;
  return {
    now,
    latest,
    parkAt,
    minutes,
    periods,
    freshFrom,
    partlyFrom,
    weekMinute: minuteOfWeek(parkAt),
  };
}

function countRecent(times, now) {
  let count = 0;
  for (let at = 0; at < times.length; at++) if (now - times[at] <= RECENT_CHECKS_MS) count++;
  return count;
}

/** 'reportedPaid', 'disputed' or null. */
export function warningOf({ votes, disputedUntil }, now) {
  if (votes) {
    const lead = countRecent(votes.paid, now) - countRecent(votes.free, now);
    if (lead >= DISPUTES_TO_REPORT_PAID) {
      // The author's word can lift the banner, but never clears the spot.
      const isLifted = lead - countRecent(votes.authors, now) < DISPUTES_TO_REPORT_PAID;
      return isLifted ? 'disputed' : 'reportedPaid';
    }
  }
  return disputedUntil !== null && now <= disputedUntil ? 'disputed' : null;
}

/** 'outsideHours' or 'tooShort' if the spot's conditions do not cover the stay, else null. */
function misfitOf({ hours, maxStayMinutes }, { weekMinute, minutes }) {
  const freeMinutes = freeMinutesFrom(hours, weekMinute);
  if (freeMinutes === 0 || freeMinutes < minutes) return 'outsideHours';
  return maxStayMinutes && maxStayMinutes < minutes ? 'tooShort' : null;
}

// Plain loops and few calls, since a filter asks this of every pin on an engine with no JIT.
function oldestPartlyVouching(times, { freshFrom, periods }) {
  let oldest = 0;
  for (let wanted = 0; wanted < periods.length; wanted++) {
    for (let at = 0; ; at++) {
      if (at === times.length || times[at] < freshFrom) return null;
      if (!vouches(periodOf(times[at]), periods[wanted])) continue;
      if (at > oldest) oldest = at;
      break;
    }
  }
  return times[oldest];
}

/** The time of the oldest confirmation that a solid green rests on, or null if it is not one. */
export function solidGreenSupport(facts, stay) {
  let support = facts.vouchedAt;
  if (support === null || support < stay.freshFrom) {
    const times = facts.partlyVouchedAt;
    if (times === null || times[0] < stay.partlyFrom) return null;
    support = oldestPartlyVouching(times, stay);
    if (support === null) return null;
  }
  // A pin's facts cannot do without such a confirmation. The server soon republishes its spot.
  if (facts.since > stay.latest) return null;
  const { votes, disputedUntil, limits } = facts;
  if ((votes !== null || disputedUntil !== null) && warningOf(facts, stay.now)) return null;
  return facts.fixedState !== null || (limits !== null && misfitOf(limits, stay)) ? null : support;
}

export const isSolidGreen = (facts, stay) => solidGreenSupport(facts, stay) !== null;

function freshnessOf({ since }, now) {
  if (since > now + CLOCK_SLACK_MS) return 'stale';
  if (now - since <= FRESH_MS) return 'fresh';
  return now - since <= AGEING_MS ? 'ageing' : 'stale';
}

const partlyVouchedPeriods = ({ partlyVouchedAt }, now) =>
  (partlyVouchedAt ?? []).filter((time) => now - time <= FRESH_MS).map(periodOf);

const isNight = (period) => period.isNight;

/** Why a spot that was confirmed within 30 days is not solid green. */
function shortfallOf(facts, { now, periods }) {
  const times = facts.partlyVouchedAt;
  if (times === null || now - times[0] > FRESH_MS) {
    return facts.byAuthor ? 'freshAuthor' : 'freshRecheck';
  }
  const isNights = !periods.every(isNight) && partlyVouchedPeriods(facts, now).every(isNight);
  return isNights ? 'freshNights' : 'freshDaysOff';
}

/** One of TRUST_STATES, from a spot's `trustFacts` and a `stayAt`. */
export function trustState(facts, stay) {
  if (solidGreenSupport(facts, stay) !== null) return 'fresh';
  const { fixedState, limits } = facts;
  const warning = warningOf(facts, stay.now);
  if (warning || fixedState === 'underReview') return warning ?? fixedState;
  const overriding = (limits && misfitOf(limits, stay)) ?? fixedState;
  if (overriding) return overriding;
  const freshness = freshnessOf(facts, stay.now);
  if (!facts.confirmed) return `${freshness}Unconfirmed`;
  return freshness === 'fresh' ? shortfallOf(facts, stay) : freshness;
}

function withoutFuture(spot, now) {
  const checks = spot.checks.filter((check) => !isConfirmedAhead(check, now));
  if (checks.length === spot.checks.length) return spot;
  return { ...spot, checks, lastConfirmedAt: latestCheck(checks, isConfirmation)?.createdAt };
}

/**
 * How far to trust a spot, at `now` (ms), for parking at `parkAt`. Every pin, badge and list shows
 * this one answer. `dispute` is the check behind a warning, and `standing` has every dispute that
 * stands.
 */
export function assessTrust(given, now, parkAt = now, stayMinutes = 0) {
  const spot = withoutFuture(given, now);
  const sorted = sortChecks(spot.checks, spot.conditions ?? {});
  const facts = trustFacts(spot, sorted);
  const standing = standingDisputes(sorted, now);
  const isDispute = (check) => !isConfirmation(check);
  return {
    state: trustState(facts, stayAt(now, parkAt, stayMinutes)),
    freshness: freshnessOf(facts, now),
    since: facts.since,
    confirmed: facts.confirmed,
    confirmedByAuthor: facts.byAuthor,
    confirmedByOthersAt: sorted.answers[0]?.time ?? null,
    confirmedOnWorkingNight: partlyVouchedPeriods(facts, now).some(({ isWorking }) => isWorking),
    dispute: warningOf(facts, now) && (standing[0] ?? latestCheck(spot.checks, isDispute)),
    standing,
  };
}

/** The checks that trust depends on from `now` onwards, newest first. */
export function checksForTrust({ checks, conditions }, now) {
  const { disputes, excused, answers } = sortChecks(checks, conditions);
  const needed = new Set(
    [isConfirmation, isIndependentConfirmation].map((matches) => latestCheck(checks, matches)),
  );
  for (const list of [disputes, excused]) {
    // The newest stays even when answered, since it stands again if a move drops its answer.
    needed.add(list[0]?.check).add(list[0] && findAnswer(list[0], answers)?.check);
    // What answers the newest of a kind answers the older ones too.
    const kinds = new Set();
    for (const { check, period } of list.filter((dispute) => !findAnswer(dispute, answers))) {
      const kind = [period.isOff, period.isNight, isRecentCheck(check, now)].join();
      if (!kinds.has(kind)) needed.add(check);
      kinds.add(kind);
    }
  }
  return checks.filter((check) => isRecentCheck(check, now) || needed.has(check)).sort(newestFirst);
}
