import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Closes every screen above the tabs, and shows one of them. */
export function openTab(name) {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name }));
}

export function goBack() {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else openTab('Map');
}
