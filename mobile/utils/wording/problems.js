import { moscowDay } from '@free-parking-map/rules';
import { formatTime } from './format';
import { i18n } from './i18n';

/** "Tomorrow" only when it is: the wait after a check at 23:00 ends today, seen from 01:00. */
export function describeNextCheck(nextAt, now) {
  const day = moscowDay(nextAt) > moscowDay(now) ? 'againTomorrow' : 'againToday';
  return i18n.t(`spot.check.${day}`, { time: formatTime(nextAt) });
}

/** Words for anything with an error `code`: the server's, the rules' or the device's. */
export function describeError(error) {
  // The server's full disk has the same code as the phone's.
  const code = error?.status === 507 ? 'server_full' : error?.code;
  return i18n.t([`common.errors.${code}`, 'common.errors.unknown']);
}

/** Words for what is wrong with a field's `value` under a rules schema, or null if it is right. */
export function describeProblem(schema, value) {
  const issue = schema.safeParse(value).error?.issues[0];
  if (!issue) return null;
  const { problem = 'invalid', limit } = issue.params ?? {};
  return i18n.t(`common.problems.${problem}`, { count: limit });
}
