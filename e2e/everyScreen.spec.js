// Opens every screen by its link, online and then offline. ALL_PHONES=1 tries every role, language
// and width instead of two of them, and SCREENSHOTS=DIRECTORY keeps a picture of each visit.
import path from 'node:path';
import { addComment, addPhoto, addSpot, postCheck, postReport } from '../server/testing/actions.js';
import { MODERATOR_EMAIL } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';

const EMAILS = { guest: undefined, driver: 'driver@example.org', moderator: MODERATOR_EMAIL };
const HEIGHTS = { 320: 640, 430: 932 };
const PHONES = process.env.ALL_PHONES
  ? Object.keys(EMAILS).flatMap((role) =>
      ['ru', 'en'].flatMap((language) => [320, 430].map((width) => ({ role, language, width }))),
    )
  : [
      { role: 'moderator', language: 'ru', width: 320 },
      { role: 'guest', language: 'en', width: 430 },
    ];
const PLAIN_LINKS = `/ /search /favourites /profile /spot-form /nearby /legend /sign-in /password
  /my-spots /my-checks /my-comments /about /offline-data /waiting /moderation-queue`.split(/\s+/);
// A text whose key is missing shows as that key.
const TEXT_KEY = /\b(adding|common|map|moderation|profile|search|spot|sync)\.[a-z]\w+/;

/** Gives the driver something in each of their lists, and gives the links to every screen. */
async function fillServer(server, email) {
  const [driver, other] = [await server.signIn(email), await server.signIn()];
  const own = await addSpot(driver, { lat: 55.7271, lon: 37.5672, address: 'улица Усачёва, 29' });
  const spot = await addSpot(other, {
    lat: 55.7252,
    lon: 37.5781,
    address: 'Комсомольский проспект, 42, строение 1, со стороны Третьей Фрунзенской улицы',
    description: 'Шлагбаума нет. Въезд с переулка, после семи вечера мест не бывает.',
  });
  await addPhoto(other, spot);
  await postCheck(driver, spot).expect(201);
  await driver.api.put(`/favorites/${spot.id}`).expect(204);
  await postReport(other, 'comment', await addComment(driver, spot)).expect(201);
  return {
    ...Object.fromEntries(PLAIN_LINKS.map((link) => [link.slice(1) || 'map', link])),
    district: '/district/hamovniki',
    spot: `/spot/${spot.id}`,
    edit: `/spot-form?spotId=${own.id}`,
    report: `/report/spot/${spot.id}`,
  };
}

async function expectSound(phone) {
  const { page } = phone;
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await phone.expectAccessible();
  await expect(phone.text(TEXT_KEY)).toHaveCount(0);
  const overflow = await page.evaluate(() => document.body.scrollWidth - window.innerWidth);
  expect(overflow).toBeLessThanOrEqual(0);
}

for (const { role, language, width } of PHONES) {
  test(`every screen is sound for a ${role}, in ${language} at ${width} px`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const links = await fillServer(server, EMAILS[role]);
    const phone = await openPhone({ email: EMAILS[role], language, width, height: HEIGHTS[width] });
    for (const connection of ['online', 'offline']) {
      if (connection === 'offline') await phone.goOffline();
      for (const [name, link] of Object.entries(links)) {
        await test.step(`${name}, ${connection}`, async () => {
          await phone.open(link);
          await expectSound(phone);
          if (!process.env.SCREENSHOTS) return;
          const file = `${[role, language, width, connection, name].join('_')}.png`;
          await phone.page.screenshot({ path: path.join(process.env.SCREENSHOTS, file) });
        });
      }
    }
  });
}
