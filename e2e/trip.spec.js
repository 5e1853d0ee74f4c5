import { addSpot, northOf, postCheck } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { NEIGHBOURHOOD } from '../server/testing/neighbourhood.js';
import { expect, test, withAddresses } from './fixtures.js';
import { downloadPack } from './offlineData.js';

const house = NEIGHBOURHOOD.houses[1];
const driveButtons = (scope) => scope.getByRole('button', { name: /^Drive to/ });

withAddresses(
  'offline, an address is four taps from a navigator, and plan B two more',
  async ({ server, openPhone }) => {
    const [author, other] = [await server.signIn(), await server.signIn()];
    const add = (metres, address) => addSpot(author, { ...northOf(house, metres), address });
    const [disputed, first, second] = [
      await add(50, 'Спорный двор'),
      await add(150, 'Первый двор'),
      await add(300, 'Второй двор'),
    ];
    await postCheck(other, disputed, { verdict: 'paid_or_forbidden' }).expect(201);
    const phone = await openPhone({ width: 320, height: 568 });
    const { page } = phone;
    const links = await phone.recordOpenedLinks();
    await downloadPack(phone);
    await phone.goOffline();
    await phone.open('/');

    await phone.tab('Search').tap();
    await expect(page.getByRole('textbox', { name: 'Search' })).toBeFocused();
    await page.keyboard.type('кленовая 3');
    await phone.row(/^Кленовая улица, 3/).tap();
    await expect(page.getByTestId('best-spot')).toHaveText([
      /Первый.*150.m from the destination · ~2.min/,
      /Второй/,
    ]);
    await expect(page.getByTestId('searched-place')).toBeInViewport();
    await phone.expectAccessible();
    await driveButtons(page).first().tap();
    await phone.button('Yandex Maps').tap();
    await expect.poll(() => links).toEqual([expect.stringContaining(first.lat.toFixed(6))]);

    // The phone has closed the app behind the navigator.
    await phone.restart();
    await phone.button('No room').tap();
    const nextBest = driveButtons(page.getByTestId('next-best'));
    await expect(nextBest).toBeInViewport({ ratio: 1 });
    await nextBest.tap();
    await expect.poll(() => links[1]).toContain(second.lat.toFixed(6));

    await phone.restart();
    await phone.button('No room').tap();
    await expect(phone.text('No other spot to suggest nearby.')).toBeVisible();
  },
);

test('the list follows the car', async ({ server, openPhone }) => {
  await addSpot(await server.signIn(), { lat: 55.7412, lon: 37.6295 });
  const geolocation = { latitude: 55.7412, longitude: 37.6291, accuracy: 10 };
  const phone = await openPhone({ geolocation, permissions: ['geolocation'] });
  await phone.button('My location').click();
  await phone.button('Nearest spots').click();
  await expect(phone.text(/25.m from you/)).toBeVisible();
  await phone.context.setGeolocation({ latitude: 55.745, longitude: 37.62, accuracy: 10 });
  await expect(phone.text(/730.m from you/)).toBeVisible();
});

test('a long press starts a spot at that point', async ({ openPhone }) => {
  const phone = await openPhone({ email: newEmail() });
  const { page } = phone;
  await page.mouse.move(100, 250);
  await page.mouse.down();
  const label = await page.getByTestId('pressed-point').getByText(/^55\./).textContent();
  await page.mouse.up();
  await expect(phone.button('Park near here')).toBeVisible();
  await phone.button('Add a spot here').click();
  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(label);
});

test('the theme follows the phone until the driver chooses one', async ({ openPhone }) => {
  const phone = await openPhone({ colorScheme: 'dark' });
  const { page } = phone;
  const expectGround = (colour) =>
    expect(page.locator('body')).toHaveCSS('background-color', colour);
  const [day, night] = ['rgb(255, 255, 255)', 'rgb(21, 18, 29)'];
  await expectGround(night);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectGround(day);

  await phone.tab('Profile').click();
  await phone.row(/^Theme/).click();
  await phone.button('Night').click();
  await phone.restart();
  await expect(phone.row(/^Theme Night/)).toBeVisible();
  await expectGround(night);
});
