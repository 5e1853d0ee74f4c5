import { Appearance } from 'react-native';

/** Gives the system's own parts, such as pickers, 'light' or 'dark'; null leaves them to the phone. */
export function overrideColorScheme(scheme) {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
