const JUST_LOST_MS = 5_000;
const LONG_LOST_MS = 30_000;
const QUICK_PROBES = 12;

/**
 * Online means that our server answers: a mobile network may say "connected" and pass nothing.
 * `askHealth` resolves with whether it does. `onChange` gets the new and the previous verdict.
 * While online nothing is asked here: the sync's poll is the probe.
 */
export function createReachability({ askHealth, foreground, signal, onChange }) {
  let online = null;
  let failures = 0;
  let cancelProbe = () => {};
  // Evidence is numbered, so that a probe which hung cannot overrule a later answer.
  let issued = 0;
  let heeded = 0;

  function heed(number, isOnline) {
    if (number < heeded || signal.aborted) return;
    heeded = number;
    failures = isOnline ? 0 : failures + 1;
    const lostDelay = failures <= QUICK_PROBES ? JUST_LOST_MS : LONG_LOST_MS;
    cancelProbe();
    if (!isOnline) cancelProbe = foreground.setTimeout(probe, lostDelay);
    const previous = online;
    online = isOnline;
    if (online !== previous) onChange(online, previous);
  }

  async function probe() {
    const number = ++issued;
    const isOnline = await askHealth();
    heed(number, isOnline);
    return isOnline;
  }

  return { probe, noteAnswer: () => heed(++issued, true), isOnline: () => online === true };
}
