// Steps that tests of several screens share.
import { fileSystem } from './doubles/fileSystem';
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
