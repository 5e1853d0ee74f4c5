// Every rule that the two servers share, and the phone's forecast of what they will do.
import { pick, SPOT_DEFAULTS, spotSchema } from '@free-parking-map/rules';
import { northOf } from '@free-parking-map/rules/testing/places';
import { randomUUID } from 'node:crypto';
import { newSpot } from '../../server/testing/client.js';
import { createDevice, LINKS } from '../offline/testing/device';
import { describeOnBothServers } from './testing/bothServers';

const LONG_AGO = '2020-02-04T09:00:00.000Z';

let backend, author, other, spot, path;
const receive = (given) => ({ backend, author, other, spot, path } = given);

describeOnBothServers(receive, () => {
  const check = (driver, verdict, more) =>
    driver.call('POST', `${path}/checks`, { id: randomUUID(), verdict, ...more });
  const edit = async (changes) => (await author.call('PATCH', path, changes)).data;
  const rate = async (driver, stars) =>
    (await driver.call('PUT', `${path}/rating`, { stars })).data;

  test('a spot has the one shape, with its defaults, in an answer and in the feed', async () => {
    expect(spot).toMatchObject({ ...SPOT_DEFAULTS, districtId: expect.any(String) });
    await check(other, 'free');
    await other.addComment(spot, 'Fine');
    const stored = await other.read(path);
    expect(spotSchema.parse(stored)).toEqual(stored);
    expect((await backend.readFeed()).get(spot.id)).toEqual(stored);
  });

  test('a favourite keeps its name, and leaves a line once its spot is deleted', async () => {
    await other.call('PUT', `/favorites/${spot.id}`, { name: ' Work ' });
    await other.call('PUT', `/favorites/${spot.id}`);
    expect((await other.read('/favorites')).favorites).toMatchObject([{ name: 'Work' }]);
    await author.call('DELETE', path);
    expect((await other.read('/me/activity')).goneFavorites).toEqual([
      { spotId: spot.id, status: 'deleted', name: 'Work', ...pick(spot, ['kind', 'districtId']) },
    ]);
  });

  test('the token that a new password ended can only repeat that change', async () => {
    const save = async (password) => (await other.call('PUT', '/me/password', { password })).status;
    const statuses = [
      await save('the first one'),
      await save('another one'),
      await save('the first one'),
    ];
    expect(statuses).toEqual([200, 401, 200]);
  });

  test('an answer to "Same place?" covers the spots that it names, and no others', async () => {
    const newer = await other.addSpot({ ...northOf(spot, 28), allowDuplicate: true });
    const answer = { ...northOf(spot, 28), allowDuplicate: true, distinctFrom: [spot.id] };
    const mine = await author.addSpot();
    const calls = (fields) => [
      ['POST', '/spots', newSpot(fields)],
      ['PATCH', `/spots/${mine.id}`, fields],
    ];
    for (const call of calls(answer)) {
      expect((await author.call(...call)).data.error.spots).toMatchObject([{ id: newer.id }]);
    }
    const [, move] = calls({ ...answer, distinctFrom: [spot.id, newer.id] });
    expect((await author.call(...move)).status).toBe(200);
  });

  test("photos stand in their driver's order, but cannot be dated past another's", async () => {
    async function upload(driver, createdAt) {
      const form = new FormData();
      const fields = { id: randomUUID(), spotId: spot.id, createdAt };
      Object.entries(fields).forEach((field) => form.append(...field));
      form.append('file', new File([backend.jpeg], 'photo.jpg', { type: 'image/jpeg' }));
      return (await driver.call('POST', '/photos', form)).data.id;
    }
    const second = await upload(author, '2020-02-04T09:00:00.001Z');
    const first = await upload(author, LONG_AGO);
    const backdated = await upload(other, '2019-01-01T00:00:00Z');
    expect((await other.read(path)).photos.map(({ id }) => id)).toEqual([first, second, backdated]);
  });

  test('only writable fields are taken from a request', async () => {
    const forged = { status: 'hidden', authorId: other.id, districtId: 'x', confirmFree: 9 };
    expect(await edit({ ...forged, kind: 'park' })).toMatchObject({
      ...pick(spot, Object.keys(forged)),
      kind: 'park',
    });
    expect(await author.addSpot(forged)).toMatchObject({ status: 'active', confirmFree: 0 });
  });

  test('a write that changes nothing leaves the feed alone', async () => {
    await rate(other, 4);
    const comment = await other.addComment(spot, 'Fine');
    const { syncedAt } = await other.read('/spots');
    await edit({ kind: spot.kind, lat: spot.lat });
    await rate(other, 4);
    await other.call('PATCH', `/comments/${comment.id}`, { text: 'Fine' });
    const { data } = await backend.guest('GET', '/spots', { updatedAfter: syncedAt });
    expect(data.spots).toEqual([]);
  });

  test.each([
    ['deleted', () => author.call('DELETE', path)],
    ['moved away', () => edit(northOf(spot, 50))],
  ])('a new spot takes on the dispute of one that was %s', async (_, leave) => {
    await check(other, 'paid_or_forbidden');
    await leave();
    expect(await other.addSpot(northOf(spot, 10))).toMatchObject({ confirmPaid: 1 });
  });

  test("a driver's new rating replaces their old one", async () => {
    await rate(author, 4);
    await rate(other, 2);
    expect(await rate(author, 5)).toMatchObject({ ratingSum: 7, ratingCount: 2 });
  });

  test('a check keeps its date, but never one in the future, and marks the author', async () => {
    await check(author, 'free', { createdAt: '2999-01-01T00:00:00Z' });
    const { spot: checked } = (await check(other, 'free', { createdAt: LONG_AGO })).data;
    const [newest, oldest] = checked.checks;
    expect(newest).toMatchObject({ byAuthor: true, createdAt: checked.lastConfirmedAt });
    expect(newest.createdAt <= checked.updatedAt).toBe(true);
    expect(oldest).toEqual({ verdict: 'free', createdAt: LONG_AGO, byAuthor: false });
    expect((await check(other, 'free')).status).toBe(429);
  });

  test('moves add up to drop confirmations, queued ones too, and disputes stay', async () => {
    await check(other, 'free');
    await check(await backend.signIn(), 'paid_or_forbidden');
    expect((await edit(northOf(spot, 20))).checks).toContainEqual(
      expect.objectContaining({ verdict: 'free', lat: spot.lat, lon: spot.lon }),
    );
    await edit(northOf(spot, 40));
    const late = await check(await backend.signIn(), 'free', pick(spot, ['lat', 'lon']));
    expect(late.data.spot).toMatchObject({ confirmFree: 0, confirmPaid: 1, lastConfirmedAt: null });
  });

  test('conditions come back as sent, are replaced whole, and drop confirmations when loosened', async () => {
    const conditions = { freeTimes: [{ days: [7, 1], from: '20:00', to: '08:00' }], barrier: true };
    await check(other, 'free', { createdAt: LONG_AGO });
    await check(await backend.signIn(), 'paid_or_forbidden');
    expect(await edit({ conditions })).toMatchObject({ conditions, confirmFree: 1 });
    const loosened = await edit({ conditions: { size: '20+' } });
    expect(loosened.conditions).toEqual({ size: '20+' });
    expect(loosened).toMatchObject({ confirmFree: 0, confirmPaid: 1, lastConfirmedAt: null });
    const queued = await check(await backend.signIn(), 'free', { createdAt: LONG_AGO });
    expect(queued.data.spot.confirmFree).toBe(0);
    expect((await check(await backend.signIn(), 'free')).data.spot.confirmFree).toBe(1);
  });

  test('a dispute takes a reason, at once or later, and only from its driver', async () => {
    const id = randomUUID();
    const explain = (driver) => driver.call('PUT', `/checks/${id}/reason`, { reason: 'barrier' });
    expect((await check(other, 'free', { reason: 'paid' })).status).toBe(400);
    const { data } = await check(other, 'paid_or_forbidden', { id, reason: 'paid' });
    expect(data.spot.checks).toMatchObject([{ reason: 'paid' }]);
    expect([(await explain(author)).status, (await explain(other)).status]).toEqual([404, 204]);
    expect((await backend.readFeed()).get(spot.id).checks).toMatchObject([{ reason: 'barrier' }]);
  });

  test('a confirmation sent late blocks no dispute', async () => {
    await check(other, 'free', { createdAt: LONG_AGO });
    expect((await check(other, 'paid_or_forbidden')).status).toBe(201);
    expect((await check(other, 'paid_or_forbidden')).status).toBe(429);
  });

  test('the rating made last wins, whichever arrives last', async () => {
    const rateOn = async (day, stars) =>
      (await other.call('PUT', `${path}/rating`, { stars, createdAt: `2020-01-0${day}T00:00:00Z` }))
        .data;
    await rateOn(1, 4);
    await rateOn(3, 4);
    expect(await rateOn(2, 1)).toMatchObject({ ratingSum: 4, ratingCount: 1 });
  });

  test('a move reruns the box, duplicate and district rules', async () => {
    const neighbour = pick(await other.addSpot(), ['lat', 'lon']);
    expect((await edit({ lat: 59.9 })).error.code).toBe('outside_moscow');
    expect((await edit(neighbour)).error.spots).toMatchObject([neighbour]);
    expect(await edit({ ...neighbour, allowDuplicate: true })).toMatchObject(neighbour);
    expect((await edit({ lat: 55.11, lon: 37.99 })).districtId).toBeNull();
  });

  test('a replayed create changes nothing, even after an edit or a deletion', async () => {
    const replay = () => author.call('POST', '/spots', newSpot({ id: spot.id }));
    await edit({ kind: 'park' });
    expect(await replay()).toMatchObject({ status: 200, data: { kind: 'park', lat: spot.lat } });
    await author.call('DELETE', path);
    expect(await replay()).toMatchObject({ status: 200, data: { status: 'deleted' } });
  });

  test('a deleted spot takes its comments and favourites with it', async () => {
    const comment = await other.addComment(spot, 'Fine');
    await other.call('PUT', `/favorites/${spot.id}`);
    await author.call('DELETE', path);
    expect((await other.call('PATCH', `/comments/${comment.id}`, { text: 'x' })).status).toBe(404);
    expect(await other.read('/favorites')).toEqual({ favorites: [] });
  });

  test('a phone with no signal shows what the server will make of its work', async () => {
    await check(other, 'free');
    await rate(author, 2);
    const phone = await (await createDevice(backend).launch()).signIn(author);
    phone.link = LINKS.down;
    await phone.writes.editSpot(spot.id, { ...northOf(spot, 20), description: 'Moved' });
    await phone.writes.check(await phone.spot(spot.id), 'paid_or_forbidden', { canUndo: false });
    await phone.writes.rate(spot.id, 5);
    await phone.writes.editSpot(spot.id, northOf(spot, 40));
    // A test phone has no district borders.
    const { delivery, updatedAt, districtId, checks, ...forecast } = await phone.spot(spot.id);

    phone.link = LINKS.working;
    await phone.launch();
    await phone.sync();
    await phone.advance(5_000);
    const stored = await other.read(path);
    expect(stored).toMatchObject({ ...forecast, confirmFree: 0, confirmPaid: 1, ratingSum: 5 });
    expect(stored.checks).toMatchObject(checks.map((one) => pick(one, ['verdict', 'byAuthor'])));
  });
});
