import { MINUTE_MS } from '@free-parking-map/rules';
import { decodeRecord, encodeRecord, readEach } from './records';

const CLOCK_KEY = 'clock';

/** The device's clock, corrected by the last known server time. */
export function createClock({ storage, timers }) {
  let known = { offset: 0, serverTime: 0 };
  let setBackBy = 0;

  return {
    async load() {
      known = decodeRecord((await readEach(storage, [CLOCK_KEY]))[0]) ?? known;
    },

    now() {
      const time = timers.now() + known.offset;
      // Time cannot be earlier than the server last said, unless the device's clock was set back.
      const earliest = known.serverTime - MINUTE_MS;
      if (time >= earliest) setBackBy = 0;
      else if (time + setBackBy < earliest) setBackBy = known.serverTime - time;
      return time + setBackBy;
    },

    /** The answer's travel time is not added, so this clock never runs ahead of the server's. */
    async correct(serverTime) {
      known = { offset: serverTime - timers.now(), serverTime };
      await storage.set(CLOCK_KEY, encodeRecord(known));
    },
  };
}
