// What the phone's system does to a running app.
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Modal } from 'react-native';

export async function goThrough(...appStates) {
  for (const appState of appStates) {
    const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
    await act(async () => listeners.forEach(([, listener]) => listener(appState)));
  }
}

/** Android's Back. An open Modal is a window of its own, and takes it from every listener. */
export function pressBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

/** Time still runs by itself, and `pass` skips ahead. */
export const takeOverTheClock = () =>
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
