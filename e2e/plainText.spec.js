import { MODERATOR_EMAIL, newEmail } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';
import { PLACE, spotForm } from './spotForm.js';

// Markup, SQL, and the placeholders of translations and of String.replace.
const hostile = (field) =>
  `${field} <img src=x onerror="window.hacked=1"><b id="hacked">&amp;</b> '); DROP TABLE spots; -- {{count}} $t(common.back) $& $1`;
const NAME = `<b id="hacked">'; DROP TABLE x --{{n}}`;

const field = (phone, name) => phone.page.getByRole('textbox', { name }).filter({ visible: true });

async function expectPlain(phone, ...texts) {
  for (const text of texts) await expect(phone.text(text).first()).toBeVisible();
  await expect(phone.page.locator('#hacked, img[src="x"]')).toHaveCount(0);
  expect(await phone.page.evaluate(() => window.hacked)).toBeUndefined();
}

test('markup and SQL typed into any field stay plain text', async ({ server, openPhone }) => {
  test.slow();
  const email = newEmail();
  const author = await openPhone();
  await author.open('/sign-in');
  await field(author, 'E-mail').fill(hostile('E-mail'));
  await author.button('Send me a code').click();
  await expectPlain(author, 'Type the whole address');
  await author.signIn(email);

  await author.tab('Profile').click();
  const nameField = field(author, 'Display name');
  const renameButton = author.page.getByRole('button', { name: /change name$/ });
  await nameField.or(renameButton).click();
  await nameField.fill(NAME);
  await nameField.press('Enter');
  await expectPlain(author, NAME);

  await author.page.getByRole('button', { name: /^Password/ }).click();
  await author.page.getByLabel('New password', { exact: true }).fill(hostile('Password'));
  // A new password ends the old token, which a sync may be using.
  author.expectTokenToEnd();
  await author.button('Save password').click();
  await expectPlain(author, 'Password saved');
  await server.guest
    .post('/auth/password')
    .send({ email, password: hostile('Password') })
    .expect(200);

  await author.tab('Map').click();
  const form = spotForm(author);
  await form.open();
  await form.coordinates.fill(hostile('Coordinates'));
  await form.place(PLACE, hostile('Address'));
  await form.next();
  await form.kind('Courtyard').click();
  await form.description.fill(hostile('Description'));
  await form.save();
  await author.button('Write a comment').click();
  await field(author, 'Your comment').fill(hostile('Comment'));
  await author.button('Send').click();
  const written = [hostile('Address'), hostile('Description'), hostile('Comment')];
  await expectPlain(author, ...written);
  await expect
    .poll(async () => (await server.guest.get('/spots')).body.spots)
    .toMatchObject([{ authorName: NAME, comments: [{ text: hostile('Comment') }] }]);

  const reader = await openPhone({ email: MODERATOR_EMAIL });
  await reader.page.getByTestId(/^pin-/).click();
  await expectPlain(reader, hostile('Address'));
  await reader.tab('Search').click();
  await reader.tab('District').click();
  await field(reader, 'Search').fill(hostile('Address'));
  await expectPlain(reader, 'Nothing found');
  await reader.tab('Address').click();
  await reader.row(hostile('Address')).click();
  await expectPlain(reader, ...written, `Added by ${NAME}`);

  await reader.button('More actions').click();
  await reader.button('Report spot').click();
  await reader.page.getByRole('combobox', { name: 'Reason' }).selectOption('other');
  await field(reader, 'Details').fill(hostile('Report'));
  await reader.button('Send report').click();
  const { api } = await server.signIn(MODERATOR_EMAIL);
  await expect
    .poll(async () => (await api.get('/moderation/reports')).body.reports)
    .toHaveLength(1);
  await reader.open('/moderation-queue');
  await expectPlain(reader, hostile('Report'), hostile('Address'), hostile('Description'), NAME);
});
