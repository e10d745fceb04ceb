import { editors } from '@elevenfold/server/account/tables';
import type { Queries } from '@elevenfold/server/database/connect';
import { matches } from '@elevenfold/server/matches/tables';
import dayjs from 'dayjs';
import { like } from 'drizzle-orm';
import { LEAGUE_NAME, OPENER, ROUND } from './fixtures';
import { LOGINS, entrantsOf } from './logins';
import { addFixture, enterTeams, moveOn } from './matchDay';

/** Adds a round of matches around the present, unless the last round's opener is still to come. */
export const loadLeague = (database: Queries, present: Date): Promise<void> =>
  database.transaction(async (db) => {
    const today = { db, now: () => present };
    await db.insert(editors).values({ email: LOGINS.editor.email }).onConflictDoNothing();
    const earlier = await db
      .select()
      .from(matches)
      .where(like(matches.providerId, `${LEAGUE_NAME}%`));
    if (earlier.some(({ teamA, startsAt, outcome }) => teamA === OPENER.teamA && startsAt > present && !outcome))
      return;
    for (const { id, outcome, startsAt } of earlier)
      if (!outcome && startsAt < present) await moveOn(today, id, 'complete');

    // The round is set up as of last week, so that the rivals' teams arrive before every start and are ranked.
    const leadHours = 7 * 24;
    const lastWeek = { db, now: () => dayjs(present).startOf('hour').subtract(leadHours, 'hour').toDate() };
    for (const [index, fixture] of ROUND.entries()) {
      const number = earlier.length + index + 1;
      const squad = await addFixture(
        lastWeek,
        { ...fixture, startsInHours: fixture.startsInHours + leadHours },
        number,
      );
      for (const [seat, email] of entrantsOf(fixture).entries())
        await enterTeams(lastWeek, squad, email, number * 100 + seat);
      if (fixture.reached) await moveOn(today, squad.match.id, fixture.reached);
    }
  });
