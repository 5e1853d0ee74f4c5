import { answersOf, callName } from './openapi/document.js';
import { ANSWERS, SHAPES } from './openapi/shapes.js';
import { listRoutes } from './routes.js';
import { postCheck, postReport, signInMany } from './testing/actions.js';
import { MODERATOR_EMAIL } from './testing/client.js';
import { makeScene, SAMPLE_INPUTS, sendCall } from './testing/sampleCalls.js';
import { startTestServer } from './testing/testServer.js';

const CALLERS = ['guest', 'deleted', 'stranger', 'author', 'moderator'];
const anyone = (ok) => [ok, ok, ok, ok, ok];
const drivers = (ok) => [401, 401, ok, ok, ok];
const author = (ok) => [401, 401, 403, ok, 403];
const moderator = (ok) => [401, 401, 403, 403, ok];

/** The status that each of CALLERS gets. */
const ACCESS = {
  'GET /health': anyone(204),
  'POST /auth/code': anyone(204),
  'POST /auth/verify': anyone(200),
  'POST /auth/password': anyone(200),
  'POST /auth/refresh': drivers(200),
  'GET /me': drivers(200),
  'GET /me/activity': drivers(200),
  'GET /me/export': drivers(200),
  'GET /operator': anyone(200),
  'GET /me/changes': drivers(200),
  'GET /uploads/:id': drivers(200),
  'PATCH /me': drivers(200),
  'PUT /me/password': drivers(200),
  'PUT /me/avatar': drivers(200),
  'DELETE /me/avatar': drivers(200),
  'DELETE /me': drivers(204),
  'GET /avatars/:id.jpg': anyone(200),
  'GET /spots': anyone(200),
  'GET /spots/:id': anyone(200),
  'POST /spots': drivers(201),
  'PATCH /spots/:id': author(200),
  'DELETE /spots/:id': author(204),
  'POST /spots/:id/checks': drivers(201),
  'PUT /checks/:id/reason': [401, 401, 404, 204, 404],
  'PUT /spots/:id/rating': drivers(200),
  'GET /spots/:id/comments': anyone(200),
  'POST /spots/:id/comments': drivers(201),
  'PATCH /comments/:id': author(200),
  'DELETE /comments/:id': author(204),
  'POST /photos': drivers(201),
  'DELETE /photos/:id': author(204),
  'GET /photos/:id.jpg': anyone(200),
  'GET /photos/:id/thumbnail.jpg': anyone(200),
  'GET /favorites': drivers(200),
  'PUT /favorites/:spotId': drivers(204),
  'DELETE /favorites/:spotId': drivers(204),
  'POST /reports': drivers(201),
  'GET /moderation/reports': moderator(200),
  'POST /moderation/reports/:id/hide': moderator(204),
  'POST /moderation/reports/:id/dismiss': moderator(204),
  'POST /moderation/reports/:id/restore': moderator(204),
  'POST /moderation/hide': moderator(204),
  'POST /moderation/undo': moderator(204),
  'GET /moderation/drivers': moderator(200),
  'GET /moderation/drivers/:id': moderator(200),
  'POST /moderation/drivers/:id/ban': moderator(204),
  'POST /moderation/drivers/:id/unban': moderator(204),
  'GET /districts': anyone(200),
  'GET /reverse': anyone(200),
  'GET /geocode': anyone(200),
  'GET /tiles/:z/:x/:y.png': anyone(200),
  'GET /tiles/files/:name': anyone(404),
  'GET /tiles/detail/:x/:y': anyone(200),
  'GET /tiles/fingerprints/:page': anyone(200),
  'GET /tiles/pack.json': anyone(200),
  'GET /tiles/names.json': anyone(200),
};

const readers = (ok) => [404, 404, 404, ok, ok];
const writers = (ok) => [401, 401, 404, ok, ok];
const editor = (ok) => [401, 401, 404, ok, 403];

/** What differs once the spot is hidden. */
const ACCESS_TO_HIDDEN = {
  'GET /spots/:id': readers(200),
  'PATCH /spots/:id': editor(200),
  'DELETE /spots/:id': editor(204),
  'POST /spots/:id/checks': writers(201),
  'PUT /spots/:id/rating': writers(200),
  'GET /spots/:id/comments': readers(200),
  'POST /spots/:id/comments': writers(201),
  'PATCH /comments/:id': editor(200),
  'DELETE /comments/:id': editor(204),
  'POST /photos': writers(201),
  'DELETE /photos/:id': editor(204),
  'GET /photos/:id.jpg': readers(200),
  'GET /photos/:id/thumbnail.jpg': readers(200),
  'PUT /favorites/:spotId': writers(204),
};

let server, routes, deleted, checker, reporters;
beforeAll(async () => {
  server = await startTestServer();
  routes = listRoutes(server.services);
  [deleted, checker, ...reporters] = await signInMany(server, 5);
  await checker.api.patch('/me').send({ displayName: 'Проверяющий' }).expect(200);
  await deleted.api.delete('/me').expect(204);
});
afterAll(() => server.close());

function expectDocumentedAnswer(route, { status, type, body }) {
  expect(Object.keys(answersOf(route))).toContain(String(status));
  if (status === 204) return;
  const answer = status >= 400 ? SHAPES.Failure : ANSWERS[callName(route)];
  if (typeof answer === 'string') expect(type).toBe(answer);
  else expect(answer.safeParse(body).error).toBeUndefined();
}

/** Moderators alone see who checked, and only among the drivers. */
function expectNoLeak({ text = '', headers }, caller, showsDrivers) {
  const seen = (text + JSON.stringify(headers)).replaceAll(caller.email, '');
  for (const secret of ['@example.org', ...(showsDrivers ? [] : [checker.id, 'Проверяющий'])]) {
    expect(seen.includes(secret) && secret).toBe(false);
  }
}

/** Makes the call as each of CALLERS. */
async function statusesFor(name, { hidden }) {
  const route = routes.find((one) => callName(one) === name);
  await server.db.query('DELETE FROM rate_limits');
  const [owner, stranger] = await signInMany(server, 2);
  const callers = {
    guest: { api: server.guest },
    deleted,
    stranger,
    author: owner,
    moderator: await server.signIn(MODERATOR_EMAIL),
  };
  const statuses = [];
  const scene = await makeScene(owner, reporters[0]);
  await postCheck(checker, scene.spot).expect(201);
  await checker.api.put(`/spots/${scene.spot.id}/rating`).send({ stars: 2 }).expect(200);
  for (const reporter of hidden ? reporters.slice(1) : []) {
    await postReport(reporter, 'spot', scene.spot).expect(201);
  }
  // The author goes last, since their call may delete what the others are tried on.
  for (const role of [...CALLERS.filter((one) => one !== 'author'), 'author']) {
    const input = await SAMPLE_INPUTS[name]?.({ ...scene, server, author: owner });
    const answer = await sendCall(callers[role].api, route, input);
    expectDocumentedAnswer(route, answer);
    expectNoLeak(answer, callers[role], role === 'moderator' && name === 'GET /moderation/drivers');
    statuses[CALLERS.indexOf(role)] = answer.status;
  }
  return statuses;
}

test('the table has every route', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(routes.map(callName).sort());
});

test.each(Object.entries(ACCESS))('%s answers %j', async (name, expected) => {
  expect(await statusesFor(name, { hidden: false })).toEqual(expected);
});

test.each(Object.entries(ACCESS_TO_HIDDEN))('%s on a hidden spot: %j', async (name, expected) => {
  expect(await statusesFor(name, { hidden: true })).toEqual(expected);
});
