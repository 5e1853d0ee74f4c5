import { DAY_MS, HOUR_MS, MINUTE_MS, Refusal } from '@free-parking-map/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { signOut } from '../stores/account/session';
import { addDriver, addSpot, fakeServer, restartApp, setOnline, sync } from '../testing/renderApp';
import { addCheck, addComment } from '../testing/seed';
import { ago, button, open, openAsDriver, press, sleep } from '../testing/spotDetail';
import { goThrough, pass } from '../testing/system';

const FREE = 'Still free';
const PAID = 'Now paid or forbidden';
const QUESTION = 'Was it still free?';

async function setOut() {
  await press('Navigate');
  await press('Yandex Maps');
}

function expectLimited(when = 'tomorrow') {
  expect(screen.getByText(`You can check again ${when}`)).toBeOnTheScreen();
  expect(button(FREE)).toBeDisabled();
  expect(button(PAID)).toBeDisabled();
}

beforeEach(() => {
  // A Sunday, at noon in Moscow.
  jest.useFakeTimers({ now: Date.parse('2027-01-03T09:00:00Z') });
  openURL.mockReset().mockResolvedValue(true);
});

test('acceptance check 5: Rating', async () => {
  const spot = await openAsDriver();
  expect(screen.getByText('No ratings')).toBeOnTheScreen();
  await press('4 stars', 'radio');
  addDriver().call('PUT', `/spots/${spot.id}/rating`, { stars: 2 });
  await press('5 stars', 'radio');
  await sync();
  expect(screen.getByText('3.5')).toBeOnTheScreen();
  expect(screen.getByText('2 ratings')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

test('acceptance check 6: Check limit', async () => {
  const spot = await openAsDriver();
  await press(FREE);
  expectLimited();
  await pass(MINUTE_MS);
  expect(fakeServer.db.checks).toHaveLength(1);

  await restartApp();
  await open(spot);
  await sleep(23 * HOUR_MS);
  expectLimited('at 12:00');
  await sleep(HOUR_MS);
  expect(button(FREE)).toBeEnabled();
});

test("a check on the driver's other phone starts the limit here", async () => {
  const [spot, driver] = [addSpot(), addDriver()];
  addCheck(driver, spot, 'free');
  await openAsDriver(spot, driver);
  expectLimited();
});

test('a check can be undone for five seconds, and no longer', async () => {
  await openAsDriver();
  await press(PAID);
  await pass(4500);
  await press('Undo');
  await pass(MINUTE_MS);
  expect(fakeServer.db.checks).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Add a comment' })).toBeNull();

  await press(PAID);
  await pass(5000);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  await pass(MINUTE_MS);
  expect(fakeServer.db.checks).toMatchObject([{ verdict: 'paid_or_forbidden' }]);
  expect(button('Photo of the sign')).toBeOnTheScreen();
});

test('a check and a rating that the server refuses are each flagged', async () => {
  await openAsDriver();
  const refuse = () => {
    throw new Refusal('invalid', 'Refused');
  };
  fakeServer.routes['POST /spots/:id/checks'] = refuse;
  fakeServer.routes['PUT /spots/:id/rating'] = refuse;
  await press(FREE);
  await press('4 stars', 'radio');
  await pass(MINUTE_MS);
  const FLAG = { name: /^not sent/ };
  expect(screen.getAllByRole('button', FLAG)).toHaveLength(2);
  expect(within(screen.getByTestId('trust-card')).getByRole('button', FLAG)).toBeOnTheScreen();
  expect(screen.getByText(/not yet confirmed/)).toBeOnTheScreen();

  await press(PAID);
  await pass(MINUTE_MS);
  expect(screen.getByText(/not yet confirmed/)).toBeOnTheScreen();
  expect(screen.queryByTestId('check-history')).toBeNull();
});

test('"Reported paid" lapses offline, and the history names nobody', async () => {
  const author = addDriver({ displayName: 'The author' });
  const spot = addSpot({ createdAt: ago(100 * DAY_MS) }, author);
  for (const driver of [author, addDriver(), addDriver()]) {
    addCheck(driver, spot, 'paid_or_forbidden', { createdAt: ago(60 * DAY_MS - HOUR_MS) });
  }
  await openAsDriver(spot);
  await setOnline(false);
  expect(screen.getByText('Reported paid')).toBeOnTheScreen();
  const history = within(screen.getByTestId('check-history'));
  expect(history.getAllByText(/^Wednesday,? 4 Nov 2026, 13:00$/)).toHaveLength(3);
  expect(history.getByText(`${PAID} · by the author`)).toBeOnTheScreen();
  expect(history.queryByText(/Test driver|The author/)).toBeNull();

  await sleep(2 * HOUR_MS);
  expect(screen.queryByText('Reported paid')).toBeNull();
  expect(screen.getByText('Found paid or forbidden 60 days ago')).toBeOnTheScreen();
});

describe('the question after a trip', () => {
  test('waits until the driver has left the app and come back', async () => {
    await openAsDriver();
    await setOut();
    // iOS goes inactive for its own "Open in…" prompt.
    await goThrough('inactive', 'active');
    expect(screen.queryByText(QUESTION)).toBeNull();
    await goThrough('background', 'active');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: FREE })).toHaveLength(1);
    await open(addSpot());
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('stays through kills and glances until it is closed', async () => {
    await openAsDriver();
    await setOut();
    await restartApp();
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    await goThrough('background', 'active');
    await restartApp();
    await press("Don't answer");
    await restartApp();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('takes "No room" as no check, and offers the next best spot', async () => {
    const other = addSpot();
    await openAsDriver();
    await setOut();
    await goThrough('background', 'active');
    await press('No room');
    await pass(MINUTE_MS);
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(within(screen.getByTestId('next-best')).getByText(other.address)).toBeOnTheScreen();
    expect(fakeServer.db.checks).toEqual([]);
    expect(button(FREE)).toBeEnabled();
  });

  test('is asked anew the day after a dispute, and never of the next driver', async () => {
    await openAsDriver();
    await press(PAID);
    await pass(MINUTE_MS);
    await sleep(DAY_MS);
    await setOut();
    await goThrough('background', 'active');
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    await press(PAID);
    expect(within(screen.getByTestId('return-card')).getByLabelText('Close')).toBeOnTheScreen();
    await act(signOut);
    expect(screen.queryByTestId('return-card')).toBeNull();
    expect(screen.queryByText('Add a comment')).toBeNull();
  });

  test("is not asked on Monday about Sunday's parking", async () => {
    await openAsDriver();
    await setOut();
    await goThrough('background');
    await sleep(13 * HOUR_MS);
    await goThrough('active');
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('is not asked when no navigator opened', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));
    await openAsDriver();
    await setOut();
    expect(screen.getByText(/Copy the coordinates instead/)).toBeOnTheScreen();
    await goThrough('background', 'active');
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe('the comment field', () => {
  const field = () => screen.getByLabelText('Your comment');

  test('keeps its text through a refusal and a kill', async () => {
    const spot = await openAsDriver();
    await press('Write a comment');
    await press('Send');
    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
    await userEvent.paste(field(), '🚗'.repeat(1001));
    await press('Send');
    expect(screen.getByText('Use at most 1000 characters')).toBeOnTheScreen();

    await restartApp();
    await open(spot);
    await press(/Continue your comment/);
    expect(field()).toHaveDisplayValue('🚗'.repeat(1001));
    await userEvent.paste(field(), '🚗'.repeat(1000));
    await press('Send');
    expect(fakeServer.db.comments).toMatchObject([{ text: '🚗'.repeat(1000) }]);
  });

  test('forgets a text that was queued just before a kill, and keeps the next', async () => {
    const spot = await openAsDriver();
    await setOnline(false);
    await press('Write a comment');
    await userEvent.paste(field(), ' Room for three cars ');
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('commentDrafts'));
    const draftsBeforeSending = await AsyncStorage.multiGet(keys);
    expect(String(draftsBeforeSending)).toContain('three cars');
    await press('Send');
    await AsyncStorage.multiSet(draftsBeforeSending);

    await restartApp();
    await open(spot);
    expect(screen.getAllByText('Room for three cars')).toHaveLength(1);
    await press('Write a comment');
    await userEvent.paste(field(), 'Full after seven');

    await restartApp();
    await open(spot);
    expect(button(/Continue your comment/)).toHaveTextContent(/Full after seven/);
  });

  test('discards an edit that the driver thinks better of', async () => {
    const [spot, driver] = [addSpot(), addDriver()];
    addComment(driver, spot, 'As it was');
    await openAsDriver(spot, driver);
    await press('Comment actions');
    await press('Edit');
    await userEvent.paste(field(), 'Second thoughts');
    await press('Discard');
    expect(screen.queryByText('Your changes are not saved yet')).toBeNull();
    await press('Comment actions');
    await press('Edit');
    expect(field()).toHaveDisplayValue('As it was');
  });

  test("does not show one driver's draft to the next", async () => {
    await openAsDriver();
    await press('Write a comment');
    await userEvent.paste(field(), 'Код от шлагбаума');
    await act(signOut);
    expect(screen.queryByText('Код от шлагбаума')).toBeNull();
    expect(button('Write a comment')).toBeOnTheScreen();
  });
});
