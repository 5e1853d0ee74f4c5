import { readFile } from 'node:fs/promises';
import { addSpot, postCheck } from '../server/testing/actions.js';
import { expect, test } from './fixtures.js';
import { answer, field, openProfile } from './profileScreen.js';

async function download({ page }, tap) {
  const started = page.waitForEvent('download');
  await tap();
  return readFile(await (await started).path(), 'utf8');
}

/** Every key and text in the browser's storage. */
function readStorage({ page }) {
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf)));
      }
    }
    return JSON.stringify(found);
  });
}

test('a named favourite is disputed overnight, and goes offline into a GPX file', async ({
  openPhone,
  server,
}) => {
  const [driver, other] = [await server.signIn(), await server.signIn()];
  const spot = await addSpot(other, { address: 'Двор <у> работы & дома' });
  await driver.api.put(`/favorites/${spot.id}`).expect(204);
  const phone = await openProfile(openPhone, driver);
  await phone.tab('Favourites').click();
  await phone.button('Name this favourite').click();
  await field(phone, 'Your name for it').fill('Work');
  await phone.button('Save').click();
  await expect
    .poll(async () => (await driver.api.get('/favorites')).body.favorites)
    .toMatchObject([{ name: 'Work' }]);

  await postCheck(other, spot, { verdict: 'paid_or_forbidden' }).expect(201);
  await phone.open('/');
  await expect(phone.page.getByTestId('news-dot')).toBeVisible();
  await phone.goOffline();
  await phone.open('/');
  await expect(phone.text('A spot that you saved or added has been disputed')).toBeVisible();
  await phone.expectAccessible();
  await phone.button('Show').click();
  await expect(phone.page.getByTestId('what-changed')).toContainText(/Work.*Newly disputed/);
  await expect(phone.page.getByTestId('news-dot')).toBeHidden();
  await phone.expectAccessible();

  const gpx = await download(phone, () => phone.row('Export as GPX').click());
  const point = await phone.page.evaluate((text) => {
    const [name, description] = new DOMParser()
      .parseFromString(text, 'text/xml')
      .querySelector('wpt').children;
    return [name.textContent, description.textContent];
  }, gpx);
  expect(point).toEqual(['(!) Work', expect.stringContaining(spot.address)]);
});

test('a driver with a Cyrillic address exports their data, and deletes the account without a trace', async ({
  openPhone,
  server,
}) => {
  const email = 'driver@xn--80a1acny.xn--p1ai';
  const driver = await server.signIn(email);
  await driver.api.patch('/me').send({ displayName: 'Night owl' }).expect(200);
  const spot = await addSpot(await server.signIn());
  await driver.api.put(`/favorites/${spot.id}`).send({ name: 'My office' }).expect(204);
  const phone = await openPhone();
  await phone.tab('Profile').click();
  await phone.button('Sign in').click();
  phone.expectRefusal(400, 'POST /auth/code');
  await field(phone, 'E-mail').fill('driver@почта');
  await phone.button('Send me a code').click();
  await expect(phone.text('The address lacks its ending')).toBeVisible();
  await field(phone, 'E-mail').fill('Driver@почта.рф');
  await phone.button('Send me a code').click();
  await expect(phone.text('We sent a code to driver@почта.рф')).toBeVisible();
  await field(phone, 'Code from the e-mail').fill(await server.readCode(email));

  await phone.row('Delete account').click();
  await expect(phone.text('your mailbox is kept for 60 days')).toBeVisible();
  const json = await download(phone, () => answer(phone, 'Export my data first'));
  expect(JSON.parse(json)).toMatchObject({
    profile: { email },
    favorites: [{ name: 'My office' }],
  });

  const traces = [email, driver.id, 'Night owl', 'My office'];
  const tracesLeft = () =>
    readStorage(phone).then((text) => traces.filter((one) => text.includes(one)));
  await expect.poll(tracesLeft).toEqual(traces);
  phone.expectTokenToEnd();
  await phone.row('Delete account').click();
  await answer(phone, 'Delete for good');
  await expect.poll(tracesLeft).toEqual([]);
});
