import { DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/index.js';
import { WORKING_NOON } from '../rules/testing/checks.js';
import { addSpot, postCheck, readSpot, signInMany } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { atNoon, expect, test } from './fixtures.js';
import { leaveAndReturn, openSpot } from './spotDetail.js';

const FREE = 'Still free';
const PAID = 'Now paid or forbidden';
const TOMORROW = 'You can check again tomorrow';

const beforeNoon = (ms) => new Date(WORKING_NOON - ms).toISOString();
const serverSpot = (server, spot) => expect.poll(() => readSpot(server.guest, spot));

async function expectLimited(phone) {
  await expect(phone.text(TOMORROW)).toBeVisible();
  await expect(phone.button(FREE)).toBeDisabled();
  await expect(phone.button(PAID)).toBeDisabled();
}

/** Opens a spot on a page whose clock the test moves, and then cuts the phone off. */
async function openOffline(phone, spot) {
  await phone.page.clock.install();
  await openSpot(phone, spot);
  await phone.goOffline();
}

test('acceptance check 5: Rating', async ({ server, openPhone }) => {
  const spot = await addSpot(await server.signIn());
  const a = await openPhone({ email: newEmail() });
  const b = await openPhone({ email: newEmail() });
  const stars = (phone, count) => phone.page.getByRole('radio', { name: `${count} stars` });
  await openSpot(a, spot);
  await expect(a.text('No ratings')).toBeVisible();

  await stars(a, 4).click();
  await expect(a.page.getByTestId('trust-card')).toContainText('4.01 rating');
  await openSpot(b, spot);
  await stars(b, 2).click();
  await serverSpot(server, spot).toMatchObject({ ratingSum: 6, ratingCount: 2 });
  await stars(a, 5).click();
  await serverSpot(server, spot).toMatchObject({ ratingSum: 7, ratingCount: 2 });

  await openSpot(b, spot);
  for (const phone of [a, b]) {
    await expect(phone.text('3.5', { exact: true })).toBeVisible();
    await expect(phone.text('2 ratings')).toBeVisible();
  }
  await expect(stars(a, 5)).toBeChecked();
  await expect(stars(b, 2)).toBeChecked();
});

atNoon('acceptance check 6: Check limit', async ({ server, openPhone }) => {
  const spot = await addSpot(await server.signIn());
  const email = newEmail();
  const phone = await openPhone({ email });
  await openSpot(phone, spot);
  await phone.button(FREE).dblclick();
  await expect(phone.text(/^Confirmed free just now/)).toBeVisible();
  await expectLimited(phone);
  await phone.expectAccessible();

  await phone.killAndRestart();
  await expectLimited(phone);
  await serverSpot(server, spot).toMatchObject({ confirmFree: 1 });
  await phone.restart();
  await expectLimited(phone);

  const secondDevice = await openPhone({ email });
  await openSpot(secondDevice, spot);
  await expectLimited(secondDevice);
});

test('a slip is undone before it is sent', async ({ server, openPhone }) => {
  const spot = await addSpot(await server.signIn());
  const phone = await openPhone({ email: newEmail() });
  await phone.page.clock.install();
  await openSpot(phone, spot);
  // However slow the machine, the time to undo does not run out.
  await phone.page.clock.pauseAt(Date.now() + MINUTE_MS);
  await phone.button(PAID).click();
  await phone.button('Undo').click();
  await expect(phone.text('Check undone')).toBeVisible();
  await expect(phone.text('not yet confirmed')).toBeVisible();

  await phone.page.clock.resume();
  await phone.button(FREE).click();
  await serverSpot(server, spot).toMatchObject({ confirmFree: 1, confirmPaid: 0 });
  await expect(phone.button('Undo')).toBeHidden();
});

test('a double tap does one thing, though another control takes its place', async ({
  server,
  openPhone,
}) => {
  const spot = await addSpot(await server.signIn());
  const phone = await openPhone({ email: newEmail(), width: 320, height: 568 });
  const { page } = phone;
  const links = await phone.recordOpenedLinks();
  await page.clock.install();

  async function tapTwice(name, whenShown) {
    await phone.button(name).click({ trial: true });
    const { x, y, width, height } = await phone.button(name).boundingBox();
    const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);

    await tap();
    await expect(whenShown).toBeVisible();
    await tap();
    await page.clock.runFor(1000);
  }

  await openSpot(phone, spot);
  await phone.button('Write a comment').click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Знак 6.4');
  // However slow the machine, the taps are a double tap, and the time to undo does not run out.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await tapTwice('Send', phone.button('Navigate'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await tapTwice(PAID, phone.button('Undo'));
  await tapTwice('Undo', phone.button(FREE));
  await page.clock.resume();
  await phone.button(PAID).click();
  await serverSpot(server, spot).toMatchObject({ confirmFree: 0, confirmPaid: 1, commentCount: 1 });
  expect(links).toEqual([]);
});

