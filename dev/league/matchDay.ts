import { isLocked, type Match, type Squad } from '@elevenfold/core';
import { accountFor, emailIdentity } from '@elevenfold/server/account/users';
import {
  type Desk,
  abandonMatch,
  announceXI,
  completeMatch,
  createFixture,
  importSquad,
  updateFixture,
} from '@elevenfold/server/desk/index';
import { loadSquad } from '@elevenfold/server/matches/squads';
import { primeTeams } from '@elevenfold/server/prime/tables';
import { pushChanges } from '@elevenfold/server/sync/push';
import dayjs from 'dayjs';
import {
  LEAGUE_NAME,
  PRIME_NOTES,
  scorecard,
  sheetFor,
  someLineups,
  someTeams,
  teamSheets,
  type LeagueFixture,
  type Step,
} from './fixtures';

type Ground = Omit<Desk, 'editorId'>;

const deskOf = ({ db, now }: Ground) => ({ db, now, editorId: null });

/** Adds an upcoming fixture with its squads and, if it is featured, its Prime teams. */
export async function addFixture(ground: Ground, fixture: LeagueFixture, number: number): Promise<Squad<Match>> {
  const { db, now } = ground;
  const { teamA, teamB, startsInHours, featured = false } = fixture;
  const startsAt = dayjs(now()).add(startsInHours, 'hour').toISOString();
  const providerId = `${LEAGUE_NAME}, match ${number}`;
  const { id } = await createFixture(deskOf(ground), { providerId, format: 'T20', teamA, teamB, startsAt, featured });
  await importSquad(deskOf(ground), id, sheetFor(fixture, number));
  const squad = await loadSquad(db, id, now());
  if (featured) {
    const lineups = await someLineups(squad, PRIME_NOTES.length, number);
    await db.insert(primeTeams).values(
      lineups.map((lineup, index) => ({
        ...lineup,
        matchId: id,
        note: PRIME_NOTES[index] ?? '',
        publishedAt: now(),
      })),
    );
  }
  return squad;
}

/** Gives a user three teams, by the same way in as a phone's. */
export async function enterTeams({ db, now }: Ground, squad: Squad<Match>, email: string, seed: number): Promise<void> {
  const userId = await accountFor(db, emailIdentity(email), now());
  await pushChanges(db, userId, await someTeams(squad, userId, now(), seed), now());
}

/** Moves a match on to a step, through any that it has yet to pass. */
export async function moveOn(ground: Ground, matchId: string, step: Step): Promise<void> {
  const desk = deskOf(ground);
  const current = () => loadSquad(ground.db, matchId, ground.now());
  if (step === 'abandon') return void (await abandonMatch(desk, matchId));

  const squad = await current();
  if (!squad.match.xiAnnounced) await announceXI(desk, matchId, teamSheets(squad));
  if (step === 'announce') return;
  if (!isLocked(squad.match, ground.now().getTime()))
    await updateFixture(desk, matchId, { startsAt: ground.now().toISOString() });
  if (step === 'complete')
    await completeMatch(desk, matchId, scorecard(await current(), squad.match.teamA.charCodeAt(0)));
}
