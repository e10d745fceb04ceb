import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { StackRoutes } from '../types/routes';

// A selection of teams is too long for an address, so a link opens these screens on all of the match's teams.
const ofTeams = (path: string) => ({
  path,
  parse: { teamIds: () => undefined },
  stringify: { teamIds: () => 'chosen' },
});

export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Matches: '', MyMatches: 'my-matches', Leaderboard: 'leaderboard', Account: 'account' } },
      Match: 'match/:matchId',
      Strategy: 'match/:matchId/strategy',
      Teams: 'match/:matchId/teams',
      TeamEditor: 'match/:matchId/teams/:teamId',
      Repair: 'match/:matchId/repair',
      Changes: 'match/:matchId/changes',
      BulkChange: ofTeams('match/:matchId/change/:mode'),
      Export: ofTeams('match/:matchId/export'),
      Entry: ofTeams('match/:matchId/entry'),
      Coverage: 'match/:matchId/coverage',
      Results: 'match/:matchId/results',
      Review: 'match/:matchId/review',
      PrimeTeams: 'match/:matchId/prime',
      Appearance: 'account/appearance',
      Support: 'account/support',
      DeleteAccount: 'account/delete',
    },
  },
};

export const SIGNED_OUT_LINKS: typeof LINKS = { ...LINKS, config: { screens: { SignIn: '' } } };
