import { DAY_MS, Refusal } from '@free-parking-map/rules';
import { screen, waitFor } from '@testing-library/react-native';
import { tokenStore } from '../device/token';
import { currentSession } from '../stores/account/session';
import { engine, writes } from '../stores/engine';
import { keychain } from '../testing/doubles/secureStore';
import { fieldOf, fill, press, see } from '../testing/forms';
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
import { openProfile, signInByCode } from '../testing/steps';

const CODE = 'Code from the e-mail';
const EMAIL = 'driver@example.org';

afterEach(() => jest.restoreAllMocks());

/** Gives a function that lists the bodies sent to this route from now on. */
function watch(route) {
  const spy = jest.spyOn(fakeServer.routes, route);
  return () => spy.mock.calls.map(([, { body }]) => body);
}

async function openSignIn() {
  await openProfile();
  await press('Sign in');
}

async function askForCode() {
  await renderApp();
  await openSignIn();
  await fill('E-mail', ' Driver@Example.org ');
  await press('Send me a code');
}

test('a pasted code signs in after a restart, with the device that asked for it', async () => {
  const [asked, tried] = [watch('POST /auth/code'), watch('POST /auth/verify')];
  await askForCode();
  await fieldOf(CODE);
  await restartApp();
  await openSignIn();
  expect((await fieldOf(CODE)).props).toMatchObject({
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
  });

  await fill(CODE, `Your sign-in code: ${fakeServer.codeFor(EMAIL)}`);

  await see(/Member since/);
  expect(asked()).toEqual([{ email: EMAIL, language: 'en', deviceId: expect.any(String) }]);
  expect(tried()).toMatchObject([{ email: EMAIL, deviceId: asked()[0].deviceId }]);
  expect([...keychain.entries.values()]).toEqual([...fakeServer.db.tokens.keys()]);
});

test('a code that was used is not asked for again, even if the app is killed at once', async () => {
  await askForCode();
  const storing = jest.spyOn(tokenStore, 'write').mockReturnValueOnce(new Promise(() => {}));
  await fill(CODE, fakeServer.codeFor(EMAIL));
  await waitFor(() => expect(storing).toHaveBeenCalled());
  await restartApp();
  await openSignIn();
  expect(screen.queryByLabelText(CODE)).toBeNull();
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

test('a wrong code is tried once, and a new one is offered after a minute', async () => {
  const [asked, tried] = [watch('POST /auth/code'), watch('POST /auth/verify')];
  await askForCode();
  await fill(CODE, '111111');
  await see(/This code is wrong/);
  await fill(CODE, '1111111');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 60_000);
  await press('Send a new code');

  await see(/a new code in \d+ s/);
  expect([asked().length, tried().length]).toEqual([2, 1]);
  expect(screen.queryByText(/This code is wrong/)).toBeNull();
});

test('a refusal is explained, keeps the address, and leaves the password as a way in', async () => {
  addDriver({ email: EMAIL, displayName: 'Night owl' }).call('PUT', '/me/password', {
    password: ' мой двор ',
  });
  fakeServer.routes['POST /auth/code'] = () => {
    throw new Refusal('rate_limited', 'Too many', { retryAfterSeconds: 600 });
  };
  await askForCode();
  await see('Too many tries. Try again in 10 min.');

  await press('Use a password');
  await fill('Password', ' мой двор ');
  await press('Sign in');

  expect(await see('Night owl')).toBeTruthy();
});

test('a new driver is asked for a name once, when back on the map', async () => {
  await renderApp();
  await navigate('About');
  await navigate('SignIn');
  await signInByCode(EMAIL);
  await see('What others see');
  expect(screen.queryByText(/Others see you as/)).toBeNull();

  await press('Back');
  await press('Choose a name');
  await press('Later');
  await restartApp();

  expect(screen.queryByText(/Others see you as/)).toBeNull();
  await openProfile();
  await see(/^Driver \d+$/);
  expect(screen.queryByLabelText('Display name')).toBeNull();
});

describe('with a keychain that fails', () => {
  afterEach(() =>
    Object.assign(keychain, { isUnreadable: false, isUnwritable: false, isDiskFull: false }),
  );

  test.each(['isUnwritable', 'isDiskFull'])(
    'a sign-in lasts until the app is closed, says so, and never brings back the last driver (%s)',
    async (fault) => {
      await renderApp({ driver: addDriver() });
      keychain[fault] = true;
      fakeServer.db.tokens.clear();
      await sync();
      await navigate('SignIn');
      await signInByCode(EMAIL);
      await see(/until the app is closed/);
      await waitFor(() => expect(engine.store.getState().profile?.email).toBe(EMAIL));
      await restartApp();
      expect(currentSession().accountId).toBeNull();
    },
  );

  test('a token that cannot be renewed fails no sync, and the old one serves the next launch', async () => {
    const driver = addDriver();
    await renderApp({ driver });
    keychain.isUnwritable = true;
    const renewals = watch('POST /auth/refresh');
    const later = Date.now() + 2 * DAY_MS;
    jest.spyOn(Date, 'now').mockReturnValue(later);
    fakeServer.db.now = () => later;
    await sync();
    expect([renewals().length, engine.store.getState().error]).toEqual([1, null]);
    await restartApp();
    expect(currentSession()).toMatchObject({ accountId: driver.id, expired: false });
  });

  test('a launch that cannot read the token loses no unsent work', async () => {
    const spot = addSpot();
    await renderApp({ driver: addDriver() });
    await setOnline(false);
    await writes.comment(spot.id, 'Mind the barrier');
    keychain.isUnreadable = true;
    await restartApp();
    await setOnline(true);
    await openProfile();
    await screen.findByRole('button', { name: 'Sign in' });
    keychain.isUnreadable = false;
    await restartApp();
    await waitFor(() =>
      expect(fakeServer.db.comments).toMatchObject([{ text: 'Mind the barrier' }]),
    );
  });
});
