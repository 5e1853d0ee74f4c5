import { Refusal } from '@free-parking-map/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { openTab, press } from '../testing/forms';
import {
  addDriver,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  setOnline,
  sync,
} from '../testing/renderApp';

const TEXT = 'Buy <b>cheap</b> tyres {{count}}';

const chooseReason = async (reason) =>
  fireEvent(await screen.findByTestId('report-reason'), 'valueChange', reason);
const addModerator = () => addDriver({ email: 'moderator@example.org' });

function reportAsOthers(count, targetType, { id: targetId }) {
  for (let made = 0; made < count; made += 1) {
    addDriver().call('POST', '/reports', {
      id: randomUUID(),
      targetType,
      targetId,
      reason: 'spam',
    });
  }
}

test('acceptance check 10: Reports', async () => {
  const author = addDriver();
  const spot = addSpot({}, author);
  const comment = author.call('POST', `/spots/${spot.id}/comments`, {
    id: randomUUID(),
    text: TEXT,
  });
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
