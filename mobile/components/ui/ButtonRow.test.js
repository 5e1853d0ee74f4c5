import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';

test.each([
  { width: 320, fontScale: 1, shares: [2, 3] },
  { width: 430, fontScale: 1.3, shares: [2, 3] },
  { width: 320, fontScale: 1.3, shares: [undefined, undefined] },
])('at $width points and text at $fontScale×, buttons share $shares', ({ shares, ...window }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);
  render(
    <ButtonRow weights={[2, 3]}>
      <Button title="Yes" />
      {false}
      <Button title="No" />
    </ButtonRow>,
  );
  const styles = screen.getAllByRole('button').map(({ props }) => StyleSheet.flatten(props.style));
  expect(styles.map(({ flex }) => flex)).toEqual(shares);
});
