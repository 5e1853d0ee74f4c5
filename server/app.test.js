import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { startTestServer } from './testing/testServer.js';

const FRIEND = 'https://map.example.org';
const BUNDLE = `index-${'a'.repeat(32)}.js`;

let server;
let webDir;

beforeAll(async () => {
  webDir = await mkdtemp(path.join(os.tmpdir(), 'free-parking-web-'));
  await writeFile(path.join(webDir, 'index.html'), '<title>The app</title>');
  await writeFile(path.join(webDir, BUNDLE), '');
  server = await startTestServer({ WEB_DIR: webDir, CORS_ORIGINS: FRIEND });
});

afterAll(() => Promise.all([server.close(), rm(webDir, { recursive: true })]));

test('health answers 204 to GET and HEAD', async () => {
  await server.guest.get('/health').expect(204);
  await server.guest.head('/health').expect(204);
});

test.each([
  ['an unknown call', 404, 'not_found', (api) => api.get('/nothing')],
  ['a broken path', 400, 'invalid', (api) => api.get('/spots/%E0%A4%A')],
  ['broken JSON', 400, 'invalid', (api) => api.post('/auth/code').type('json').send('{"email')],
  [
    'a huge body',
    413,
    'too_large',
    (api) => api.post('/auth/code').send({ email: 'x'.repeat(1e5) }),
  ],
])('%s gets the error shape', async (name, status, code, call) => {
  const { body } = await call(server.guest).expect(status);
  expect(body).toEqual({ error: { code, message: expect.any(String) } });
});

test("a screen's address opens the app, and only hashed files are cached for good", async () => {
  await server.guest
    .get('/offline-data')
    .accept('html')
    .expect(200, /The app/)
    .expect('Cache-Control', 'no-cache');
  await server.guest.get(`/${BUNDLE}`).expect('Cache-Control', /immutable/);
  await server.guest.get('/spots').expect('Cache-Control', 'no-store');
});

test('only the listed origin may read answers, and scripts come only from the server', async () => {
  const headersFor = async (origin) =>
    (await server.guest.get('/health').set('Origin', origin)).headers;
  expect((await headersFor(FRIEND))['access-control-allow-origin']).toBe(FRIEND);
  const headers = await headersFor('https://other.example.org');
  expect(headers['access-control-allow-origin']).toBeUndefined();
  expect(headers['content-security-policy']).toContain("script-src 'self';");
  expect(headers['x-content-type-options']).toBe('nosniff');
});

test('the log names routes, and nothing that a caller typed', async () => {
  await server.guest.get('/geocode').query({ q: 'secret-street' });
  await server.guest.get('/driver@example.org');
  server.services.log.error({
    err: Object.assign(new Error('<driver@example.org> refused'), { detail: 'secret' }),
  });
  const log = server.logLines.join('');
  expect(log).toContain('"route":"/geocode"');
  expect(log).toContain('refused');
  expect(log).not.toMatch(/secret|driver@/);
});
