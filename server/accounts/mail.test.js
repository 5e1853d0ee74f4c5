import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { newEmail } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { HOURLY_LIMITS } from './limits.js';

const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });

let smtp;
let server;
let inbox;
let failures;

beforeAll(async () => {
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect: (session, done) => (failures.connect ? failures.connect(done) : done()),
    onAuth: ({ username, password }, session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(refusal(535, 'No')),
    onRcptTo: ({ address }, session, done) => done(failures.recipient?.(address)),
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      inbox.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      done(failures.data?.(mail));
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    SMTP_URL: `smtp://map:p%40ss%20word@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Free Parking Map <codes@example.org>',
  });
});
beforeEach(() => {
  inbox = [];
  failures = {};
});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => smtp.close(resolve));
});

const askForCode = (email, language) => server.guest.post('/auth/code').send({ email, language });
const codeIn = (mail) => mail.text.match(/\d{6}/)[0];
const verify = (email, mail) =>
  server.guest.post('/auth/verify').send({ email, code: codeIn(mail) });

test.each([
  ['en', 'Your sign-in code', /^Driver \d{4}$/],
  ['ru', 'Ваш код для входа', /^Водитель \d{4}$/],
  [undefined, 'Ваш код для входа', /^Водитель \d{4}$/],
])('language %s shapes the mail and the default name', async (language, words, name) => {
  const email = newEmail();
  await askForCode(email, language).expect(204);

  const [mail] = inbox;
  expect(mail.recipients).toEqual([email]);
  expect(mail.from.value).toEqual([{ name: 'Free Parking Map', address: 'codes@example.org' }]);
  expect(mail.text).toContain(words);
  expect(mail.subject).toContain(codeIn(mail));
  expect(server.output).toEqual([]);

  const { token } = (await verify(email, mail).expect(200)).body;
  const { body } = await server.guest.get('/me').auth(token, { type: 'bearer' });
  expect(body.displayName).toMatch(name);
});

test('an address with unusual characters gets the mail, and nobody else does', async () => {
  const email = "o'brien+map/{x}@example.org";
  await askForCode(email).expect(204);
  expect(inbox.map(({ recipients }) => recipients)).toEqual([[email]]);
});

test('a message that the mail server refuses gives 503, a dead code and a clean log', async () => {
  const email = newEmail();
  failures.data = (mail) => refusal(451, `Not for ${email}: ${mail.subject.slice(0, 6)}`);
  const { body } = await askForCode(email).expect(503);
  expect(body.error.code).toBe('unavailable');
  await verify(email, inbox[0]).expect(401);

  const logged = server.logLines.map(JSON.parse).findLast(({ level }) => level >= 50);
  expect(logged).toMatchObject({ msg: 'sign-in code not sent', responseCode: 451 });
  const { time, pid, ...words } = logged;
  expect(JSON.stringify(words)).not.toMatch(new RegExp(`${email}|${codeIn(inbox[0])}`));
});

test('a mail server that never greets gives 503', async () => {
  failures.connect = () => {};
  await askForCode(newEmail()).expect(503);
});

test("an outage does not use up the driver's codes", async () => {
  const email = newEmail();
  failures.connect = (done) => done(refusal(421, 'Closed for the night'));
  for (let tries = 0; tries <= HOURLY_LIMITS.emailFromNetwork; tries++) {
    await askForCode(email).expect(503);
  }
  failures = {};
  await askForCode(email).expect(204);
});

test.each([
  ['5.1.1 User unknown', 400],
  ['5.7.1 Relaying denied', 503],
])('a recipient refused with "%s" gives %d', async (message, status) => {
  failures.recipient = () => refusal(550, message);
  await askForCode(newEmail()).expect(status);
});

test('mail for a Cyrillic domain is delivered', async () => {
  await askForCode('driver@почта.рф').expect(204);
  // The test's mail server decodes the punycode that it receives.
  expect(inbox[0].recipients).toEqual(['driver@почта.рф']);
  await verify('driver@xn--80a1acny.xn--p1ai', inbox[0]).expect(200);
});
