import { Appearance } from 'react-native';

/**
 * Gives the system's own parts, such as pickers, 'light' or 'dark'; null leaves them to the phone.
 * Android's navigation bar keeps the look that it had at the start.
 */
export function overrideColorScheme(scheme) {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
