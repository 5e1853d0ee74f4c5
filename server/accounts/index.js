import { MINUTE_MS } from '../../rules/index.js';
import { accountChangesRoute } from './accountChanges.js';
import { createCodes } from './codes.js';
import { createDailyLimits } from './dailyLimits.js';
import { createDevices } from './devices.js';
import { exportRoutes } from './export.js';
import { createGuard } from './guard.js';
import { createLimits } from './limits.js';
import { createMailboxes } from './mailboxes.js';
import { operatorRoutes } from './operator.js';
import { createPasswords } from './passwords.js';
import { profileRoutes } from './profileRoutes.js';
import { createDigest, loadSecret } from './secret.js';
import { createSignIn } from './signIn.js';
import { signInRoutes } from './signInRoutes.js';
import { createTokens } from './tokens.js';

const SWEEP_EVERY_MS = 10 * MINUTE_MS;

export async function createAccounts(services) {
  const { config, db, log, now } = services;
  const secret = await loadSecret(config);
  const digest = createDigest(secret);
  const parts = {
    codes: createCodes(services, digest),
    daily: createDailyLimits(services),
    devices: createDevices(db, digest),
    limits: createLimits(db, digest),
    mailboxes: createMailboxes(services, digest),
    passwords: createPasswords(services),
    tokens: createTokens(secret, now),
  };
  await parts.mailboxes.sweep();

  const { codes, daily, limits, mailboxes } = parts;
  const sweep = () =>
    Promise.all([codes, daily, limits, mailboxes].map((part) => part.sweep())).catch((error) =>
      log.warn({ err: error }, 'expired records not swept'),
    );
  const sweeping = setInterval(sweep, SWEEP_EVERY_MS).unref();

  return {
    ...parts,
    guard: createGuard(services, parts),
    signIn: createSignIn(services, parts),
    sweep,
    close() {
      clearInterval(sweeping);
      return parts.passwords.close();
    },
  };
}

export const accountRoutes = (services) => [
  ...signInRoutes(services),
  ...profileRoutes(services),
  accountChangesRoute(services),
  ...exportRoutes(services),
  ...operatorRoutes(services),
];
