export const ROLES = ['WK', 'BAT', 'AR', 'BOWL'] as const;
export type Role = (typeof ROLES)[number];
export type RoleCounts = Record<Role, number>;

export const ROLE_NAMES: Record<Role, { one: string; many: string }> = {
  WK: { one: 'wicket-keeper', many: 'wicket-keepers' },
  BAT: { one: 'batter', many: 'batters' },
  AR: { one: 'all-rounder', many: 'all-rounders' },
  BOWL: { one: 'bowler', many: 'bowlers' },
};

export const perRole = <T>(value: (role: Role) => T): Record<Role, T> => ({
  WK: value('WK'),
  BAT: value('BAT'),
  AR: value('AR'),
  BOWL: value('BOWL'),
});

export interface Limits {
  roleMin: RoleCounts;
  roleMax: RoleCounts;
  maxPerTeam: number;
  creditMin: number;
  creditMax: number;
}

export const TEAM_SIZE = 11;

/** What every team obeys. A strategy can only narrow it. */
export const BASE_LIMITS: Readonly<Limits> = {
  roleMin: { WK: 1, BAT: 3, AR: 1, BOWL: 3 },
  roleMax: { WK: 4, BAT: 6, AR: 4, BOWL: 6 },
  maxPerTeam: 7,
  creditMin: 0,
  creditMax: 100,
};

export const MAX_SQUAD = 64;
export const MAX_FIXED = 7;
export const MAX_WEIGHT = 10;
export const MAX_GROUP_RULES = 3;
export const MAX_MIN_DIFFERENCE = 4;
export const MAX_BATCH = 500;
export const MAX_TEAMS_PER_MATCH = 2000;
