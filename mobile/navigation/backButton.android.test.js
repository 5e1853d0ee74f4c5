import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { markPoint, showOnMap } from '../stores/map/view';
import { navigationRef } from '../stores/navigation/navigationRef';
import { fieldOf, fill, press, see } from '../testing/forms';
import { addDriver, addPhoto, addSpot, navigate, renderApp } from '../testing/renderApp';
import { pressBack } from '../testing/system';

let spot;
const screenName = () => navigationRef.getCurrentRoute().name;
const preview = () => screen.queryByText(spot.address);

beforeEach(async () => {
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const driver = addDriver();
  spot = addSpot({}, driver);
  addPhoto(spot, driver);
  await renderApp({ driver });
});
afterEach(() => BackHandler.exitApp.mockRestore());

test('on the map, Back closes a dialog, the preview and a pressed point before the app', async () => {
  act(() => showOnMap({ ...spot, spotId: spot.id }));
  await press('Navigate');
  await see('Open the route in');
  await pressBack();
  expect(screen.queryByText('Open the route in')).toBeNull();
  expect(preview()).toBeOnTheScreen();

  await navigate('About');
  await pressBack();
  expect([screenName(), Boolean(preview())]).toEqual(['Map', true]);
  await pressBack();
  expect(preview()).toBeNull();

  act(() => markPoint({ lat: 55.7, lon: 37.6 }));
  await screen.findByTestId('pressed-point');
  await pressBack();
  expect(screen.queryByTestId('pressed-point')).toBeNull();
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(BackHandler.exitApp).toHaveBeenCalled();
});

test('in Spot detail, Back closes the gallery and the comment field, and keeps the text', async () => {
  await navigate('SpotDetail', { spotId: spot.id });
  await press(/^Open photo 1/);
  await screen.findByRole('button', { name: 'Delete photo' });
  await pressBack();
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();

  await press('Write a comment');
  await fill('Your comment', 'Mind the barrier');
  await pressBack();
  expect([screenName(), screen.queryByLabelText('Your comment')]).toEqual(['SpotDetail', null]);
  await see('Mind the barrier');
  await pressBack();
  expect(screenName()).toBe('Map');
});

test('in the form, Back goes to the first step, then asks, and then means "stay"', async () => {
  await navigate('SpotForm', { spotId: spot.id });
  await fill('Address', 'Тверская, 7');
  await press('Next');
  await see(/2 of 2/);
  await pressBack();
  await see(/1 of 2/);
  await pressBack();
  await screen.findByRole('button', { name: 'Keep as a draft' });
  await pressBack();
  expect(screenName()).toBe('SpotForm');
  expect(await fieldOf('Address')).toHaveDisplayValue('Тверская, 7');
});
