import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import jwt from 'jsonwebtoken';
import { DAY_MS } from '../../rules/index.js';
import { clientFor, findCode, MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { loadSecret } from './secret.js';

let server;
beforeAll(async () => (server = await startTestServer({ LOG_LEVEL: 'debug' })));
afterAll(() => server.close());

test('a token names the account and its role, and not the address', async () => {
  const { token, api, email } = await server.signIn();
  const { id } = (await api.get('/me')).body;
  expect(jwt.decode(token)).toMatchObject({ sub: id, role: 'driver' });
  expect(JSON.stringify(jwt.decode(token))).not.toContain(email);
  expect(jwt.decode((await server.signIn(MODERATOR_EMAIL)).token).role).toBe('moderator');
});

test('a malformed, unsigned or wrongly signed token is refused', async () => {
  const { token } = await server.signIn();
  const claims = jwt.decode(token);
  const tokens = [
    'nonsense',
    token.slice(0, -4),
    jwt.sign(claims, null, { algorithm: 'none' }),
    jwt.sign(claims, 'another secret'),
  ];
  for (const wrong of tokens) {
    const { body } = await clientFor(server.url, wrong).get('/me').expect(401);
    expect(body.error.code).toBe('unauthorized');
  }
});

test('a moderator who is taken off the list loses the role at once', async () => {
  const { api } = await server.signIn(MODERATOR_EMAIL);
  await api.get('/moderation/reports').expect(200);
  server.services.config.moderatorEmails.pop();
  try {
    await api.get('/moderation/reports').expect(403);
    expect(jwt.decode((await api.post('/auth/refresh')).body.token).role).toBe('driver');
  } finally {
    server.services.config.moderatorEmails.push(MODERATOR_EMAIL);
  }
});

test('a token lasts 90 days, and a renewed one lasts 90 more', async () => {
  const { api } = await server.signIn();
  server.clock.advance(89 * DAY_MS);
  const renewed = clientFor(server.url, (await api.post('/auth/refresh').expect(200)).body.token);
  server.clock.advance(89 * DAY_MS);
  await api.get('/me').expect(401);
  await api.post('/auth/refresh').expect(401);
  await renewed.get('/me').expect(200);
});

test('the log holds no address, code, password or token', async () => {
  const password = 'no barrier today';
  const { email, token, api } = await server.signIn();
  await api.put('/me/password').send({ password }).expect(200);
  await server.guest.post('/auth/password').send({ email, password }).expect(200);
  await server.guest.post('/auth/password').type('json').send(`{"email":"${email}",`).expect(400);
  await api.get(`/me?email=${email}`).expect(401);

  const lines = server.logLines.map(JSON.parse).map(({ time, pid, hostname, ...line }) => line);
  expect(lines).toContainEqual(expect.objectContaining({ route: '/auth/password' }));
  for (const secret of [email, findCode(server.output, email), password, token]) {
    expect(JSON.stringify(lines)).not.toContain(secret);
  }
});

test('processes that start together make one secret, which only its owner can read', async () => {
  const dataDir = await mkdtemp(path.join(os.tmpdir(), 'free-parking-test-'));
  try {
    const secrets = await Promise.all([1, 2, 3].map(() => loadSecret({ dataDir })));
    expect(new Set([...secrets, await loadSecret({ dataDir })]).size).toBe(1);
    expect(await readdir(dataDir)).toEqual(['jwt-secret']);
    expect((await stat(path.join(dataDir, 'jwt-secret'))).mode & 0o077).toBe(0);
    expect(await loadSecret({ dataDir, jwtSecret: 'given' })).toBe('given');
  } finally {
    await rm(dataDir, { recursive: true });
  }
});
