// What VoiceOver and TalkBack get, which is less than a browser makes of the same props.
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { confirm } from './stores/messages/dialog';
import { engine } from './stores/engine';
import { useTrip } from './stores/trip/trip';
import { fill, press, see } from './testing/forms';
import { addDriver, addSpot, navigate, renderApp } from './testing/renderApp';

/** Android has live regions, though not on a View that only lays out. iOS has to be told. */
function expectReadOut(element) {
  const text = element.props.children;
  const told = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.flat();
  expect(told.filter((one) => one === text)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(['polite', 'assertive']).toContain(element.props.accessibilityLiveRegion);
}

beforeEach(() => AccessibilityInfo.announceForAccessibilityWithOptions.mockClear());

test("a field's error is read out once", async () => {
  await renderApp();
  await navigate('SignIn');
  await fill('E-mail', 'driver');
  await press('Send me a code');
  expectReadOut(await screen.findByRole('alert'));
});

test('the question after a trip is read out, and then how long the next check waits', async () => {
  const spot = addSpot();
  await renderApp({ driver: addDriver() });
  await act(() => useTrip.setState({ trip: { spotId: spot.id, startedAt: engine.now() } }));
  expectReadOut(await see('Was it still free?'));
  await press('Still free');
  expectReadOut(await see(/^You can(not confirm it| check) again/));
});

test("VoiceOver's escape gesture closes a dialog", async () => {
  await renderApp();
  let answer;
  act(() => void (answer = confirm({ title: 'Delete?', confirmTitle: 'Delete' })));
  const { props } = screen.getByLabelText('Delete?');
  // Otherwise its buttons are mounted beside it, and the gesture never rises to it.
  expect(props.collapsable).toBe(false);
  act(() => props.onAccessibilityEscape());
  expect(await answer).toBe(false);
});

test('a tab is a button on iOS, which has no trait for tabs', async () => {
  await renderApp();
  expect(
    screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Map' }),
  ).toBeSelected();
});

test("a picker's name is read once: on iOS from its label, since the wheel gets none", async () => {
  await renderApp();
  await navigate('ParkingTime');
  await press('Tomorrow', 'radio');
  const pickers = Platform.OS === 'ios' ? [] : screen.queryAllByLabelText('Time in Moscow');
  expect(pickers.length + screen.queryAllByText('Time in Moscow').length).toBe(1);
});
