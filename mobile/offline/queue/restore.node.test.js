import { MINUTE_MS } from '@free-parking-map/rules';
import { newEmail, newSpot } from '../../../server/testing/client.js';
import { startRealBackend } from '../testing/backends';
import { createDevice, LINKS, onCalls } from '../testing/device';
import { SYNC_CALLS } from '../testing/serverFaults';

let backend, driver, spot, phone;
beforeAll(async () => (backend = await startRealBackend({ isRestorable: true })));
afterAll(() => backend.stop());
beforeEach(async () => {
  driver = await backend.signIn();
  spot = await driver.addSpot();
  phone = await (await createDevice(backend).launch()).signIn(driver);
  await backend.backUp();
});
afterEach(() => phone.kill());

const noSync = onCalls(SYNC_CALLS, LINKS.down);
const storedOps = () => [...phone.disk.values.keys()].filter((key) => key.startsWith('queue/op/'));

async function reconnect() {
  phone.link = LINKS.working;
  await phone.launch();
  await phone.advance(MINUTE_MS);
}

test.each([
  ['', () => {}],
  [', even after Clear', () => phone.engine.clearSpotCopy()],
])('what was sent but not yet seen in a sync goes again%s', async (name, meanwhile) => {
  phone.link = noSync;
  const added = newSpot();
  await phone.writes.createSpot(added, [phone.takePhoto()]);
  await phone.writes.comment(spot.id, 'Once');
  await phone.advance(MINUTE_MS);
  expect(phone.state().pendingOps).toEqual([]);
  await meanwhile();
  await backend.restore();
  await reconnect();
  const feed = await backend.readFeed();
  expect([feed.get(added.id).photos.length, feed.get(spot.id).commentCount]).toEqual([1, 1]);
  expect([storedOps(), phone.photos.size]).toEqual([[], 0]);
});

test.each([
  ['after Clear', () => phone.engine.clearSpotCopy()],
  [
    'before any sync',
    async () => {
      phone.kill();
      phone = await (await createDevice(backend, { link: noSync }).launch()).signIn(driver);
    },
  ],
])("with no restore, what was sent %s does not undo another phone's edit", async (_, prepare) => {
  await prepare();
  phone.link = noSync;
  await phone.writes.editSpot(spot.id, { kind: 'park' });
  await phone.writes.editSpot(spot.id, { description: 'Older' });
  await phone.advance(MINUTE_MS);
  expect(phone.state().pendingOps).toEqual([]);
  await driver.call('PATCH', `/spots/${spot.id}`, { description: 'Newer' });
  await reconnect();
  expect((await driver.read(`/spots/${spot.id}`)).description).toBe('Newer');
  expect(storedOps()).toEqual([]);
});

test.each([
  ['', () => {}],
  [', even after Clear', () => phone.engine.clearSpotCopy()],
])('what goes again does not undo what the restored server took first%s', async (_, prepare) => {
  await prepare();
  phone.link = noSync;
  await phone.writes.editSpot(spot.id, { description: 'Older', kind: 'park' });
  await phone.writes.comment(spot.id, 'First');
  await phone.advance(MINUTE_MS);
  await backend.restore();
  await phone.writes.editSpot(spot.id, { description: 'Newer' });
  await phone.writes.editComment(phone.state().activity.comments[0], 'Second');
  await phone.advance(MINUTE_MS);
  await reconnect();
  expect(await driver.read(`/spots/${spot.id}`)).toMatchObject({
    description: 'Newer',
    kind: 'park',
    comments: [{ text: 'Second' }],
  });
  expect(storedOps()).toEqual([]);
});

describe('work of an account made after the backup', () => {
  let email, added;
  beforeEach(async () => {
    email = newEmail();
    await phone.engine.signOut();
    await phone.signIn(await backend.signIn(email));
    phone.link = LINKS.down;
    added = newSpot();
    await phone.writes.createSpot(added, [phone.takePhoto()]);
    await backend.restore();
    await reconnect();
  });

  test('is offered to the same address alone, and goes only once the driver agrees', async () => {
    await phone.engine.signOut();
    expect([...phone.disk.values.values()].join()).not.toContain(email);
    await phone.signIn(driver);
    expect(phone.state().strandedCount).toBe(0);

    const again = await backend.signIn(email);
    await phone.signIn(again);
    await phone.advance(MINUTE_MS);
    expect(phone.state()).toMatchObject({ strandedCount: 2, pendingOps: [] });
    expect((await backend.readFeed()).has(added.id)).toBe(false);
    await phone.engine.adoptStrandedWork();
    await phone.advance(MINUTE_MS);
    expect((await backend.readFeed()).get(added.id)).toMatchObject({
      authorId: again.id,
      photos: [{}],
    });
    expect([phone.state().strandedCount, storedOps()]).toEqual([0, []]);
  });

  test('can be discarded instead', async () => {
    await phone.signIn(await backend.signIn(email));
    await phone.engine.discardStrandedWork();
    expect([storedOps(), phone.photos.size]).toEqual([[], 0]);
  });
});
