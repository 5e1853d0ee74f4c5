import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme';

/** How much of the screen the floating header, and the tab bar or home bar, cover. */
export function useScreenInsets() {
  const { top, bottom } = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    top: top + sizes.header,
    bottom: bottom + (isInTabs ? sizes.tabBar + sizes.tabBarGap : 0),
  };
}
