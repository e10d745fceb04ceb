import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type PropsWithChildren } from 'react';
import { SessionContext } from '../context/SessionContext';
import { UserTheme, useTheme } from '../context/ThemeContext';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BulkChangeScreen } from '../screens/BulkChangeScreen';
import { ChangesScreen } from '../screens/ChangesScreen';
import { CoverageScreen } from '../screens/CoverageScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EntryScreen } from '../screens/EntryScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { MatchScreen } from '../screens/MatchScreen';
import { PrimeTeamsScreen } from '../screens/PrimeTeamsScreen';
import { RepairScreen } from '../screens/RepairScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StrategyScreen } from '../screens/StrategyScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { TeamEditorScreen } from '../screens/TeamEditorScreen';
import { TeamListScreen } from '../screens/TeamListScreen';
import type { StackRoutes } from '../types/routes';
import { HomeTabs } from './HomeTabs';
import { LINKS, SIGNED_OUT_LINKS } from './links';

const Root = createNativeStackNavigator<StackRoutes>();

function Navigator({ linking, children }: PropsWithChildren<{ linking: typeof LINKS }>) {
  const { dark, colours } = useTheme();
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background: colours.page } }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>{children}</Root.Navigator>
    </NavigationContainer>
  );
}

export const RootStack = () =>
  useContext(SessionContext) ? (
    <UserTheme>
      <Navigator linking={LINKS}>
        <Root.Screen name="Home" component={HomeTabs} />
        <Root.Screen name="Match" component={MatchScreen} />
        <Root.Screen name="Strategy" component={StrategyScreen} />
        <Root.Screen name="Teams" component={TeamListScreen} />
        <Root.Screen name="TeamEditor" component={TeamEditorScreen} />
        <Root.Screen name="Repair" component={RepairScreen} />
        <Root.Screen name="Changes" component={ChangesScreen} />
        <Root.Screen name="BulkChange" component={BulkChangeScreen} />
        <Root.Screen name="Export" component={ExportScreen} />
        <Root.Screen name="Entry" component={EntryScreen} />
        <Root.Screen name="Coverage" component={CoverageScreen} />
        <Root.Screen name="Results" component={ResultsScreen} />
        <Root.Screen name="Review" component={ReviewScreen} />
        <Root.Screen name="PrimeTeams" component={PrimeTeamsScreen} />
        <Root.Screen name="Appearance" component={AppearanceScreen} />
        <Root.Screen name="Support" component={SupportScreen} />
        <Root.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Navigator>
    </UserTheme>
  ) : (
    <Navigator linking={SIGNED_OUT_LINKS}>
      <Root.Screen name="SignIn" component={SignInScreen} />
    </Navigator>
  );
