// Where a new spot starts, how its address follows the pin, and what a kept edit holds.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { engine } from '../stores/engine';
import { fileSystem } from '../testing/doubles/fileSystem';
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
import { addPhotos, expectOnServer } from '../testing/steps';

const HERE = { lat: 55.72412, lon: 37.56341 };
const FAR = { lat: 55.76912, lon: 37.56341 };

let driver;
beforeEach(() => (driver = addDriver()));

const expectField = async (label, text) => {
  const field = await fieldOf(label);
  await waitFor(() => expect(field).toHaveDisplayValue(text));
};
const moveTo = ({ lat, lon }) => fill('Coordinates', `${lat}, ${lon}`);
const outbox = () => fileSystem.urisIn('outbox');

async function startAt(point) {
  await navigate('SpotForm', point);
  await fill('Address', 'Тверская, 7');
  await press('Next');
  await press('Courtyard', 'radio');
}

test('a point chosen on the map starts the form, and costs no earlier draft', async () => {
  await renderApp({ driver });
  await startAt(HERE);
  await fill('Description (optional)', 'Half written');
  await restartApp();
  await navigate('SpotForm', FAR);
  await press('Move it to this point');
  await expectField('Coordinates', /55.76912/);
  await fill('Address', 'Ленинградский, 1');
  await press('Next');
  await press('Save');
  await expectOnServer([{ ...FAR, description: 'Half written', address: 'Ленинградский, 1' }]);
});

test('choosing a match for the typed address moves the pin', async () => {
  fakeServer.routes['GET /geocode'] = () => ({
    results: [{ ...FAR, address: 'Беговая улица, 3', match: 'house' }],
  });
  await renderApp({ driver });
  await navigate('SpotForm', HERE);
  await fill('Address', 'беговая 3');
  await press(/Беговая улица, 3/);
  await expectField('Coordinates', /55.76912/);
  await expectField('Address', 'Беговая улица, 3');
  expect(screen.queryByRole('button', { name: /^Беговая/ })).toBeNull();
});

test('an address that is found while the driver is about to type is only offered', async () => {
  fakeServer.routes['GET /reverse'] = () => ({ address: 'Found, 1' });
  await renderApp({ driver });
  await setOnline(false);
  await navigate('SpotForm', HERE);
  fireEvent(await fieldOf('Address'), 'focus');
  await setOnline(true);
  await see('Use “Found, 1”');
  await expectField('Address', '');
  fireEvent(await fieldOf('Address'), 'blur');
  await expectField('Address', 'Found, 1');
});

test('"Add another nearby" keeps the kind and the conditions, and not the words', async () => {
  const conditions = { barrier: true };
  const first = addSpot({ ...HERE, kind: 'park', conditions, description: 'Only here' }, driver);
  await renderApp({ driver });
  await navigate('SpotDetail', { spotId: first.id });
  await press('Add another nearby');
  await expectField('Coordinates', /55.72412/);
  await moveTo(FAR);
  await fill('Address', 'Next door');
  await press('Next');
  await press('Save');
  await expectOnServer([{}, { kind: 'park', conditions, description: '' }]);
});

test('"Same place?" answered yes confirms the spot, and gives it the photos and the text', async () => {
  await renderApp({ driver });
  await startAt(HERE);
  await fill('Description (optional)', 'Behind the pharmacy');
  await addPhotos(2);
  addSpot(HERE, addDriver());
  await sync();
  await press('Save');
  await press('Yes, the same');
  await press('Add them and confirm it is free');
  await expectOnServer([
    { confirmFree: 1, comments: [{ text: 'Behind the pharmacy' }], photos: [{}, {}] },
  ]);
  await navigate('SpotForm');
  expect(screen.queryByText('This is your unfinished draft')).toBeNull();
});

test('the address follows a pin that moves far, and offline the form asks', async () => {
  fakeServer.routes['GET /reverse'] = () => ({ address: 'Found, 1' });
  const spot = addSpot({ ...HERE, address: 'Old, 1' }, driver);
  await renderApp({ driver });
  await navigate('SpotForm', { spotId: spot.id });
  await moveTo({ ...HERE, lat: 55.7245 });
  await see('Use “Found, 1”');
  await expectField('Address', 'Old, 1');
  await moveTo(FAR);
  await expectField('Address', 'Found, 1');

  await setOnline(false);
  await moveTo({ ...FAR, lon: 37.7 });
  await press('Next');
  await see('Type the nearest street and house, or a landmark');
  await press('Use “Old, 1”');
  await press('Next');
  await see('Edit spot · 2 of 2');
});

test('a kept edit holds only what was changed', async () => {
  const spot = addSpot({ ...HERE, description: 'Old text' }, driver);
  await renderApp({ driver });
  await navigate('SpotForm', { spotId: spot.id });
  await press('Next');
  await press('Near a park', 'radio');
  driver.call('PATCH', `/spots/${spot.id}`, { description: 'New text', address: 'New, 2' });
  await restartApp();
  await sync();
  await navigate('SpotForm', { spotId: spot.id });
  await expectField('Description (optional)', 'New text');
  await press('Save');
  await expectOnServer([{ kind: 'park', description: 'New text', address: 'New, 2' }]);
});

test('a removed photo comes back to its place, and one left out leaves the phone', async () => {
  await renderApp({ driver });
  await setOnline(false);
  await startAt(HERE);
  await addPhotos(3);
  const [first, second] = outbox();
  await press('Remove photo 3');
  await press('Remove photo 1');
  await restartApp();
  await navigate('SpotForm');
  await press('Bring back the removed photo');
  await press('Save');
  await waitFor(() => expect(outbox()).toEqual([first, second]));
  const queued = engine.store.getState().pendingOps.slice(1);
  expect(queued.map(({ payload }) => fileSystem.documents + payload.path)).toEqual([first, second]);
});
