import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { NamePrompt } from './components/profile/NamePrompt';
import { AboutScreen } from './screens/AboutScreen';
import { FavouritesScreen } from './screens/FavouritesScreen';
import { writes } from './stores/engine';
import { openTab, press, see, TAB_ROLE } from './testing/forms';
import {
  addDriver,
  addSpot,
  fakeServer,
  navigate,
  remountApp,
  renderApp,
  setOnline,
  sync,
} from './testing/renderApp';
import { goThrough } from './testing/system';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('./components/profile/NamePrompt');
jest.mock('./screens/AboutScreen');
jest.mock('./screens/FavouritesScreen');

const CRASHED = 'This screen could not be shown';

function breakRendering(component) {
  // React reports each error that a boundary catches, and here those are expected.
  console.error.mockImplementation(() => console.error.mockClear());
  component.mockImplementation(() => {
    throw new Error('A render error');
  });
}

async function expectMap() {
  expect(await screen.findByRole(TAB_ROLE, { name: 'Map' })).toBeSelected();
  expect(screen.queryByText(CRASHED)).toBeNull();
}

afterEach(() => {
  [NamePrompt, AboutScreen, FavouritesScreen].forEach((component) => component.mockReset());
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
});

test('the disclaimer comes first and leads to the map', async () => {
  await renderApp({ fresh: true });
  await userEvent.press(screen.getByRole('button', { name: 'I understand' }));
  await expectMap();
});

test('a render error in a screen leads back to the map', async () => {
  await renderApp();
  breakRendering(AboutScreen);
  await navigate('About');
  await see(CRASHED);
  await press('Back to the map');
  await expectMap();
});

test('a render error in one tab leaves the others working', async () => {
  await renderApp();
  breakRendering(FavouritesScreen);
  openTab('Favourites');
  await see(CRASHED);
  openTab('Map');
  await expectMap();
});

test('a render error outside every screen offers to open the app again', async () => {
  breakRendering(NamePrompt);
  await renderApp();
  await see(CRASHED);
  NamePrompt.mockReset();
  await press('Back to the map');
  await expectMap();
});

test('storage that cannot be read at the start offers another try', async () => {
  const reading = jest.spyOn(AsyncStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Busy'));
  await renderApp();
  reading.mockRestore();
  await press('Try again');
  await expectMap();
});

test('an app that is mounted anew while it runs keeps its driver, and sends their work once', async () => {
  const spot = addSpot();
  await renderApp({ driver: addDriver() });
  await setOnline(false);
  await act(() => writes.comment(spot.id, 'Mind the barrier'));
  await remountApp();
  await navigate('SpotDetail', { spotId: spot.id });
  await see('Mind the barrier');
  await setOnline(true);
  await sync();
  expect(fakeServer.db.comments).toHaveLength(1);
});

test.each([
  ['follows it', null, 'Карта'],
  ['keeps a language that was chosen in it', 'en', 'Map'],
])("when the phone's language changes behind it, the app %s", async (_, language, name) => {
  await renderApp({ language });
  await goThrough('background');
  getLocales.mockReturnValue([{ languageCode: 'ru' }]);
  await goThrough('active');
  expect(screen.getByRole(TAB_ROLE, { name })).toBeSelected();
});
