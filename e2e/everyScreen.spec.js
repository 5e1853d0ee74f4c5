// Opens every screen by its link, online and then offline. ALL_PHONES=1 tries every role, language,
// width and theme instead of two of them, and SCREENSHOTS=DIRECTORY keeps a picture of each visit.
import path from 'node:path';
import { addComment, addPhoto, addSpot, postCheck, postReport } from '../server/testing/actions.js';
import { MODERATOR_EMAIL } from '../server/testing/client.js';
import { expect, test } from './fixtures.js';
import { listScreens, TEXT_KEY } from './screenList.js';

const EMAILS = { guest: undefined, driver: 'driver@example.org', moderator: MODERATOR_EMAIL };
const HEIGHTS = { 320: 640, 430: 932 };
const PHONES = process.env.ALL_PHONES
  ? Object.keys(EMAILS).flatMap((role) =>
      ['ru', 'en'].flatMap((language) =>
        [320, 430].flatMap((width) =>
          ['light', 'dark'].map((colorScheme) => ({ role, language, width, colorScheme })),
        ),
      ),
    )
  : [
      { role: 'moderator', language: 'ru', width: 320, colorScheme: 'dark' },
      { role: 'guest', language: 'en', width: 430, colorScheme: 'light' },
    ];

/** Gives the driver something in each of their lists. */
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
  const comment = await addComment(driver, spot);
  await postReport(other, 'comment', comment).expect(201);
  return { spot, own, comment };
}

/**
 * Texts and controls that cross a side of the window. The page's own width would not tell, since
 * every screen clips. Maps and rows that scroll sideways are meant to cross it.
 */
function findCutOff() {
  const scrollsSideways = (element) =>
    Boolean(element) &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir], [role=button], input, textarea, select')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .filter((element) => !element.closest('.leaflet-container') && !scrollsSideways(element))
    .map((element) => element.textContent || element.outerHTML);
}

async function expectSound(phone, title, content) {
  const { page } = phone;
  await expect(page.getByRole('heading').first()).toHaveText(title);
  await expect(phone.text(content).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await phone.expectAccessible();
  await expect(phone.text(TEXT_KEY)).toHaveCount(0);
  expect(await page.evaluate(findCutOff)).toEqual([]);
}

for (const { role, language, width, colorScheme } of PHONES) {
  test(`every screen is sound for a ${role}, in ${language} at ${width} px, ${colorScheme}`, async ({
    server,
    openPhone,
  }) => {
    test.slow();
    const scene = await fillServer(server, EMAILS[role]);
    const phone = await openPhone({
      email: EMAILS[role],
      language,
      width,
      colorScheme,
      height: HEIGHTS[width],
    });
    for (const connection of ['online', 'offline']) {
      if (connection === 'offline') await phone.goOffline();
      const screens = listScreens({ role, language, isOnline: connection === 'online', ...scene });
      for (const [name, [link, title, content]] of Object.entries(screens)) {
        await test.step(`${name}, ${connection}`, async () => {
          await phone.open(link);
          await expectSound(phone, title, content);
          if (!process.env.SCREENSHOTS) return;
          const file = `${[role, language, width, colorScheme, connection, name].join('_')}.png`;
          await phone.page.screenshot({ path: path.join(process.env.SCREENSHOTS, file) });
        });
      }
    }
  });
}
