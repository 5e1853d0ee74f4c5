import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../rules/index.js';
import { addSpot, feedEntryOf, postCheck } from '../testing/actions.js';
import { MODERATOR_EMAIL, newEmail } from '../testing/client.js';
import { startTestServer } from '../testing/testServer.js';
import { DISPUTE, setBan, withTag } from '../testing/vandalism.js';
import { createMailboxes } from './mailboxes.js';
import { mailboxOf } from './mailboxOf.js';
import { createDigest } from './secret.js';

test.each([
  ['ivan+parking@example.org', 'ivan@example.org'],
  ['i.van+a+b@googlemail.com', 'ivan@gmail.com'],
  ['ivan-petrov@ya.ru', 'ivan.petrov@yandex.com'],
  ['ivan@me.com', 'ivan@icloud.com'],
  ['i_van@pm.me', 'i.van@proton.me'],
])('%s and %s are one mailbox', (one, other) => {
  expect(mailboxOf(one)).toBe(mailboxOf(other));
});

test.each([
  ['i.van@example.org', 'ivan@example.org'],
  ['i.van@yandex.ru', 'ivan@yandex.ru'],
  ['ivan@bk.ru', 'ivan@mail.ru'],
])('%s and %s are different people', (one, other) => {
  expect(mailboxOf(one)).not.toBe(mailboxOf(other));
});

describe('on a server', () => {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  const checksOf = async (spot) => (await feedEntryOf(server.guest, spot)).checks;
  const mailboxIdOf = async ({ id }) =>
    (await server.db.query('SELECT mailbox_id FROM profiles WHERE id = $1', [id]))[0].mailbox_id;

  test('a confirmation is the author’s word from any account of the mailbox, later ones too', async () => {
    const author = await server.signIn();
    const spot = await addSpot(author);
    await postCheck(await server.signIn(withTag(author.email)), spot).expect(201);
    await author.api.delete('/me').expect(204);
    await postCheck(await server.signIn(author.email), spot).expect(201);
    await postCheck(await server.signIn(), spot).expect(201);
    expect((await checksOf(spot)).map(({ byAuthor }) => byAuthor)).toEqual([false, true, true]);
  });

  test('a mailbox’s second dispute is a repeat, whichever account makes it', async () => {
    const spot = await addSpot(await server.signIn());
    const email = newEmail();
    for (const address of [email, withTag(email), newEmail()]) {
      await postCheck(await server.signIn(address), spot, DISPUTE).expect(201);
    }
    expect((await checksOf(spot)).map(({ repeat }) => Boolean(repeat))).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('accounts older than mailboxes are joined, and their spots are recounted', async () => {
    const author = await server.signIn();
    const twin = await server.signIn(withTag(author.email));
    await server.db.query('DELETE FROM mailboxes');
    await server.db.query('UPDATE profiles SET mailbox_id = DEFAULT WHERE id = $1', [twin.id]);
    const spot = await addSpot(author);
    await postCheck(twin, spot).expect(201);
    expect(await checksOf(spot)).toMatchObject([{ byAuthor: false }]);

    await server.services.accounts.mailboxes.sweep();
    expect(await checksOf(spot)).toMatchObject([{ byAuthor: true }]);
    const later = await server.signIn(withTag(author.email));
    expect(await mailboxIdOf(later)).toBe(await mailboxIdOf(author));
  });

  test('a living account keeps its mailbox under a new secret', async () => {
    const driver = await server.signIn();
    const id = await mailboxIdOf(driver);
    const mailboxes = createMailboxes(server.services, createDigest(randomUUID()));
    await mailboxes.sweep();
    expect(await mailboxes.open(server.db, withTag(driver.email))).toMatchObject({ id });
    await server.services.accounts.mailboxes.sweep();
  });

  test('a deleted account’s mailbox is known for 60 days, or for as long as it is banned', async () => {
    const [leaver, banned] = [await server.signIn(), await server.signIn()];
    for (const { api } of [leaver, banned]) await api.delete('/me').expect(204);
    await setBan(await server.signIn(MODERATOR_EMAIL), banned, 'ban');
    async function knownAfter(days) {
      server.clock.advance(days * DAY_MS);
      await server.services.accounts.sweep();
      const ids = (await server.db.query('SELECT id FROM mailboxes')).map(({ id }) => id);
      return [ids.includes(await mailboxIdOf(leaver)), ids.includes(await mailboxIdOf(banned))];
    }
    expect(await knownAfter(59)).toEqual([true, true]);
    expect(await knownAfter(2)).toEqual([false, true]);
    await (await server.signIn(banned.email)).api.delete('/me/avatar').expect(403);
  });
});
