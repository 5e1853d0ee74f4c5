import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button } from './Button';

/**
 * What is left of a button after each of `steps`. Android changes a view only for the states that
 * it is given, and never takes back a description, to which it adds "busy".
 */
function showInTurn(...steps) {
  let view = { isEnabled: true };
  render(<Button title="Save" />);
  for (const step of steps) {
    screen.rerender(<Button title="Save" {...step} />);
    const { accessibilityLabel, accessibilityState } = screen.getByRole('button').props;
    const { disabled, busy } = accessibilityState;
    if (Platform.OS === 'ios') view = { isEnabled: !disabled, name: accessibilityLabel };
    else {
      if (disabled !== undefined) view.isEnabled = !disabled;
      view.name = [accessibilityLabel, busy && 'busy'].filter(Boolean).join(', ') || view.name;
    }
  }
  return { isEnabled: view.isEnabled, name: view.name ?? 'Save' };
}

test('a button that was disabled takes taps again', () => {
  expect(showInTurn({ disabled: true }).isEnabled).toBe(false);
  expect(showInTurn({ disabled: true }, { disabled: false }).isEnabled).toBe(true);
});

test('a button keeps its name while it is busy, and afterwards', () => {
  expect(showInTurn({ busy: true }).name).toMatch(/^Save/);
  expect(showInTurn({ busy: true }, { busy: false }).name).toBe('Save');
});
