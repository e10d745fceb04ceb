import {
  counted,
  exportStateOf,
  finalScoreOf,
  nameOf,
  playersOf,
  projectionOf,
  sortedBy,
  sumCredits,
  type Squad,
  type Team,
} from '@elevenfold/core';
import { traitsOf } from '@elevenfold/core/insight';
import type { Flags, Portfolio } from '@elevenfold/core/repair';
import { batchName } from '../../components/format';
import type { TeamFilter } from '../../types/routes';

export const STATUS_NAMES: Record<NonNullable<TeamFilter['status']>, string> = {
  flagged: 'Needs repair',
  unexported: 'Not exported',
  exported: 'Exported',
  changed: 'Changed since export',
};

type Setting = Portfolio & { flags: ReadonlyMap<string, Flags> };

interface Part {
  holds: (team: Team, value: string, setting: Setting) => boolean;
  describe: (value: string, setting: Portfolio) => string;
}

// A link may name anything.
const named = (id: string, { squad }: Portfolio) => (squad.byId.has(id) ? nameOf(id, squad) : 'an unknown player');

const PARTS: Record<keyof TeamFilter, Part> = {
  strategyId: {
    holds: (team, id) => team.strategyId === id,
    describe: (id, { strategies }) =>
      strategies.flatMap((each) => (each.id === id ? batchName(each, strategies) : []))[0] ?? 'A deleted batch',
  },
  captainId: { holds: (team, id) => team.captainId === id, describe: (id, setting) => `Captain ${named(id, setting)}` },
  vcId: { holds: (team, id) => team.vcId === id, describe: (id, setting) => `Vice-captain ${named(id, setting)}` },
  withPlayerId: {
    holds: (team, id) => team.playerIds.includes(id),
    describe: (id, setting) => `With ${named(id, setting)}`,
  },
  withoutPlayerId: {
    holds: (team, id) => !team.playerIds.includes(id),
    describe: (id, setting) => `Without ${named(id, setting)}`,
  },
  shape: {
    holds: (team, shape, { squad }) => traitsOf(team, squad).shape === shape,
    describe: (shape) => `Roles ${shape}`,
  },
  sides: {
    holds: (team, sides, { squad }) => traitsOf(team, squad).sides === sides,
    describe: (sides) => `Sides ${sides}`,
  },
  credits: {
    holds: (team, credits, { squad }) => traitsOf(team, squad).credits === credits,
    describe: (credits) => `${credits} to ${counted(Number(credits) + 0.5, 'credit')}`,
  },
  status: {
    holds: (team, status, { flags }) => (status === 'flagged' ? flags.has(team.id) : exportStateOf(team) === status),
    describe: (status) => new Map(Object.entries(STATUS_NAMES)).get(status) ?? status,
  },
};

/** The parts of a filter that are set. */
export const partsOf = (filter: TeamFilter) =>
  (Object.keys(PARTS) as (keyof TeamFilter)[]).flatMap((name) =>
    filter[name] ? { name, value: filter[name], ...PARTS[name] } : [],
  );

const FIGURES = {
  credits: (team: Team, squad: Squad) => sumCredits(playersOf(team, squad)),
  projection: projectionOf,
  score: (team: Team, squad: Squad) => finalScoreOf(team, squad) ?? Number.MIN_SAFE_INTEGER,
};

export type Order = 'label' | keyof typeof FIGURES;

/** The teams that pass a filter: by label, or with the highest figure first. */
export function listTeams(setting: Setting, filter: TeamFilter, order: Order): Team[] {
  const parts = partsOf(filter);
  const passing = setting.teams.filter((team) => parts.every(({ holds, value }) => holds(team, value, setting)));
  return order === 'label' ? passing : sortedBy(passing, (team) => -FIGURES[order](team, setting.squad));
}
