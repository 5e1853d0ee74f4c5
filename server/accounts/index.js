import { MINUTE_MS } from '../../rules/index.js';
import { createCodes } from './codes.js';
import { createDevices } from './devices.js';
import { createGuard } from './guard.js';
import { createLimits } from './limits.js';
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
    devices: createDevices(db, digest),
    limits: createLimits(db, digest),
    passwords: createPasswords(services),
    tokens: createTokens(secret, now),
  };

  const sweep = () =>
    Promise.all([parts.codes.sweep(), parts.limits.sweep()]).catch((error) =>
      log.warn({ err: error }, 'expired codes not swept'),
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

export const accountRoutes = (services) => [...signInRoutes(services), ...profileRoutes(services)];
