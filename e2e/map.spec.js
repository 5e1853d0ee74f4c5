import sharp from 'sharp';
import { addComment, addPhoto, addSpot, northOf, postCheck } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { NEIGHBOURHOOD } from '../server/testing/neighbourhood.js';
import { expect, test } from './fixtures.js';
import { downloadPack } from './offlineData.js';

const { centre } = NEIGHBOURHOOD;
const pinOf = ({ page }, spot) => page.getByTestId(`pin-${spot.id}`);
const packTiles = ({ page }) => page.locator('canvas[data-pack-zoom]');

test('acceptance check 1: First launch', async ({ openPhone }) => {
  const phone = await openPhone({ offline: true, fresh: true });
  await expect(phone.text(/not official parking rules/)).toBeVisible();
  await phone.button('I understand').click();
  await expect(phone.text('No offline data yet')).toBeVisible();
  await expect(phone.page.locator('.leaflet-marker-icon')).toHaveCount(0);
  await phone.expectAccessible();
});

test('acceptance check 8: Offline read', async ({ openPhone, server }) => {
  const email = newEmail();
  const [driver, author] = [await server.signIn(email), await server.signIn()];
  const favourite = await addSpot(author, { ...centre, address: 'Кленовая улица, 3' });
  await addPhoto(author, favourite);
  await addComment(author, favourite, { text: 'Въезд через арку' });
  await driver.api.put(`/favorites/${favourite.id}`).expect(204);

  const phone = await openPhone({ email, serviceWorkers: 'allow' });
  const { page } = phone;
  await downloadPack(phone);
  await expect(phone.text('1 of 1 photo of favourites and your spots')).toBeVisible();
  await expect(phone.text(/no street data yet/)).toBeVisible();
  await phone.expectAccessible();
  const workerState = async () => (await navigator.serviceWorker.getRegistration())?.active?.state;
  await expect.poll(() => page.evaluate(workerState)).toBe('activated');

  phone.expectFailure(/ERR_(CONNECTION|EMPTY_RESPONSE|FAILED)/);
  await server.stop('SIGKILL');
  await phone.open('/');
  await expect(phone.text(/^Offline · synced/)).toBeVisible();
  await expect(packTiles(phone).first()).toBeVisible();
  await expect(pinOf(phone, favourite)).toBeVisible();

  await phone.tab('Favourites').click();
  await phone.row('Кленовая улица, 3').click();
  await expect(phone.text('Въезд через арку')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalWidth', 64);
});

test('a cluster zooms in, a pin opens its preview, and the view and filters are kept', async ({
  openPhone,
  server,
}) => {
  const [author, other] = [await server.signIn(), await server.signIn()];
  const yard = await addSpot(author, { ...centre, kind: 'courtyard', address: 'Двор у арки' });
  const street = await addSpot(author, { ...northOf(centre, 300), kind: 'street' });
  await postCheck(other, yard).expect(201);
  await postCheck(other, street, { verdict: 'paid_or_forbidden' }).expect(201);
  const phone = await openPhone();
  const { page } = phone;
  await phone.button('Not now').click();

  await phone.button('2 spots, 1 disputed').click();
  await expect(pinOf(phone, street)).toHaveAccessibleName(/^Street, disputed/);
  const place = await pinOf(phone, street).boundingBox();

  await page.getByRole('checkbox', { name: 'Confirmed only' }).click();
  await expect(pinOf(phone, street)).toBeHidden();
  await phone.restart();
  await expect(page.getByRole('checkbox', { name: 'Confirmed only' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'All' }).click();
  await expect(pinOf(phone, street)).toBeInViewport();
  expect(await pinOf(phone, street).boundingBox()).toEqual(place);
  await expect(phone.button('Not now')).toBeHidden();

  // Last, since the preview moves the map and takes the other pin out of view.
  await pinOf(phone, yard).click();
  await expect(page.getByTestId('spot-preview').getByText('Двор у арки')).toBeInViewport();
  await phone.expectAccessible();
  await phone.button('Close').click();
  await expect(page.getByTestId('spot-preview')).toBeHidden();
});

test('spots at one point open as a list', async ({ openPhone, server }) => {
  const author = await server.signIn();
  for (const address of ['Первый двор', 'Второй двор']) {
    await addSpot(author, { ...centre, address, allowDuplicate: true });
  }
  const phone = await openPhone({ width: 320 });
  await phone.button('2 spots').click();
  await expect(phone.text('Первый двор')).toBeVisible();
  await phone.expectAccessible();
  await phone.row('Второй двор').click();
  await expect(phone.text(/Check the signs/)).toBeVisible();
});

test('"My location" goes to the driver', async ({ openPhone }) => {
  const geolocation = { latitude: 55.81, longitude: 37.61, accuracy: 15 };
  const phone = await openPhone({ geolocation, permissions: ['geolocation'] });
  const closeTile = phone.page.waitForRequest(/\/tiles\/16\//);
  await phone.button('My location').click();
  await closeTile;
  await expect(phone.page.getByRole('img', { name: 'You are here' })).toBeInViewport();
});

for (const [status, source] of [
  [200, '/mapbox/'],
  [401, '/tiles/'],
]) {
  test(`when Mapbox answers ${status}, tiles come from ${source}`, async ({
    openPhone,
    server,
  }) => {
    const phone = await openPhone();
    const { page } = phone;
    const create = { width: 512, height: 512, channels: 3, background: 'teal' };
    const body = await sharp({ create }).png().toBuffer();
    if (status === 401) phone.expectRefusal(401, 'GET /mapbox/*');
    await page.route('**/mapbox/**', (route) =>
      route.fulfill({ status, body, contentType: 'image/png' }),
    );
    // Settings are built into the bundle, as a JSON string inside a string.
    const settings = JSON.stringify({
      mapboxToken: 'pk.test',
      mapboxStyleUrl: `${server.url}/mapbox`,
    });
    await page.route('**/_expo/**/*.js', async (route) => {
      const bundle = await (await route.fetch()).text();
      const withSettings = bundle.replace(
        /(\\?)"hasGoogleMapsKey\\?":/,
        (key, escape) => `${settings.slice(1, -1).replaceAll('"', `${escape}"`)},${key}`,
      );
      await route.fulfill({ contentType: 'text/javascript', body: withSettings });
    });
    const probe = page.waitForResponse(/\/mapbox\/tiles\/256\/.*access_token=pk.test/);
    await phone.restart();
    await probe;
    await expect(
      page
        .locator(`img.leaflet-tile-loaded[src^="${status === 200 ? server.url : ''}${source}"]`)
        .first(),
    ).toBeVisible();
    await expect(page.getByAltText('Mapbox')).toHaveCount(status === 200 ? 1 : 0);
    if (status === 200) {
      await phone.button('© Mapbox © OpenStreetMap').click();
      await expect(phone.button('Improve this map')).toBeVisible();
    } else await expect(page.getByRole('link', { name: '© OpenStreetMap' })).toBeVisible();
  });
}

test('the flag shows over a cluster, which still takes a tap', async ({ openPhone, server }) => {
  const driver = await server.signIn();
  const spot = await addSpot(driver, centre);
  await addSpot(driver, northOf(centre, 150));
  const phone = await openPhone({ width: 320, height: 568 });
  const [cluster, flag] = ['cluster', 'searched-place'].map((id) => phone.page.getByTestId(id));
  // On so small a phone, the offer of the pack pushes the buttons over the cluster.
  await phone.button('Not now').click();
  await cluster.click({ delay: 1000 });
  const levelOf = (marker) => marker.evaluate(({ style }) => Number(style.zIndex));
  expect(await levelOf(flag)).toBeGreaterThan(await levelOf(cluster));
  await cluster.click();
  await expect(pinOf(phone, spot)).toBeVisible();
});
