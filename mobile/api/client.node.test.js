import { createTimers } from '../offline/testing/timers';
import { createClient } from './client';

test.each([
  ['a silent link is', 0, true],
  ['a suspended app is not', 600_000, false],
])('%s taken for a link that freezes', async (name, asleepMs, isStall) => {
  const timers = createTimers(() => new Promise(setImmediate));
  const http = {
    request: jest.fn(({ signal }) => new Promise((_, reject) => (signal.onabort = reject))),
  };
  const request = createClient({
    http,
    timers,
    signal: new AbortController().signal,
    onStall() {},
  });
  const call = () => request({ method: 'GET', path: '/spots' }).catch((error) => error);
  const first = call();
  timers.skew = asleepMs;
  await timers.advance(15_000);
  expect(await first).toMatchObject({ code: 'network', isStall });
  call();
  expect('X-Close-Connection' in http.request.mock.lastCall[0].headers).toBe(isStall);
});
