import { MINUTE_MS } from '../../rules/index.js';
import { clientFor, newEmail } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { HOURLY_LIMITS } from './limits.js';

const PASSWORD = 'no barrier today';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const tryPassword = (email, password) =>
  server.guest.post('/auth/password').send({ email, password });
const setPassword = (api, body) => api.put('/me/password').send(body);
const clientFrom = async (request) => clientFor(server.url, (await request.expect(200)).body.token);

async function driverWithPassword(password = PASSWORD) {
  const driver = await server.signIn();
  return { ...driver, api: await clientFrom(setPassword(driver.api, { password })) };
}

test('a password opens the same account, whatever the case of the address', async () => {
  const { id, email } = await driverWithPassword();
  const api = await clientFrom(tryPassword(` ${email.toUpperCase()}`, PASSWORD));
  expect((await api.get('/me')).body).toMatchObject({ id, hasPassword: true });
});

test('a wrong password, an account without one and no account get the same answer', async () => {
  const emails = [(await driverWithPassword()).email, (await server.signIn()).email, newEmail()];
  const answers = await Promise.all(emails.map((email) => tryPassword(email, 'x').expect(401)));
  expect(new Set(answers.map(({ text }) => text)).size).toBe(1);
});

test('every letter of a 200-letter Cyrillic password counts', async () => {
  const password = 'парковка'.repeat(25);
  const { email } = await driverWithPassword(password);
  await tryPassword(email, password.slice(0, 36)).expect(401);
  await tryPassword(email, `${password.slice(0, -1)}я`).expect(401);
  await tryPassword(email, password).expect(200);
});

test('composed and decomposed letters are the same, and outer spaces count', async () => {
  const { email } = await driverWithPassword(' мой жёлтый двор ');
  await tryPassword(email, ' мой жёлтый двор '.normalize('NFD')).expect(200);
  await tryPassword(email, 'мой жёлтый двор').expect(401);
});

test.each([
  ['7 characters', 'x'.repeat(7)],
  ['4 emoji', '🚗'.repeat(4)],
  ['201 characters', 'x'.repeat(201)],
  ['a NUL', 'password\0'],
  ['a number', 12345678],
])('a new password of %s is invalid', async (name, password) => {
  const { api } = await server.signIn();
  const { body } = await setPassword(api, { password }).expect(400);
  expect(body.error.field).toBe('password');
  await api.get('/me').expect(200);
});

test('a change ends every older token and the old password', async () => {
  const { email, api } = await driverWithPassword();
  const otherPhone = await server.signIn(email);
  const renewed = await clientFrom(
    setPassword(api, { password: 'another password', currentPassword: PASSWORD }),
  );
  await api.get('/me').expect(401);
  await otherPhone.api.post('/auth/refresh').expect(401);
  await renewed.get('/me').expect(200);
  await tryPassword(email, PASSWORD).expect(401);
  await tryPassword(email, 'another password').expect(200);
});

test('without a recent code, a change needs the current password', async () => {
  const { email } = await driverWithPassword();
  const api = await clientFrom(tryPassword(email, PASSWORD));
  await setPassword(api, { password: 'taken over' }).expect(403);
  await setPassword(api, { password: 'taken over', currentPassword: '' }).expect(403);
  await setPassword(api, { password: 'taken over', currentPassword: 'a guess' }).expect(403);
  await tryPassword(email, PASSWORD).expect(200);
});

test('a code recovers a forgotten password for 15 minutes, which renewal does not extend', async () => {
  const { email } = await driverWithPassword();
  const { api } = await server.signIn(email);
  server.clock.advance(14 * MINUTE_MS);
  const renewed = await clientFrom(api.post('/auth/refresh'));
  server.clock.advance(2 * MINUTE_MS);
  await setPassword(api, { password: 'too late now' }).expect(403);
  await setPassword(renewed, { password: 'too late now' }).expect(403);

  const again = await server.signIn(email);
  server.clock.advance(14 * MINUTE_MS);
  await setPassword(await clientFrom(again.api.post('/auth/refresh')), {
    password: 'just in time',
  }).expect(200);
});

test('an old token cannot give a first password to the account', async () => {
  const { api } = await server.signIn();
  server.clock.advance(16 * MINUTE_MS);
  await setPassword(api, { password: PASSWORD, currentPassword: 'anything' }).expect(403);
});

test('of two changes at once, one wins and the other is told', async () => {
  const { email, api } = await server.signIn();
  const passwords = ['first password', 'second password'];
  const answers = await Promise.all(passwords.map((password) => setPassword(api, { password })));
  const statuses = answers.map(({ status }) => status);
  expect([...statuses].sort()).toEqual([200, 401]);
  await tryPassword(email, passwords[statuses.indexOf(200)]).expect(200);
});

test('guessing the current password is limited, and a code still recovers', async () => {
  const { email, api } = await driverWithPassword();
  const guess = () => setPassword(api, { password: 'taken over', currentPassword: 'a guess' });
  await Promise.all(
    Array.from({ length: HOURLY_LIMITS.currentPassword }, () => guess().expect(403)),
  );
  await guess().expect(429);
  await setPassword((await server.signIn(email)).api, { password: 'mine again' }).expect(200);
});
