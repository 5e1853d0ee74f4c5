import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from './testing/renderApp';

test('the disclaimer comes first and leads to the map', async () => {
  await renderApp({ fresh: true });
  await userEvent.press(screen.getByRole('button', { name: 'I understand' }));
  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
