import {
  MAX_TEAMS_PER_MATCH,
  counted,
  isLocked,
  lineupKey,
  lineupOf,
  sameLineup,
  type Lineup,
  type Plan,
  type Team,
} from '@elevenfold/core';
import type { Revision } from '@elevenfold/core/repair';
import { recordKey, stampAfter, type Change } from '@elevenfold/core/sync';
import { liveRecords } from './book';
import { EditError, commit, newRecord, queue, type Editor } from './editor';

type Undo = () => void;

const asChange = (record: Team): Change => ({ kind: 'team', record });

/** All that a user can do to one match's teams. Its book must be open. */
export function teamActions(editor: Editor, matchId: string) {
  const { library, fixtures, clock, newId } = editor;
  const teams = () => liveRecords(library.bookOf(matchId), 'team');

  /** A team as it stands now, which a sync may have changed since a screen last saw it. */
  function current(team: Team): Team {
    const change = library.bookOf(matchId).entries.get(recordKey('team', team.id))?.change;
    return change?.kind === 'team' ? change.record : team;
  }

  function edit(changes: readonly Change[]): void {
    const match = fixtures.state.getState().matches[matchId];
    if (!match || isLocked(match, clock.now()))
      throw new EditError('The match is locked, so teams can no longer change');
    commit(editor, changes);
  }

  function requireRoom(extra: number): void {
    if (extra > 0 && teams().length + extra > MAX_TEAMS_PER_MATCH)
      throw new EditError(`A match holds at most ${counted(MAX_TEAMS_PER_MATCH, 'team')}. Delete some first.`);
  }

  function newTeams(lineups: readonly Lineup[], origin: Pick<Team, 'source' | 'strategyId'>): Change[] {
    const { deviceLetter, spines } = library.state.getState();
    const first = (spines[matchId]?.counter ?? 0) + 1;
    const fresh = newRecord(editor);
    const shared = {
      ...fresh,
      ...origin,
      matchId,
      createdAt: fresh.updatedAt,
      relaxed: [],
      exportMark: null,
      receivedAt: null,
    };
    return lineups.map((lineup, index) =>
      asChange({ ...shared, ...lineupOf(lineup), id: newId(), label: `${deviceLetter}${first + index}` }),
    );
  }

  const markDeleted = (chosen: readonly Team[], deleted: boolean) =>
    chosen.map((team) => asChange({ ...current(team), deleted }));

  return {
    /** Saves a Generate: its strategy and its teams, in place of any that it replaces. Returns the batch's id. */
    addBatch(plan: Plan, lineups: readonly Lineup[], replaced: readonly Team[] = []): string {
      requireRoom(lineups.length - replaced.length);
      const gone = new Set(replaced.map(({ id }) => id));
      const inUse = new Set(
        teams()
          .filter(({ id }) => !gone.has(id))
          .map((team) => team.strategyId),
      );
      const emptied = liveRecords(library.bookOf(matchId), 'strategy').filter(({ id }) => !inUse.has(id));
      const fresh = newRecord(editor);
      edit([
        { kind: 'strategy', record: { ...plan, ...fresh, matchId, createdAt: fresh.updatedAt } },
        ...markDeleted(replaced, true),
        ...emptied.map((strategy): Change => ({ kind: 'strategy', record: { ...strategy, deleted: true } })),
        ...newTeams(lineups, { source: 'generated', strategyId: fresh.id }),
      ]);
      return fresh.id;
    },

    /** Adds those that the user does not have yet, and returns how many that was. */
    copyPrime(lineups: readonly Lineup[]): number {
      const held = new Set(teams().map(lineupKey));
      const missing = lineups.filter((lineup) => !held.has(lineupKey(lineup)));
      requireRoom(missing.length);
      edit(newTeams(missing, { source: 'prime', strategyId: null }));
      return missing.length;
    },

    /** Undo leaves alone any team that has changed again since. */
    revise(revisions: readonly Revision[]): Undo {
      edit(
        revisions.map(({ team, lineup, relaxed }) =>
          asChange({ ...current(team), ...lineupOf(lineup), relaxed, source: 'edited' }),
        ),
      );
      return () =>
        edit(
          revisions
            .filter(({ team, lineup }) => sameLineup(current(team), lineup))
            .map(({ team }) =>
              asChange({ ...current(team), ...lineupOf(team), relaxed: team.relaxed, source: team.source }),
            ),
        );
    },

    remove(chosen: readonly Team[]): Undo {
      edit(markDeleted(chosen, true));
      return () => {
        requireRoom(chosen.length);
        edit(markDeleted(chosen, false));
      };
    },

    /** Remembers the lineups as given, which are those that left the app. It works after the lock too. */
    markExported(chosen: readonly Team[], exported: boolean): void {
      const now = clock.now();
      const marked = chosen.map((team) => {
        const held = current(team);
        return asChange({
          ...held,
          exportMark: { lineup: exported ? lineupOf(team) : null, at: stampAfter(now, held.exportMark?.at) },
        });
      });
      queue(editor, marked);
    },
  };
}
