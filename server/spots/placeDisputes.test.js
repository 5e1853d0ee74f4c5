import { assessTrust, MINUTE_MS } from '../../rules/index.js';
import { WORKING_NOON } from '../../rules/testing/checks.js';
import {
  addSpot,
  feedEntryOf,
  northOf,
  postCheck,
  postReport,
  signInMany,
} from '../testing/actions.js';
import { MODERATOR_EMAIL, newSpot } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { DISPUTE, setBan, withTag } from '../testing/vandalism.js';

let server, moderator, author, disputer, stranger, spot;
let placesMade = 0;
beforeAll(async () => {
  server = await startTestServer({ DAILY_DISPUTES: '3' });
  server.clock.freeze(WORKING_NOON);
  moderator = await server.signIn(MODERATOR_EMAIL);
});
afterAll(() => server.close());
beforeEach(async () => {
  [author, disputer, stranger] = await signInMany(server, 3);
  spot = await addSpot(author, { lat: 55.8, lon: 37.2 + placesMade++ / 100 });
});

async function check(driver, target, fields) {
  server.clock.advance(MINUTE_MS);
  await postCheck(driver, target, fields).expect(201);
  server.clock.advance(MINUTE_MS);
}
const addNear = (driver, metres, fields) =>
  addSpot(driver, { ...northOf(spot, metres), allowDuplicate: true, ...fields });
const move = (target, metres, driver = author) =>
  driver.api
    .patch(`/spots/${target.id}`)
    .send({ ...northOf(spot, metres), allowDuplicate: true })
    .expect(200);
const remove = (target, driver = author) => driver.api.delete(`/spots/${target.id}`).expect(204);
const hide = (target) =>
  moderator.api
    .post('/moderation/hide')
    .send({ targetType: 'spot', targetId: target.id })
    .expect(204);
const report = async (target, driver) =>
  (await postReport(driver, 'spot', target).expect(201)).body;
async function hideByReports(target) {
  for (const driver of await signInMany(server, 3)) await report(target, driver);
}
async function hideFromQueue(target) {
  const { id } = await report(target, stranger);
  await moderator.api.post(`/moderation/reports/${id}/hide`).expect(204);
}
const disputesOf = async (target) => (await feedEntryOf(server.guest, target)).confirmPaid;
const stateOf = async (target) =>
  assessTrust(await feedEntryOf(server.guest, target), server.clock.now()).state;

test.each([
  ['deleted', () => remove(spot)],
  ['moved away', () => move(spot, 500)],
  ['hidden', () => hide(spot)],
])('a spot added or moved to where one was %s takes on its dispute', async (_, leave) => {
  await check(disputer, spot, DISPUTE);
  await leave();
  const farther = await addNear(stranger, -31);
  expect(await disputesOf(farther)).toBe(0);
  expect(await addNear(stranger, 29)).toMatchObject({ confirmPaid: 1 });
  await move(farther, -29, stranger);
  expect([await disputesOf(farther), await stateOf(farther)]).toEqual([1, 'disputed']);
});

test('an active spot passes it on only within its author’s mailbox', async () => {
  await check(disputer, spot, DISPUTE);
  expect(await addNear(stranger, 10)).toMatchObject({ confirmPaid: 0 });
  expect(await addNear(await server.signIn(withTag(author.email)), 10)).toMatchObject({
    confirmPaid: 1,
  });
});

test.each([
  ['deleted', () => remove(spot)],
  ['moved away in small steps', () => move(spot, -15).then(() => move(spot, -30))],
  ['hidden by a moderator', () => hide(spot)],
  ['hidden from the queue', () => hideFromQueue(spot)],
  ['hidden by reports', () => hideByReports(spot)],
])('a disputed spot that is %s leaves its dispute to its mailbox’s twin', async (_, leave) => {
  const twin = await addNear(await server.signIn(withTag(author.email)), 10);
  const neighbour = await addNear(stranger, 10);
  await check(disputer, spot, DISPUTE);
  await move(spot, 1);
  expect(await disputesOf(twin)).toBe(0);
  await leave();
  expect([await stateOf(twin), await disputesOf(neighbour)]).toEqual(['disputed', 0]);
});

