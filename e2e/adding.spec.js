import sharp from 'sharp';
import {
  addPhoto,
  addSpot,
  northOf,
  postCheck,
  readSpot,
  syncFrom,
} from '../server/testing/actions.js';
import { expect, test } from './fixtures.js';
import { ADDRESS, cameraFiles, PLACE, spotForm } from './spotForm.js';

const EMAIL = 'driver@example.org';
const OUTSIDE = 'Spots can only be added in Moscow';
const AT_PLACE = {
  permissions: ['geolocation'],
  geolocation: { latitude: PLACE.lat, longitude: PLACE.lon, accuracy: 8 },
};

async function start(openPhone, options) {
  const phone = await openPhone({ email: EMAIL, ...options });
  return { phone, page: phone.page, form: spotForm(phone) };
}

const liveSpots = async (server) =>
  (await syncFrom(server.guest)).spots.filter(({ status }) => status === 'active');
const photoCounts = async (server) => (await liveSpots(server)).map(({ photos }) => photos.length);

async function openEditor(phone) {
  await phone.button('More actions').click();
  await phone.button('Edit spot').click();
}

test('acceptance check 2: Add a spot', async ({ openPhone, server }) => {
  const { phone, page, form } = await start(openPhone);
  await form.open();
  await form.place();
  await phone.expectAccessible();
  await form.next();
  await form.kind('Courtyard').click();
  await form.addPhotos(2);
  await phone.expectAccessible();
  await form.save();

  await expect(phone.text(ADDRESS)).toBeVisible();
  await expect(phone.text('55.72412, 37.56341')).toBeVisible();
  await expect(phone.button('Open photo 1 of 2')).toBeVisible();
  await expect(page.locator('img[alt^="Photo "]')).toHaveCount(2);
  await expect.poll(() => photoCounts(server)).toEqual([2]);
  const [spot] = await liveSpots(server);
  expect(spot).toMatchObject({ ...PLACE, address: ADDRESS, kind: 'courtyard' });
  expect(spot.photos[0]).toMatchObject({ width: 1200, height: 1600 });

  await phone.button('Back').click();
  await expect(page.getByTestId(`pin-${spot.id}`)).toBeInViewport();
});

test('acceptance check 3: Outside Moscow', async ({ openPhone, server }) => {
  const { phone, form } = await start(openPhone);
  await form.open();
  await form.place({ lat: 59.9, lon: 30.3 });
  await form.next();
  await expect(phone.text(OUTSIDE)).toBeVisible();
  await expect(phone.button('Save')).toBeHidden();
  await expect(form.address).toHaveValue(ADDRESS);

  phone.expectRefusal(404, 'GET /tiles/*');
  await form.coordinates.fill('55.9, 37.9995');
  await expect(phone.text(OUTSIDE)).toBeHidden();
  await expect(async () => {
    await form.dragMap(150);
    await expect(phone.text(OUTSIDE)).toBeVisible({ timeout: 2000 });
  }).toPass();
  expect(await liveSpots(server)).toEqual([]);
});

test('acceptance check 4: Duplicate warning', async ({ openPhone, server }) => {
  await addSpot(await server.signIn(), { ...PLACE, address: 'Соседний двор' });
  const { phone, form } = await start(openPhone);
  await form.open();
  await form.place(northOf(PLACE, 29));
  await expect(phone.text('Соседний двор · Courtyard · 29 m away')).toBeVisible();
  await form.place(northOf(PLACE, 31));
  await expect(phone.text('Same place?')).toBeHidden();

  await form.place(northOf(PLACE, 20));
  await form.next();
  await expect(phone.text('Same place?')).toBeVisible();
  await expect(phone.text('Соседний двор · Courtyard · 20 m away')).toBeVisible();
  await phone.button('Open it').click();
  await expect(phone.button('Still free')).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Continue').click();
  await form.kind('Street').click();
  await form.save();
  await expect.poll(() => photoCounts(server)).toEqual([0, 0]);
});

test('from the kerb it takes four taps, and a double tap makes one spot', async ({
  openPhone,
  server,
}) => {
  const { phone, page, form } = await start(openPhone, AT_PLACE);
  await page.route('**/reverse?*', (route) => route.fulfill({ json: { address: ADDRESS } }));
  await form.open();
  await expect(form.coordinates).toHaveValue('55.72412, 37.56341');
  await form.next();
  await form.kind('Street').click();
  await phone.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(phone.button('Still free')).toBeVisible();
  await expect(phone.text('pending', { exact: true })).toBeHidden();
  await expect.poll(() => liveSpots(server)).toMatchObject([{ ...PLACE, address: ADDRESS }]);
});

test('five photos added offline survive a reload and arrive once', async ({
  openPhone,
  server,
}) => {
  const { phone, form } = await start(openPhone);
  await phone.goOffline();
  await form.open();
  await expect(phone.text('No connection: type the nearest street and house')).toBeVisible();
  await form.place();
  await form.next();
  await form.kind('Courtyard').click();
  await form.pickFiles(await cameraFiles(6));
  await expect(phone.text('There was room for only 5 photos.')).toBeVisible();
  await form.save();
  await expect(phone.text('pending').first()).toBeVisible();

  await phone.killAndRestart();
  await expect(
    phone.button('Open photo 1 of 5').getByRole('img', { name: 'Photo 1' }).first(),
  ).toBeAttached();
  expect(await liveSpots(server)).toEqual([]);
  await phone.goOnline();
  await expect.poll(() => photoCounts(server)).toEqual([5]);
  await expect(phone.text('pending', { exact: true })).toHaveCount(0);
  await phone.restart();
  await expect(phone.button('Open photo 1 of 5')).toBeVisible();
  expect(await photoCounts(server)).toEqual([5]);
});

