// Steps that tests of several screens share.
import { screen, waitFor } from '@testing-library/react-native';
import { fileSystem } from './doubles/fileSystem';
import { picker } from './doubles/imagePicker';
import { fill, press } from './forms';
import { fakeServer, navigate } from './renderApp';
import { createTileServer } from './tileServer';

export const openProfile = () => navigate('Tabs', { screen: 'Profile' });

/** Fills in the Sign-in screen, which must be open. */
export async function signInByCode(email) {
  await fill('E-mail', email);
  await press('Send me a code');
  await fill('Code from the e-mail', fakeServer.codeFor(email));
}

/** Gives the fake server a pack to download. */
export function serveTiles() {
  const tiles = createTileServer();
  fileSystem.serve = tiles.serve;
  fakeServer.routes['GET /tiles/pack.json'] = tiles.manifest;
  return tiles;
}

/** Picks photos in the spot form, and waits until they are ready. */
export async function addPhotos(count) {
  picker.images = Array(count).fill({ width: 4032, height: 3024 });
  await press('Add photo');
  await press('Choose from gallery');
  await screen.findByRole('button', { name: `Remove photo ${count}` });
}

export const expectOnServer = (spots) =>
  waitFor(() =>
    expect(fakeServer.handle({ method: 'GET', path: '/spots' }).data.spots).toMatchObject(spots),
  );
