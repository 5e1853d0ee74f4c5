import { assessTrust } from '../../rules/index.js';
import {
  addComment,
  addPhoto,
  addSpot,
  northOf,
  postCheck,
  postReport,
  readSpot,
  syncFrom,
} from '../testing/actions.js';
import { MODERATOR_EMAIL } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { importList } from './importList.js';
import { undoList } from './undoList.js';

let server;
let driver;
let moderator;
let lists = 0;
let source;
let origin;

beforeAll(async () => {
  server = await startTestServer();
  [driver, moderator] = [await server.signIn(), await server.signIn(MODERATOR_EMAIL)];
});
beforeEach(() => {
  lists += 1;
  source = `Список ${lists}`;
  origin = { lat: 55.7, lon: 37.5 + lists / 100 };
});
afterAll(() => server.close());

/** Imports points at these distances north of the test's origin. Gives why each was skipped. */
async function importAt(distances, options) {
  const points = distances.map((metres, index) => {
    const { lat, lon } = northOf(origin, metres);
    return { row: index + 2, position: `${lat}; ${lon}`, name: `${metres} м` };
  });
  const reasons = [];
  const report = ({ reason }) => reasons.push(reason);
  await importList(server.services, points, { source, report, ...options });
  return reasons;
}

const listed = async () =>
  (await syncFrom(server.guest)).spots.filter((one) => one.source === source);

test('a listed spot shows its source, and is grey until a driver confirms it', async () => {
  await importAt([0]);
  const [spot] = await listed();
  expect(spot).toMatchObject({ authorId: null, authorName: null, address: '0 м', kind: 'other' });
  expect(spot.districtId).toEqual(expect.any(String));
  expect(assessTrust(spot, server.clock.now()).state).toBe('listed');
  await postCheck(driver, spot).expect(201);
  const confirmed = await readSpot(server.guest, spot);
  expect(assessTrust(confirmed, Date.parse(confirmed.lastConfirmedAt)).state).toBe('fresh');
});

test('a listed spot takes on the dispute of its place', async () => {
  const deleted = await addSpot(driver, origin);
  await postCheck(moderator, deleted, { verdict: 'paid_or_forbidden' }).expect(201);
  await driver.api.delete(`/spots/${deleted.id}`).expect(204);
  await importAt([10]);
  expect(assessTrust((await listed())[0], server.clock.now()).state).toBe('disputed');
});

test('a dry run reports what the real one does, and a second run adds nothing', async () => {
  await addSpot(driver, northOf(origin, 200));
  const rows = [0, 25, 50, 210, 90_000];
  const reasons = [
    undefined,
    'within 30 m of a spot (row 2)',
    undefined,
    'within 30 m of a spot',
    'outside Moscow',
  ];
  expect(await importAt(rows, { isDryRun: true })).toEqual(reasons);
  expect(await listed()).toEqual([]);
  expect(await importAt(rows)).toEqual(reasons);
  const { syncedAt } = await syncFrom(server.guest);
  expect(await importAt(rows)).not.toContain(undefined);
  expect((await syncFrom(server.guest, syncedAt)).spots).toEqual([]);
});

test('only moderators change a listed spot, and no list brings back what they removed', async () => {
  await importAt([0, 100, 200]);
  const at = async (address) => (await listed()).find((spot) => spot.address === address);
  const [deleted, moved, hidden] = [await at('0 м'), await at('100 м'), await at('200 м')];
  await driver.api.delete(`/spots/${deleted.id}`).expect(403);
  await driver.api.patch(`/spots/${moved.id}`).send({ kind: 'park' }).expect(403);
  await moderator.api.delete(`/spots/${deleted.id}`).expect(204);
  await moderator.api.delete(`/spots/${deleted.id}`).expect(204);
  await moderator.api.patch(`/spots/${moved.id}`).send(northOf(origin, 500)).expect(200);
  const { body: report } = await postReport(driver, 'spot', hidden).expect(201);
  await moderator.api.post(`/moderation/reports/${report.id}/hide`).expect(204);

  expect(await importAt([0, 10, 100, 200], { source: 'Другое имя' })).not.toContain(undefined);
  await undoList(server.services, { source });
  expect(await importAt([0, 200])).not.toContain(undefined);
  const own = await addSpot(driver);
  await moderator.api.delete(`/spots/${own.id}`).expect(403);
});

test('undoing a source keeps what drivers have worked on, and the rest may come again', async () => {
  const rows = [0, 100, 200, 300];
  await importAt(rows);
  const [confirmed, commented, photographed, untouched] = await listed();
  await postCheck(driver, confirmed).expect(201);
  await addComment(driver, commented);
  await addPhoto(driver, photographed);
  const { syncedAt } = await syncFrom(server.guest);

  const outcome = { removed: 1, kept: 3 };
  expect(await undoList(server.services, { source, isDryRun: true })).toEqual(outcome);
  expect(await listed()).toHaveLength(4);
  expect(await undoList(server.services, { source })).toEqual(outcome);
  expect((await syncFrom(server.guest, syncedAt)).spots).toMatchObject([
    { id: untouched.id, status: 'deleted' },
  ]);
  expect((await importAt(rows)).filter((reason) => !reason)).toHaveLength(1);
});
