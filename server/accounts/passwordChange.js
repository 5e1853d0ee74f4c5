import { PASSWORD_RECOVERY_MS, Refusal } from '../../rules/index.js';
import { signInRequired } from './guard.js';
import { savePasswordHash } from './profiles.js';

const wrongPassword = (message) => new Refusal('forbidden', message, { field: 'currentPassword' });

/** A token alone is not enough: whoever picks up an unlocked phone must not take the account. */
async function proveOwner({ accounts: { limits, passwords }, now }, account, input) {
  const { password, currentPassword } = input;
  if (currentPassword && account.passwordHash) {
    const matches = (tried) => passwords.matches(tried, account.passwordHash);
    // After a lost answer, the new password is the one in force.
    const isRight = async () => (await matches(currentPassword)) || matches(password);
    if (await limits.guess([['currentPassword', account.id]], isRight)) return;
    throw wrongPassword('The current password is wrong.');
  }
  const hasRecentCode = account.codeAt && now() - account.codeAt <= PASSWORD_RECOVERY_MS;
  if (!hasRecentCode) {
    throw wrongPassword('Give the current password, or sign in with a code first.');
  }
}

/** A change whose answer was lost comes again with the token that it ended, and changes nothing. */
async function answerRepeat({ limits, passwords, tokens }, account, { password }) {
  const isInForce = () => passwords.matches(password, account.passwordHash);
  // Counted apart, so that a lost phone cannot use up the owner's tries.
  const budget = ['currentPassword', account.id, 'endedToken'];
  if (!(await limits.guess([budget], isInForce))) throw signInRequired();
  return tokens.issue(account);
}

/** Ends every token of the account, and gives a new one. */
export async function changePassword(services, account, input) {
  if (account.hasEndedToken) return answerRepeat(services.accounts, account, input);
  const { passwords, tokens } = services.accounts;
  await proveOwner(services, account, input);
  const saved = await savePasswordHash(services.db, account, await passwords.hash(input.password));
  if (!saved) throw signInRequired();
  return tokens.issue({ ...account, ...saved });
}
