import { screen } from '@testing-library/react-native';
import { see } from '../testing/forms';
import { fakeServer, navigate, renderApp, restartApp, setOnline } from '../testing/renderApp';

test('About names the operator once they are set, offline too', async () => {
  await renderApp();
  await navigate('About');
  await see('What is stored');
  expect(screen.queryByText('Who runs this map')).toBeNull();

  const operator = { contact: 'map@example.org', privacyUrl: 'https://example.org/privacy' };
  fakeServer.routes['GET /operator'] = () => operator;
  for (const isOnline of [true, false]) {
    await setOnline(isOnline);
    await restartApp();
    await navigate('About');
    await see(operator.contact);
    await see(operator.privacyUrl);
  }
});
