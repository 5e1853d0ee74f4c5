import { randomInt } from 'node:crypto';
import { doubtAboutEmail, Refusal } from '../../rules/index.js';
import { newCode } from './codes.js';
import { createCodeSender } from './mail.js';
import { findOrCreateProfile, findProfileByEmail, lockAccount, roleOf } from './profiles.js';
import { WORDING } from './wording.js';

/** The two ways in. A caller is `{ email, deviceId?, network }`. */
export function createSignIn(services, { codes, devices, limits, mailboxes, passwords, tokens }) {
  const { config, db, now } = services;
  const sendCode = createCodeSender(services);
  const tokenFor = (profile, codeAt) =>
    tokens.issue({ ...profile, role: roleOf(profile, config) }, codeAt);

  const addressBudgets = (way, { email, network }) => [
    ['emailFromNetwork', way, email, network],
    ['email', way, email],
  ];

  /**
   * A phone that the driver has signed in on has a budget that nobody else can touch. Among the
   * rest, one network runs out well before the address does, which leaves room for the owner.
   */
  async function budgetsOf(way, caller) {
    if (await devices.isKnown(caller)) return [['knownDevice', way, caller.email, caller.deviceId]];
    return [['network', way, caller.network], ...addressBudgets(way, caller)];
  }

  /** Release 1.0.0 made accounts for such addresses, and those still get their code. */
  async function refuseUnreachable(email) {
    const doubt = doubtAboutEmail(email);
    if (!doubt || (await findProfileByEmail(db, email))) return;
    throw new Refusal('invalid', `email: ${doubt.message}`, {
      field: 'email',
      problem: doubt.problem,
    });
  }

  return {
    async requestCode(caller, language) {
      const budgets = await budgetsOf('code', caller);
      await limits.spend(budgets);
      await refuseUnreachable(caller.email);
      const code = newCode();
      try {
        await sendCode({ email: caller.email, code, language });
      } catch (error) {
        if (error.code === 'unavailable') await limits.refund(budgets);
        throw error;
      }
      // Stored only once sent, so that a refunded call never gives a code to guess at.
      await codes.store(caller, code, language);
    },

    async byCode(caller, code) {
      // A wrong try has to be committed, so the refusal waits until the transaction has ended.
      const profile = await db.transaction(async (tx) => {
        const redeemed = await codes.redeem(tx, caller, code);
        if (!redeemed) return null;
        const found = await findOrCreateProfile(tx, {
          email: caller.email,
          mailbox: await mailboxes.open(tx, caller.email),
          defaultName: WORDING[redeemed.language].defaultName(randomInt(1000, 10_000)),
          now: now(),
        });
        await devices.remember(tx, found, caller.deviceId, now());
        return found;
      });
      if (!profile) throw new Refusal('unauthorized', 'The code is wrong or no longer works.');
      // The mailbox's owner wanted this code, so it was not an unwanted one.
      await limits.refund(addressBudgets('code', caller));
      return tokenFor(profile, now());
    },

    async byPassword(caller, password) {
      const profile = await findProfileByEmail(db, caller.email);
      const isRight = () => passwords.matches(password, profile?.passwordHash);
      if (!(await limits.guess(await budgetsOf('password', caller), isRight))) {
        throw new Refusal('unauthorized', 'The e-mail address or the password is wrong.');
      }
      await db.transaction(async (tx) => {
        await lockAccount(tx, profile.id);
        await devices.remember(tx, profile, caller.deviceId, now());
      });
      return tokenFor(profile);
    },
  };
}
