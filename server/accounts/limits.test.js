import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { HOUR_MS, Refusal } from '../../rules/index.js';
import { atOnce } from '../testing/actions.js';
import { findCode, newEmail } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { HOURLY_LIMITS, networkOf } from './limits.js';

const PASSWORD = 'no barrier today';
const [HOME, ...STRANGERS] = ['192.0.2.1', '198.51.100.1', '198.51.100.2', '198.51.100.3'];

let server;
beforeAll(async () => (server = await startTestServer({ TRUSTED_PROXIES: '1' })));
afterAll(() => server.close());
beforeEach(() => server.db.query('DELETE FROM rate_limits'));

const post = (path, ip, body) => server.guest.post(path).set('X-Forwarded-For', ip).send(body);
const statusCount = (answers, status) => answers.filter((one) => one.status === status).length;
const leaveOne = (name) =>
  server.db.query(`UPDATE rate_limits SET points = $2 WHERE key LIKE $1 || ':%'`, [
    name,
    HOURLY_LIMITS[name] - 1,
  ]);

async function signInByCode(ip, caller) {
  await post('/auth/code', ip, caller).expect(204);
  const code = findCode(server.output, caller.email);
  return (await post('/auth/verify', ip, { ...caller, code }).expect(200)).body.token;
}

async function driverOnPhone() {
  const phone = { email: newEmail(), deviceId: randomUUID() };
  const token = await signInByCode(HOME, phone);
  await server.guest
    .put('/me/password')
    .auth(token, { type: 'bearer' })
    .send({ password: PASSWORD })
    .expect(200);
  return phone;
}

test('codes for one address stop at the limit, and start again an hour later', async () => {
  const email = newEmail();
  const answers = await atOnce(HOURLY_LIMITS.emailFromNetwork + 2, () =>
    post('/auth/code', HOME, { email, deviceId: randomUUID() }),
  );
  expect(statusCount(answers, 204)).toBe(HOURLY_LIMITS.emailFromNetwork);
  const { error } = answers.find(({ status }) => status === 429).body;
  expect(error).toMatchObject({ code: 'rate_limited', retryAfterSeconds: expect.any(Number) });

  await post('/auth/code', HOME, { email: newEmail() }).expect(204);
  await server.db.query('UPDATE rate_limits SET expire = expire - $1', [HOUR_MS]);
  await post('/auth/code', HOME, { email }).expect(204);
});

test('codes that the driver uses do not count', async () => {
  const email = newEmail();
  for (let count = 0; count < HOURLY_LIMITS.email; count++) await signInByCode(HOME, { email });
  await post('/auth/code', HOME, { email }).expect(204);
});

test("a stranger's flood of code requests leaves a new driver room", async () => {
  const email = newEmail();
  await atOnce(HOURLY_LIMITS.email + 5, () => post('/auth/code', STRANGERS[0], { email }));
  expect(await signInByCode(HOME, { email, deviceId: randomUUID() })).toBeTruthy();
});

test("a flood from many networks is stopped, but not the driver's own phone", async () => {
  const phone = await driverOnPhone();
  const { email } = phone;
  const answers = [];
  for (const ip of [...STRANGERS, HOME]) {
    answers.push(...(await atOnce(12, () => post('/auth/code', ip, { email }))));
  }
  expect(statusCount(answers, 204)).toBe(HOURLY_LIMITS.email);
  expect(await signInByCode(HOME, phone)).toBeTruthy();
});

test('a phone that is known for one account has no budget of its own for another', async () => {
  const { deviceId } = await driverOnPhone();
  const { email } = await driverOnPhone();
  await atOnce(HOURLY_LIMITS.emailFromNetwork, () => post('/auth/code', HOME, { email }));
  await post('/auth/code', HOME, { email, deviceId }).expect(429);
});

test('one network cannot mail endless addresses', async () => {
  await post('/auth/code', HOME, { email: newEmail() }).expect(204);
  await leaveOne('network');
  await post('/auth/code', HOME, { email: newEmail() }).expect(204);
  await post('/auth/code', HOME, { email: newEmail() }).expect(429);
  await post('/auth/code', STRANGERS[0], { email: newEmail() }).expect(204);
});

test('password guesses sent at once stop at the limit, and every way in stays open', async () => {
  const phone = await driverOnPhone();
  const { email } = phone;
  const answers = await atOnce(HOURLY_LIMITS.emailFromNetwork + 5, () =>
    post('/auth/password', HOME, { email, password: 'a guess' }),
  );
  expect(statusCount(answers, 401)).toBe(HOURLY_LIMITS.emailFromNetwork);
  await post('/auth/password', HOME, { email, password: PASSWORD }).expect(429);

  await post('/auth/password', HOME, { ...phone, password: PASSWORD }).expect(200);
  await post('/auth/password', STRANGERS[0], { email, password: PASSWORD }).expect(200);
  expect(await signInByCode(HOME, { email })).toBeTruthy();
});

test('a right password does not count', async () => {
  const { email } = await driverOnPhone();
  await post('/auth/password', HOME, { email, password: 'a slip' }).expect(401);
  await leaveOne('emailFromNetwork');
  await post('/auth/password', HOME, { email, password: PASSWORD }).expect(200);
  await post('/auth/password', HOME, { email, password: PASSWORD }).expect(200);
});

test('a password that the server was too busy to compare does not count', async () => {
  const phone = await driverOnPhone();
  await post('/auth/password', HOME, { ...phone, password: 'a slip' }).expect(401);
  await leaveOne('knownDevice');
  jest
    .spyOn(server.services.accounts.passwords, 'matches')
    .mockRejectedValueOnce(new Refusal('rate_limited', 'Busy'));
  await post('/auth/password', HOME, { ...phone, password: PASSWORD }).expect(429);
  await post('/auth/password', HOME, { ...phone, password: PASSWORD }).expect(200);
});

test('writes are limited for each account, and reads are not', async () => {
  const { api } = await server.signIn();
  await api.delete('/me/avatar').expect(200);
  await leaveOne('writes');
  await api.delete('/me/avatar').expect(200);
  await api.delete('/me/avatar').expect(429);
  await api.get('/me').expect(200);
  await (await server.signIn()).api.delete('/me/avatar').expect(200);
});

test('a window that began under a clock a year ahead is over once it is put right', async () => {
  const { api } = await server.signIn();
  await api.delete('/me/avatar').expect(200);
  await leaveOne('writes');
  await server.db.query('UPDATE rate_limits SET expire = expire + 365 * 86400000::bigint');
  await api.delete('/me/avatar').expect(200);
  await api.delete('/me/avatar').expect(200);
});

test('a network is an IPv4 address or an IPv6 /64', () => {
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('192.0.2.1')).not.toBe(networkOf('192.0.2.2'));
  expect(networkOf('2001:db8::1')).toBe(networkOf('2001:db8:0:0:ffff::2'));
  expect(networkOf('2001:db8::1')).not.toBe(networkOf('2001:db8:0:1::1'));
  expect(networkOf(undefined)).toBe(networkOf('nonsense'));
});
