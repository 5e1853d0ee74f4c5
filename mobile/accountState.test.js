// What one driver leaves for the next user of the phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { signIn, signOut } from './stores/account/session';
import { requestCode } from './stores/account/signInCalls';
import { setDraft } from './stores/drafts/commentDrafts';
import { engine, writes } from './stores/engine';
import { showOnMap } from './stores/map/view';
import { fileSystem } from './testing/doubles/fileSystem';
import { picker } from './testing/doubles/imagePicker';
import { keychain } from './testing/doubles/secureStore';
import { fieldOf, fill, press, see } from './testing/forms';
import {
  addDriver,
  addSpot,
  fakeServer,
  navigate,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from './testing/renderApp';
import { addComment } from './testing/seed';
import { openProfile, signInByCode } from './testing/steps';

const EMAIL = 'anna@example.org';
const PRIVATE = [EMAIL, 'Anna Owl', 'My office', 'My dentist', 'avatars'];
const UNSENT = ['A half-written comment', 'An unsent comment', 'A half-typed address'];

let anna, boris, spot;
beforeEach(async () => {
  [anna, boris] = [addDriver({ email: EMAIL, displayName: 'Anna Owl' }), addDriver()];
  spot = addSpot();
  anna.call('PUT', `/favorites/${spot.id}`, { name: 'My office' });
  await renderApp({ driver: anna });
  await sync();
});

/** Every key, value, file name and secret on the device. */
const wholeDevice = () => [
  ...[...AsyncStorage.disk.values].map((entry) => entry.join(' ')),
  ...fileSystem.files.keys(),
  ...[...keychain.entries.values()].map((entry) => JSON.stringify(entry)),
];
const foundOf = (words) =>
  words.filter((word) => wholeDevice().some((text) => text.includes(word)));
const keysNaming = ({ id }) =>
  wholeDevice()
    .filter((text) => text.includes(id))
    .map((text) => text.split(`/${id}`)[0])
    .sort();

async function useEverything() {
  await openProfile();
  picker.images = [{ width: 800, height: 600 }];
  await press('Add an avatar');
  await press('Take a photo');
  await waitFor(() => expect(anna.call('GET', '/me').avatarUrl).toMatch('/avatars/'));
  addComment(boris, spot, 'News');
  await sync();
  await act(() => requestCode(EMAIL));
  await setOnline(false);
  await act(async () => showOnMap({ lat: 55.7, lon: 37.6, label: 'My dentist' }));
  await act(async () => setDraft(spot.id, 'A half-written comment'));
  await act(() => writes.comment(spot.id, 'An unsent comment'));
  await navigate('SpotForm', {});
  await fill('Address', 'A half-typed address');
  await restartApp();
  const all = [...PRIVATE, ...UNSENT, anna.token];
  await waitFor(() => expect(foundOf(all)).toEqual(all));
}

test.each([
  ['signing out', signOut],
  ['another driver signs in', () => signIn(boris.token)],
])('after %s, only drafts and unsent work are left, and they come back', async (name, leave) => {
  await useEverything();
  await act(leave);
  await waitFor(() => expect(foundOf([...PRIVATE, anna.token])).toEqual([]));
  expect(keysNaming(anna)).toEqual(['queue/op', 'store:commentDrafts', 'store:spotDrafts']);
  await navigate('SpotDetail', { spotId: spot.id });
  await screen.findByRole('button', { name: 'Write a comment' });

  await act(() => signIn(anna.token));
  await press('Continue your comment');
  expect(await fieldOf('Your comment')).toHaveDisplayValue('A half-written comment');
});

test('after a deletion on another phone nothing is left, and the driver is told', async () => {
  await useEverything();
  anna.call('DELETE', '/me');
  await setOnline(true);
  await see(/^1 change on this phone had not been sent/);
  await waitFor(() => expect(foundOf([...PRIVATE, ...UNSENT, anna.token, anna.id])).toEqual([]));
});

test("a report that one driver typed is not the next one's", async () => {
  await navigate('Report', { targetType: 'spot', targetId: spot.id });
  await fill(/^Details/, 'Anna’s words');
  fakeServer.db.tokens.delete(anna.token);
  await sync();
  await signInByCode(boris.email);
  expect(await fieldOf(/^Details/)).toHaveDisplayValue('');
  expect(engine.store.getState().session.accountId).toBe(boris.id);
});

test('Sign-in does not name the address that the last driver asked a code for', async () => {
  await act(() => requestCode(EMAIL));
  await act(signOut);
  await navigate('SignIn');
  expect(await fieldOf('E-mail')).toHaveDisplayValue('');
});

test('a waiting spot does not keep the name of its neighbour’s author', async () => {
  await setOnline(false);
  const place = { lat: 55.7, lon: 37.6 };
  await act(() =>
    writes.createSpot({ ...place, id: randomUUID(), address: 'Двор', kind: 'street' }),
  );
  addSpot(place, addDriver({ displayName: 'Soon gone' }));
  await setOnline(true);
  await see('Same place?');
  const stored = wholeDevice()
    .filter((text) => text.startsWith('queue/op'))
    .join();
  expect([stored.includes('duplicates'), stored.includes('Soon gone')]).toEqual([true, false]);
});
