import punycode from 'punycode/punycode.js';
import isEmail from 'validator/lib/isEmail.js';
import { z } from 'zod';

const MAX_LENGTH = 254;
const CYRILLIC = /\p{Script=Cyrillic}/u;
// Any other Cyrillic ending, such as "сом" or "ру", was typed on the wrong keyboard.
const CYRILLIC_ZONES =
  'рф рус москва дети онлайн сайт орг ком католик бел укр срб қаз мкд мон бг ею'.split(' ');

const PROBLEMS = {
  latinOnly: 'has a Cyrillic letter where a Latin one belongs',
  noZone: 'lacks the ending of its domain, such as .com or .ru',
  strayDot: 'has a dot at the start, before the @, or after another dot',
  badEmail: 'is not a whole e-mail address',
};

function split(address) {
  const at = address.lastIndexOf('@') + 1;
  return [address.slice(0, at), address.slice(at)];
}

/** A Cyrillic "с" or "е" looks exactly like the Latin one, and would send the code to a stranger. */
function hasStrayCyrillic(mailbox, domain) {
  const labels = domain.split('.');
  const zone = labels.at(-1);
  return (
    CYRILLIC.test(mailbox) ||
    labels.some((label) => CYRILLIC.test(label) && /[a-z]/.test(label)) ||
    (labels.length > 1 && CYRILLIC.test(zone) && !CYRILLIC_ZONES.includes(zone))
  );
}

function canonicalise(typed, context) {
  const refuse = (problem) => {
    context.addIssue({ code: 'custom', message: PROBLEMS[problem], params: { problem } });
    return z.NEVER;
  };
  const [mailbox, typedDomain] = split(typed);
  const domain = typedDomain.normalize('NFKC');
  if (hasStrayCyrillic(mailbox, domain)) return refuse('latinOnly');
  if (/[^\p{L}\p{M}\p{N}.-]/u.test(domain)) return refuse('badEmail');
  const address = mailbox + punycode.toASCII(domain);
  const isAddress = address.length <= MAX_LENGTH && z.regexes.html5Email.test(address);
  return isAddress ? address : refuse('badEmail');
}

/**
 * Gives the one spelling of an address: lower case, with its domain in punycode. It takes every
 * address that release 1.0.0 did, since those may have accounts. See `doubtAboutEmail`.
 */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_LENGTH).transform(canonicalise);

/** `{ problem, message }` if no mail can reach this address from `emailSchema`, else null. */
export function doubtAboutEmail(address) {
  if (isEmail(address)) return null;
  const [mailbox, domain] = split(address);
  let problem = domain.includes('.') ? 'badEmail' : 'noZone';
  if (/^\.|\.[.@]/.test(mailbox)) problem = 'strayDot';
  return { problem, message: PROBLEMS[problem] };
}

/** The address as its owner writes it. */
export function readableEmail(address) {
  try {
    return punycode.toUnicode(address);
  } catch {
    // It only looks like punycode.
    return address;
  }
}
