import { act, screen } from '@testing-library/react-native';
import { api } from '../engine';
import { fieldOf, press, see, TAB_ROLE } from '../../testing/forms';
import { addDriver, fakeServer, renderApp, setOnline } from '../../testing/renderApp';
import { signInByCode } from '../../testing/steps';
import { withAccount } from './withAccount';

/** Taps without waiting, since a tap's result may itself wait for Sign-in. */
async function tap(action, times = 1) {
  let results;
  await act(async () => {
    results = Promise.all(Array.from({ length: times }, () => withAccount(action)));
  });
  return () => results;
}

async function signInAs({ email }) {
  await signInByCode(email);
  await screen.findByRole(TAB_ROLE, { name: 'Map' });
}

test("a guest's double tap runs the action once, after Sign-in", async () => {
  await renderApp();
  const action = jest.fn(() => 'done');
  const results = await tap(action, 2);
  await fieldOf('E-mail');
  expect(action).not.toHaveBeenCalled();
  await signInAs(addDriver());
  expect(await results()).toEqual([undefined, 'done']);
});

test('leaving Sign-in drops the action, and a later sign-in does not revive it', async () => {
  await renderApp();
  const dropped = jest.fn();
  await tap(dropped);
  await press('Back');
  const results = await tap(() => 'later');
  await signInAs(addDriver());
  expect(await results()).toEqual(['later']);
  expect(dropped).not.toHaveBeenCalled();
});

describe('after a 401', () => {
  const expireToken = () => fakeServer.db.tokens.clear();
  const readFavorites = () => api.get('/favorites');

  test('the same account finishes the action', async () => {
    const driver = addDriver();
    await renderApp({ driver });
    expireToken();
    const results = await tap(readFavorites);
    await signInAs(driver);
    expect(await results()).toEqual([{ favorites: [] }]);
  });

  test('another account does not', async () => {
    const other = addDriver();
    await renderApp({ driver: addDriver() });
    expireToken();
    const results = await tap(readFavorites);
    await signInAs(other);
    expect(await results()).toEqual([undefined]);
  });
});

test('a failure is shown', async () => {
  await renderApp({ driver: addDriver() });
  await setOnline(false);
  await tap(() => api.get('/favorites'));
  expect(await see(/^Can't reach the server\. Check/)).toBeOnTheScreen();
});
