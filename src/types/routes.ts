import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Matches: undefined;
  MyMatches: undefined;
  Leaderboard: { matchId?: string } | undefined;
  Account: undefined;
};

/** Which of a match's teams the list shows. Every part that is set must hold. */
export interface TeamFilter {
  strategyId?: string;
  captainId?: string;
  vcId?: string;
  withPlayerId?: string;
  withoutPlayerId?: string;
  /** Role counts in role order, such as "1-4-2-4". */
  shape?: string;
  /** Players from each side, such as "6-5". */
  sides?: string;
  credits?: string;
  status?: 'flagged' | 'unexported' | 'exported' | 'changed';
}

type OfMatch = { matchId: string };

/** Without `teamIds`, a screen works on all of the match's teams. */
type OfTeams = OfMatch & { teamIds?: string[] };

export type StackRoutes = {
  SignIn: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Match: OfMatch;
  Strategy: OfMatch & { quickStart?: boolean };
  Teams: OfMatch & TeamFilter;
  Changes: OfMatch;
  TeamEditor: OfMatch & { teamId: string };
  Repair: OfMatch;
  BulkChange: OfTeams & { mode: 'swap' | 'share'; playerId?: string };
  Export: OfTeams;
  Entry: OfTeams;
  Coverage: OfMatch & { strategyId?: string };
  Results: OfMatch;
  Review: OfMatch;
  PrimeTeams: OfMatch;
  Appearance: undefined;
  Support: undefined;
  DeleteAccount: undefined;
};

export type Navigation = NativeStackNavigationProp<StackRoutes>;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
