import { render, screen } from '@testing-library/react-native';
import { ClusterBubble } from './ClusterBubble';

test.each([
  [999, '999'],
  [1400, '1k'],
  [1995, '2k'],
])('a cluster of %i reads %s', (count, text) => {
  render(<ClusterBubble count={count} disputed={0} />);
  expect(screen.getByText(text, { includeHiddenElements: true })).toBeTruthy();
});
