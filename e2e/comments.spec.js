import { addComment, addSpot, readSpot, signInMany } from '../server/testing/actions.js';
import { expect, test } from './fixtures.js';
import { leaveAndReturn, openSpot } from './spotDetail.js';

const OLDER = 'Show older comments';
const field = ({ page }) => page.getByRole('textbox', { name: 'Your comment' });
const comments = ({ page }) => page.getByTestId('comment');
const numbered = (number) => `Comment ${number}.`;
const countdown = (from) =>
  Array.from({ length: from }, (_, index) => new RegExp(numbered(from - index)));

async function chooseFor(phone, text, action) {
  const comment = comments(phone).filter({ hasText: text });
  await comment.getByRole('button', { name: 'Comment actions' }).click();
  await phone.button(action).click();
}

test('a half-typed comment survives leaving, a kill and Sign-in', async ({ server, openPhone }) => {
  const spot = await addSpot(await server.signIn());
  const text = "<b>Шлагбаум</b> {{name}} $t(spot.title) '; DROP TABLE spots; --";
  const phone = await openPhone();
  await openSpot(phone, spot);
  await phone.button('Write a comment').click();
  await field(phone).fill(text);
  await phone.expectAccessible();
  await phone.button('Back').click();

  await openSpot(phone, spot);
  await phone.row('Continue your comment').click();
  await expect(field(phone)).toHaveValue(text);
  await phone.button('Send').click();
  await phone.completeSignIn();
  await expect(comments(phone)).toContainText([text]);
  await expect(phone.button('Write a comment')).toBeVisible();
  await expect.poll(() => readSpot(server.guest, spot)).toMatchObject({ comments: [{ text }] });
});

test('comments page beyond twenty with no gap as new ones come', async ({ server, openPhone }) => {
  const driver = await server.signIn();
  const spot = await addSpot(driver);
  for (let number = 1; number <= 45; number++) {
    await addComment(driver, spot, { text: numbered(number) });
  }
  const phone = await openPhone();
  await openSpot(phone, spot);
  await expect(comments(phone)).toHaveCount(20);

  await phone.goOffline();
  await phone.button(OLDER).click();
  await expect(phone.text("Can't reach the server")).toBeVisible();
  await phone.goOnline();
  await phone.button(OLDER).click();
  await expect(comments(phone)).toHaveCount(40);
  await phone.button(OLDER).click();
  await expect(comments(phone)).toHaveText(countdown(45));
  await expect(phone.button(OLDER)).toBeHidden();

  await addComment(driver, spot, { text: numbered(46) });
  await leaveAndReturn(phone);
  await expect(comments(phone)).toHaveText(countdown(46));
});

test('old and new comments are edited and deleted offline', async ({ server, openPhone }) => {
  const [me, other] = await signInMany(server, 2);
  const spot = await addSpot(other);
  for (let number = 1; number <= 23; number++) {
    await addComment([1, 2, 23].includes(number) ? me : other, spot, { text: numbered(number) });
  }
  const phone = await openPhone({ email: me.email });
  await openSpot(phone, spot);
  await phone.button(OLDER).click();
  await expect(comments(phone)).toHaveText(countdown(23));

  await phone.goOffline();
  await chooseFor(phone, numbered(2), 'Edit');
  await field(phone).fill('Теперь с шлагбаумом');
  await phone.button('Save').click();
  for (const number of [1, 23]) {
    await chooseFor(phone, numbered(number), 'Delete');
    await expect(phone.text('Delete this comment?')).toBeVisible();
    await phone.button('Delete').click();
  }
  await expect(comments(phone)).toHaveCount(21);
  await expect(comments(phone).last()).toHaveText(/edited.*pending.*Теперь с шлагбаумом/);

  await phone.goOnline();
  await expect
    .poll(async () => (await me.api.get('/me/activity')).body.comments)
    .toMatchObject([{ text: 'Теперь с шлагбаумом' }]);
  await expect(phone.text('pending')).toBeHidden();
  await expect(comments(phone)).toHaveCount(21);
});
