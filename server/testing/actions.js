import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { newSpot } from './client.js';

const METRES_PER_DEGREE = 111_195.08;

export const northOf = ({ lat, lon }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lon });

export const signInMany = (server, count) =>
  Promise.all(Array.from({ length: count }, () => server.signIn()));

export const statusesOf = (answers) => answers.map(({ status }) => status).sort();

export const postCheck = ({ api }, spot, fields) =>
  api.post(`/spots/${spot.id}/checks`).send({ id: randomUUID(), verdict: 'free', ...fields });

export const postComment = ({ api }, spot, fields) =>
  api.post(`/spots/${spot.id}/comments`).send({ id: randomUUID(), text: 'Есть места', ...fields });

export const postReport = ({ api }, targetType, { id: targetId }, fields) =>
  api.post('/reports').send({ id: randomUUID(), targetType, targetId, reason: 'spam', ...fields });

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
