import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, see } from '../testing/forms';
import { addDriver, addSpot, fakeServer, navigate, renderApp } from '../testing/renderApp';

const nativePicker = () =>
  screen.root.find(({ type }) => typeof type === 'string' && /^RNC.*Picker$/.test(type)).props;

/** Sends the event that the system's own picker does. */
function turnTo(label) {
  const { items, onChange, onSelect } = nativePicker();
  const index = items.findIndex((item) => item.label === label);
  act(() =>
    Platform.OS === 'ios'
      ? onChange({ nativeEvent: { newIndex: index, newValue: items[index].value } })
      : onSelect({ nativeEvent: { position: index } }),
  );
}

test("a report goes only with a reason that was chosen in the system's picker", async () => {
  const spot = addSpot();
  await renderApp({ driver: addDriver() });
  await navigate('Report', { targetType: 'spot', targetId: spot.id });
  await screen.findByRole('button', { name: 'Send report' });
  turnTo('Spam');
  turnTo('Choose a reason');
  await press('Send report');
  await see('Choose a reason to send the report');
  turnTo('Wrong location');
  await press('Send report');
  await waitFor(() => expect(fakeServer.db.reports).toMatchObject([{ reason: 'wrong_location' }]));
});
