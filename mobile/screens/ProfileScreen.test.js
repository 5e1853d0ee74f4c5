import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { navigationRef } from '../stores/navigation/navigationRef';
import { writes } from '../stores/engine';
import { signOut } from '../stores/account/session';
import { picker } from '../testing/doubles/imagePicker';
import { keychain } from '../testing/doubles/secureStore';
import { fill, press, see } from '../testing/forms';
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
import { addComment } from '../testing/seed';
import { openProfile } from '../testing/steps';

const EMAIL = 'driver@example.org';

let driver;
let spot;
beforeEach(async () => {
  driver = addDriver({ email: EMAIL, displayName: 'Night owl' });
  spot = addSpot({}, driver);
  addComment(driver, spot, 'Room for three');
  await renderApp({ driver });
  await openProfile();
});

test('acceptance check 12: Account deletion', async () => {
  await press('Delete account');
  await press('Delete for good');

  await see('You are browsing as a guest');
  await sync();
  await navigate('SpotDetail', { spotId: spot.id });
  await see(/Added by Former driver/);
  expect(screen.queryByText('Room for three')).toBeNull();
  expect(keychain.entries.size).toBe(0);
  const stored = [...AsyncStorage.disk.values.values()].join();
  expect(stored).not.toMatch(/driver@example\.org|Night owl|Room for three/);
});

test('a deletion whose answer was lost is finished by the next try', async () => {
  await press('Delete account');
  driver.call('DELETE', '/me');
  await press('Delete for good');
  await see('Your account has been deleted');
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('with no network the profile opens, and its counts and lists hold unsent work', async () => {
  await setOnline(false);
  await act(() => writes.comment(spot.id, 'Full after seven'));
  await restartApp();
  await openProfile();
  await see('Night owl');
  expect(within(screen.getByRole('button', { name: 'Comments' })).getByText('2')).toBeTruthy();

  await press('Sign out');
  await see(/1 change has not been sent/);
  await press('Cancel');
  await press('Comments');

  await see('Full after seven');
  expect(screen.getAllByText('pending')).toHaveLength(1);
});

test('an avatar from the camera shows at once, and stays once it is sent', async () => {
  const findAvatar = () => screen.findByTestId('avatar', { includeHiddenElements: true });
  await setOnline(false);
  picker.images = [{ width: 4000, height: 3000 }];
  await press('Add an avatar');
  await press('Take a photo');
  expect((await findAvatar()).props.source.uri).toMatch('outbox');

  await setOnline(true);
  await sync();
  await waitFor(async () => expect((await findAvatar()).props.source.uri).toMatch('avatars'));
  expect(driver.call('GET', '/me').avatarUrl).toMatch('/avatars/');
});

test('a password that meets a 401 goes through Sign-in and is saved once', async () => {
  const saves = jest.spyOn(fakeServer.routes, 'PUT /me/password');
  await press('Password');
  await fill('New password', 'short');
  await press('Save password');
  await see('Use at least 8 characters');
  await fill('New password', 'no barrier today');
  fakeServer.db.tokens.clear();
  await press('Save password');

  await press('Send me a code');
  await fill('Code from the e-mail', fakeServer.codeFor(EMAIL));

  await see('Password saved');
  await see('Night owl');
  expect(saves.mock.calls.map(([, { body }]) => body)).toEqual([{ password: 'no barrier today' }]);
});

describe('while the answer to a new password is on its way', () => {
  let deliverAnswer;
  let answered;
  beforeEach(async () => {
    const { adapter } = fakeServer;
    const held = new Promise((resolve) => (deliverAnswer = resolve));
    answered = [];
    fakeServer.adapter = async (config) => {
      const answer = await adapter(config);
      answered.push(`${answer.status} ${config.url}`);
      if (config.url === '/me/password') await held;
      return answer;
    };
    await press('Password');
    await fill('New password', 'no barrier today');
    await press('Save password');
    await waitFor(() => expect(answered).toContain('200 /me/password'));
  });

  test('a write that meets a 401 opens no Sign-in, and goes with the new token', async () => {
    const shown = new Set();
    const stopWatching = navigationRef.addListener('state', () =>
      shown.add(navigationRef.getCurrentRoute().name),
    );
    await act(() => writes.comment(spot.id, 'Full after seven'));
    await waitFor(() => expect(answered).toContain(`401 /spots/${spot.id}/comments`));
    await act(async () => deliverAnswer());

    await see('Password saved');
    await waitFor(() => expect(fakeServer.db.comments).toHaveLength(2));
    stopWatching();
    expect([...shown]).toEqual(['Profile']);
  });

  test('a driver who signs out stays signed out', async () => {
    await openProfile();
    await act(() => signOut());
    await act(async () => deliverAnswer());

    await see('Password saved');
    await see('You are browsing as a guest');
    expect(keychain.entries.size).toBe(0);
  });
});
