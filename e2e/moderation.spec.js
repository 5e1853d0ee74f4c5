import {
  addComment,
  addPhoto,
  addSpot,
  postReport,
  readSpot,
  signInMany,
} from '../server/testing/actions.js';
import { MODERATOR_EMAIL, newEmail } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';

const RUDE = 'Buy cheap tyres here';

const chooseReason = (phone, label) =>
  phone.page.getByRole('combobox', { name: 'Reason' }).selectOption({ label });

async function openQueue(openPhone) {
  const phone = await openPhone({ email: MODERATOR_EMAIL });
  await phone.tab('Profile').click();
  await phone.page.getByRole('button', { name: 'Moderation queue' }).click();
  return phone;
}

const reportsOn = async ({ api }) => (await api.get('/moderation/reports')).body.reports;

test('acceptance check 10: Reports', async ({ server, openPhone }) => {
  test.slow();
  const author = await server.signIn();
  const spot = await addSpot(author);
  await addComment(author, spot, { text: RUDE });
  const moderatorAccount = await server.signIn(MODERATOR_EMAIL);

  for (const count of [1, 2, 3]) {
    const reporter = await openPhone({ email: newEmail() });
    await reporter.open(`/spot/${spot.id}`);
    await expect(reporter.text(RUDE)).toBeVisible();
    await reporter.button('Comment actions').click();
    await reporter.button('Report comment').click();
    await chooseReason(reporter, 'Spam');
    await reporter.button('Send report').click();
    await expect.poll(() => reportsOn(moderatorAccount)).toHaveLength(count);
    await reporter.page.close();
  }

  const guest = await openPhone();
  await guest.open(`/spot/${spot.id}`);
  await expect(guest.text('No comments yet')).toBeVisible();
  await expect(guest.text(RUDE)).toHaveCount(0);

  const authorsPhone = await openPhone({ email: author.email });
  await authorsPhone.open(`/spot/${spot.id}`);
  await expect(authorsPhone.page.getByTestId('comment')).toContainText('Under review');

  const moderator = await openQueue(openPhone);
  const card = moderator.page.getByTestId('moderation-case');
  await expect(card).toContainText(RUDE);
  await expect(card).toContainText('Hidden from drivers');
  await expect(card.getByText('Spam')).toHaveCount(3);
  await moderator.expectAccessible();

  await moderator.button('Dismiss').click();
  await expect(moderator.text('No open reports')).toBeVisible();
  await guest.restart();
  await expect(guest.text(RUDE)).toBeVisible();
});

test('a moderator hides a photo, still sees it, and restores it', async ({ server, openPhone }) => {
  const [author, reporter] = await signInMany(server, 2);
  const spot = await addSpot(author);
  await postReport(reporter, 'photo', await addPhoto(author, spot)).expect(201);

  const phone = await openQueue(openPhone);
  await phone.button('Hide').click();
  await expect(phone.text('No open reports')).toBeVisible();
  expect((await readSpot(server.guest, spot)).photos).toEqual([]);

  await phone.restart();
  await phone.tab('Hidden').click();
  await expect(phone.page.getByAltText('Reported photo')).toHaveJSProperty('naturalWidth', 64);
  await phone.button('Restore').click();
  await expect(phone.text('Nothing is hidden')).toBeVisible();
  expect((await readSpot(server.guest, spot)).photos).toHaveLength(1);
});

test('a third report, sent from offline with a dispute, hides the spot and keeps the dispute', async ({
  server,
  openPhone,
}) => {
  const [author, ...reporters] = await signInMany(server, 3);
  const spot = await addSpot(author);
  for (const reporter of reporters) await postReport(reporter, 'spot', spot).expect(201);
  const phone = await openPhone({ email: newEmail() });
  await phone.open(`/spot/${spot.id}`);
  await phone.button('More actions').click();
  await phone.goOffline();
  await phone.button('Report spot').click();

  await phone.button('Send report').click();
  await expect(phone.text('Choose a reason to send the report')).toBeVisible();
  await chooseReason(phone, 'Paid or forbidden');
  await phone.page.getByRole('checkbox', { name: 'Also record a dispute' }).click();
  await phone.page.getByRole('textbox', { name: 'Details' }).fill('There is a meter now');
  await phone.expectAccessible();
  await phone.button('Back').click();
  await expect(phone.text('Discard this report?')).toBeVisible();
  await phone.button('Cancel').click();
  await phone.button('Send report').click();

  await phone.button('More actions').click();
  await phone.button('Report spot').click();
  await expect(phone.text('You have already reported this')).toBeVisible();
  await phone.goOnline();
  await expect
    .poll(() => readSpot(author.api, spot), { timeout: 30_000 })
    .toMatchObject({ status: 'hidden', confirmPaid: 1 });
});

test('the queue is closed to a driver', async ({ openPhone }) => {
  const phone = await openPhone({ email: newEmail() });
  await phone.open('/moderation-queue');
  await expect(phone.text('Only moderators can open the queue')).toBeVisible();
});
