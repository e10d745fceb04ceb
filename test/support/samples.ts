import { defaultPlan, indexSquad } from '@elevenfold/core';

const SIDE_ROLES = 'WK BAT BAT BAT BAT AR AR BOWL BOWL BOWL BOWL WK BAT AR BOWL'.split(' ');
const STAMP = '2030-04-01T10:00:00.000Z';

/**
 * Players p0, p1, … alternate between North and South. The first 22 are the two XIs: p0-1 keep wicket, p2-9 bat,
 * p10-13 are all-rounders and p14-21 bowl.
 */
export function sampleSquad({ size = 30, match = {}, player = (_slot) => ({}) } = {}) {
  const fixture = {
    id: 'm1',
    providerId: '',
    format: 'T20',
    teamA: 'North',
    teamB: 'South',
    startsAt: '2030-04-01T14:00:00.000Z',
    status: 'upcoming',
    xiAnnounced: false,
    featured: false,
    ...match,
  };
  const players = Array.from({ length: size }, (_, slot) => ({
    id: `p${slot}`,
    matchId: fixture.id,
    slot,
    name: `Player ${slot}`,
    realTeam: slot % 2 ? fixture.teamB : fixture.teamA,
    role: SIDE_ROLES[(slot >> 1) % SIDE_ROLES.length],
    credits: 7.5 + ((slot * 5) % 7) / 2,
    selectionPct: slot < 22 ? 15 + ((slot * 37) % 70) : 1 + (slot % 7),
    selectionEstimated: false,
    inXI: fixture.xiAnnounced && slot < 22,
    substitute: false,
    withdrawn: false,
    points: null,
    ...player(slot),
  }));
  return indexSquad(fixture, players);
}

export const sampleStrategy = (squad, changes = {}) => ({
  ...defaultPlan(squad),
  captainWeights: [{ playerId: squad.players[0].id, weight: 5 }],
  id: 's1',
  userId: 'u1',
  matchId: squad.match.id,
  createdAt: STAMP,
  updatedAt: STAMP,
  deleted: false,
  ...changes,
});

/** A team that is valid on `sampleSquad()`. */
export const sampleTeam = (changes = {}) => ({
  id: 't1',
  userId: 'u1',
  matchId: 'm1',
  strategyId: null,
  label: '1',
  playerIds: [0, 2, 3, 5, 6, 10, 13, 14, 16, 17, 21].map((slot) => `p${slot}`),
  captainId: 'p0',
  vcId: 'p2',
  source: 'generated',
  relaxed: [],
  exportMark: null,
  receivedAt: null,
  createdAt: STAMP,
  updatedAt: STAMP,
  deleted: false,
  ...changes,
});
