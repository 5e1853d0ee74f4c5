import {
  addComment,
  addPhoto,
  addSpot,
  postReport,
  signInMany,
} from '../server/testing/actions.js';
import { expect, test } from './fixtures.js';
import { leaveAndReturn, openSpot } from './spotDetail.js';

test('only the author deletes a spot, and it leaves other phones', async ({
  server,
  openPhone,
}) => {
  const author = await server.signIn();
  const spot = await addSpot(author);
  const guest = await openPhone();
  await openSpot(guest, spot);
  await guest.button('More actions').click();
  await expect(guest.button('Report spot')).toBeVisible();
  await expect(guest.button('Edit spot')).toBeHidden();
  await expect(guest.button('Delete spot')).toBeHidden();
  await guest.button('Cancel').click();

  const phone = await openPhone({ email: author.email });
  await openSpot(phone, spot);
  await phone.button('More actions').click();
  await phone.button('Delete spot').click();
  await phone.button('Delete').click();
  await expect(phone.tab('Map')).toBeVisible();
  await expect.poll(async () => (await server.guest.get(`/spots/${spot.id}`)).status).toBe(404);

  await leaveAndReturn(guest);
  await expect(guest.text('This spot is not on the map')).toBeVisible();
});

test('an author sees their hidden spot and comment under review', async ({ server, openPhone }) => {
  const [author, ...reporters] = await signInMany(server, 4);
  const spot = await addSpot(author);
  const comment = await addComment(author, spot);
  for (const reporter of reporters) await postReport(reporter, 'comment', comment).expect(201);
  for (const reporter of reporters) await postReport(reporter, 'spot', spot).expect(201);

  const phone = await openPhone({ email: author.email, width: 320 });
  await openSpot(phone, spot);
  await expect(phone.text('Under review')).toHaveCount(2);
  await expect(phone.page.getByTestId('comment')).toHaveText(/Under review.*Есть места/);
  await phone.expectAccessible();
});

test('the photo gallery is a dialog from its first frame', async ({ server, openPhone }) => {
  const author = await server.signIn();
  const spot = await addSpot(author);
  await addPhoto(author, spot);
  const phone = await openPhone();
  const { page } = phone;
  await openSpot(phone, spot);
  await page.addStyleTag({ content: '* { animation-play-state: paused !important }' });

  const opener = phone.button('Open photo 1 of 1');
  await opener.click();
  const gallery = page.getByRole('dialog', { name: 'Photos' });
  await expect(phone.button('Report photo')).toBeVisible();
  await phone.expectAccessible();
  await expect(gallery.locator(':focus')).toHaveCount(1);

  await page.keyboard.press('Escape');
  await expect(phone.button('Report photo')).toBeHidden();
  await expect(opener).toBeFocused();
});
