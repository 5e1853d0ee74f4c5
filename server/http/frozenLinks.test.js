import { publishMany } from '../testing/manySpots.js';
import { startTestServer } from '../testing/testServer.js';
import { PART_BYTES } from './frozenLinks.js';

let server, driver;
beforeAll(async () => {
  server = await startTestServer();
  driver = await server.signIn();
  await publishMany(server.services, driver, 12, 'ж🚗'.repeat(250));
});
afterAll(() => server.close());

const readPart = (path, from, api = server.guest) => api.get(path).set('X-Part-From', from);

test('a client can have its connection closed', async () => {
  const ask = () => server.guest.get('/health').set('Connection', 'keep-alive');
  await ask().expect('Connection', 'keep-alive');
  await ask().set('X-Close-Connection', '1').expect('Connection', 'close');
});

test.each(['/spots', '/districts', '/me/export'])(
  'the parts of %s add up to its answer',
  async (path) => {
    const parts = [];
    for (let from = 0; from !== null; from = parts.at(-1).next) {
      parts.push((await readPart(path, from, driver.api).expect(200)).body);
      server.clock.advance(1);
    }
    expect(parts.length).toBeGreaterThan(1);
    expect(parts.filter(({ part }) => Buffer.byteLength(part) > PART_BYTES)).toEqual([]);
    expect(new Set(parts.map(({ digest }) => digest)).size).toBe(1);
    const { serverTime, exportedAt, ...whole } = (await driver.api.get(path)).body;
    expect(JSON.parse(parts.map(({ part }) => part).join(''))).toMatchObject(whole);
  },
);

test('later parts come from the first one’s answer, for the same account alone', async () => {
  const { next, digest } = (await readPart('/me/export', 0, driver.api)).body;
  await publishMany(server.services, driver, 1);
  expect((await readPart('/me/export', next, driver.api)).body.digest).toBe(digest);
  const other = await server.signIn();
  expect((await readPart('/me/export', next, other.api)).body.part).toBe('');
  await readPart('/me/export', next).expect(401);
  // As on a process that did not make it.
  const remade = await readPart('/me/export', '10000.unknown', driver.api).expect(200);
  expect(remade.body.part).not.toBe('');
  expect(remade.body.digest).not.toBe(digest);
});

test('the digest tells that the answer has changed, and a refusal comes whole', async () => {
  const { digest } = (await readPart('/spots', 0)).body;
  await publishMany(server.services, driver, 1);
  expect((await readPart('/spots', 0)).body.digest).not.toBe(digest);
  expect((await readPart('/me', 0).expect(401)).body.error.code).toBe('unauthorized');
  expect((await readPart('/spots', 999_999_999)).body).toMatchObject({ part: '', next: null });
});
