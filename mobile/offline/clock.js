import { MINUTE_MS } from '@free-parking-map/rules';
import { decodeRecord, encodeRecord, readEach } from './records';

const CLOCK_KEY = 'clock';

/** The device's clock, corrected by the last known server time. */
export function createClock({ storage, timers }) {
  let known = { offset: 0, serverTime: 0 };
  let latest = 0;
  let setBackBy = 0;

  return {
    async load() {
      known = decodeRecord('clock', (await readEach(storage, [CLOCK_KEY]))[0]) ?? known;
      latest = known.serverTime;
    },

    now() {
      const time = timers.now() + known.offset;
      // Going back would make old confirmations look new, so a device's clock that does is made
      // up for until it has been put right.
      if (time >= latest) setBackBy = 0;
      else if (time + setBackBy < latest - MINUTE_MS) setBackBy = latest - time;
      latest = Math.max(latest, time + setBackBy);
      return time + setBackBy;
    },

    /** The answer's travel time is not added, so this clock never runs ahead of the server's. */
    async correct(serverTime) {
      known = { offset: serverTime - timers.now(), serverTime };
      latest = serverTime;
      await storage.set(CLOCK_KEY, encodeRecord('clock', known));
    },
  };
}
