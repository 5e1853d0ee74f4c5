import { randomUUID } from 'node:crypto';
import { MOSCOW_CENTRE, tileAt } from '../../rules/index.js';
import { addComment, addPhoto, addSpot, makeJpeg, postCheck, postReport } from './actions.js';
import { findCode, newEmail, newSpot } from './client.js';

export const PASSWORD = 'длинный пароль';

/** A spot of `author`'s, with a comment and a photo of theirs, and a report on it. */
export async function makeScene(author, reporter) {
  const spot = await addSpot(author, { allowDuplicate: true });
  return {
    spot,
    comment: await addComment(author, spot),
    photo: await addPhoto(author, spot),
    report: (await postReport(reporter, 'spot', spot).expect(201)).body,
  };
}

const on = (item, makeBody) => (scene) => ({ params: { id: scene[item].id }, body: makeBody?.() });
const onTarget = ({ comment }) => ({ body: { targetType: 'comment', targetId: comment.id } });
// A driver of its own, since a ban would stop the author's other calls.
const onNewDriver = async ({ server }) => ({ params: { id: (await server.signIn()).id } });
const onFavorite = ({ spot }) => ({ params: { spotId: spot.id } });

/** Valid input for each call that takes any, given a scene and `{ server, author }`. */
export const SAMPLE_INPUTS = {
  'GET /spots': () => ({ query: { updatedAfter: '2020-01-01T00:00:00Z' } }),
  'GET /spots/:id': on('spot'),
  'POST /spots': () => ({ body: newSpot({ allowDuplicate: true }) }),
  'PATCH /spots/:id': on('spot', () => ({ kind: 'park' })),
  'DELETE /spots/:id': on('spot'),
  'POST /spots/:id/checks': on('spot', () => ({ id: randomUUID(), verdict: 'free' })),
  async 'PUT /checks/:id/reason'({ author }) {
    const dispute = { id: randomUUID(), verdict: 'paid_or_forbidden' };
    await postCheck(author, await addSpot(author, { allowDuplicate: true }), dispute).expect(201);
    return { params: { id: dispute.id }, body: { reason: 'paid' } };
  },
  'PUT /spots/:id/rating': on('spot', () => ({ stars: 4 })),
  'PUT /favorites/:spotId': onFavorite,
  'DELETE /favorites/:spotId': onFavorite,
  'GET /spots/:id/comments': on('spot'),
  'POST /spots/:id/comments': on('spot', () => ({ id: randomUUID(), text: 'Мест нет' })),
  'PATCH /comments/:id': on('comment', () => ({ text: 'Поправка' })),
  'DELETE /comments/:id': on('comment'),
  'POST /photos': async ({ spot }) => ({
    body: { id: randomUUID(), spotId: spot.id },
    file: await makeJpeg(),
  }),
  'GET /uploads/:id': on('photo'),
  'DELETE /photos/:id': on('photo'),
  'GET /photos/:id.jpg': on('photo'),
  'GET /photos/:id/thumbnail.jpg': on('photo'),
  async 'GET /avatars/:id.jpg'({ author }) {
    const { body } = await author.api.put('/me/avatar').attach('file', await makeJpeg(), 'a.jpg');
    return { params: { id: body.avatarUrl.match(/([^/]+)\.jpg$/)[1] } };
  },
  'POST /auth/code': () => ({ body: { email: newEmail() } }),
  async 'POST /auth/verify'({ server }) {
    const email = newEmail();
    await server.guest.post('/auth/code').send({ email }).expect(204);
    return { body: { email, code: findCode(server.output, email) } };
  },
  async 'POST /auth/password'({ server }) {
    const { api, email } = await server.signIn();
    await api.put('/me/password').send({ password: PASSWORD }).expect(200);
    return { body: { email, password: PASSWORD } };
  },
  'PATCH /me': () => ({ body: { displayName: 'Новое имя' } }),
  'PUT /me/password': () => ({ body: { password: PASSWORD } }),
  'PUT /me/avatar': async () => ({ file: await makeJpeg() }),
  'POST /reports': ({ comment }) => ({
    body: { id: randomUUID(), targetType: 'comment', targetId: comment.id, reason: 'spam' },
  }),
  'GET /moderation/reports': () => ({ query: { state: 'open' } }),
  'POST /moderation/reports/:id/hide': on('report'),
  'POST /moderation/reports/:id/dismiss': on('report'),
  'POST /moderation/reports/:id/restore': on('report'),
  'POST /moderation/hide': onTarget,
  'POST /moderation/undo': onTarget,
  'GET /moderation/drivers': () => ({ query: { state: 'active' } }),
  'GET /moderation/drivers/:id': ({ spot }) => ({ params: { id: spot.authorId } }),
  'POST /moderation/drivers/:id/ban': onNewDriver,
  'POST /moderation/drivers/:id/unban': onNewDriver,
  'GET /reverse': () => ({ query: MOSCOW_CENTRE }),
  'GET /geocode': () => ({ query: { q: 'Тверская 7' } }),
  'GET /tiles/files/:name': () => ({ params: { name: 'houses' } }),
  'GET /tiles/detail/:x/:y': () => ({ params: tileAt(MOSCOW_CENTRE, 14) }),
  'GET /tiles/fingerprints/:page': () => ({ params: { page: 9 } }),
  'GET /tiles/:z/:x/:y.png': () => ({ params: tileAt(MOSCOW_CENTRE, 12) }),
};

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Makes the request for a route description from `{ params, query, body, file }`. */
export function sendCall(api, { method, path, upload }, { params, query = {}, body, file } = {}) {
  const fill = (_, name) => encodeURIComponent(asText(params[name]).toWellFormed());
  const request = api[method](path.replace(/:(\w+)/g, fill)).query(query);
  if (!upload) return request.send(body);
  for (const [name, value] of Object.entries(body ?? {})) request.field(name, asText(value));
  return request.attach('file', file, 'photo.jpg');
}
