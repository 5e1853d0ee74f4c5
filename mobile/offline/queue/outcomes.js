// What becomes of an op after a call that did not succeed.
import { ERROR_STATUS, MINUTE_MS, PHOTO_LIMITS, pick } from '@free-parking-map/rules';
import { createdId } from './kinds';
import { isUndoable } from './schedule';

const RETRY_DELAYS_MS = [5_000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const SERVER_FULL_MS = 2 * MINUTE_MS;

/** Our server has read the call and done nothing. */
export const isTurnedDown = ({ status }) => (status >= 400 && status < 500) || status === 507;

/** No attempt is spent, since the op is not at fault. */
const postponed = (op, lastError, from, ms) => ({ ...op, lastError, wait: { from, ms } });

/** The op after a failure that may pass, such as a timeout or a 500, while `/health` answers. */
export function afterSetback(op, error, deviceNow) {
  const retryAfter = (ms) => ({ from: deviceNow, ms, isRetry: true });
  // Some networks let a small call through and freeze an upload, or answer it with a page of theirs.
  if (error.foreignStatus || (error.isStall && op.payload.path)) {
    const { stalls = 0 } = op;
    const ms = RETRY_DELAYS_MS[stalls] ?? RETRY_DELAYS_MS.at(-1);
    return { ...op, lastError: 'blocked', stalls: stalls + 1, wait: retryAfter(ms) };
  }
  const ms = RETRY_DELAYS_MS[op.attempts];
  const tried = { ...op, attempts: op.attempts + 1, lastError: error.code };
  return ms ? { ...tried, wait: retryAfter(ms) } : { ...tried, state: 'failed' };
}

/** The op after the server has turned it down. `now` is the server's time. */
export function afterRefusal(op, { status, code, message, details = {} }, deviceNow, now) {
  if (status === 507) return postponed(op, 'server_full', deviceNow, SERVER_FULL_MS);
  if (code === 'rate_limited') {
    return postponed(op, code, deviceNow, (details.retryAfterSeconds || 60) * 1000);
  }
  if (code === 'check_too_soon' && op.waitsItsTurn) {
    const ms = Math.max(MINUTE_MS, Date.parse(details.nextCheckAt) - now || 0);
    return postponed(op, code, deviceNow, ms);
  }
  const tried = { ...op, attempts: op.attempts + 1, lastError: code };
  if (code !== 'duplicate_nearby') {
    return {
      ...tried,
      state: 'failed',
      refusal: { message, ...pick(details, ['problem', 'limit']) },
    };
  }
  // The question needs none of these, and they would outlast their authors' accounts.
  const duplicates = details.spots.map((spot) => ({
    ...spot,
    authorName: null,
    comments: [],
    photos: [],
  }));
  return { ...tried, state: 'duplicate', duplicates };
}

/** The op at the start of a new round of attempts. */
export function asUntried({ wait, duplicates, refusal, stalls, result, ...op }) {
  return { ...op, state: 'pending', attempts: 0, lastError: null };
}

/** Whether the server may have what `op` says: a call can arrive and go unanswered. */
export function mayHaveArrived(op, context) {
  const { unsent, neverSentMark, deviceNow } = context;
  if (op.unedited) {
    // The edit also travels inside the create.
    const create = unsent.find((other) => createdId(other) === op.unedited.id);
    return !create || mayHaveArrived(create, context);
  }
  // The server knows a replay before any other rule, but not before a rate limit or a ban.
  const isRefused = op.state !== 'pending' && ERROR_STATUS[op.lastError] < 500;
  const provesAbsence = isRefused && !['rate_limited', 'forbidden'].includes(op.lastError);
  const mayHaveGoneUnnoted = op.goesAtClosing && !isUndoable(op, deviceNow);
  return Boolean(op.neverSentMark !== neverSentMark || mayHaveGoneUnnoted) && !provesAbsence;
}

const HOPELESS = ['id_taken', 'too_large', 'outside_moscow', 'file_missing', 'unreadable'];

/** Whether sending `op` again, as it is, could succeed. `spot` is the one that it is about. */
export function canRetry({ state, lastError, refusal, payload, kind }, spot) {
  if (state === 'pending') return Boolean(lastError) && lastError !== 'check_too_soon';
  if (state === 'duplicate' || HOPELESS.includes(lastError)) return false;
  switch (lastError) {
    case 'not_found':
      // A moderator may have restored the spot. A comment or photo that is gone stays so.
      return Boolean(spot) && kind !== 'editComment' && !payload.targetId;
    case 'forbidden':
      return refusal?.problem === 'banned';
    case 'invalid': {
      const shown = spot?.photos.filter(({ status }) => status === 'ready').length;
      return refusal?.problem === 'tooManyPhotos' && shown < PHOTO_LIMITS.perSpot;
    }
    default:
      return true;
  }
}
