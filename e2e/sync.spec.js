import { addSpot, readSpot } from '../server/testing/actions.js';
import { newEmail } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';

async function writeComment(page, text) {
  await page.getByRole('button', { name: 'Write a comment' }).click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByTestId('comment').filter({ hasText: text })).toContainText('pending');
}

let author;
let spot;
let phone;
const textsOnServer = async () =>
  (await readSpot(author.api, spot)).comments.map(({ text }) => text);

test.beforeEach(async ({ server, openPhone }) => {
  author = await server.signIn();
  spot = await addSpot(author);
  phone = await openPhone({ email: newEmail() });
  await phone.open(`/spot/${spot.id}`);
  await expect(phone.text(spot.address)).toBeVisible();
  await phone.goOffline();
});

test('acceptance check 7: Offline queue', async () => {
  await writeComment(phone.page, 'Room for three cars');
  await phone.killAndRestart();
  await expect(phone.page.getByTestId('comment')).toContainText('pending');
  expect(await textsOnServer()).toEqual([]);

  await phone.goOnline();
  await expect(phone.text('pending')).toBeHidden();
  await expect(phone.text('Room for three cars')).toHaveCount(1);
  expect(await textsOnServer()).toEqual(['Room for three cars']);
});

test("two tabs see and keep each other's unsent work", async () => {
  const secondTab = await phone.context.newPage();
  await secondTab.goto(phone.page.url());
  await writeComment(secondTab, 'From the second tab');
  await writeComment(phone.page, 'From the first tab');
  await expect(secondTab.getByTestId('comment')).toHaveCount(2);

  await phone.goOnline();
  await expect(secondTab.getByText('pending')).toHaveCount(0);
  expect(await textsOnServer()).toEqual(['From the first tab', 'From the second tab']);
});

test('a refused comment waits with its text and reason', async () => {
  phone.expectRefusal(404, `POST /spots/${spot.id}/comments`);
  await writeComment(phone.page, 'The gate is open');
  await phone.button('pending. Waiting to send').click();
  await author.api.delete(`/spots/${spot.id}`).expect(204);
  await phone.goOnline();
  await expect(phone.text('It was removed or is no longer visible.')).toBeVisible();
  await expect(phone.text('The gate is open')).toBeVisible();
  await phone.expectAccessible();

  await phone.button('Discard').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(phone.text('Everything is sent')).toBeVisible();
});
