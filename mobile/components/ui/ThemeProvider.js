import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { overrideColorScheme } from '../../device/appearance';
import { ThemeContext } from '../../hooks/useTheme';
import { useSettings } from '../../stores/settings';
import { themes } from '../../theme';

/** The night theme follows the phone, unless the driver has chosen otherwise. */
export function ThemeProvider({ children }) {
  const chosen = useSettings((settings) => settings.colorScheme);
  const ofPhone = useColorScheme();
  const theme = (chosen ?? ofPhone) === 'dark' ? themes.night : themes.day;
  const barStyle = theme.isNight ? 'light' : 'dark';

  useEffect(() => overrideColorScheme(chosen), [chosen]);
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.surface);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {children}
    </ThemeContext>
  );
}
