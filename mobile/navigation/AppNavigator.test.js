import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { navigate, renderApp } from '../testing/renderApp';
import { links } from './links';
import { navigationRef } from '../stores/navigation/navigationRef';

test('every screen has a link, so that the web build can reload on it', async () => {
  await renderApp();
  const { routeNames } = navigationRef.getRootState();
  expect(Object.keys(links.config.screens)).toEqual(routeNames);
});

test('only a swipe from the edge goes back', async () => {
  await renderApp();
  await navigate('About');
  const stacked = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(stacked.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([false, false]);
});
