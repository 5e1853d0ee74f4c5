import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { AboutScreen } from '../screens/AboutScreen';
import { DistrictScreen } from '../screens/DistrictScreen';
import { DriverScreen } from '../screens/DriverScreen';
import { FavouriteNameScreen } from '../screens/FavouriteNameScreen';
import { FavouritesScreen } from '../screens/FavouritesScreen';
import { LegendScreen } from '../screens/LegendScreen';
import { MapScreen } from '../screens/MapScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { MyChecksScreen } from '../screens/MyChecksScreen';
import { MyCommentsScreen } from '../screens/MyCommentsScreen';
import { MySpotsScreen } from '../screens/MySpotsScreen';
import { NearbyScreen } from '../screens/NearbyScreen';
import { OfflineDataScreen } from '../screens/OfflineDataScreen';
import { ParkingTimeScreen } from '../screens/ParkingTimeScreen';
import { PasswordScreen } from '../screens/PasswordScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SpotDetailScreen } from '../screens/SpotDetailScreen';
import { SpotFormScreen } from '../screens/SpotFormScreen';
import { WaitingScreen } from '../screens/WaitingScreen';
import { useTheme } from '../hooks/useTheme';
import { links } from './links';
import { navigationRef, openTab } from '../stores/navigation/navigationRef';
import { useDriversLeft } from '../stores/persistedStore';
import { TabBar } from './TabBar';
import { closeSignInOnSuccess } from '../stores/account/withAccount';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const TAB_OPTIONS = { headerShown: false };
// Since iOS 26 a swipe anywhere goes back, so dragging a map or the photos would close the screen.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A screen starts anew when its driver leaves, so the next one finds nothing that they typed. */
function ScreenFrame({ holdsTabs, children }) {
  const driversLeft = useDriversLeft(({ count }) => (holdsTabs ? 0 : count));
  return (
    <ErrorBoundary key={driversLeft} onLeave={() => openTab('Map')}>
      {children}
    </ErrorBoundary>
  );
}

const inFrame = ({ route, children }) => (
  <ScreenFrame holdsTabs={route.name === 'Tabs'}>{children}</ScreenFrame>
);

function useNavigationTheme() {
  const { colors, isNight } = useTheme();
  const base = isNight ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.surface } };
}

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={TAB_OPTIONS}
      screenLayout={inFrame}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

/** `children` stay mounted beside the screens, and may navigate. */
export function AppNavigator({ children }) {
  const { t } = useTranslation();
  useEffect(() => closeSignInOnSuccess(), []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={links}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={inFrame}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SpotDetail" component={SpotDetailScreen} />
        <Stack.Screen name="SpotForm" component={SpotFormScreen} />
        <Stack.Screen name="Nearby" component={NearbyScreen} />
        <Stack.Screen name="ParkingTime" component={ParkingTimeScreen} />
        <Stack.Screen name="Legend" component={LegendScreen} />
        <Stack.Screen name="District" component={DistrictScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Password" component={PasswordScreen} />
        <Stack.Screen name="FavouriteName" component={FavouriteNameScreen} />
        <Stack.Screen name="MySpots" component={MySpotsScreen} />
        <Stack.Screen name="MyChecks" component={MyChecksScreen} />
        <Stack.Screen name="MyComments" component={MyCommentsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="OfflineData" component={OfflineDataScreen} />
        <Stack.Screen name="Waiting" component={WaitingScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Moderation" component={ModerationScreen} />
        <Stack.Screen name="Driver" component={DriverScreen} />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
