// Steps for tests of Spot detail, which run on fake timers.
import { MINUTE_MS } from '@free-parking-map/rules';
import { screen, userEvent } from '@testing-library/react-native';
import { addDriver, addSpot, navigate, renderApp } from './renderApp';
import { pass } from './system';

export const button = (name) => screen.getByRole('button', { name });
export const open = (spot) => navigate('SpotDetail', { spotId: spot.id });
export const ago = (ms) => new Date(Date.now() - ms).toISOString();

export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await pass(0);
}

/** Moves the clock as a sleeping phone sees it, and lets the app's next tick come. */
export async function sleep(ms) {
  jest.setSystemTime(Date.now() + ms);
  await pass(MINUTE_MS);
}

export async function openAsDriver(spot = addSpot(), driver = addDriver()) {
  await renderApp({ driver });
  await open(spot);
  return spot;
}
