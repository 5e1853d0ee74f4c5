import { Refusal } from '@free-parking-map/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openTab, press, see } from '../testing/forms';
import {
  addDriver,
  addPhoto,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  setOnline,
  sync,
} from '../testing/renderApp';
import { addComment, addReport } from '../testing/seed';

const TEXT = 'Buy <b>cheap</b> tyres {{count}}';

const chooseReason = async (reason) =>
  fireEvent(await screen.findByTestId('report-reason'), 'valueChange', reason);
const addModerator = () => addDriver({ email: 'moderator@example.org' });

function reportAsOthers(count, targetType, target) {
  for (let made = 0; made < count; made += 1) addReport(addDriver(), targetType, target);
}

test('acceptance check 10: Reports', async () => {
  const author = addDriver();
  const spot = addSpot({}, author);
  const comment = addComment(author, spot, TEXT);
  reportAsOthers(2, 'comment', comment);
  const moderator = addModerator();
  await renderApp({ driver: moderator });
  await navigate('SpotDetail', { spotId: spot.id });
  expect(await screen.findByText(TEXT)).toBeOnTheScreen();

  await press('Comment actions');
  await press('Report comment');
  await chooseReason('offensive');
  await press('Send report');
  await waitFor(() => expect(addDriver().call('GET', `/spots/${spot.id}`).comments).toEqual([]));
  await sync();
  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();

  await navigate('Moderation');
  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Hidden from drivers')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Spam|Offensive)$/)).toHaveLength(3);
});

test('Hide moves a target to Hidden, and Restore shows it again', async () => {
  const spot = addSpot();
  reportAsOthers(1, 'spot', spot);
  const readSpot = () => addDriver().call('GET', `/spots/${spot.id}`);
  await renderApp({ driver: addModerator() });
  await navigate('Moderation');

  await press('Hide');
  await screen.findByText('No open reports');
  expect(readSpot).toThrow('not_found');

  openTab('Hidden');
  await press('Restore');
  await screen.findByText('Nothing is hidden');
  expect(readSpot().status).toBe('active');
});

test('without the server, the queue says so and can be tried again', async () => {
  await renderApp({ driver: addModerator() });
  await setOnline(false);
  await navigate('Moderation');
  await screen.findByText(/Can't reach the server/);
  await setOnline(true);
  await press('Try again');
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('a dispute sent with a report lands before that report hides the spot', async () => {
  const author = addDriver();
  const spot = addSpot({}, author);
  reportAsOthers(2, 'spot', spot);
  await renderApp({ driver: addDriver() });
  await navigate('Report', { targetType: 'spot', targetId: spot.id, spotId: spot.id });

  await press('Send report');
  await screen.findByText('Choose a reason to send the report');
  await chooseReason('paid_or_forbidden');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Also record a dispute' }));
  await press('Send report');

  await waitFor(() =>
    expect(author.call('GET', `/spots/${spot.id}`)).toMatchObject({
      status: 'hidden',
      confirmPaid: 1,
    }),
  );
});

test('a link to something that cannot be reported opens no form', async () => {
  const spot = addSpot();
  await renderApp({ driver: addDriver() });
  for (const params of [
    { targetType: 'spot', targetId: randomUUID() },
    { targetType: 'driver', targetId: spot.id },
    { targetType: 'comment', targetId: 'nope', spotId: spot.id },
  ]) {
    await navigate('Report', params);
    expect(await screen.findByText('It was removed or is no longer visible.')).toBeOnTheScreen();
    await press('Back');
  }
});

test('when the last report listed was withdrawn, asking for older ones reads the queue anew', async () => {
  const [older, withdrawn] = [addSpot(), addSpot()];
  for (const spot of [older, withdrawn]) reportAsOthers(1, 'spot', spot);
  const moderator = addModerator();
  const { reports } = moderator.call('GET', '/moderation/reports', {});
  const pageOf = ({ id }) => reports.filter(({ targetId }) => targetId === id);
  let firstPage = { reports: pageOf(withdrawn), hasMore: true };
  fakeServer.routes['GET /moderation/reports'] = (db, { query }) => {
    if (query.before) throw new Refusal('invalid', 'No such report');
    return firstPage;
  };
  await renderApp({ driver: moderator });
  await navigate('Moderation');
  await screen.findByText(withdrawn.address);
  firstPage = { reports: pageOf(older), hasMore: false };
  await press('Show older reports');
  expect(await screen.findByText(older.address)).toBeOnTheScreen();
});

test('a decision says what drivers now see, and can be undone', async () => {
  const author = addDriver();
  const spot = addSpot({}, author);
  const comment = addComment(author, spot, TEXT);
  reportAsOthers(3, 'comment', comment);
  author.call('PATCH', `/comments/${comment.id}`, { text: 'Quite innocent' });
  const moderator = addModerator();
  await renderApp({ driver: moderator });
  await navigate('Moderation');
  for (const text of ['When it was reported', TEXT, 'Now, after an edit', 'Quite innocent'])
    await see(text);

  await press('Dismiss');
  await see('Reports dismissed. Drivers see it again.');
  moderator.call('POST', '/moderation/hide', { targetType: 'spot', targetId: spot.id });
  await press('Undo');
  await see('Decision undone');
  expect(await see('3 reports')).toBeOnTheScreen();

  await press('Restore');
  await see('Restored, but drivers cannot see it while its spot is hidden.');
});

test('a moderator hides a comment and a spot where they stand, and goes on to ban the author', async () => {
  const author = addDriver({ displayName: 'Tyre seller' });
  const [spot, other] = [addSpot({}, author), addSpot({}, author)];
  addComment(author, spot, TEXT);
  const read = ({ id }) => addDriver().call('GET', `/spots/${id}`);
  await renderApp({ driver: addModerator() });
  await navigate('SpotDetail', { spotId: spot.id });

  await press('Comment actions');
  await press('Hide comment');
  await see('Hidden until restored');
  expect(read(spot).comments).toEqual([]);
  await press('More actions');
  await press('Hide spot');
  await see('Hidden from drivers');

  fireEvent.press(screen.getAllByRole('button', { name: /Tyre seller/ })[0]);
  await see(other.address);
  await press('Ban');
  await see('Ban Tyre seller?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Ban' }).at(-1));
  await see('Banned');
  expect(() => read(other)).toThrow('not_found');
  expect(() => addSpot({}, author)).toThrow('forbidden');
  await press('Unban');
  await see('Ban lifted. Their work is back.');
  expect(read(other).status).toBe('active');
});

test('a moderator is not offered a ban of themselves', async () => {
  const moderator = addModerator();
  await renderApp({ driver: moderator });
  await navigate('Driver', { driverId: moderator.id });
  await see('Last 60 days');
  expect(screen.queryByRole('button', { name: 'Ban' })).toBeNull();
});

test('Report shows which comment or photo it is about, and a driver is offered no Hide', async () => {
  const author = addDriver();
  const spot = addSpot({}, author);
  const [comment, photo] = [addComment(author, spot, TEXT), addPhoto(spot, author)];
  await renderApp({ driver: addDriver() });
  await navigate('Report', { targetType: 'comment', targetId: comment.id, spotId: spot.id });
  expect(await see(TEXT)).toBeOnTheScreen();
  await press('Back');
  await navigate('Report', { targetType: 'photo', targetId: photo.id, spotId: spot.id });
  expect(await screen.findByLabelText('Reported photo')).toBeOnTheScreen();

  await navigate('SpotDetail', { spotId: spot.id });
  await press('More actions');
  await see('Report spot');
  expect(screen.queryByText('Hide spot')).toBeNull();
});
