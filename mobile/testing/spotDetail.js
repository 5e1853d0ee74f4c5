// Steps for tests of Spot detail, which run on fake timers.
import { MINUTE_MS } from '@free-parking-map/rules';
import { act, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addDriver, addSpot, navigate, renderApp } from './renderApp';

export const button = (name) => screen.getByRole('button', { name });
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const open = (spot) => navigate('SpotDetail', { spotId: spot.id });
export const ago = (ms) => new Date(Date.now() - ms).toISOString();
export const check = (driver, spot, verdict, createdAt, reason) =>
  driver.call('POST', `/spots/${spot.id}/checks`, { id: randomUUID(), verdict, createdAt, reason });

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
