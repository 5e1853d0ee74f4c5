// Conditions, the time of parking and the reason of a dispute, through the whole app.
import { HOUR_MS, MINUTE_MS } from '@free-parking-map/rules';
import { freeFrom, moscow } from '@free-parking-map/rules/testing/checks';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  addDriver,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from '../testing/renderApp';
import { addCheck } from '../testing/seed';
import { button, open, openAsDriver, press, sleep } from '../testing/spotDetail';
import { pass } from '../testing/system';

const PAID = 'Now paid or forbidden';
const NIGHTS = freeFrom('20:00', '08:00');

// Read from what the marker is given, since Android's can carry no name.
const pinName = (spot) =>
  screen.UNSAFE_root.find(({ props }) => props.drawing?.id === spot.id).props.drawing.label;

function confirmedSpot(conditions, author = addDriver()) {
  const spot = addSpot({ conditions }, author);
  addCheck(addDriver(), spot, 'free', { createdAt: '2025-09-16T12:00:00+03:00' });
  return spot;
}

// A Wednesday.
beforeEach(() => jest.useFakeTimers({ now: moscow('2025-09-17 19:00') }));

test('with no signal, a pin and its detail turn green as the free hours begin', async () => {
  const spot = confirmedSpot({ ...NIGHTS, barrier: true });
  await renderApp();
  await setOnline(false);
  expect(pinName(spot)).toMatch(/outside its free hours/);
  await sleep(HOUR_MS);
  expect(pinName(spot)).toMatch(/confirmed in the last 30 days/);
  await open(spot);
  expect(screen.getByText('Free 20:00–08:00 · free until 08:00')).toBeOnTheScreen();
  await navigate('Tabs');
  await press('No barrier', 'checkbox');
  expect(screen.queryByTestId(`pin-${spot.id}`)).toBeNull();
});

test('a chosen time is judged and shown, outlives a restart, and lapses', async () => {
  const spot = confirmedSpot({ maxStayMinutes: 120 });
  await renderApp();
  await press('When am I parking? Now');
  await press('Tomorrow', 'radio');
  fireEvent(screen.getByLabelText('Time in Moscow'), 'valueChange', '10:30');
  await press('3 h', 'radio');
  await press('Done');

  await restartApp();
  expect(button('When am I parking? Tomorrow, 10:30 · 3 h')).toBeOnTheScreen();
  expect(pinName(spot)).toMatch(/shorter stay/);
  await open(spot);
  expect(screen.getByText('Tomorrow, 10:30 · 3 h')).toBeOnTheScreen();
  await sleep(15.5 * HOUR_MS);
  expect(screen.queryByText(/10:30/)).toBeNull();
  expect(screen.getByText(/^Confirmed free/)).toBeOnTheScreen();
});

test.each([
  ['before the dispute is sent', 0],
  ['after it', MINUTE_MS],
])('a reason given %s reaches the server', async (when, ms) => {
  await openAsDriver();
  await press(PAID);
  expect(screen.getAllByText('pending').length).toBeGreaterThan(0);
  await pass(ms);
  await press('Paid', 'radio');
  await press('Barrier', 'radio');
  expect(screen.getByText(/^Found behind a barrier/)).toBeOnTheScreen();
  await pass(MINUTE_MS);
  expect(fakeServer.db.checks).toMatchObject([{ reason: 'barrier' }]);
  expect(screen.queryByText('pending')).toBeNull();
});

test('"other hours" leads the author to the hours, and narrower ones keep confirmations', async () => {
  const author = addDriver();
  const spot = confirmedSpot({}, author);
  addCheck(addDriver(), spot, 'paid_or_forbidden', {
    createdAt: '2025-09-17T12:00:00+03:00',
    reason: 'other_hours',
  });
  await openAsDriver(spot, author);
  await press('Edit the hours');
  await press('Nights', 'radio');
  await press('Days and hours…', 'radio');
  await press('Sun', 'checkbox');
  await press('Save');
  await sync();
  expect(fakeServer.db.spots[0]).toMatchObject({
    conditions: freeFrom('20:00', '08:00', [1, 2, 3, 4, 5, 6]),
    loosenedAt: null,
  });
  expect(screen.getByText('Free Mon–Sat 20:00–08:00 · free from 20:00')).toBeOnTheScreen();
  expect(screen.queryByText('Edit the hours')).toBeNull();
});

test('loosening the conditions asks first, and drops the confirmations at once', async () => {
  const author = addDriver();
  const spot = confirmedSpot({ barrier: true }, author);
  await openAsDriver(spot, author);
  await setOnline(false);
  await navigate('SpotForm', { spotId: spot.id, field: 'hours' });
  await press('Barrier at the entrance', 'checkbox');
  await press('Save');
  await press('Loosen them');
  expect(screen.getByText(/not yet confirmed/)).toBeOnTheScreen();
});

test('a confirmation sent days late leaves the dispute open', async () => {
  const spot = await openAsDriver();
  await setOnline(false);
  await press('Still free');
  await sleep(72 * HOUR_MS);
  await setOnline(true);
  await pass(MINUTE_MS);
  expect(button('Still free')).toBeDisabled();
  await press(PAID);
  await pass(MINUTE_MS);
  expect(fakeServer.db.checks).toMatchObject([
    { spotId: spot.id },
    { verdict: 'paid_or_forbidden' },
  ]);
});
