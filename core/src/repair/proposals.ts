import { sortedBy } from '../collections';
import type { RelaxableRule, Team } from '../records/team';
import { TEAM_SIZE } from '../rules/limits';
import { exportStateOf } from '../rules/lineup';
import { nameOf } from '../rules/names';
import { isNotPlaying } from '../rules/squad';
import { inspectTeams, type Portfolio } from './inspect';
import { createRefitter, type Demand, type Proposal } from './refitter';

interface Leeway {
  /** Rules that the user allows to be waived where a team cannot be changed otherwise. */
  waivable?: readonly RelaxableRule[];
}

// The swap that was asked for, and up to two more to make room for it.
const BULK_SWAPS = 3;

function proposeForAll(
  portfolio: Portfolio,
  teams: readonly Team[],
  demand: Demand,
  { waivable = [] }: Leeway,
): Proposal {
  const refitter = createRefitter(portfolio, waivable);
  const unchanged = teams.filter((team) => !refitter.refit(team, demand));
  return { revisions: refitter.revisions(), stuck: unchanged.map((team) => refitter.explain(team, demand)) };
}

/** Repairs every flagged team with players from the XI. `keepIds` are substitutes whom the user wants to keep. */
export function proposeRepair(portfolio: Portfolio, choices: Leeway & { keepIds?: readonly string[] } = {}): Proposal {
  const { squad, teams } = portfolio;
  const outIds = squad.players
    .filter(
      (player) => isNotPlaying(player, squad.match) && !(player.substitute && choices.keepIds?.includes(player.id)),
    )
    .map(({ id }) => id);
  const flagged = inspectTeams(portfolio);
  const broken = teams.filter((team) => {
    const flags = flagged.get(team.id);
    return (
      flags && (flags.duplicateOf || flags.faults.length > 0 || flags.notPlaying.some(({ id }) => outIds.includes(id)))
    );
  });
  return proposeForAll(portfolio, broken, { outIds, inIds: [], maxSwaps: TEAM_SIZE }, choices);
}

/** Puts one player in another's place, and his seat, in those of the chosen teams that hold him. */
export function proposeSwap(
  portfolio: Portfolio,
  chosen: readonly Team[],
  swap: Leeway & { outId: string; inId: string },
): Proposal {
  const { outId, inId } = swap;
  const holding = chosen.filter((team) => team.playerIds.includes(outId));
  const hasBoth = (team: Team) => team.playerIds.includes(inId);
  const demand = { outIds: [outId], inIds: [inId], heirId: inId, maxSwaps: BULK_SWAPS };
  const { revisions, stuck } = proposeForAll(
    portfolio,
    holding.filter((team) => !hasBoth(team)),
    demand,
    swap,
  );
  const reason = `${nameOf(inId, portfolio.squad)} is already in the team`;
  return { revisions, stuck: [...stuck, ...holding.filter(hasBoth).map((team) => ({ team, reason, waivers: [] }))] };
}

/** Brings a player to a share of the chosen teams by changing as few as it takes, unexported ones first. */
export function proposeShare(
  portfolio: Portfolio,
  chosen: readonly Team[],
  goal: Leeway & { playerId: string; percent: number },
): Proposal {
  const { playerId, percent, waivable = [] } = goal;
  const holds = (team: Team) => team.playerIds.includes(playerId);
  const gap = Math.round((chosen.length * percent) / 100) - chosen.filter(holds).length;
  const moves = gap > 0 ? { outIds: [], inIds: [playerId] } : { outIds: [playerId], inIds: [] };
  const leads = (team: Team) => 2 * Number(team.captainId === playerId) + Number(team.vcId === playerId);
  const waiting = new Set(
    sortedBy(
      chosen.filter((team) => holds(team) === gap < 0),
      leads,
    ),
  );

  const refitter = createRefitter(portfolio, waivable);
  let owed = Math.abs(gap);
  for (const exported of [false, true])
    for (const maxSwaps of [1, BULK_SWAPS])
      for (const team of waiting) {
        if (owed === 0 || (exportStateOf(team) === 'exported') !== exported) continue;
        if (refitter.refit(team, { ...moves, maxSwaps }) && waiting.delete(team)) owed--;
      }
  const stuck = [...waiting].slice(0, owed).map((team) => refitter.explain(team, { ...moves, maxSwaps: BULK_SWAPS }));
  return { revisions: refitter.revisions(), stuck };
}
