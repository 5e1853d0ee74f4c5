import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from '../theme';

export const ThemeContext = createContext(themes.day);

/** `{ colors, tones, isNight }` */
export const useTheme = () => useContext(ThemeContext);

/** `StyleSheet.create` for styles with colours: gives the hook that picks the day's or the night's. */
export function themedStyles(stylesOf) {
  const byDay = StyleSheet.create(stylesOf(themes.day));
  const byNight = StyleSheet.create(stylesOf(themes.night));
  return function useStyles() {
    return useTheme().isNight ? byNight : byDay;
  };
}
