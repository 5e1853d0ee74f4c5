import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { press } from '../../testing/forms';
import { addDriver, addSpot, fakeServer, navigate, renderApp, sync } from '../../testing/renderApp';
import { addCheck } from '../../testing/seed';
import { goThrough } from '../../testing/system';
import { NAVIGATORS } from '../../utils/map/navigatorLinks';
import { useSettings } from '../settings';

let author, spot, path;
beforeEach(async () => {
  author = addDriver();
  spot = addSpot({}, author);
  path = `/spots/${spot.id}`;
  await renderApp({ driver: addDriver() });
});

const open = () => navigate('SpotDetail', { spotId: spot.id });
const dispute = () => addCheck(addDriver(), spot, 'paid_or_forbidden');

test.each([
  ['a driver has just marked it as paid or forbidden.', dispute],
  ['it has just been removed from the map.', () => author.call('DELETE', path)],
  ['its pin has just been moved.', () => author.call('PATCH', path, { lat: spot.lat + 0.01 })],
])('opening a spot refreshes it, and says that %s', async (news, change) => {
  change();
  await open();
  expect(await screen.findByText(`${spot.address}: ${news}`)).toBeOnTheScreen();
});

test("the driver's own dispute is no news", async () => {
  await open();
  await press('Now paid or forbidden');
  // Leaving the app ends the time to undo.
  await goThrough('background', 'active');
  await waitFor(() => expect(fakeServer.db.checks).toHaveLength(1));
  await sync();
  expect(screen.queryByText(/has just/)).toBeNull();
});

test('Navigate opens the navigator without waiting, and the warning follows', async () => {
  useSettings.setState({ navigator: NAVIGATORS[0] });
  await open();
  dispute();
  const { adapter } = fakeServer;
  let letThrough;
  const slowLink = new Promise((resolve) => (letThrough = resolve));
  fakeServer.adapter = (config) => slowLink.then(() => adapter(config));
  await press('Navigate');
  expect(openURL).toHaveBeenCalled();
  letThrough();
  expect(await screen.findByText('This spot has just changed')).toBeOnTheScreen();
  expect(screen.getAllByText(/has just marked it/)).toHaveLength(1);
});
