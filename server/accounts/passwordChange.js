import { PASSWORD_RECOVERY_MS, Refusal } from '../../rules/index.js';
import { signInRequired } from './guard.js';
import { savePasswordHash } from './profiles.js';

const wrongPassword = (message) => new Refusal('forbidden', message, { field: 'currentPassword' });

/** A token alone is not enough: whoever picks up an unlocked phone must not take the account. */
async function proveOwner({ accounts: { limits, passwords }, now }, account, currentPassword) {
  if (currentPassword && account.passwordHash) {
    const isRight = () => passwords.matches(currentPassword, account.passwordHash);
    if (await limits.guess([['currentPassword', account.id]], isRight)) return;
    throw wrongPassword('The current password is wrong.');
  }
  const hasRecentCode = account.codeAt && now() - account.codeAt <= PASSWORD_RECOVERY_MS;
  if (!hasRecentCode) {
    throw wrongPassword('Give the current password, or sign in with a code first.');
  }
}

/** Ends every token of the account, and gives a new one. */
export async function changePassword(services, account, { password, currentPassword }) {
  const { passwords, tokens } = services.accounts;
  await proveOwner(services, account, currentPassword);
  const saved = await savePasswordHash(services.db, account, await passwords.hash(password));
  if (!saved) throw signInRequired();
  return tokens.issue({ ...account, ...saved });
}
