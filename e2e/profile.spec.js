import { DAY_MS } from '../rules/index.js';
import { addComment, addSpot, postCheck, readSpot } from '../server/testing/actions.js';
import { MODERATOR_EMAIL } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';
import { answer, field, openProfile } from './profileScreen.js';
import { cameraFile } from './spotForm.js';

const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

async function rename(phone, name) {
  await phone.row(': change name').click();
  await field(phone, 'Display name').fill(name);
  await phone.button('Save').click();
  await expect(phone.row(`${name}: change name`)).toBeVisible();
}

test('each count opens its list, and each row its spot', async ({ openPhone, server }) => {
  const [driver, other] = [await server.signIn(), await server.signIn()];
  await addSpot(driver, { address: 'New street' });
  await addSpot(driver, { address: 'Old street', createdAt: daysAgo(200) });
  const disputed = await addSpot(driver, { address: 'Disputed street' });
  await postCheck(other, disputed, { verdict: 'paid_or_forbidden' }).expect(201);
  const foreign = await addSpot(other, { address: 'Far avenue' });
  await postCheck(driver, foreign).expect(201);
  await addComment(driver, foreign, { text: 'Room for three cars' });
  await addComment(driver, foreign, { text: 'Full after seven' });
  const phone = await openProfile(openPhone, driver);
  await expect(phone.row('My spots')).toContainText('2 need a check');
  await phone.expectAccessible();

  await phone.row(/^3\s*Spots added/).click();
  await expect(phone.row(/ street/)).toContainText(['Disputed street', 'Old street', 'New street']);
  await phone.button('Back').click();

  await phone.row(/^1\s*Checks/).click();
  await expect(phone.row('Far avenue')).toContainText('Still free');
  await phone.expectAccessible();
  await phone.button('Back').click();

  await phone.row(/^2\s*Comments/).click();
  await expect(phone.row('Far avenue')).toContainText(['Full after seven', 'Room for three cars']);
  await phone.row('Full after seven').click();
  await expect(phone.page).toHaveURL(`/spot/${foreign.id}`);
});

test('a name and an avatar changed offline survive a restart, and are sent', async ({
  openPhone,
  server,
}) => {
  const driver = await server.signIn();
  const spot = await addSpot(driver);
  const phone = await openProfile(openPhone, driver);
  const readAvatarUrl = async () => (await driver.api.get('/me')).body.avatarUrl;
  await expect(phone.button('Add an avatar')).toContainText('NO');
  await phone.goOffline();

  await rename(phone, 'Early bird');
  await phone.button('Add an avatar').click();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('Choose from gallery').click();
  await (await chooser).setFiles(await cameraFile(1));
  await expect(phone.page.getByTestId('avatar')).toBeVisible();
  await phone.killAndRestart();
  await expect(phone.text('Early bird')).toBeVisible();
  await expect(phone.page.getByTestId('avatar')).toBeVisible();
  await expect(phone.row(/^Waiting to send/)).toContainText('2');

  // The phone keeps its own file, so the avatar needs no download.
  await phone.page.route('**/avatars/*', (route) => route.abort('internetdisconnected'));
  await phone.goOnline();
  await expect(phone.text('pending')).toHaveCount(0);
  await expect.poll(readAvatarUrl).not.toBeNull();
  expect((await readSpot(server.guest, spot)).authorName).toBe('Early bird');
  await expect(phone.page.getByTestId('avatar')).toBeVisible();
  await phone.goOffline();
  await phone.restart();
  await expect(phone.page.getByTestId('avatar')).toBeVisible();

  await phone.goOnline();
  await phone.button('Change avatar').click();
  await answer(phone, 'Remove picture');
  await expect(phone.button('Add an avatar')).toContainText('EB');
  await expect.poll(readAvatarUrl).toBeNull();
});

test('signing out warns of unsent work, which waits for its own account', async ({
  openPhone,
  server,
}) => {
  const driver = await server.signIn();
  await addSpot(driver);
  const phone = await openProfile(openPhone, driver);
  const signOut = async () => {
    await phone.row('Sign out').click();
    await answer(phone, 'Sign out');
    await expect(phone.text('You are browsing as a guest')).toBeVisible();
  };
  await phone.goOffline();
  await rename(phone, 'Early bird');
  await phone.row('Sign out').click();
  await expect(phone.text('1 change has not been sent')).toBeVisible();
  await answer(phone, 'Cancel');
  await signOut();
  await expect(phone.page.getByText(driver.email)).toHaveCount(0);

  await phone.goOnline();
  await phone.button('Sign in').click();
  await phone.completeSignIn(MODERATOR_EMAIL);
  await phone.button('Later').click();
  await expect(phone.row(/^0\s*Spots added/)).toBeVisible();
  await expect(phone.row('Moderation queue')).toBeVisible();
  expect((await driver.api.get('/me')).body.displayName).toBe('Night owl');

  await signOut();
  await phone.button('Sign in').click();
  await phone.completeSignIn(driver.email);
  await expect(phone.text('Early bird')).toBeVisible();
  await expect(phone.row('Moderation queue')).toHaveCount(0);
  await expect.poll(async () => (await driver.api.get('/me')).body.displayName).toBe('Early bird');
});

test('a guest sets the navigator and the language, and reads About', async ({ openPhone }) => {
  const phone = await openPhone({ offline: true });
  await phone.tab('Profile').click();
  await expect(phone.row('Offline data')).toBeVisible();
  await expect(phone.row('Delete account')).toHaveCount(0);
  await phone.row('Navigator').click();
  await answer(phone, '2GIS');
  await phone.row('Language').click();
  await answer(phone, 'Русский');

  await phone.restart();

  await expect(phone.row('Навигатор')).toContainText(/2ГИС|2GIS/);
  await phone.row('О приложении').click();
  await expect(phone.text('Нет гарантии, что место бесплатное')).toBeVisible();
  await expect(
    phone.page.getByRole('link', { name: 'Участники OpenStreetMap' }).last(),
  ).toBeVisible();
  await expect(phone.row(/Версия \d+\.\d+/)).toBeVisible();
  await phone.expectAccessible();
});
