import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files } from './device/files';
import { tokenStore } from './device/token';
import { engine } from './stores/engine';
import { useSettings } from './stores/settings';
import { fileSystem } from './testing/doubles/fileSystem';
import { fieldOf, openTab, press } from './testing/forms';
import { navigate, restartApp, setOnline } from './testing/renderApp';
import stored from './testing/storedAppFormat1.json';

test('the settings, the offline map and the drafts of format 1 open whole', async () => {
  AsyncStorage.disk.values = new Map(Object.entries(stored.values));
  for (const [path, base64] of Object.entries(stored.files)) {
    fileSystem.files.set(fileSystem.documents + path, Buffer.from(base64, 'base64'));
  }
  await tokenStore.write(stored.token);
  await setOnline(false);
  await restartApp();

  expect(useSettings.getState().navigator).toBe('twoGis');
  expect(screen.getByRole('checkbox', { name: 'Courtyard' })).toBeChecked();
  expect(screen.getByTestId('pack-layer').props.tileCachePath).toMatch(/tiles\/first$/);
  const { pins, districts } = engine.store.getState();
  expect(districts.districts).toMatchObject([{ id: 'arbat' }]);

  openTab('Search');
  fireEvent.changeText(await screen.findByPlaceholderText(/Street/), 'Кленовая 3');
  expect(await screen.findByText('No. 3 not found: showing the street')).toBeOnTheScreen();
  expect(screen.getByText(/To find houses offline/)).toBeOnTheScreen();

  await navigate('SpotDetail', { spotId: pins[0].id });
  await press('Continue your comment');
  expect(await fieldOf('Your comment')).toHaveDisplayValue('Half a thought');

  await navigate('SpotForm', {});
  await press('Save');
  await waitFor(() =>
    expect(engine.store.getState().pendingOps).toMatchObject([
      { payload: { lat: 55.72412, address: 'Тверская, 7', description: 'Behind the pharmacy' } },
      { kind: 'photo' },
    ]),
  );
  expect(await files.exists(engine.store.getState().pendingOps[1].payload.path)).toBe(true);
});
