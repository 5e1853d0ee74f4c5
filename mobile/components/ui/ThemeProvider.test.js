import { act, render, waitFor } from '@testing-library/react-native';
import nativeBar from '../../../node_modules/expo-navigation-bar/src/ExpoNavigationBar';
import { Platform } from 'react-native';
import { useSettings } from '../../stores/settings';
import { ThemeProvider } from './ThemeProvider';

jest.mock('../../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  setStyle: jest.fn(),
  setHidden: jest.fn(),
}));

// React Native colours that bar only once, when the activity is created.
test("Android's navigation buttons follow the theme while the app runs", async () => {
  const expectStyles = (...styles) =>
    waitFor(() =>
      expect(nativeBar.setStyle.mock.calls.flat()).toEqual(Platform.OS === 'android' ? styles : []),
    );

  await render(<ThemeProvider />);
  await expectStyles('dark');
  await act(async () => useSettings.setState({ colorScheme: 'dark' }));
  await expectStyles('dark', 'light');
});
