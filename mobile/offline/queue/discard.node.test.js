// Discard leaves things as they were just before the op, and neighbours keep their order.
import { HOUR_MS, MINUTE_MS } from '@free-parking-map/rules';
import { northOf } from '@free-parking-map/rules/testing/places';
import { newSpot } from '../../../server/testing/client.js';
import { startFakeBackend } from '../testing/backends';
import { createDevice, LINKS, onCalls } from '../testing/device';

let backend, driver, stranger, mine, phone;
beforeEach(async () => {
  backend = await startFakeBackend();
  [driver, stranger] = [await backend.signIn(), await backend.signIn()];
  mine = await driver.addSpot();
  phone = await (await createDevice(backend).launch()).signIn(driver);
  phone.link = LINKS.down;
  await phone.sync();
});

const ops = () => phone.state().pendingOps;
const onServer = ({ id }) => driver.read(`/spots/${id}`);
const discardLast = () => phone.writes.discard(ops().at(-1).id);

function reconnect(link = LINKS.working) {
  phone.link = link;
  return phone.advance(MINUTE_MS);
}

/** A link on which the first matching call meets a 500, so that later ops could overtake it. */
const stumblesOn = (pattern) =>
  onCalls(pattern, jest.fn(LINKS.working).mockImplementationOnce(LINKS.serverError));

test('discarding a move that met a duplicate leaves an earlier edit alone', async () => {
  await stranger.addSpot(northOf(mine, 5000));
  await phone.writes.editSpot(mine.id, { description: 'Kept' });
  await phone.writes.editSpot(mine.id, northOf(mine, 5000));
  await reconnect();
  expect(ops()).toMatchObject([{ state: 'duplicate' }]);
  expect(await phone.writes.foreseeDiscard(ops()[0].id)).toMatchObject({ mayHaveArrived: false });
  await discardLast();
  expect(await onServer(mine)).toMatchObject({ description: 'Kept', lat: mine.lat });
});

test('discarding one edit of an unsent spot keeps the others', async () => {
  const added = newSpot();
  await phone.writes.createSpot(added);
  await phone.writes.editSpot(added.id, { kind: 'park' });
  await phone.writes.editSpot(added.id, { description: 'Kept' });
  await phone.writes.discard(ops()[1].id);
  await reconnect();
  expect(await onServer(added)).toMatchObject({ kind: added.kind, description: 'Kept' });
});

test('a new move takes a stopped one along, and discarding it brings that back', async () => {
  await stranger.addSpot(northOf(mine, 5000));
  await phone.writes.editSpot(mine.id, { ...northOf(mine, 5000), address: 'There' });
  await reconnect();
  await reconnect(LINKS.down);
  await phone.writes.editSpot(mine.id, northOf(mine, 5100));
  expect(ops()).toMatchObject([{ state: 'pending', payload: { address: 'There' } }]);
  await discardLast();
  expect(ops()).toMatchObject([{ state: 'duplicate', payload: northOf(mine, 5000) }]);
});

test('an edit that fails before a later one of the same field cannot undo it', async () => {
  await phone.writes.editSpot(mine.id, { description: 'Older', kind: 'park' });
  await phone.writes.editSpot(mine.id, { description: 'Newer' });
  const link = (config, forward) =>
    /Older/.test(config.data) ? LINKS.serverError() : forward(config);
  await reconnect(link);
  await phone.advance(HOUR_MS);
  expect(ops()).toEqual([]);
  expect(await onServer(mine)).toMatchObject({ description: 'Newer', kind: 'park' });
});

test('discarding a deletion brings back the edit and the photo', async () => {
  await phone.writes.editSpot(mine.id, { description: 'Kept' });
  await phone.writes.addPhoto(mine.id, phone.takePhoto());
  const before = await phone.spot(mine.id);
  await phone.writes.deleteSpot(mine.id);
  await phone.engine.clearSpotCopy();
  await phone.launch();
  expect(ops()).toMatchObject([{ kind: 'deleteSpot', about: { address: mine.address } }]);
  await discardLast();
  await reconnect();
  const { description, photos } = before;
  expect(await onServer(mine)).toMatchObject({ description, photos: [{ id: photos[0].id }] });
});

