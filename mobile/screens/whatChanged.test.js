import { DAY_MS } from '@free-parking-map/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { signIn, signOut } from '../stores/account/session';
import { useNewsStore } from '../stores/account/news';
import { engine, writes } from '../stores/engine';
import { useSpotSet } from '../stores/map/view';
import { fill, openTab, press, see } from '../testing/forms';
import {
  addDriver,
  addSpot,
  navigate,
  renderApp,
  restartApp,
  setOnline,
  sync,
} from '../testing/renderApp';
import { addCheck, addComment, addReport } from '../testing/seed';

let driver, author, other, spot;
beforeEach(() => {
  [driver, author, other] = [addDriver(), addDriver(), addDriver()];
  spot = addFavourite({ address: 'Двор у работы' });
});

function addFavourite(fields) {
  const added = addSpot(fields, author);
  driver.call('PUT', `/favorites/${added.id}`);
  return added;
}

const dispute = (who, target) => addCheck(who, target, 'paid_or_forbidden');
const comment = (who, target) => addComment(who, target, 'Full');
const hide = (target) => [1, 2, 3].map(() => addReport(addDriver(), 'spot', target));
const dot = () => screen.queryByTestId('news-dot', { includeHiddenElements: true });
const addresses = () => screen.getAllByText(/^Двор/).map(({ props }) => props.children);

async function open() {
  await renderApp({ driver });
  await sync();
}

async function newsAfterSync() {
  await sync();
  return useNewsStore.getState().items.map(({ spotId, kinds }) => [spotId, ...kinds]);
}

test("another driver's dispute is the first thing seen, also after going offline", async () => {
  addFavourite({ address: 'Двор у дома' });
  await open();
  dispute(other, spot);
  await sync();
  await setOnline(false);
  await restartApp();

  await see('A spot that you saved or added has been disputed');
  expect(dot()).not.toBeNull();
  openTab('Favourites');
  await see('Newly disputed');
  expect(addresses()).toEqual(['Двор у работы', 'Двор у дома']);

  openTab('Profile');
  await within(await screen.findByTestId('what-changed')).findByText('Двор у работы');
  expect(dot()).toBeNull();
  await press(/Двор у работы/);
  await press('Back');
  expect(screen.queryByTestId('what-changed')).toBeNull();
});

test('each kind of change is told, the worst first', async () => {
  const own = addSpot({}, driver);
  const [edited, hidden, deleted] = [1, 2, 3].map(() => addFavourite());
  await open();
  expect(await newsAfterSync()).toEqual([]);

  comment(other, own);
  dispute(other, own);
  comment(other, spot);
  comment(other, addSpot());
  author.call('PATCH', `/spots/${edited.id}`, {
    lat: edited.lat + 0.0004,
    conditions: { maxStayMinutes: 60 },
  });
  const [report] = hide(hidden);
  author.call('DELETE', `/spots/${deleted.id}`);
  expect(await newsAfterSync()).toEqual([
    [own.id, 'disputed', 'commented'],
    [hidden.id, 'hidden'],
    [deleted.id, 'deleted'],
    [edited.id, 'hoursChanged', 'moved'],
    [spot.id, 'commented'],
  ]);

  addDriver({ email: 'moderator@example.org' }).call(
    'POST',
    `/moderation/reports/${report.id}/restore`,
  );
  expect(await newsAfterSync()).toContainEqual([hidden.id, 'restored']);
});

test("the driver's own actions add nothing, on this phone or another", async () => {
  const [own, doomed] = [addSpot({}, driver), addSpot({}, driver)];
  await open();
  await act(() => writes.check(spot, 'paid_or_forbidden', { canUndo: false }));
  await act(() => writes.comment(spot.id, 'A sign has gone up'));
  dispute(driver, own);
  comment(driver, own);
  driver.call('PATCH', `/spots/${own.id}`, { lat: own.lat + 0.0004 });
  driver.call('DELETE', `/spots/${doomed.id}`);
  await sync();
  expect(await newsAfterSync()).toEqual([]);
  expect((await engine.readSpots([spot.id])).get(spot.id)).toMatchObject({ confirmPaid: 1 });
});

test('the first sync after signing in, or after Clear, adds nothing', async () => {
  await open();
  await act(signOut);
  dispute(other, spot);
  await act(() => signIn(driver.token));
  expect(await newsAfterSync()).toEqual([]);
  await act(engine.clearSpotCopy);
  comment(other, spot);
  expect(await newsAfterSync()).toEqual([]);
});

test('a hidden favourite leaves a line, and a check of it says why, with none of its text', async () => {
  driver.call('PUT', `/favorites/${spot.id}`, { name: 'Work' });
  addCheck(driver, spot, 'free');
  await open();
  hide(spot);
  await sync();
  openTab('Favourites');
  expect(await screen.findByRole('button', { name: /Hidden: under review/ })).toHaveTextContent(
    /Work/,
  );
  await navigate('MyChecks');
  await see('This spot is under review');
  expect(screen.queryByText(/Двор у работы/, { includeHiddenElements: true })).toBeNull();
  expect(AsyncStorage.disk.values.get(`store:news/${driver.id}`)).not.toContain('Двор');
});

test("a deleted favourite's address leaves the disk a day after it was seen", async () => {
  const stored = () => AsyncStorage.disk.values.get(`store:news/${driver.id}`);
  await open();
  author.call('DELETE', `/spots/${spot.id}`);
  await sync();
  openTab('Profile');
  await within(await screen.findByTestId('what-changed')).findByText('Двор у работы');
  expect(stored()).toContain('Двор');
  act(() => engine.store.setState({ now: engine.now() + DAY_MS }));
  await waitFor(() => expect(stored()).not.toContain('Двор'));
});

test('a name that was typed is not lost without a question', async () => {
  await open();
  await navigate('FavouriteName', { spotId: spot.id });
  await fill('Your name for it', 'Work');
  await press('Back');
  await see('Leave without saving the name?');
  await press('Cancel');
  expect(screen.getByDisplayValue('Work')).toBeOnTheScreen();
  await press('Back');
  await press('Leave');
  await waitFor(() => expect(screen.queryByDisplayValue('Work')).toBeNull());
});

test('a favourite is named offline, sorted by distance, and shown alone on the map', async () => {
  const far = addFavourite({ address: 'Двор за рекой', lat: 55.6 });
  await open();
  await setOnline(false);
  openTab('Favourites');
  await see('Двор за рекой');
  expect(addresses()).toEqual(['Двор за рекой', 'Двор у работы']);
  await press('Nearest', 'radio');
  expect(addresses()).toEqual(['Двор у работы', 'Двор за рекой']);

  await navigate('FavouriteName', { spotId: spot.id });
  await fill('Your name for it', ' Work ');
  await press('Save');
  await see('Work');
  await setOnline(true);
  await sync();
  expect(driver.call('GET', '/favorites').favorites).toMatchObject([
    { spotId: far.id },
    { name: 'Work' },
  ]);

  await press('Show only these on the map');
  expect([...useSpotSet.getState().ids].sort()).toEqual([spot.id, far.id].sort());
});
