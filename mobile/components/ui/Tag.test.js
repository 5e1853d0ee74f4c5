import { render, screen } from '@testing-library/react-native';
import { themes } from '../../theme';
import { Tag } from './Tag';

test('a hollow tag has a border, since Android 9 draws no inset shadow', () => {
  render(<Tag hollow tone="good" title="On Sundays" />);
  expect(screen.root).toHaveStyle({ borderWidth: 1, borderColor: themes.day.tones.good.text });
});
