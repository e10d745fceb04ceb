import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTheme } from '../context/ThemeContext';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useKeepFresh } from '../hooks/useKeepFresh';
import { AccountScreen } from '../screens/AccountScreen';
import { LeaderboardScreen } from '../screens/LeaderboardScreen';
import { FixturesScreen } from '../screens/FixturesScreen';
import { MyMatchesScreen } from '../screens/MyMatchesScreen';
import type { TabRoutes } from '../types/routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const tab = (title: string, icon: 'calendar' | 'albums' | 'podium' | 'person-circle') => ({
  title,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={focused ? icon : `${icon}-outline`} colour={focused ? 'accent' : 'onHeaderMuted'} size={23} />
  ),
});

/** Home lies under every other screen for as long as someone is signed in, so the background work lives here. */
export function HomeTabs() {
  const { colours, type } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useKeepFresh();
  useDeviceServices();
  const { fontFamily, fontSize } = type('tag');
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: { backgroundColor: colours.header, borderTopWidth: 0, height: 58 + bottom },
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.onHeaderMuted,
        // Four labels share the width, so they grow less than other text.
        tabBarLabelStyle: { fontFamily, fontSize: Math.min(fontSize, 12), lineHeight: 16 },
        tabBarAllowFontScaling: false,
      }}
    >
      <Tabs.Screen name="Matches" component={FixturesScreen} options={tab('Matches', 'calendar')} />
      <Tabs.Screen name="MyMatches" component={MyMatchesScreen} options={tab('My Matches', 'albums')} />
      <Tabs.Screen name="Leaderboard" component={LeaderboardScreen} options={tab('Leaderboard', 'podium')} />
      <Tabs.Screen name="Account" component={AccountScreen} options={tab('Account', 'person-circle')} />
    </Tabs.Navigator>
  );
}