test('a photo leaves the browser upright, small and without metadata', async ({ openPhone }) => {
  const { phone, page, form } = await start(openPhone);
  await form.reachDetails();
  const heic = {
    name: 'a.HEIC',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from('....ftypheic'),
  };
  await form.pickFiles([heic, ...(await cameraFiles(1))]);
  await expect(phone.text('HEIC photos cannot be read here')).toBeVisible();
  await expect(form.previews).toHaveCount(1);

  const bytes = await page
    .locator('img[alt="Photo 1"]')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const { format, width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
});

test('a draft survives a restart, and leaving asks first', async ({ openPhone }) => {
  const { phone, page, form } = await start(openPhone);
  await form.reachDetails();
  await form.description.fill('Без шлагбаума');
  await form.addPhotos(2);
  await phone.button('Close').click();
  await phone.button('Keep editing').click();

  await phone.open('/');
  await phone.button('Resume').click();
  await expect(form.description).toHaveValue('Без шлагбаума');
  await expect(form.kind('Courtyard')).toBeChecked();
  await expect(page.locator('img[alt="Photo 2"]')).toBeAttached();
  await phone.button('Back').click();
  await expect(form.address).toHaveValue(ADDRESS);

  await page.goBack();
  await phone.button('Discard').click();
  await form.open();
  await expect(form.address).toHaveValue('');
});

test('a pending spot can be edited, and another deleted', async ({ openPhone, server }) => {
  const { phone, form } = await start(openPhone);
  await phone.goOffline();
  await form.reachDetails();
  await form.save();
  await openEditor(phone);
  await form.address.fill('Новый адрес');
  await form.next();
  await form.kind('Near a park').click();
  await form.addPhotos(1);
  await form.save();
  await expect(phone.button('Save')).toBeHidden();
  await expect(phone.text('Новый адрес')).toBeVisible();
  await phone.button('Back').click();

  await form.reachDetails(northOf(PLACE, 500), 'Ошибка');
  await form.addPhotos(1);
  await form.save();
  await phone.button('More actions').click();
  await phone.button('Delete spot').click();
  await phone.button('Delete').click();

  phone.expectRefusal(404, 'DELETE /spots/*');
  await phone.goOnline();
  await expect.poll(() => photoCounts(server)).toEqual([1]);
  expect(await liveSpots(server)).toMatchObject([
    { ...PLACE, address: 'Новый адрес', kind: 'park' },
  ]);
});

test('a move that drops confirmations warns first', async ({ openPhone, server }) => {
  const spot = await addSpot(await server.signIn(EMAIL), PLACE);
  await postCheck(await server.signIn(), spot).expect(201);
  const { phone, form } = await start(openPhone);
  await phone.open(`/spot/${spot.id}`);
  await openEditor(phone);
  await form.place(northOf(PLACE, 60));
  await expect(phone.text('Moving the pin this far drops confirmations')).toBeVisible();
  await form.next();
  await form.save();
  await phone.button('Cancel').click();
  expect(await readSpot(server.guest, spot)).toMatchObject({ ...PLACE, confirmFree: 1 });
  await form.save();
  await phone.button('Move it').click();
  await expect
    .poll(() => readSpot(server.guest, spot))
    .toMatchObject({ ...northOf(PLACE, 60), confirmFree: 0 });
});

test('a duplicate that only the server finds asks later, and keeps the photos', async ({
  openPhone,
  server,
}) => {
  const { phone, form } = await start(openPhone);
  await phone.goOffline();
  await form.reachDetails();
  await form.addPhotos(2);
  await form.save();
  await addSpot(await server.signIn(), { ...northOf(PLACE, 10), address: 'Соседний двор' });
  phone.expectRefusal(409, 'POST /spots');
  await phone.goOnline();
  const question = phone.page.getByRole('dialog', { name: 'Same place?' });
  await expect(question).toContainText('Соседний двор');
  await phone.button('It is a different place').click();
  await expect.poll(async () => (await photoCounts(server)).sort()).toEqual([0, 2]);
});

test('any driver adds a photo to a spot, and deletes only their own', async ({
  openPhone,
  server,
}) => {
  const author = await server.signIn();
  const spot = await addSpot(author, PLACE);
  await addPhoto(author, spot);
  const { phone, page, form } = await start(openPhone);
  await phone.open(`/spot/${spot.id}`);
  const upload = new Promise((resolve) => page.route('**/photos', resolve));
  await form.pickFiles(await cameraFiles(1));
  const heldUpload = await upload;

  // The carousel has turned to the new photo. A swipe back outlasts the swap to the server's copy.
  const newPhoto = phone.button('Open photo 2 of 2');
  await expect(newPhoto).toBeInViewport({ ratio: 1 });
  const localUri = await newPhoto.locator('img').getAttribute('src');
  await page.mouse.move(40, 130);
  await page.mouse.down();
  await page.mouse.move(140, 130, { steps: 5 });
  await heldUpload.continue();
  await expect(page.locator(`img[src="${localUri}"]`)).toHaveCount(0);
  await page.mouse.move(340, 130, { steps: 10 });
  await page.mouse.up();
  await phone.button('Open photo 1 of 2').click();
  await expect(phone.button('Report photo')).toBeVisible();
  await expect(phone.button('Delete photo')).toBeHidden();
  await phone.expectAccessible();
  await phone.button('Next photo').click();
  // The deletion may overtake the photo's download.
  phone.expectRefusal(404, 'GET /photos/*');
  await phone.button('Delete photo').click();
  await phone.button('Delete').click();
  await expect(phone.button('Open photo 1 of 1')).toBeVisible();
  await expect.poll(() => photoCounts(server)).toEqual([1]);
});