test('a guest disputes from the preview and is offered a comment', async ({
  server,
  openPhone,
}) => {
  const description = 'Въезд через арку\nВторая строка';
  const spot = await addSpot(await server.signIn(), { description });
  const phone = await openPhone();
  await openSpot(phone, spot);
  await phone.button('More actions').click();
  await phone.button('Show on map').click();
  const preview = phone.page.getByTestId('spot-preview');
  await expect(preview).toContainText('Въезд через арку Вторая строка');

  await phone.button(PAID).click();
  await phone.completeSignIn();
  await expect(preview).toContainText('Found paid or forbidden just now');
  await expect(phone.page.getByTestId(`pin-${spot.id}`)).toHaveAccessibleName(/disputed/);
  await phone.button('Add a comment').click();
  await phone.page.getByRole('textbox', { name: 'Your comment' }).fill('Знак 6.4 с табличкой');
  await phone.button('Send').click();
  await serverSpot(server, spot).toMatchObject({ confirmPaid: 1, commentCount: 1 });
});

atNoon('"Reported paid" lapses offline, and the dispute stays', async ({ server, openPhone }) => {
  const [author, ...drivers] = await signInMany(server, 4);
  const spot = await addSpot(author, { createdAt: beforeNoon(100 * DAY_MS) });
  for (const driver of drivers) {
    const dispute = { verdict: 'paid_or_forbidden', createdAt: beforeNoon(60 * DAY_MS - HOUR_MS) };
    await postCheck(driver, spot, dispute).expect(201);
  }
  const phone = await openPhone();
  await openOffline(phone, spot);
  await expect(phone.text('Reported paid', { exact: true })).toBeVisible();
  await phone.expectAccessible();

  await phone.page.clock.fastForward(2 * HOUR_MS);
  await expect(phone.text('Found paid or forbidden 60 days ago')).toBeVisible();
  await expect(phone.text('Reported paid')).toBeHidden();
});

atNoon('trust ages and the limit ends while the app stays open', async ({ server, openPhone }) => {
  const [author, driver] = await signInMany(server, 2);
  const spot = await addSpot(author, { createdAt: beforeNoon(100 * DAY_MS) });
  await postCheck(driver, spot, { createdAt: beforeNoon(29 * DAY_MS) }).expect(201);
  const phone = await openPhone({ email: driver.email });
  await openOffline(phone, spot);
  await expect(phone.text('Confirmed free 29 days ago')).toBeVisible();
  await expect(phone.button(FREE)).toBeDisabled();

  await phone.page.clock.fastForward(DAY_MS + HOUR_MS);
  await expect(phone.text('Needs a check: confirmed 30 days ago')).toBeVisible();
  await expect(phone.button(FREE)).toBeEnabled();
});

test('Navigate remembers the choice, and the return asks until it is answered', async ({
  server,
  openPhone,
}) => {
  const spot = await addSpot(await server.signIn(), { lat: 55.72412, lon: 37.56341 });
  const phone = await openPhone({ email: newEmail() });
  const links = await phone.recordOpenedLinks();
  const card = phone.page.getByTestId('return-card').filter({ visible: true });
  await openSpot(phone, spot);
  await phone.button('Navigate').click();
  await phone.button('2GIS').click();
  await expect
    .poll(() => links)
    .toEqual(['https://2gis.ru/routeSearch/rsType/car/to/37.563410,55.724120']);
  await expect(card).toBeHidden();

  await leaveAndReturn(phone);
  await expect(card).toContainText('Was it still free?');
  await card.getByRole('button', { name: "Don't answer" }).click();
  await leaveAndReturn(phone);
  await expect(card).toBeHidden();

  await openSpot(phone, spot);
  await phone.button('Navigate').click();
  await expect.poll(() => links).toEqual([links[0], links[0]]);
  // The phone ended the app while the navigator was in front.
  await phone.open('/');
  await card.getByRole('button', { name: FREE }).click();
  await serverSpot(server, spot).toMatchObject({ confirmFree: 1 });
  await expect(card).toBeHidden();
});

test('coordinates copy with decimal points in Russian too', async ({ server, openPhone }) => {
  const spot = await addSpot(await server.signIn(), { lat: 55.72412, lon: 37.5634 });
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await openPhone({ language: 'ru', width: 320, permissions });
  await openSpot(phone, spot);
  await phone.button('Скопировать координаты').click();
  await expect(phone.text('Координаты скопированы')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    '55.72412, 37.56340',
  );
});
