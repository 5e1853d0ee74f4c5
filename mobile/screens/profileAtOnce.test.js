// The profile shows a new state at once, whatever the signal does.
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { noAnswer } from '../api/client';
import { saveExport } from '../stores/account/ownData';
import { engine, writes } from '../stores/engine';
import { useSettings } from '../stores/settings';
import { fileSystem } from '../testing/doubles/fileSystem';
import { picker } from '../testing/doubles/imagePicker';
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
import { addCheck, addComment } from '../testing/seed';
import { openProfile } from '../testing/steps';

const countOf = (name) =>
  within(screen.getByRole('button', { name })).getByText(/^\d+$/).props.children;

let driver, own, foreign;
beforeEach(async () => {
  driver = addDriver({ displayName: 'Night owl' });
  [own, foreign] = [addSpot({}, driver), addSpot()];
  await renderApp({ driver });
  await sync();
  await openProfile();
});

/** `spoil(config)` may throw in place of an answer that the server has given. */
function spoilAnswers(spoil) {
  const { adapter } = fakeServer;
  fakeServer.adapter = async (config) => {
    const answer = await adapter(config);
    spoil(config);
    return answer;
  };
  return () => (fakeServer.adapter = adapter);
}

const lose = () => {
  throw new Error('Network Error');
};

test('each count equals its list, after an offline deletion and with refused work', async () => {
  addCheck(driver, own, 'free');
  addComment(driver, own, 'Mine');
  await sync();
  await setOnline(false);
  await act(() => writes.deleteSpot(own.id));
  expect(['Spots added', 'Checks', 'Comments'].map(countOf)).toEqual(['0', '0', '0']);

  await act(() => writes.comment(foreign.id, 'Too late'));
  fakeServer.db.spots.find(({ id }) => id === foreign.id).status = 'deleted';
  await setOnline(true);
  await waitFor(() =>
    expect(engine.store.getState().pendingOps).toMatchObject([{ state: 'failed' }]),
  );
  expect(countOf('Comments')).toBe('1');
  await press('Comments');
  await see('Too late');
});

test("a name that is not sent yet is on the driver's spots", async () => {
  await setOnline(false);
  await act(() => writes.rename('Early bird'));
  await navigate('SpotDetail', { spotId: own.id });
  expect(await see(/^Added by Early bird/)).toBeOnTheScreen();
});

test('an error on show follows the language', async () => {
  await press(/change name/);
  await fill('Display name', 'You');
  await press('Save');
  await see(/in place of a name/);
  await act(async () => useSettings.setState({ language: 'ru' }));
  expect(await see(/вместо имени/)).toBeOnTheScreen();
});

describe('a new password', () => {
  beforeEach(async () => {
    await press(/Password/);
    await fill('New password', 'no barrier today');
  });

  test('is shown as set although no sync follows', async () => {
    spoilAnswers(({ url }) => url !== '/me/password' && lose());
    await press('Save password');
    await see('Password saved');
    await see('Night owl');
    expect(screen.queryByText('Not set')).toBeNull();
  });

  test.each([
    ['at once', async () => {}],
    ['after a sync', sync],
  ])('whose answer was lost is saved by a retry %s', async (name, meanwhile) => {
    const mend = spoilAnswers(lose);
    await press('Save password');
    await see(/Can't reach the server/);
    mend();
    await meanwhile();
    await press('Save password');
    await see('Password saved');
    expect(engine.store.getState().session).toMatchObject({ accountId: driver.id, expired: false });
  });
});

test('an avatar stays although its file cannot be fetched back', async () => {
  fileSystem.serve = lose;
  picker.images = [{ width: 800, height: 600 }];
  await press('Add an avatar');
  await press('Take a photo');
  await waitFor(() => expect(driver.call('GET', '/me').avatarUrl).toMatch('/avatars/'));
  await sync();
  await restartApp();
  await openProfile();
  const avatar = await screen.findByTestId('avatar', { includeHiddenElements: true });
  expect(avatar.props.source.uri).toMatch('avatars');
});

test('an export that stalls is asked for in parts', async () => {
  fileSystem.pickedFolder = 'file:///picked/';
  const get = jest.spyOn(engine.api, 'get').mockRejectedValueOnce(noAnswer({ isStall: true }));
  await act(saveExport);
  await see(/^Saved as .*json$/);
  expect(get.mock.calls).toEqual([['/me/export'], ['/me/export', { mayBeLarge: true }]]);
  get.mockRestore();
});

test('Delete account offers the export, and GPX needs no signal', async () => {
  fileSystem.pickedFolder = 'file:///picked/';
  const saved = (ending) =>
    Buffer.from(
      fileSystem.files.get(fileSystem.urisIn('picked').find((uri) => uri.endsWith(ending))),
    ).toString();
  await press('Delete account');
  await press('Export my data first');
  await see(/^Saved as .*json$/);
  expect(JSON.parse(saved('.json')).spots).toMatchObject([{ id: own.id }]);

  await setOnline(false);
  await act(() => writes.nameFavorite(foreign.id, 'Work'));
  await press(/Export as GPX/);
  await see(/^Saved as .*gpx$/);
  expect(saved('.gpx').match(/(?<=<wpt.*\s+<name>)[^<]+/g)).toEqual(['Work', own.address]);
});
