import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { assessTrust } from '../../rules/index.js';
import {
  addComment,
  addPhoto,
  addSpot,
  makeJpeg,
  northOf,
  postCheck,
  postComment,
  postReport,
  readSpot,
  signInMany,
} from '../testing/actions.js';
import { dailyLimitsAt, MODERATOR_EMAIL, newEmail, newSpot } from '../testing/client.js';
import { publishMany } from '../testing/manySpots.js';
import { startTestServer } from '../testing/testServer.js';
import { DISPUTE, setBan, vandalise, visibleSpots, withTag } from '../testing/vandalism.js';
import { setBan as setBanWith } from './bans.js';

let server, moderator;
beforeAll(async () => {
  server = await startTestServer({ ...dailyLimitsAt(''), DAILY_SPOTS: '1000' });
  moderator = await server.signIn(MODERATOR_EMAIL);
});
afterAll(() => server.close());

const read = async (path, query = {}) =>
  (await moderator.api.get(path).query(query).expect(200)).body;
const queues = () =>
  Promise.all(['open', 'hidden'].map((state) => read('/moderation/reports', { state })));
const withoutTimes = (value) =>
  JSON.stringify(value, (key, part) => (key === 'updatedAt' ? undefined : part));

test('one mailbox with every trick harms 20 spots at most, and one ban undoes it all', async () => {
  const [author, checker] = await signInMany(server, 2);
  const spots = [];
  while (spots.length < 30) spots.push(await addSpot(author));
  await postCheck(checker, spots[0]).expect(201);
  await postCheck(checker, spots[29], DISPUTE).expect(201);
  const before = await visibleSpots(server.guest);

  const accounts = await vandalise(server, newEmail(), spots);
  const harmed = await visibleSpots(server.guest);
  const shown = await Promise.all(spots.map((spot) => readSpot(author.api, spot)));
  const disputes = shown.reduce((sum, { confirmPaid }) => sum + confirmPaid, 0);
  expect(disputes).toBe(20 + 1);
  expect(shown.map((spot) => assessTrust(spot, Date.now()).state)).toContain('reportedPaid');
  expect(shown.filter(({ status }) => status === 'hidden')).toHaveLength(2);

  const { drivers } = await read('/moderation/drivers');
  const mailbox = { accounts: 6, counts: { spots: 2, disputes: 20, reports: 20, comments: 30 } };
  expect(drivers[0].mailbox).toMatchObject(mailbox);
  expect(
    drivers
      .slice(0, 6)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(accounts.map(({ id }) => id).sort());

  // The first account is a deleted one.
  await setBan(moderator, accounts[0], 'ban');
  expect(await visibleSpots(server.guest)).toEqual(before);
  expect((await queues()).flatMap(({ reports }) => reports)).toEqual([]);
  await setBan(moderator, accounts[0], 'unban');
  expect(await visibleSpots(server.guest)).toEqual(harmed);
}, 120_000);

test('a banned mailbox can read and leave, but not write, whichever account it uses', async () => {
  const vandal = await server.signIn();
  const spot = await addSpot(vandal);
  const photo = await addPhoto(vandal, await addSpot(await server.signIn()));
  await setBan(moderator, vandal, 'ban');
  await setBan(moderator, vandal, 'ban');
  await server.guest.get(photo.url).expect(404);
  await vandal.api.get(`/spots/${spot.id}`).expect(200);
  for (const call of [
    vandal.api.delete(`/spots/${spot.id}`),
    vandal.api.patch('/me').send({ displayName: 'Новое имя' }),
    vandal.api.put('/me/avatar').attach('file', await makeJpeg(), 'a.jpg'),
    (await server.signIn(withTag(vandal.email))).api.post('/spots').send(newSpot()),
  ]) {
    expect((await call.expect(403)).body.error).toMatchObject({
      code: 'forbidden',
      problem: 'banned',
    });
  }
  await vandal.api.post('/auth/refresh').expect(200);
  await vandal.api.delete('/me').expect(204);
  const rejoined = await server.signIn(vandal.email);
  await rejoined.api.post('/spots').send(newSpot()).expect(403);
  expect((await read('/moderation/drivers', { state: 'banned' })).drivers).toHaveLength(3);

  await setBan(moderator, rejoined, 'unban');
  await addSpot(rejoined);
  expect(await readSpot(server.guest, spot)).toMatchObject({ authorName: null });
});

test('a moderator cannot be banned, nor a driver who does not exist', async () => {
  const twin = await server.signIn(withTag(MODERATOR_EMAIL));
  await moderator.api.post(`/moderation/drivers/${twin.id}/ban`).expect(403);
  await moderator.api.post(`/moderation/drivers/${crypto.randomUUID()}/ban`).expect(404);
});

test('a ban whose server is killed after its first step is finished by the next', async () => {
  const vandal = await server.signIn();
  const spot = await addSpot(vandal);
  const killed = { ...server.services, republisher: { catchUp() {} } };
  await setBanWith(killed, vandal.id, true);
  await server.services.republisher.repair();
  await server.guest.get(`/spots/${spot.id}`).expect(404);
});

test('a driver’s page lists what the whole mailbox did, and no address', async () => {
  const driver = await server.signIn();
  const spot = await addSpot(driver, { description: 'Двор' });
  const twin = await server.signIn(withTag(driver.email));
  await addComment(twin, spot, { text: 'Есть места' });
  await postCheck(twin, spot, { ...DISPUTE, reason: 'barrier' }).expect(201);
  const page = await read(`/moderation/drivers/${driver.id}`);
  const done = (detail) => [{ spotId: spot.id, address: spot.address, detail }];
  expect(page).toMatchObject({
    counts: { spots: 1, disputes: 0 },
    mailbox: { accounts: 2, counts: { spots: 1, disputes: 1, comments: 1 } },
    work: {
      spots: done('Двор'),
      comments: done('Есть места'),
      disputes: done('barrier'),
      photos: [],
    },
  });
  expect(JSON.stringify(page)).not.toContain('@');
});

const report = (driver, item) => postReport(driver, item.type, item);
const STEPS = {
  add: ({ driver, spot }) =>
    driver.api.post('/spots').send(newSpot({ ...northOf(spot, 10), allowDuplicate: true })),
  move: ({ spot }) =>
    spot.owner.api.patch(`/spots/${spot.id}`).send({ ...northOf(spot, 100), allowDuplicate: true }),
  remove: ({ item }) => item.owner.api.delete(`/${item.type}s/${item.id}`),
  confirm: ({ driver, spot }) => postCheck(driver, spot),
  dispute: ({ driver, spot }) => postCheck(driver, spot, DISPUTE),
  rate: ({ driver, spot }) => driver.api.put(`/spots/${spot.id}/rating`).send({ stars: 2 }),
  comment: ({ driver, spot }) => postComment(driver, spot),
  report: ({ driver, item }) => report(driver, item),
  gangUp: ({ drivers, item }) => Promise.all(drivers.slice(0, 3).map((one) => report(one, item))),
  hide: ({ item }) =>
    moderator.api.post('/moderation/hide').send({ targetType: item.type, targetId: item.id }),
  leave: ({ drivers }) => drivers[1].api.delete('/me'),
};
const MADE_BY = { add: 'spot', comment: 'comment' };

test('after any history, a ban and then an unban change nothing', async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(3), fc.nat(20));
  const history = fc.array(step, { minLength: 15, maxLength: 25 });
  const property = fc.asyncProperty(history, async (steps) => {
    const vandal = await server.signIn();
    const drivers = [
      vandal,
      await server.signIn(withTag(vandal.email)),
      ...(await signInMany(server, 2)),
    ];
    const items = [];
    for (const owner of [vandal, drivers[3]])
      items.push({ ...(await addSpot(owner)), type: 'spot', owner });
    for (const [name, who, which] of steps) {
      const spots = items.filter(({ type }) => type === 'spot');
      const [driver, spot, item] = [
        drivers[who],
        spots[which % spots.length],
        items[which % items.length],
      ];
      const { status, body } = await STEPS[name]({ drivers, driver, spot, item });
      expect(status).not.toBe(500);
      if (status === 201 && MADE_BY[name])
        items.push({ ...body, type: MADE_BY[name], owner: driver });
    }
    const everything = async () => [await visibleSpots(server.guest), withoutTimes(await queues())];
    const before = await everything();

    await setBan(moderator, drivers[1], 'ban');
    const banned = await visibleSpots(server.guest);
    for (const { id } of drivers.slice(0, 2)) expect(JSON.stringify(banned)).not.toContain(id);
    for (const spot of items.map(({ id }) => banned[id]).filter(Boolean)) {
      expect(await readSpot(server.guest, spot)).toMatchObject(spot);
    }
    await setBan(moderator, vandal, 'unban');
    expect(await everything()).toEqual(before);
  });
  await fc.assert(property, { seed: 19, numRuns: 8, endOnFailure: true });
}, 120_000);

test('other writes go on while a large ban is under way', async () => {
  const [vandal, driver] = await signInMany(server, 2);
  const spot = await addSpot(driver);
  await publishMany(server.services, vandal, 1000);
  const hasWorkLeft = async () =>
    (await server.db.query('SELECT FROM stale_spots LIMIT 1')).length > 0;
  const banning = Promise.resolve(setBan(moderator, vandal, 'ban'));
  while (!(await hasWorkLeft())) await nextTurn();
  await addComment(driver, spot);
  expect(await hasWorkLeft()).toBe(true);
  await banning;
  expect(JSON.stringify(await visibleSpots(server.guest))).not.toContain(vandal.id);
});