test('a deletion that goes takes the files of what it displaced, but lets a dispute go first', async () => {
  await phone.writes.addPhoto(mine.id, phone.takePhoto());
  await phone.writes.check(mine, 'paid_or_forbidden', { canUndo: false });
  await phone.writes.deleteSpot(mine.id);
  await reconnect();
  expect([ops(), phone.photos.size, backend.db.checks.length]).toEqual([[], 0, 1]);
});

test('an edit whose answer was lost may have arrived, and the one behind it has not', async () => {
  await phone.writes.editSpot(mine.id, { description: 'Public' });
  await phone.writes.editSpot(mine.id, { kind: 'park' });
  await reconnect(onCalls(/^PATCH/, LINKS.losesAnswer));
  const outlooks = await Promise.all(ops().map(({ id }) => phone.writes.foreseeDiscard(id)));
  expect(outlooks.map(({ mayHaveArrived }) => mayHaveArrived)).toEqual([true, false]);
  await discardLast();
  await discardLast();
  await phone.settle();
  expect(await phone.spot(mine.id)).toEqual(await onServer(mine));
});

test.each([
  ['deleted', /^DELETE/, () => phone.writes.deleteSpot(mine.id)],
  ['moved away', /^PATCH/, () => phone.writes.editSpot(mine.id, northOf(mine, 900))],
])('a spot added beside one that was %s waits for that', async (name, call, vacate) => {
  await vacate();
  const added = newSpot(northOf(mine, 6));
  await phone.writes.createSpot(added);
  await reconnect(stumblesOn(call));
  expect(ops()).toEqual([]);
  expect(await onServer(added)).toMatchObject({ status: 'active' });
});

test('an answer about two unsent spots is not asked for again', async () => {
  const first = newSpot(northOf(mine, 900));
  const answer = { allowDuplicate: true, distinctFrom: [first.id] };
  await phone.writes.createSpot(first);
  await phone.writes.createSpot(newSpot({ ...northOf(first, 22), ...answer }));
  const unseen = await stranger.addSpot(northOf(first, -20));
  await reconnect(stumblesOn(/^POST \/spots/));
  expect(ops()).toMatchObject([{ spotId: first.id, duplicates: [{ id: unseen.id }] }]);
  await phone.writes.confirmDuplicate(ops()[0].id);
  await phone.settle();
  expect(ops()).toEqual([]);
});

test('Continue covers only the spots that were shown', async () => {
  const place = northOf(mine, 28);
  await phone.writes.createSpot(
    newSpot({ ...place, allowDuplicate: true, distinctFrom: [mine.id] }),
  );
  const newer = await stranger.addSpot({ ...place, allowDuplicate: true });
  await reconnect();
  expect(ops()).toMatchObject([{ state: 'duplicate', duplicates: [{ id: newer.id }] }]);
});

test('a queued spot that exists already gives it the text, the photos and the heart', async () => {
  const existing = await stranger.addSpot(northOf(mine, 900));
  const added = newSpot(northOf(existing, 5));
  await phone.writes.createSpot(added, [phone.takePhoto(), phone.takePhoto()]);
  await phone.writes.setFavorite(added.id, true);
  await reconnect();
  await phone.writes.giveToSpot(existing.id, { text: 'By the gate', createOpId: ops()[0].id });
  await phone.settle();
  expect(await onServer(existing)).toMatchObject({
    comments: [{ text: 'By the gate' }],
    photos: [{}, {}],
  });
  expect(phone.state()).toMatchObject({
    pendingOps: [],
    favoriteIds: [existing.id],
    pins: [{}, {}],
  });
});
