import { readConfig } from '../config.js';
import { createLog } from '../log.js';
import { serve } from '../serve.js';
import { clientFor, dailyLimitsAt, findCode, MODERATOR_EMAIL, signInByCode } from './client.js';
import { createTestStorage } from './storage.js';

/** The real server in this process, on empty storage, with a clock that tests can move. */
export async function startTestServer(env = {}, { passwordCost = 4 } = {}) {
  const storage = await createTestStorage();
  const config = readConfig({
    PORT: '0',
    MODERATOR_EMAILS: MODERATOR_EMAIL,
    ...dailyLimitsAt('1000000'),
    ...storage.env,
    ...env,
  });
  const output = [];
  const logLines = [];
  let offset = 0;
  let frozenAt;
  const clock = {
    now: () => (frozenAt ?? Date.now()) + offset,
    advance: (ms) => (offset += ms),
    freeze: (time = Date.now()) => (frozenAt = time),
    iso: (aheadMs = 0) => new Date(clock.now() + aheadMs).toISOString(),
  };
  const { url, services, close } = await serve(config, {
    now: clock.now,
    passwordCost,
    print: (line) => output.push(line),
    log: createLog(config, { write: (line) => logLines.push(line) }),
  });
  return {
    url,
    services,
    db: services.db,
    clock,
    output,
    logLines,
    guest: clientFor(url),
    signIn: (email) => signInByCode(url, (address) => findCode(output, address), email),
    async close() {
      await close();
      await storage.remove();
    },
  };
}
