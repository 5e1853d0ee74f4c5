import { generateSpots } from '../bench/generateSpots.js';
import { seedDatabase } from '../bench/seedDatabase.js';
import { readConfig } from '../server/config.js';
import { openServices } from '../server/services.js';
import { addSpot, syncFrom } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { startFreezingProxy } from '../server/testing/freezingProxy.js';
import { expect, test } from './fixtures.js';
import { openSpot } from './spotDetail.js';
import { ADDRESS, spotForm } from './spotForm.js';

test('a dispute crosses to an open map, and to a driver who is typing, with no tap', async ({
  server,
  openPhone,
}) => {
  const spot = await addSpot(await server.signIn(), { lat: 55.7558, lon: 37.6173 });
  const [disputing, watching] = [await openPhone({ email: newEmail() }), await openPhone()];
  const typing = await openPhone({ email: newEmail() });
  for (const { page } of [watching, typing]) await page.clock.install();
  await watching.restart();
  const pin = watching.page.getByTestId(`pin-${spot.id}`);
  await expect(pin).toHaveAccessibleName(/not yet confirmed/);
  const place = await pin.boundingBox();
  await openSpot(typing, spot);
  await typing.button('Write a comment').click();
  const field = typing.page.getByRole('textbox', { name: 'Your comment' });
  await field.fill('Half a');

  await openSpot(disputing, spot);
  await disputing.button('Now paid or forbidden').click();
  await expect.poll(async () => (await syncFrom(server.guest)).spots[0].confirmPaid).toBe(1);
  for (const { page } of [watching, typing]) await page.clock.fastForward(75_000);

  await expect(pin).toHaveAccessibleName(/disputed/);
  expect(await pin.boundingBox()).toEqual(place);
  await expect(typing.text(/has just marked it as paid/)).toBeVisible();
  await typing.page.keyboard.type(' thought');
  await expect(field).toHaveValue('Half a thought');
});

test.describe('with 5,000 spots', () => {
  test.use({
    async storage({ storage }, use) {
      const services = await openServices(readConfig({ ...storage, LOG_LEVEL: 'warn' }));
      await seedDatabase(services, generateSpots(5000)).finally(services.close);
      await use(storage);
    },
  });

  test('a new phone on a link that freezes gets them all, and sends a spot', async ({
    server,
    openPhone,
  }) => {
    test.slow();
    // A phone has the app already, so only what follows the launch is frozen.
    const proxy = await startFreezingProxy(server.url, { isFreezing: false });
    try {
      const phone = await openPhone({ via: proxy, offline: true });
      proxy.isFreezing = true;
      await phone.goOnline();
      await expect(phone.page.getByTestId('data-badge')).toContainText('Synced', {
        timeout: 200_000,
      });
      await phone.page.getByTestId('data-badge').click();
      await expect(phone.text(/5,?000 spots/)).toBeVisible();
      expect(proxy.frozenCount).toBeGreaterThan(0);

      await phone.button('Back').click();
      const form = spotForm(phone);
      await form.open();
      await phone.completeSignIn();
      await form.place({ lat: 55.2, lon: 37 });
      await form.next();
      await form.kind('Courtyard').click();
      await form.save();
      const newest = async () => (await syncFrom(server.guest)).spots.at(-1).address;
      await expect.poll(newest, { timeout: 60_000 }).toBe(ADDRESS);
    } finally {
      await proxy.close();
    }
  });
});
