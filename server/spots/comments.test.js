import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../rules/index.js';
import { addComment, addSpot, feedEntryOf, postComment, signInMany } from '../testing/actions.js';
import { startTestServer } from '../testing/testServer.js';

let server, author, driver, spot;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.freeze();
  [author, driver] = await signInMany(server, 2);
});
beforeEach(async () => (spot = await addSpot(author)));
afterAll(() => server.close());

const list = (query) => server.guest.get(`/spots/${spot.id}/comments`).query(query);
const edit = ({ api }, { id }, text) => api.patch(`/comments/${id}`).send({ text });

test('a comment shows its author’s present name', async () => {
  const comment = await addComment(driver, spot, { text: ' <i>Шлагбаум</i> открыт ' });
  await driver.api.patch('/me').send({ displayName: 'Водитель с юга' }).expect(200);
  expect((await feedEntryOf(server.guest, spot)).comments).toEqual([
    {
      id: comment.id,
      spotId: spot.id,
      authorId: driver.id,
      authorName: 'Водитель с юга',
      text: '<i>Шлагбаум</i> открыт',
      status: 'visible',
      createdAt: server.clock.iso(),
      editedAt: null,
    },
  ]);
});

test('a comment has 1 to 1,000 characters', async () => {
  await postComment(driver, spot, { text: '🚗'.repeat(1000) }).expect(201);
  await postComment(driver, spot, { text: 'а'.repeat(1001) }).expect(400);
  await postComment(driver, spot, { text: ' ' }).expect(400);
});

test('comments come newest first and page past tied times and a deleted marker', async () => {
  const newestFirst = [];
  while (newestFirst.length < 22) newestFirst.unshift(await addComment(driver, spot));
  newestFirst.push(await addComment(driver, spot, { createdAt: server.clock.iso(-DAY_MS) }));
  const comments = newestFirst.slice(0, 20);
  expect(await feedEntryOf(server.guest, spot)).toMatchObject({ comments, commentCount: 23 });
  await list().expect(200, { comments, hasMore: true });

  const before = comments.at(-1).id;
  await driver.api.delete(`/comments/${before}`).expect(204);
  await list({ before }).expect(200, { comments: newestFirst.slice(20), hasMore: false });
});

test('a marker must be a comment of that spot', async () => {
  const elsewhere = await addComment(driver, await addSpot(author));
  await list({ before: elsewhere.id }).expect(400);
  await list({ before: randomUUID() }).expect(400);
});

test('only its author edits or deletes a comment, not the spot’s', async () => {
  const comment = await addComment(driver, spot);
  await edit(author, comment, 'Чужое').expect(403);
  await author.api.delete(`/comments/${comment.id}`).expect(403);
  await edit(driver, comment, comment.text).expect(200, comment);
  const edited = { ...comment, text: 'Уже платно', editedAt: server.clock.iso() };
  await edit(driver, comment, 'Уже платно').expect(200, edited);
  await list().expect(200, { comments: [edited], hasMore: false });
});

test('a replay undoes neither an edit nor a deletion', async () => {
  const { id } = await addComment(driver, spot);
  const { body: edited } = await edit(driver, { id }, 'Поправка').expect(200);
  await postComment(driver, spot, { id }).expect(200, edited);
  await postComment(author, spot, { id }).expect(409);

  await driver.api.delete(`/comments/${id}`).expect(204);
  await driver.api.delete(`/comments/${id}`).expect(204);
  await edit(driver, { id }, 'Снова').expect(404);
  const { body } = await postComment(driver, spot, { id }).expect(200);
  expect(body).toMatchObject({ status: 'deleted', text: '' });
  expect(await feedEntryOf(server.guest, spot)).toMatchObject({ comments: [], commentCount: 0 });
});
