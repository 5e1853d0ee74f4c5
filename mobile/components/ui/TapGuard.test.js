import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GUARD_MS, GUARD_RADIUS } from '../../stores/tapGuard';
import { TapGuard } from './TapGuard';
import { Touchable } from './Touchable';

let pressed;
beforeEach(() => {
  jest.useFakeTimers();
  pressed = [];
  const control = (name, props) => (
    <Touchable testID={name} onPress={() => pressed.push(name)} {...props} />
  );
  render(
    <TapGuard>
      {control('dispute')}
      {control('undo')}
      {control('zoom', { repeatable: true })}
    </TapGuard>,
  );
});
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

function tap(name, pageX = 100) {
  fireEvent(screen.getByTestId('tap-guard'), 'touchStart', { nativeEvent: { pageX, pageY: 300 } });
  fireEvent.press(screen.getByTestId(name));
}

test('a second tap reaches neither the control nor one that took its place, for a moment', () => {
  tap('dispute');
  act(() => jest.advanceTimersByTime(GUARD_MS - 1));
  tap('dispute');
  tap('undo', 100 + GUARD_RADIUS);
  expect(pressed).toEqual(['dispute']);
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 100 - GUARD_RADIUS });

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByTestId('tap-shield')).toBeNull();
  tap('undo');
  expect(pressed).toEqual(['dispute', 'undo']);
});

test('a tap elsewhere, a key press and a repeatable control work at once', () => {
  tap('dispute');
  tap('undo', 101 + GUARD_RADIUS);
  fireEvent.press(screen.getByTestId('undo'));
  tap('zoom', 300);
  tap('zoom', 300);
  expect(pressed).toEqual(['dispute', 'undo', 'undo', 'zoom', 'zoom']);
});

test('a thumb that rests on the screen is not taken for the tap', () => {
  const [thumb, finger] = [5, 100].map((pageX) => ({ pageX, pageY: 300 }));
  const nativeEvent = { touches: [thumb, finger], changedTouches: [finger] };
  fireEvent(screen.getByTestId('tap-guard'), 'touchStart', { nativeEvent });
  fireEvent.press(screen.getByTestId('dispute'));
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 100 - GUARD_RADIUS });
});
