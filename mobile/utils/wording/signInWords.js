import { CODE_LIMITS, emailSchema } from '@free-parking-map/rules';
import { i18n } from './i18n';
import { describeError } from './problems';

const WHOLE_CODE = new RegExp(`\\d{${CODE_LIMITS.digits}}`);

/** The code in whatever was typed or pasted: "123 456", or a whole sentence of the mail. */
export function readCode(text) {
  return text.match(WHOLE_CODE)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LIMITS.digits);
}

export function describeEmailProblem(text) {
  if (!text.trim()) return i18n.t('common.problems.required');
  const issue = emailSchema.safeParse(text).error?.issues[0];
  return issue ? i18n.t(`profile.signIn.${issue.params?.problem ?? 'badEmail'}`) : null;
}

/** Words for a failed call. `keys` gives the text for each error code that means more here. */
export function describeRefusal(error, keys) {
  if (!error) return null;
  const seconds = error.details?.retryAfterSeconds;
  if (seconds) return i18n.t('profile.signIn.tooMany', { minutes: Math.ceil(seconds / 60) });
  return keys[error.code] ? i18n.t(keys[error.code]) : describeError(error);
}

export const describeSendFailure = (error) =>
  describeRefusal(error, {
    invalid: `profile.signIn.${error?.details?.problem ?? 'noMailbox'}`,
    unavailable: 'profile.signIn.notSent',
  });
