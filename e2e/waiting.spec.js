import { addSpot, northOf, readSpot } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';
import { PLACE, spotForm } from './spotForm.js';

let author;
let spot;
let phone;

test.beforeEach(async ({ server, openPhone }) => {
  const email = newEmail();
  author = await server.signIn(email);
  spot = await addSpot(author, { ...PLACE, description: 'Before' });
  phone = await openPhone({ email });
  await phone.open(`/spot/${spot.id}`);
  await expect(phone.text(spot.address)).toBeVisible();
});

test('a check is sent as the page closes', async () => {
  await phone.button('Now paid or forbidden').click();
  await expect(phone.text('pending').first()).toBeVisible();
  await phone.page.close();
  await expect.poll(async () => (await readSpot(author.api, spot)).confirmPaid).toBe(1);
});

test('Waiting shows each change, and discarding a deletion brings them back', async () => {
  const form = spotForm(phone);
  const cards = phone.page.getByTestId('waiting-op');
  await phone.goOffline();
  await phone.button('More actions').click();
  await phone.button('Edit spot').click();
  await form.place(northOf(PLACE, 5000), 'Беговая улица, 3');
  await form.next();
  await form.kind('Near a park').click();
  await form.addPhotos(1);
  await form.save();
  await phone.button('More actions').click();
  await phone.button('Delete spot').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await expect(phone.text('Беговая улица, 3')).toBeHidden();

  await phone.open('/waiting');
  await expect(cards).toHaveText([/Spot deletion.*Беговая улица, 3/]);
  await phone.button('Discard').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(cards.first()).toContainText(/Moved 5\skm.*Courtyard → Near a park/);
  await expect(cards.last().getByRole('img', { name: 'Photo' }).first()).toBeVisible();
  await phone.expectAccessible();

  await phone.goOnline();
  await expect(phone.text('Everything is sent')).toBeVisible();
  expect(await readSpot(author.api, spot)).toMatchObject({ kind: 'park', photos: [{}] });
});
