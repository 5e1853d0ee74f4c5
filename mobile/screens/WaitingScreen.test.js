import { Refusal } from '@free-parking-map/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { writes } from '../stores/engine';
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

const press = (name, scope = screen) =>
  userEvent.press(scope.getAllByRole('button', { name }).at(-1));
const newSpotAt = ({ lat, lon }) => ({ id: randomUUID(), lat, lon, address: 'Двор', kind: 'park' });

let driver;
let author;
let spot;
beforeEach(async () => {
  [driver, author] = [addDriver(), addDriver()];
  spot = addSpot({}, author);
  await renderApp({ driver });
  await setOnline(false);
});

test('acceptance check 7: Offline queue', async () => {
  await navigate('SpotDetail', { spotId: spot.id });
  await press('Write a comment');
  fireEvent.changeText(screen.getByLabelText('Your comment'), 'Room for three cars');
  await press('Send');
  await restartApp();
  await navigate('SpotDetail', { spotId: spot.id });
  expect(within(screen.getByTestId('comment')).getByText('pending')).toBeOnTheScreen();

  await setOnline(true);
  expect(screen.queryByText('pending')).toBeNull();
  expect(screen.getAllByText('Room for three cars')).toHaveLength(1);
  expect(fakeServer.db.comments.map(({ text }) => text)).toEqual(['Room for three cars']);
});

test('a refused comment keeps its text and reason until it is discarded', async () => {
  await act(() => writes.comment(spot.id, 'The gate is open'));
  await navigate('Waiting');
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  author.call('DELETE', `/spots/${spot.id}`);
  await setOnline(true);
  await sync();
  expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
  expect(screen.getByText('The gate is open')).toBeOnTheScreen();
  expect(screen.getByText('It was removed or is no longer visible.')).toBeOnTheScreen();

  await press('Discard');
  await press('Discard');
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('discarding a new spot warns of what depends on it', async () => {
  const added = newSpotAt({ lat: 55.6, lon: 37.5 });
  await act(() => writes.createSpot(added).then(() => writes.rate(added.id, 4)));
  await navigate('Waiting');
  await press('Discard', within(screen.getAllByTestId('waiting-op')[0]));
  expect(screen.getByText(/1 more unsent change depends on it/)).toBeOnTheScreen();
  await press('Discard');
  await setOnline(true);
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(fakeServer.db.spots.map(({ id }) => id)).toEqual([spot.id]);
});

test('a duplicate that only the server finds asks "Same place?"', async () => {
  await act(() => writes.createSpot(newSpotAt(spot)));
  await setOnline(true);
  expect(screen.getByText('Same place?')).toBeOnTheScreen();
  await press('It is a different place');
  await sync();
  expect(fakeServer.db.spots).toHaveLength(2);
});

test('a rate limit says until when, and "Retry all" asks again', async () => {
  const route = 'POST /spots/:id/comments';
  const accept = fakeServer.routes[route];
  fakeServer.routes[route] = () => {
    throw new Refusal('rate_limited', 'Too many.', { retryAfterSeconds: 3600 });
  };
  await act(() => writes.comment(spot.id, 'One').then(() => writes.comment(spot.id, 'Two')));
  await setOnline(true);
  await press('Show');
  expect(await screen.findAllByText(/reached the limit.*after .*\d\d:\d\d/)).toHaveLength(2);
  fakeServer.routes[route] = accept;
  await press('Retry all');
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test("a refusal is given in the server's own terms", async () => {
  const details = [{ problem: 'tooManyPhotos', limit: 50 }, {}];
  fakeServer.routes['POST /spots/:id/comments'] = () => {
    throw new Refusal('invalid', 'text: too odd', details.shift());
  };
  await act(() => writes.comment(spot.id, 'One').then(() => writes.comment(spot.id, 'Two')));
  await navigate('Waiting');
  await setOnline(true);
  expect(await screen.findByText(/already has 50 photos/)).toBeOnTheScreen();
  expect(await screen.findByText(/could not accept it: text: too odd/)).toBeOnTheScreen();
});

test('Discard says when an edit may have arrived', async () => {
  const own = addSpot({}, driver);
  await setOnline(true);
  await sync();
  fakeServer.routes['PATCH /spots/:id'] = () => {
    throw new Error('The answer is lost');
  };
  await act(() => writes.editSpot(own.id, { description: 'Perhaps public' }));
  await navigate('Waiting');
  await press('Discard');
  expect(await screen.findByText(/may already have reached the server/)).toBeOnTheScreen();
});

test('an expired token opens Sign-in', async () => {
  fakeServer.db.tokens.clear();
  await setOnline(true);
  expect(await screen.findByTestId('sign-in-email')).toBeOnTheScreen();
});

test('a full disk is named, not hidden', async () => {
  addSpot({}, author);
  AsyncStorage.disk.writesLeft = 0;
  await setOnline(true);
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});
