import fc from 'fast-check';
import { answersOf, callName } from './openapi/document.js';
import { SHAPES } from './openapi/shapes.js';
import { listRoutes } from './routes.js';
import { MODERATOR_EMAIL } from './testing/client.js';
import { makeScene, SAMPLE_INPUTS, sendCall } from './testing/sampleCalls.js';
import { startTestServer } from './testing/testServer.js';

// BAD_INPUT_RUNS=2000 gives a longer search.
const GENERATED_RUNS = Number(process.env.BAD_INPUT_RUNS ?? 12);

const AWKWARD_VALUES = [
  ...[null, true, [], ['a', 'b'], { toString: 1 }],
  ...[-1, 0.5, 5e-324, 1e308, 2 ** 31],
  ...['', '\0', 'a\ud83d', "'; --", '%', '../..', 'constructor', 'я'.repeat(1500), '9'.repeat(30)],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '00000000-0000-0000-0000-000000000000'],
];
const UNREADABLE_BODIES = [
  [{ 'Content-Type': 'application/json' }, '{"id":'],
  [{ 'Content-Type': 'application/json' }, 'null'],
  [{ 'Content-Type': 'application/json' }, '['.repeat(10_000) + ']'.repeat(10_000)],
  [{ 'Content-Type': 'application/json' }, `"${'a'.repeat(40_000)}"`],
  [{ 'Content-Type': 'application/json; charset=koi8-r' }, '{}'],
  [{ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }, '{}'],
  [{ 'Content-Type': 'multipart/form-data' }, 'a'],
  [{ 'Content-Type': 'multipart/form-data; boundary=b' }, '--b\r\nbroken'],
  [{ 'Content-Type': 'text/plain' }, 'text'],
];
const ODD_HEADERS = [
  { Authorization: 'Bearer a.b.c' },
  { 'If-Match': '"x"', Range: 'bytes=9999999-' },
  { Accept: ';;', 'Accept-Encoding': 'x;q=z', 'Idempotency-Key': 'é'.repeat(4000) },
];

// After a success these meet an ended token or a replay, and store no more values.
const WORKS_ONCE = ['PUT /me/password', 'POST /reports'];

const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

let server, routes;
beforeAll(async () => {
  server = await startTestServer();
  routes = listRoutes(server.services);
});
afterAll(() => server.close());

/** A moderator who is also the author, so that no call stops at the guard. */
async function prepare(route) {
  await server.db.query('DELETE FROM rate_limits');
  const author = await server.signIn(MODERATOR_EMAIL);
  const scene = await makeScene(author, author);
  const input = (await SAMPLE_INPUTS[callName(route)]?.({ ...scene, server, author })) ?? {};
  return { api: author.api, input };
}

async function expectClearAnswer(route, sending, sent) {
  const { status, body } = await sending;
  const seen = { call: callName(route), sent, status };
  // A path parameter that is empty or holds a slash makes the path another's, or nobody's.
  const statuses = [...Object.keys(answersOf(route)).map(Number), ...(route.params ? [404] : [])];
  const allowed = statuses.filter((one) => one < 500);
  expect(allowed.includes(status) || seen).toBe(true);
  if (status >= 400) expect(SHAPES.Failure.safeParse(body).success || seen).toBe(true);
  return status;
}

const fieldsOf = (route) =>
  ['params', 'query', 'body'].flatMap((part) =>
    Object.keys(route[part]?.shape ?? {}).map((name) => ({ part, name })),
  );

async function tryFields(route) {
  let { api, input } = await prepare(route);
  for (const { part, name } of fieldsOf(route)) {
    const values = [
      ...AWKWARD_VALUES,
      ...fc.sample(anyValue, { seed: 1, numRuns: GENERATED_RUNS }),
    ];
    for (const value of values) {
      // A create needs a new id each time, or all but the first would be mere replays.
      const body = input.body?.id ? { ...input.body, id: crypto.randomUUID() } : input.body;
      const valid = { ...input, body };
      const changed = { ...valid, [part]: { ...valid[part], [name]: value } };
      const status = await expectClearAnswer(route, sendCall(api, route, changed), {
        [name]: value,
      });
      if (route.access !== 'public') expect(status === 401 && callName(route)).toBe(false);
      if (status < 300 && WORKS_ONCE.includes(callName(route)))
        ({ api, input } = await prepare(route));
    }
  }
}

describe.each(['get', 'post', 'put', 'patch', 'delete'])('every %s route', (method) => {
  const routesWith = (matches) => routes.filter((one) => one.method === method && matches(one));

  test('answers clearly to odd values in each field', async () => {
    for (const route of routesWith((one) => fieldsOf(one).length > 0)) await tryFields(route);
    expect(server.logLines.filter((line) => line.includes('request failed'))).toEqual([]);
  }, 600_000);

  test('answers clearly to odd headers and unreadable bodies', async () => {
    for (const route of routesWith(() => true)) {
      const { api, input } = await prepare(route);
      const { params, query } = input;
      const bare = () => sendCall(api, { ...route, upload: false }, { params, query });
      for (const headers of ODD_HEADERS) {
        await expectClearAnswer(route, sendCall(api, route, input).set(headers), headers);
      }
      for (const [headers, text] of route.body || route.upload ? UNREADABLE_BODIES : []) {
        await expectClearAnswer(route, bare().set(headers).send(text), headers);
      }
    }
  });
});

test('a damaged image is refused or repaired on every upload route', async () => {
  for (const route of routes.filter(({ upload }) => upload)) {
    const { api, input } = await prepare(route);
    const damage = fc.tuple(fc.nat(input.file.length), fc.uint8Array({ maxLength: 20 }));
    for (const [cut, noise] of fc.sample(damage, { seed: 1, numRuns: GENERATED_RUNS })) {
      const file = Buffer.concat([input.file.subarray(0, cut), noise]);
      const body = input.body && { ...input.body, id: crypto.randomUUID() };
      await expectClearAnswer(route, sendCall(api, route, { body, file }), { cut, noise });
    }
  }
});

test.each(['/spots/%E0%A4%A', '/spots/%00', '/%', '/photos/%2e%2e%2f.jpg'])(
  'the path %s is refused',
  async (path) => expect([400, 404]).toContain((await server.guest.get(path)).status),
);
