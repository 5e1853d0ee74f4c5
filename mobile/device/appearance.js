import { Appearance } from 'react-native';

/** Gives the keyboard, pickers and system bars 'light' or 'dark'; null leaves them to the phone. */
export function overrideColorScheme(scheme) {
  Appearance.setColorScheme(scheme ?? 'unspecified');
}
