import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { goBack } from '../../stores/navigation/navigationRef';
import { sizes, space, type } from '../../theme';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

/**
 * Floats over a screen. With a `title` it has a back button; without, the logo and the app's name.
 * `actions` are IconButtons at the right.
 */
export function Header({ title, onBack = goBack, actions }) {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top, height: top + sizes.header }]}>
      <BlurView intensity={60} tint={isNight ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={colors.headerVeil} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={colors.headerFade} style={StyleSheet.absoluteFill} />
      {title ? (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      ) : (
        <View style={styles.logo}>
          <Logo />
        </View>
      )}
      <Text
        role="heading"
        variant="header"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title ?? t('common.appName')}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  logo: { marginHorizontal: space.md - 2 },
  title: { flex: 1, lineHeight: type.header.fontSize + 2 },
});
