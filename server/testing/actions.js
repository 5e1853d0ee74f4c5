import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { newSpot } from './client.js';

export { northOf } from '../../rules/testing/places.js';

export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(turn)));

export const signInMany = (server, count) => atOnce(count, () => server.signIn());

export const statusesOf = (answers) => answers.map(({ status }) => status).sort();

export const postCheck = ({ api }, spot, fields) =>
  api.post(`/spots/${spot.id}/checks`).send({ id: randomUUID(), verdict: 'free', ...fields });

export const postComment = ({ api }, spot, fields) =>
  api.post(`/spots/${spot.id}/comments`).send({ id: randomUUID(), text: 'Есть места', ...fields });

export const postReport = ({ api }, targetType, { id: targetId }, fields) =>
  api.post('/reports').send({ id: randomUUID(), targetType, targetId, reason: 'spam', ...fields });

/** `decision` is 'hide', 'dismiss' or 'restore'. */
export const decide = ({ api }, report, decision) =>
  api.post(`/moderation/reports/${report.id}/${decision}`).expect(204);

/** The reports on `target` in one of a moderator's queues. */
export async function queuedFor({ api }, target, state) {
  const { body } = await api.get('/moderation/reports').query({ state }).expect(200);
  return body.reports.filter(({ targetId }) => targetId === target.id);
}

export const makeJpeg = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

export const addSpot = async ({ api }, fields) =>
  (await api.post('/spots').send(newSpot(fields)).expect(201)).body;

export const addComment = async (...args) => (await postComment(...args).expect(201)).body;

export async function addPhoto({ api }, spot) {
  const file = await makeJpeg();
  const request = api.post('/photos').field({ id: randomUUID(), spotId: spot.id });
  return (await request.attach('file', file, 'photo.jpg').expect(201)).body;
}

export const readSpot = async (api, spot) => (await api.get(`/spots/${spot.id}`).expect(200)).body;

/** Follows the feed to its end as a phone does. Gives the last page, with every page's spots. */
export async function syncFrom(api, cursor) {
  const spots = [];
  let page = { syncedAt: cursor };
  do {
    page = (await api.get('/spots').query({ updatedAfter: page.syncedAt }).expect(200)).body;
    spots.push(...page.spots);
  } while (page.hasMore);
  return { ...page, spots };
}

export const feedEntryOf = async (api, spot) =>
  (await syncFrom(api)).spots.find(({ id }) => id === spot.id);