test('a spot that takes on its own mailbox’s dispute counts as a dispute of the day', async () => {
  const far = await addNear(author, 200);
  await check(await server.signIn(withTag(author.email)), spot, DISPUTE);
  const heir = await addNear(author, 10);
  expect(heir.confirmPaid).toBe(1);
  await move(heir, 11);
  await move(far, 12);

  const beyond = { ...northOf(spot, 13), allowDuplicate: true };
  const { body } = await author.api.post('/spots').send(newSpot(beyond)).expect(429);
  expect(body.error.limit).toBe('disputes');
});

test('an author’s own dispute is not left to twins', async () => {
  const twin = await addNear(author, 5);
  await check(author, spot, DISPUTE);
  await remove(spot);
  expect(await disputesOf(twin)).toBe(0);
});

test('an author’s own dispute is left only where it was made', async () => {
  await check(author, spot, DISPUTE);
  await move(spot, 500);
  await move(spot, 1000);
  expect(await addNear(stranger, 500)).toMatchObject({ confirmPaid: 0 });
  expect(await addNear(stranger, 0)).toMatchObject({ confirmPaid: 1 });
});

test('it passes on again and again, counts once, and another driver can answer it', async () => {
  await check(disputer, spot, DISPUTE);
  await remove(spot);
  const second = await addNear(author, 25);
  await remove(second);
  const third = await addNear(author, 50);
  await move(third, 10);
  await check(author, third);
  expect([await disputesOf(third), await stateOf(third)]).toEqual([1, 'disputed']);
  await check(stranger, third);
  expect(await stateOf(third)).toBe('fresh');
});

test('a spot does not take on its own dispute from the spot that it gave it to', async () => {
  await check(disputer, spot, DISPUTE);
  await addNear(author, 10);
  await move(spot, 5);
  expect(await disputesOf(spot)).toBe(1);
});

test('an answered dispute stays behind', async () => {
  await check(disputer, spot, DISPUTE);
  await check(stranger, spot);
  await remove(spot);
  expect(await addNear(author, 0)).toMatchObject({ confirmPaid: 0, confirmFree: 0 });
});

test('an excused dispute passes on, and stands under other hours', async () => {
  const conditions = { freeTimes: [{ days: [7], from: '08:00', to: '20:00' }] };
  await author.api.patch(`/spots/${spot.id}`).send({ conditions }).expect(200);
  await check(disputer, spot, DISPUTE);
  expect(await stateOf(spot)).toBe('outsideHours');
  await remove(spot);
  expect(await stateOf(await addNear(author, 0))).toBe('disputed');
});

test('what is said of a spot’s later place neither answers nor disputes the earlier one', async () => {
  await check(disputer, spot, DISPUTE);
  await move(spot, 500);
  await check(stranger, spot);
  await check(await server.signIn(), spot, DISPUTE);
  await check(await server.signIn(), spot, { ...DISPUTE, lat: spot.lat, lon: spot.lon });
  expect(await addNear(stranger, 0)).toMatchObject({ confirmPaid: 2 });
});

test('a reason given later reaches the spot that took the dispute on', async () => {
  const id = crypto.randomUUID();
  await check(disputer, spot, { ...DISPUTE, id });
  const heir = await addNear(author, 10);
  await disputer.api.put(`/checks/${id}/reason`).send({ reason: 'barrier' }).expect(204);
  expect((await feedEntryOf(server.guest, heir)).checks).toMatchObject([{ reason: 'barrier' }]);
});

test('a ban withdraws it from heirs, and an unban brings it even to those added meanwhile', async () => {
  await check(disputer, spot, DISPUTE);
  await remove(spot);
  const before = await addNear(stranger, 10);
  await setBan(moderator, disputer, 'ban');
  const meanwhile = await addNear(await server.signIn(), -10);
  expect([await disputesOf(before), await disputesOf(meanwhile)]).toEqual([0, 0]);
  await setBan(moderator, disputer, 'unban');
  expect([await disputesOf(before), await disputesOf(meanwhile)]).toEqual([1, 1]);
});

test('a ban withdraws a dispute from where the driver carried it, but not from its own place', async () => {
  await check(disputer, spot, DISPUTE);
  await move(spot, 500);
  await move(spot, 1000);
  const [here, elsewhere] = [await addNear(stranger, 0), await addNear(stranger, 500)];
  expect(await disputesOf(elsewhere)).toBe(1);
  await setBan(moderator, author, 'ban');
  expect([await disputesOf(here), await disputesOf(elsewhere)]).toEqual([1, 0]);
});
