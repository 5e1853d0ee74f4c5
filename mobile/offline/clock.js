import { DAY_MS, MINUTE_MS } from '@free-parking-map/rules';
import { decodeRecord, encodeRecord, readEach } from './records';

const CLOCK_KEY = 'clock';
// How exactly a driver sets a clock by hand.
const SLACK_MS = 2 * MINUTE_MS;
// An app closed for longer than this is less likely than a clock that was put right.
const UNLIKELY_ABSENCE_MS = 180 * DAY_MS;

/** The device's clock, corrected by the last known server time. */
export function createClock({ storage, timers }) {
  // `shift` is the last large change of the offset.
  let known = { offset: 0, serverTime: 0, shift: 0 };
  let latest = 0;
  let setBackBy = 0;
  let lead;

  const isFarOff = () => Math.abs(known.offset) > 2 * SLACK_MS;
  const save = () => storage.set(CLOCK_KEY, encodeRecord('clock', known));

  /** How far the device's clock has moved since the last look, beyond the time spent awake. */
  function readJump() {
    const before = lead;
    lead = timers.now() - timers.uptime();
    return lead - (before ?? lead);
  }

  /** Whether a clock that was wrong at the last sync has been put right since. */
  function wasPutRight(deviceTime, jump) {
    if (!isFarOff()) return false;
    if (Math.abs(jump - known.offset) < SLACK_MS) return true;
    const isPossible = (time) => time >= latest - SLACK_MS;
    const needsNoOffset =
      !isPossible(deviceTime + known.offset) || known.offset > UNLIKELY_ABSENCE_MS;
    return needsNoOffset && isPossible(deviceTime);
  }

  function now() {
    if (wasPutRight(timers.now(), readJump())) {
      known = { ...known, offset: 0 };
      save().catch(() => {});
    }
    const time = timers.now() + known.offset;
    // Going back would make old confirmations look new, so a device's clock that does is made
    // up for until it has been put right.
    if (time >= latest) setBackBy = 0;
    else if (time + setBackBy < latest - MINUTE_MS) setBackBy = latest - time;
    latest = Math.max(latest, time + setBackBy);
    return time + setBackBy;
  }

  return {
    now,

    async load() {
      known = { ...known, ...decodeRecord('clock', (await readEach(storage, [CLOCK_KEY]))[0]) };
      latest = known.serverTime;
    },

    /** The answer's travel time is not added, so this clock never runs ahead of the server's. */
    async correct(serverTime) {
      const shift = serverTime - now();
      const isLarge = Math.abs(shift) > SLACK_MS;
      known = {
        offset: serverTime - timers.now(),
        serverTime,
        shift: isLarge ? shift : known.shift,
      };
      [latest, setBackBy] = [serverTime, 0];
      // On a full disk the time is still right for this run.
      await save().catch(() => {});
    },

    /** A clock that was far off may have changed unseen since the server last told the time. */
    isInDoubt: () => isFarOff() && now() - known.serverTime > SLACK_MS,

    /** An ISO time from this clock, mended if the server has since shown it to lie ahead. */
    mend(isoTime) {
      const time = Date.parse(isoTime);
      return time > now() + SLACK_MS ? new Date(time + known.shift).toISOString() : isoTime;
    },
  };
}
