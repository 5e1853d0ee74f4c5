import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openTab, press } from '../testing/forms';
import {
  addDriver,
  addSpot,
  navigate,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from '../testing/renderApp';
import { signInByCode } from '../testing/steps';

const EMPTY = 'Tap the heart on a spot to save it';

test('acceptance check 11: Guest action', async () => {
  const spot = addSpot();
  const driver = addDriver();
  await renderApp();
  await navigate('SpotDetail', { spotId: spot.id });

  await press('Add to favourites');
  await signInByCode(driver.email);
  await screen.findByRole('button', { name: 'Remove from favourites' });
  await press('Back');
  openTab('Favourites');

  expect(await screen.findByText(spot.address)).toBeOnTheScreen();
  await waitFor(() =>
    expect(driver.call('GET', '/favorites').favorites).toMatchObject([{ spotId: spot.id }]),
  );
});

test('favourites from another device show offline with their badge, and a deleted one leaves a line', async () => {
  const [author, driver] = [addDriver(), addDriver()];
  const spot = addSpot({}, author);
  driver.call('PUT', `/favorites/${spot.id}`);
  await renderApp({ driver });
  await sync();
  await setOnline(false);
  await restartApp();
  openTab('Favourites');
  expect(await screen.findByText(spot.address)).toBeOnTheScreen();
  expect(screen.getByText(/not yet confirmed$/)).toBeOnTheScreen();

  author.call('DELETE', `/spots/${spot.id}`);
  await setOnline(true);
  await sync();
  await press(/Deleted from the map/);
  await press('Remove from favourites');
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
});

test('a pull brings a favourite from another device, or says why it cannot', async () => {
  const driver = addDriver();
  const spot = addSpot();
  await renderApp({ driver });
  openTab('Favourites');
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  driver.call('PUT', `/favorites/${spot.id}`);
  await act(control().onRefresh);
  expect(await screen.findByText(spot.address)).toBeOnTheScreen();

  await setOnline(false);
  await act(control().onRefresh);
  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(control().refreshing).toBe(false);
});
