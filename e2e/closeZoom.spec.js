import { addSpot } from '../server/testing/actions.js';
import { NEIGHBOURHOOD } from '../server/testing/neighbourhood.js';
import { expect, withAddresses } from './fixtures.js';
import { downloadPack } from './offlineData.js';

const [, HOUSE] = NEIGHBOURHOOD.houses;
const AT_HOUSE = {
  geolocation: { latitude: HOUSE.lat, longitude: HOUSE.lon, accuracy: 10 },
  permissions: ['geolocation'],
};

withAddresses(
  'close up, the map is the same with no signal, and a pin over a number takes its tap',
  async ({ server, openPhone }) => {
    const spot = await addSpot(await server.signIn(), { lat: HOUSE.lat - 0.0002, lon: HOUSE.lon });
    const phone = await openPhone(AT_HOUSE);
    const { page } = phone;
    await downloadPack(phone);
    await phone.open('/');
    await phone.button('My location').click();

    const number = page.getByTestId('label-house').filter({ hasText: HOUSE.house });
    const paths = () =>
      page.locator('path[class^=shape-]').evaluateAll((all) => all.map((path) => path.outerHTML));
    await expect(number).toBeInViewport();
    // From a fresh start, so that both drawings have the same origin.
    await phone.restart();
    await expect(number).toBeInViewport();
    await expect(page.getByTestId('label-street').first()).toHaveText('Кленовая ул.');
    await expect(page.locator('.shape-driveway')).toHaveCount(1);
    await expect(page.locator('img.leaflet-tile').first()).toHaveAttribute('src', /\/15\/.*\?v=/);
    await page.waitForLoadState('networkidle');
    const online = await paths();
    await phone.goOffline();
    await phone.restart();
    await expect.poll(paths).toEqual(online);
    await expect(number).toBeInViewport();

    await phone.expectAccessible();
    await page.getByTestId(`pin-${spot.id}`).click();
    await expect(page.getByTestId('spot-preview')).toBeVisible();
  },
);
