import { DAY_MS } from '../rules/index.js';
import { WORKING_NOON } from '../rules/testing/checks.js';
import {
  addComment,
  addPhoto,
  addSpot,
  postCheck,
  postReport,
  readSpot,
  signInMany,
} from '../server/testing/actions.js';
import { MODERATOR_EMAIL, newEmail } from '../server/testing/client.js';
import { vandalise } from '../server/testing/vandalism.js';
import { atNoon, expect, test } from './fixtures.js';

const CENTRE = { lat: 55.7522, lon: 37.6156 };

atNoon(
  'one ban leaves another phone with the spots, counts and states that it had',
  async ({ server, openPhone }) => {
    test.slow();
    const [author, checker] = await signInMany(server, 2);
    // Days old, so that no age on the screen changes while the test runs.
    const createdAt = new Date(WORKING_NOON - 2 * DAY_MS).toISOString();
    const spots = [];
    for (const step of [0, 1, 2, 3])
      spots.push(await addSpot(author, { ...CENTRE, lon: CENTRE.lon + step / 500, createdAt }));
    await postCheck(checker, spots[3], { createdAt }).expect(201);

    const driver = await openPhone();
    const rows = driver.page.getByRole('button', { name: /Тестовая улица|Нигде/ });
    async function look(rowCount) {
      await driver.open(`/nearby?lat=${CENTRE.lat}&lon=${CENTRE.lon}`);
      await expect(rows).toHaveCount(rowCount);
      const shown = await rows.allInnerTexts();
      await driver.open(`/spot/${spots[3].id}`);
      await expect(driver.page.getByTestId('check-history')).toBeVisible();
      const trust = await driver.page.getByTestId('trust-card').innerText();
      const checks = await driver.page.getByTestId('check-history').innerText();
      return { shown, checks, trust };
    }
    const before = await look(4);

    await vandalise(server, newEmail(), spots);
    await driver.restart();
    await expect(driver.text('Купите шины')).toBeVisible();
    await expect(driver.page.getByTestId('check-history')).toContainText('Now paid or forbidden');

    const moderator = await openPhone({ email: MODERATOR_EMAIL });
    await moderator.open('/moderation-queue');
    await moderator.tab('Drivers').click();
    const busiest = moderator.page.getByTestId('moderation-driver').first();
    await expect(busiest).toContainText('6 accounts, one mailbox');
    await moderator.expectAccessible();
    await busiest.click();
    await moderator.button('Ban').click();
    await moderator.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Ban', exact: true })
      .click();
    await expect(moderator.button('Unban')).toBeVisible();

    await driver.restart();
    await expect(driver.text('No comments yet')).toBeVisible();
    expect(await look(4)).toEqual(before);
  },
);

test('a double tap decides one case, and Undo brings it back', async ({ server, openPhone }) => {
  const [author, reporter] = await signInMany(server, 2);
  const spot = await addSpot(author);
  for (const text of ['First', 'Second']) {
    await postReport(reporter, 'comment', await addComment(author, spot, { text })).expect(201);
  }
  const phone = await openPhone({ email: MODERATOR_EMAIL });
  await phone.open('/moderation-queue');
  const cases = phone.page.getByTestId('moderation-case');
  await expect(cases).toHaveCount(2);

  await phone.button('Hide').first().dblclick({ delay: 60 });
  await expect(phone.text('Hidden until restored')).toBeVisible();
  expect((await readSpot(server.guest, spot)).comments).toMatchObject([{ text: 'First' }]);
  await phone.button('Undo').click();
  await expect(cases).toHaveCount(2);
  expect((await readSpot(server.guest, spot)).comments).toHaveLength(2);
});

test('a moderator hides a photo and a spot where they stand, and opens the hidden spot', async ({
  server,
  openPhone,
}) => {
  const author = await server.signIn();
  const [spot, other] = [
    await addSpot(author, { description: 'Rude words' }),
    await addSpot(author),
  ];
  await addPhoto(author, spot);
  const phone = await openPhone({ email: MODERATOR_EMAIL });
  await phone.open(`/spot/${spot.id}`);
  await phone.row(/Open photo 1/).click();
  await phone.button('Hide photo').click();
  await expect(phone.text('Hidden until restored')).toBeVisible();
  expect((await readSpot(server.guest, spot)).photos).toEqual([]);
  await phone.button('More actions').click();
  await phone.button('Hide spot').click();
  await expect(phone.text('Hidden from drivers')).toBeVisible();

  await phone.open('/moderation-queue');
  await phone.tab('Hidden').click();
  await phone.row('Open the spot').click();
  await expect(phone.text('Rude words')).toBeVisible();
  await phone.expectAccessible();
  await phone.row("The author's other work").click();
  await expect(phone.text(other.address)).toBeVisible();
});
