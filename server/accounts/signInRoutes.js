import { codeRequestSchema, codeSignInSchema, passwordSignInSchema } from '../../rules/index.js';
import { networkOf } from './limits.js';

function callerOf({ input, ip }) {
  const { email, deviceId } = input.body;
  return { email, deviceId, network: networkOf(ip) };
}

export function signInRoutes({ accounts: { signIn, tokens } }) {
  return [
    {
      method: 'post',
      path: '/auth/code',
      summary: 'Send a sign-in code by e-mail',
      access: 'public',
      body: codeRequestSchema,
      answers: {
        204: 'Sent, whether or not the address has an account',
        429: 'Too many codes; see `retryAfterSeconds`',
        503: 'The mail server did not take the message',
      },
      async handle(req, res) {
        await signIn.requestCode(callerOf(req), req.input.body.language);
        res.sendStatus(204);
      },
    },
    {
      method: 'post',
      path: '/auth/verify',
      summary: 'Sign in with a code, which makes the account if there is none',
      access: 'public',
      body: codeSignInSchema,
      answers: { 200: '`{ token }`', 401: 'The code is wrong, used or out of date' },
      async handle(req, res) {
        res.json({ token: await signIn.byCode(callerOf(req), req.input.body.code) });
      },
    },
    {
      method: 'post',
      path: '/auth/password',
      summary: 'Sign in with a password',
      access: 'public',
      body: passwordSignInSchema,
      answers: {
        200: '`{ token }`',
        401: 'The address or the password is wrong',
        429: 'Too many wrong passwords; see `retryAfterSeconds`',
      },
      async handle(req, res) {
        res.json({ token: await signIn.byPassword(callerOf(req), req.input.body.password) });
      },
    },
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Exchange a working token for a new one',
      access: 'driver',
      evenIfBanned: true,
      answers: { 200: '`{ token }`' },
      handle({ account }, res) {
        res.json({ token: tokens.issue(account, account.codeAt) });
      },
    },
  ];
}
