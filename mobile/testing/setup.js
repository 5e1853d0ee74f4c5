import 'react-native-gesture-handler/jestSetup';

// Native modules, replaced by their makers' mocks or by our doubles.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `freeparkingmap:/${path}`,
  openURL: jest.fn(async () => true),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./doubles/asyncStorage').createAsyncStorage(require('react-native').Platform.OS),
);
jest.mock('@react-native-community/netinfo', () => require('./doubles/netInfo'));
jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-secure-store', () => require('./doubles/secureStore'));
jest.mock('expo-image-picker', () => require('./doubles/imagePicker'));
jest.mock('expo-image-manipulator', () => require('./doubles/imageManipulator'));
jest.mock('expo-location', () => require('./doubles/location'));
jest.mock('react-native-maps', () => require('./doubles/maps'));
jest.mock('@expo/dom-webview', () => require('./doubles/domWebView'));
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  __esModule: true,
  default: () => ({ url: 'http://localhost:8081/', bundleLoadedFromServer: false }),
}));
jest.mock('zustand', () => require('./doubles/zustand'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      version: '1.0.0',
      extra: { apiUrl: 'https://api.example.org', hasGoogleMapsKey: true, build: {} },
    },
  },
}));

// React reports faults such as a repeated key only in the console, so a report fails the test.
beforeEach(() => {
  jest.spyOn(console, 'error');
});
afterEach(() => {
  const reports = console.error.mock.calls;
  console.error.mockRestore();
  expect(reports).toEqual([]);
});
