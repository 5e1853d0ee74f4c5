import { storedFiles } from '../server/media/testing/photos.js';
import { addComment, addPhoto, addSpot } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';
import { answer, field, openProfile } from './profileScreen.js';

const PASSWORD = 'мой жёлтый двор у метро, третий подъезд слева';

test('acceptance check 12: Account deletion', async ({ openPhone, server, storage }) => {
  const driver = await server.signIn();
  const spot = await addSpot(driver);
  await addComment(driver, spot, { text: 'Room for three cars' });
  await addPhoto(driver, spot);
  const phone = await openProfile(openPhone, driver);
  const second = await openPhone();
  await second.open(`/spot/${spot.id}`);
  await expect(second.text('Added by Night owl')).toBeVisible();
  await expect(second.text('Room for three cars')).toBeVisible();
  await expect(second.page.locator('img[src^="blob:"]').first()).toBeAttached();

  await phone.row('Delete account').click();
  await expect(phone.text('Kept: your spots')).toBeVisible();
  await answer(phone, 'Cancel');
  await driver.api.get('/me').expect(200);
  // Until its next sync, a phone may still ask for the deleted photo.
  for (const device of [second, phone]) device.expectRefusal(404, 'GET /photos/*');
  phone.expectTokenToEnd();
  await phone.row('Delete account').click();
  await answer(phone, 'Delete for good');
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect(phone.text('You are browsing as a guest')).toBeVisible();

  await second.restart();
  await phone.open(`/spot/${spot.id}`);
  for (const device of [second, phone]) {
    await expect(device.text('Added by Former driver')).toBeVisible();
    await expect(device.text(spot.address)).toBeVisible();
    await expect(device.text(/Room for three cars|Night owl/)).toHaveCount(0);
    await expect(device.page.locator('img[src^="blob:"]')).toHaveCount(0);
  }
  expect(await storedFiles(storage.DATA_DIR)).toEqual([]);
});

test("the driver's other phone forgets a deleted account", async ({ openPhone, server }) => {
  const driver = await server.signIn();
  const phone = await openProfile(openPhone, driver);
  phone.expectTokenToEnd();
  await driver.api.delete('/me').expect(204);
  await phone.restart();
  await expect(phone.text('You are browsing as a guest')).toBeVisible();
});

test('offline, a deletion fails in words and deletes nothing', async ({ openPhone, server }) => {
  const driver = await server.signIn();
  const phone = await openProfile(openPhone, driver);
  await phone.goOffline();
  await phone.row('Delete account').click();
  await answer(phone, 'Delete for good');
  await expect(phone.text("Can't reach the server")).toBeVisible();
  await expect(phone.text('Night owl')).toBeVisible();
  await driver.api.get('/me').expect(200);
});

test('a new driver gets past slips and a restart, and is asked for a name once', async ({
  openPhone,
  server,
}) => {
  const email = newEmail();
  const phone = await openPhone();
  phone.expectRefusal(401, 'POST /auth/verify');
  await phone.tab('Profile').click();
  await phone.button('Sign in').click();
  await field(phone, 'E-mail').fill('driv\u0435r@example.org');
  await phone.button('Send me a code').click();
  await expect(phone.text('has a Cyrillic letter')).toBeVisible();
  await phone.expectAccessible();
  await field(phone, 'E-mail').fill(` ${email.toUpperCase()} `);
  await phone.button('Send me a code').click();
  const code = await server.readCode(email);
  await expect(phone.text(/a new code in \d+ s/)).toBeVisible();

  await phone.restart();
  await field(phone, 'Code from the e-mail').fill(code === '000000' ? '000001' : '000000');
  await expect(phone.text('This code is wrong')).toBeVisible();
  await phone.expectAccessible();
  await field(phone, 'Code from the e-mail').fill(`Your sign-in code: ${code}, for 10 minutes`);

  await phone.button('Choose a name').click();
  await field(phone, 'Display name').fill('Я');
  await phone.button('Save').click();
  await expect(phone.text('Use at least 2 characters')).toBeVisible();
  await phone.button('Later').click();
  await phone.restart();
  await expect(phone.row(/^Driver \d{4}: change name/)).toBeVisible();
  await expect(field(phone, 'Display name')).toHaveCount(0);
});

test('a password is set, used, changed and recovered', async ({ openPhone, server }) => {
  const driver = await server.signIn();
  const phone = await openProfile(openPhone, driver);
  phone.expectRefusal(401, 'POST /auth/password');
  phone.expectRefusal(403, 'PUT /me/password');
  const save = () => {
    phone.expectTokenToEnd();
    return phone.button('Save password').click();
  };
  const signInWith = (password) =>
    server.guest.post('/auth/password').send({ email: driver.email, password });

  await phone.row('Password').click();
  await field(phone, 'New password').fill(PASSWORD);
  await save();
  await expect(phone.text('Password saved')).toBeVisible();
  await driver.api.get('/me').expect(401);

  await phone.row('Sign out').click();
  await answer(phone, 'Sign out');
  await phone.button('Sign in').click();
  await phone.button('Use a password').click();
  await field(phone, 'E-mail').fill(driver.email);
  await field(phone, 'Password').fill(`${PASSWORD}!`);
  await field(phone, 'Password').press('Enter');
  await expect(phone.text('The address or the password is wrong')).toBeVisible();
  await field(phone, 'Password').fill(PASSWORD);
  await field(phone, 'Password').press('Enter');
  await expect(phone.text('Night owl')).toBeVisible();

  await phone.row('Password').click();
  await field(phone, 'Current password').fill('a slip');
  await field(phone, 'New password').fill('second password');
  await save();
  await expect(phone.text('This is not your current password')).toBeVisible();
  await phone.expectAccessible();
  await field(phone, 'Current password').fill(PASSWORD);
  await save();
  await expect(phone.text('Night owl')).toBeVisible();
  await signInWith('second password').expect(200);

  await phone.row('Password').click();
  await phone.button('I forgot my password').click();
  await field(phone, 'New password').fill('third password');
  await save();
  await field(phone, 'Code from the e-mail').fill(await server.readCode(driver.email));
  await expect(phone.text('Night owl')).toBeVisible();
  await signInWith('third password').expect(200);
});

test('a deletion that meets a 401 goes through Sign-in and finishes', async ({
  openPhone,
  server,
}) => {
  const driver = await server.signIn();
  const phone = await openProfile(openPhone, driver);
  phone.expectTokenToEnd();
  await phone.row('Delete account').click();
  await driver.api.put('/me/password').send({ password: PASSWORD }).expect(200);
  await answer(phone, 'Delete for good');

  await expect(field(phone, 'E-mail')).toHaveValue(driver.email);
  // The deletion ends the new token too, which a sync may be using.
  phone.expectRefusal(401, 'GET /*');
  await phone.completeSignIn(driver.email);

  await expect(phone.text('Your account has been deleted')).toBeVisible();
  expect((await driver.api.get('/me')).body.error.accountDeleted).toBe(true);
});
