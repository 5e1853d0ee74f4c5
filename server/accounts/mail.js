import nodemailer from 'nodemailer';
import { Refusal } from '../../rules/index.js';
import { WORDING } from './wording.js';

// Short enough that the app, which waits 15 s, hears of a silent mail server from us.
const TIMEOUT_MS = 6000;

const isUnknownMailbox = ({ command, response }) =>
  command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-36]\b/.test(response);

/** Gives `sendCode({ email, code, language })`, which prints the code when no SMTP_URL is set. */
export function createCodeSender({ config, log, print }) {
  if (!config.smtpUrl) {
    return async ({ email, code }) => print(`Sign-in code for ${email}: ${code}`);
  }
  const transport = nodemailer.createTransport({
    url: config.smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return async ({ email, code, language }) => {
    try {
      await transport.sendMail({
        from: config.mailFrom ?? 'free-parking-map@localhost',
        to: { address: email },
        headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
        ...WORDING[language].codeMail(code),
      });
    } catch (error) {
      if (isUnknownMailbox(error)) {
        throw new Refusal('invalid', 'email: there is no such mailbox', { field: 'email' });
      }
      // The mail server's own words are left out: they may quote the address or the subject.
      const { code: reason, command, responseCode, syscall } = error;
      log.error({ reason, command, responseCode, syscall }, 'sign-in code not sent');
      throw new Refusal('unavailable', 'The code could not be sent. Try again later.');
    }
  };
}
