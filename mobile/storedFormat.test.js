import { blockNameOf } from '@free-parking-map/rules/detail';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files } from './device/files';
import { tokenStore } from './device/token';
import { pinOf } from './offline/copy/segments';
import { useNamePrompt } from './stores/account/namePrompt';
import { useNewsStore } from './stores/account/news';
import { useCommentDrafts } from './stores/drafts/commentDrafts';
import { listDrafts } from './stores/drafts/spotDrafts';
import { engine, writes } from './stores/engine';
import { readDetailCell } from './stores/map/detail';
import { pack } from './stores/map/pack';
import { useParkingTime } from './stores/map/parkingTime';
import { useMapStore } from './stores/map/view';
import { useSettings } from './stores/settings';
import { useDestinations } from './stores/trip/destination';
import { useTrip } from './stores/trip/trip';
import { CELL, YARD } from './testing/detailCells';
import { fieldOf, openTab, press } from './testing/forms';
import { navigate, restartApp, setOnline } from './testing/renderApp';
import format1 from './testing/storedAppFormat1.json';
import format2 from './testing/storedAppFormat2.json';

/** Launches the app on what an earlier one stored, with no signal. */
async function openStored(stored) {
  AsyncStorage.disk.values = new Map(Object.entries(stored.values));
  for (const [path, base64] of Object.entries(stored.files)) {
    await files.write(path, Buffer.from(base64, 'base64'));
  }
  await tokenStore.write(stored.token);
  await setOnline(false);
  await restartApp();
}

test('the settings, the offline map and the drafts of format 1 open whole', async () => {
  await openStored(format1);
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

describe('format 2 opens whole:', () => {
  const favourite = format2.spots.find(({ authorId }) => authorId);
  const { conditions } = favourite;
  const state = () => engine.store.getState();
  beforeEach(() => openStored(format2));

  test('the copy and the account', async () => {
    const spots = await engine.readSpots(format2.spots.map(({ id }) => id));
    expect([...spots.values()]).toMatchObject(format2.spots);
    for (const spot of spots.values()) {
      const { segment, row, ...pin } = pinOf(spot);
      expect(state().pins.find(({ id }) => id === spot.id)).toMatchObject(pin);
    }
    expect(state()).toMatchObject({
      summary: { spotCount: 3, lastSyncedAt: expect.any(Number) },
      profile: { email: 'driver@example.org' },
      favoriteNames: { [favourite.id]: 'Work' },
    });
  });

  test('the queue, with its journal and what an op displaced', async () => {
    const ops = state().pendingOps;
    expect(ops).toMatchObject([
      { kind: 'check', payload: { verdict: 'paid_or_forbidden' } },
      { kind: 'deleteSpot' },
      { kind: 'rename', payload: { displayName: 'A new name' } },
      { kind: 'createSpot', payload: { address: 'Unsent', conditions } },
      { kind: 'photo' },
    ]);
    expect(await files.exists(ops[4].payload.path)).toBe(true);
    expect(await writes.foreseeDiscard(ops[1].id)).toMatchObject({ mayHaveArrived: false });
    await act(() => writes.discard(ops[1].id));
    expect(engine.peekSpot(ops[1].spotId).description).toBe('Displaced by the deletion');
  });

  test('the pack, with its detail and its houses', async () => {
    await act(pack.checkFiles);
    const { installed, unfinished } = pack.store.getState();
    expect([installed.version, unfinished]).toEqual(['first', null]);
    const { labels } = await readDetailCell(CELL, installed.files[blockNameOf(CELL)].hash);
    expect(labels.map(({ text }) => text).sort()).toEqual(
      YARD.labels.map(({ text }) => text).sort(),
    );

    openTab('Search');
    fireEvent.changeText(await screen.findByPlaceholderText(/Street/), 'Плотников 10');
    expect(await screen.findByText('Плотников переулок, 10')).toBeOnTheScreen();
  });

  test('the settings, the news, the trip and the drafts', async () => {
    expect(useSettings.getState()).toMatchObject({ navigator: 'twoGis', colorScheme: 'dark' });
    expect(useMapStore.getState().filters.kinds).toEqual(['courtyard']);
    expect(useParkingTime.getState().minutes).toBe(120);
    expect(useDestinations.getState().destination.label).toBe('The dentist');
    expect(useTrip.getState().trip.spotId).toBe(favourite.id);
    expect(useNamePrompt.getState().wasAsked).toBe(true);
    expect(useNewsStore.getState().items).toMatchObject([{ kinds: ['disputed'] }]);
    expect(useCommentDrafts.getState().drafts).toEqual({ [favourite.id]: 'Half a thought' });
    const [[, draft]] = listDrafts();
    expect(draft).toMatchObject({ typedAddress: 'Тверская, 7', conditions });
    expect(await files.exists(draft.photos[0].path)).toBe(true);
  });
});
