import { randomUUID } from 'node:crypto';
import { PHOTO_LIMITS } from '../../rules/index.js';
import { HOURLY_LIMITS } from '../../server/accounts/limits.js';
import { addSpot, postCheck, syncFrom } from '../../server/testing/actions.js';
import { newEmail } from '../../server/testing/client.js';
import { NEIGHBOURHOOD } from '../../server/testing/neighbourhood.js';
import { expect, test as base } from '../fixtures.js';
import { downloadPack } from '../offlineData.js';
import { spotForm } from '../spotForm.js';
import { startStack } from './stack.js';

const FOR_GOOD = /max-age=31536000, immutable/;

const test = base.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern
    async ({}, use) => {
      const endings = [];
      try {
        await use(await startStack(endings));
      } finally {
        for (const end of endings.reverse()) await end();
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  server: ({ stack }, use) => use(stack),
});
test.describe.configure({ mode: 'default' });

test('a driver signs in by mail, sends a photo, takes the pack and sees a dispute come', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ email: newEmail(), ignoreHTTPSErrors: true });
  const tileAnswers = [];
  phone.page.on('response', (answer) => {
    if (/\/tiles\/.*\.png\?v=/.test(answer.url()))
      tileAnswers.push(answer.headers()['cache-control']);
  });
  await downloadPack(phone);
  expect(tileAnswers.length).toBeGreaterThan(0);
  tileAnswers.forEach((caching) => expect(caching).toMatch(FOR_GOOD));

  await phone.open('/');
  const form = spotForm(phone);
  await form.reachDetails(NEIGHBOURHOOD.centre);
  await form.addPhotos(1);
  await form.save();
  const stored = async () => (await syncFrom(server.guest)).spots.find((one) => one.photos.length);
  await expect.poll(stored).toBeDefined();
  const spot = await stored();
  await server.guest.get(spot.photos[0].url).expect(200).expect('Content-Type', 'image/jpeg');

  await expect(phone.text('pending')).toBeHidden();
  await postCheck(await server.signIn(), spot, { verdict: 'paid_or_forbidden' }).expect(201);
  await expect(phone.text(/Found paid or forbidden/).first()).toBeVisible({ timeout: 75_000 });

  for (const { output } of server.servers) {
    expect(output.join('\n')).toContain('"route":"/spots"');
    expect(output.join('\n')).not.toMatch(/Sign-in code|@example\.org/);
  }
});

test("limits count the driver's own address across both servers, whatever a header claims", async ({
  server,
}) => {
  const email = newEmail();
  const askFrom = (address, claim) =>
    server.clientFrom(address).post('/auth/code').set('X-Forwarded-For', claim).send({ email });
  for (let count = 1; count <= HOURLY_LIMITS.emailFromNetwork; count += 1) {
    await askFrom('127.0.0.2', `127.0.1.${count}`).expect(204);
  }
  const refusal = await askFrom('127.0.0.2', '127.0.2.1').expect(429);
  expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  await askFrom('127.0.0.3', '127.0.0.2').expect(204);
});

test("a body that is too large gets the server's own refusal", async ({ server }) => {
  const driver = await server.signIn();
  const spot = await addSpot(driver);
  const photo = driver.api.post('/photos').field({ id: randomUUID(), spotId: spot.id });
  const answers = [
    await photo.attach('file', Buffer.alloc(2 * PHOTO_LIMITS.bytes), 'photo.jpg'),
    await driver.api.patch(`/spots/${spot.id}`).send({ description: 'x'.repeat(200_000) }),
  ];
  const refusal = { status: 413, body: { error: { code: 'too_large' } } };
  expect(answers).toMatchObject([refusal, refusal]);
});

test('ranges, compression and caching pass through', async ({ server: { guest } }) => {
  const { files } = (await guest.get('/tiles/pack.json').expect(200)).body;
  const file = () => guest.get('/tiles/files/houses').query({ v: files.houses.hash });
  const whole = await file().expect(200).expect('Cache-Control', FOR_GOOD);
  const part = await file().set('Range', 'bytes=10-29').expect(206);
  expect(part.headers['content-range']).toBe(`bytes 10-29/${files.houses.bytes}`);
  expect(part.body).toEqual(whole.body.subarray(10, 30));

  await guest.get('/districts').expect('Content-Encoding', 'gzip');
  await guest.get('/spots').expect('Cache-Control', 'no-store');
  await guest
    .get('/health')
    .set('X-Close-Connection', '1')
    .set('Connection', 'keep-alive')
    .expect('Connection', 'close');
  const page = await guest.get('/').expect('Cache-Control', 'no-cache');
  expect(page.headers).toHaveProperty('strict-transport-security');
  await guest
    .get(page.text.match(/src="(\/_expo\/[^"]+)"/)[1])
    .expect('Content-Encoding', 'gzip')
    .expect('Cache-Control', FOR_GOOD);
});
