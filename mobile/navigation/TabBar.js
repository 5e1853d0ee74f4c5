import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNewsDot } from '../components/news/NewsDot';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { radius, shadows, sizes, space } from '../theme';

const ICONS = { Map: 'map', Search: 'search', Favourites: 'heart', Profile: 'person' };

const Tab = memo(function Tab({ name, selected, navigate, dot, ...props }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = selected ? colors.activeTab : colors.text;
  const title = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={selected}
      onPress={() => navigate(name)}
      style={styles.tab}
      {...props}
    >
      <Icon name={`${ICONS[name]}-outline`} color={color} size={sizes.icon + 2} />
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={selected && styles.selected}
      >
        {title}
      </Text>
      {dot}
    </Touchable>
  );
});

const TabWithNews = (props) => <Tab {...props} {...useNewsDot()} />;

export function TabBar({ state, navigation, insets }) {
  const { isNight } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.lane, { bottom: insets.bottom + sizes.tabBarGap }]}>
      <View style={styles.pill}>
        <View style={styles.frost}>
          <BlurView
            intensity={80}
            tint={isNight ? 'dark' : 'light'}
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.tint]} />
        </View>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const Item = name === 'Profile' ? TabWithNews : Tab;
            return (
              <Item
                key={key}
                name={name}
                selected={index === state.index}
                navigate={navigation.navigate}
              />
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    maxWidth: sizes.tabBarWidth,
    height: sizes.tabBar,
    borderRadius: radius.pill,
    ...shadows.floating,
  },
  frost: { position: 'absolute', inset: 0, borderRadius: radius.pill, overflow: 'hidden' },
  tint: { backgroundColor: colors.tabBarTint },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selected: { fontWeight: '700' },
}));
