import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test.each([
  [{}, undefined],
  [{ 'aria-live': 'polite' }, 'polite'],
  [{ role: 'alert' }, 'assertive'],
])('a text with %o tells Android to read it out: %s', (props, liveRegion) => {
  render(<Text {...props}>Too long</Text>);
  expect(screen.getByText('Too long').props.accessibilityLiveRegion).toBe(liveRegion);
});
