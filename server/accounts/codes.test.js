import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../rules/index.js';
import { findCode, newEmail } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

async function askForCode(email, more) {
  await server.guest
    .post('/auth/code')
    .send({ email, ...more })
    .expect(204);
  return findCode(server.output, email.trim().toLowerCase());
}
const verify = (email, code, more) =>
  server.guest.post('/auth/verify').send({ email, code, ...more });
const otherThan = (...codes) =>
  ['000000', '000001', '000002'].find((code) => !codes.includes(code));

test('the first code makes the account, and later ones open the same account', async () => {
  const first = await server.signIn();
  expect((await server.signIn(first.email)).id).toBe(first.id);
  expect((await server.signIn()).id).not.toBe(first.id);
});

test('the address ignores case and outer spaces', async () => {
  const email = newEmail();
  const code = await askForCode(`  ${email.toUpperCase()} `);
  expect(code).toMatch(/^\d{6}$/);
  await verify(`${email}\t`, ` ${code} `).expect(200);
});

test('a code works once, even when sent several times at once', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  const answers = await Promise.all(Array.from({ length: 4 }, () => verify(email, code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test("a code opens nobody else's account", async () => {
  await verify(newEmail(), await askForCode(newEmail())).expect(401);
});

test.each([
  [9.5, 200],
  [10, 401],
])('after %d minutes a code gives %d', async (minutes, status) => {
  const email = newEmail();
  const code = await askForCode(email);
  server.clock.advance(minutes * MINUTE_MS);
  await verify(email, code).expect(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %d wrong tries at once the right code gives %d', async (tries, status) => {
  const email = newEmail();
  const code = await askForCode(email);
  await Promise.all(
    Array.from({ length: tries }, () => verify(email, otherThan(code)).expect(401)),
  );
  await verify(email, code).expect(status);
});

test('a code that arrives late still works, and ends the one sent after it', async () => {
  const email = newEmail();
  const late = await askForCode(email);
  const resent = await askForCode(email);
  await verify(email, late).expect(200);
  await verify(email, resent).expect(401);
});

test('asking again gives an earlier code no more tries', async () => {
  const email = newEmail();
  const first = await askForCode(email);
  for (let tries = 0; tries < 4; tries++) await verify(email, otherThan(first)).expect(401);
  const second = await askForCode(email);
  await verify(email, otherThan(first, second)).expect(401);
  await verify(email, first).expect(401);
  await verify(email, second).expect(200);
});

test("a stranger's wrong tries do not touch the code of the driver's device", async () => {
  const email = newEmail();
  const device = { deviceId: randomUUID() };
  const code = await askForCode(email, device);
  for (let tries = 0; tries < 6; tries++) {
    await verify(email, otherThan(code), tries % 2 && { deviceId: randomUUID() }).expect(401);
  }
  await verify(email, code).expect(401);
  await verify(email, code, device).expect(200);
});

test('a waiting code and its address cannot be read from the database', async () => {
  const email = newEmail();
  const code = await askForCode(email);
  const rows = await server.db.query('SELECT * FROM sign_in_codes');
  expect(rows.flatMap(Object.values)).not.toContain(code);
  expect(JSON.stringify(rows)).not.toContain(email);
});

test('the sweep removes only expired codes', async () => {
  await askForCode(newEmail());
  server.clock.advance(10 * MINUTE_MS);
  const email = newEmail();
  const code = await askForCode(email);
  await server.services.accounts.sweep();
  expect(await server.db.query('SELECT 1 FROM sign_in_codes')).toHaveLength(1);
  await verify(email, code).expect(200);
});

test.each([
  [{}],
  [{ email: 'nobody' }],
  [{ email: ['a@example.org'] }],
  [{ email: 'a@example.org, b@example.org' }],
  [{ email: 'a@example.org\r\nBcc: b@example.org' }],
  [{ email: 'a\0@example.org' }],
  [{ email: `${'a'.repeat(250)}@example.org` }],
  [{ email: 'a@example.org', deviceId: 'phone' }],
])('%j is refused as invalid', async (body) => {
  const answer = await server.guest.post('/auth/code').send(body).expect(400);
  expect(answer.body.error.code).toBe('invalid');
});
