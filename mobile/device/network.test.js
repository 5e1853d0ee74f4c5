import NativeInterface from '@react-native-community/netinfo/src/internal/nativeInterface';
import { network } from './network';

// The real library over a stand-in for its native half, since the probe is in its JavaScript.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src'),
);
jest.mock('@react-native-community/netinfo/src/internal/nativeInterface', () => ({
  configure() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  eventEmitter: { addListener: jest.fn() },
}));

test('NetInfo tells Wi-Fi from metered Wi-Fi and mobile data, and never probes Google', async () => {
  const fetching = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const heard = [];
  await new Promise((resolve) => network.watch(({ onWifi }) => resolve(heard.push(onWifi))));
  const [[, report]] = NativeInterface.eventEmitter.addListener.mock.calls;
  for (const type of ['wifi', 'cellular']) {
    report({ type, isConnected: true, details: { isConnectionExpensive: true } });
  }
  expect([heard[0], ...heard.slice(-2)]).toEqual([true, false, false]);
  expect(fetching).not.toHaveBeenCalled();
});
