import { Refusal } from '@free-parking-map/rules';
import { screen } from '@testing-library/react-native';
import { openTab, press } from '../../testing/forms';
import { addDriver, addSpot, fakeServer, renderApp, sync } from '../../testing/renderApp';

test('Favourites does not look empty while the server fails to give them', async () => {
  const [driver, spot] = [addDriver(), addSpot()];
  driver.call('PUT', `/favorites/${spot.id}`);
  const working = { ...fakeServer.routes };
  function failFavourites() {
    fakeServer.routes['GET /favorites'] = () => {
      throw new Refusal('internal', 'Failed.');
    };
  }
  failFavourites();
  await renderApp({ driver });
  openTab('Favourites');
  expect(await screen.findByText('Your list is not on this phone yet')).toBeOnTheScreen();

  Object.assign(fakeServer.routes, working);
  await press('Try again');
  expect(await screen.findByText(spot.address)).toBeOnTheScreen();

  failFavourites();
  await sync();
  expect(screen.getByText(spot.address)).toBeOnTheScreen();
});
