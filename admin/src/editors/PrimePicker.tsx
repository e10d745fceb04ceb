import {
  BASE_LIMITS,
  ROLES,
  TEAM_SIZE,
  byRoleOrder,
  countRoles,
  isNotPlaying,
  nameOf,
  playersOf,
  sumCredits,
  type Squad,
} from '@elevenfold/core';
import { primeNoteSchema, type DeskPrimeTeam, type NewPrimeTeam } from '@elevenfold/core/api/staff';
import { newTeamsAmong, primeFaults } from '@elevenfold/core/sheets';
import { navigate } from 'wouter/use-hash-location';
import { addPrimeTeams, changePrimeTeam } from '../api/editors';
import { ActionBar, DiscardButton } from '../components/ActionBar';
import { Field } from '../components/Field';
import { MarkButton, PlayerList, PlayerTick } from '../components/PlayerList';
import { useDraft } from '../state/drafts';
import { useSave } from '../state/useSave';
import { primePath, takesTeams, type PrimeProps } from './usePrime';

const NOBODY: NewPrimeTeam = { playerIds: [], captainId: '', vcId: '', note: '' };
const ROLE_HEADINGS = { WK: 'Wicket-keepers', BAT: 'Batters', AR: 'All-rounders', BOWL: 'Bowlers' };

function obstacleTo(pick: NewPrimeTeam, squad: Squad, others: DeskPrimeTeam[]): string | undefined {
  const short = TEAM_SIZE - pick.playerIds.length;
  if (short !== 0) return short > 0 ? `Pick ${short} more` : `Drop ${-short}`;
  if (!pick.captainId || !pick.vcId) return `Choose a ${pick.captainId ? 'vice-captain' : 'captain'}`;
  return newTeamsAmong([pick], others).length === 0 ? 'This team is already here' : primeFaults(pick, squad)[0];
}

/** Picks a new team, or edits a saved one. After the lock only its note can change. */
export function PrimePicker({ squad, teams, team }: PrimeProps & { team?: DeskPrimeTeam }) {
  const { match } = squad;
  const saved = team ?? NOBODY;
  const [pick, setPick] = useDraft<NewPrimeTeam>(`prime-pick/${match.id}/${team?.id ?? 'new'}`, saved);
  const saving = useSave(
    'prime',
    match.id,
    (id, lineup: NewPrimeTeam) =>
      team ? changePrimeTeam(id, team.id, { note: lineup.note, lineup }) : addPrimeTeams(id, [lineup]),
    () => {
      setPick(null);
      navigate(primePath(match), { replace: true });
      return team ? 'Team saved' : 'Draft added';
    },
  );

  const picked = playersOf(pick, squad);
  const roles = countRoles(picked);
  const open = takesTeams(match);
  const noteFault = primeNoteSchema.safeParse(pick.note).error?.issues[0]?.message;
  const others = teams.filter((other) => other !== team);
  const obstacle = noteFault ?? (open || !team ? obstacleTo(pick, squad, others) : undefined);

  const unseated = (id: string) => ({
    ...pick,
    captainId: pick.captainId === id ? '' : pick.captainId,
    vcId: pick.vcId === id ? '' : pick.vcId,
  });
  const toggle = (id: string) =>
    setPick({
      ...unseated(id),
      playerIds: pick.playerIds.includes(id) ? pick.playerIds.filter((other) => other !== id) : [...pick.playerIds, id],
    });

  return (
    <>
      <div className="card">
        <Field label="Note for members (optional)" error={noteFault}>
          {(field) => (
            <input {...field} value={pick.note} onChange={({ target }) => setPick({ ...pick, note: target.value })} />
          )}
        </Field>
      </div>
      <fieldset className="columns" disabled={!open}>
        {ROLES.map((role) => {
          const [least, most] = [BASE_LIMITS.roleMin[role], BASE_LIMITS.roleMax[role]];
          const members = squad.players.filter(
            (player) => player.role === role && (picked.includes(player) || !isNotPlaying(player, match)),
          );
          return (
            <PlayerList
              key={role}
              title={ROLE_HEADINGS[role]}
              tally={`${roles[role]} of ${least}–${most}`}
              done={roles[role] >= least && roles[role] <= most}
            >
              {members.sort(byRoleOrder).map((player) => {
                const { id, realTeam, credits } = player;
                const ticked = picked.includes(player);
                const seat = (text: string, field: 'captainId' | 'vcId') =>
                  ticked && (
                    <MarkButton
                      text={text}
                      name={nameOf(id, squad)}
                      pressed={pick[field] === id}
                      onPress={() => setPick({ ...unseated(id), [field]: id })}
                    />
                  );
                return (
                  <li key={id} className="row">
                    <PlayerTick
                      {...{ player, squad, ticked }}
                      details={[realTeam, `${credits} cr`, isNotPlaying(player, match) && 'Not playing']}
                      onToggle={() => toggle(id)}
                    />
                    {seat('C', 'captainId')}
                    {seat('VC', 'vcId')}
                  </li>
                );
              })}
            </PlayerList>
          );
        })}
      </fieldset>
      <ActionBar
        error={saving.error}
        status={`${sumCredits(picked)} of ${BASE_LIMITS.creditMax} credits · ${obstacle ?? 'Ready'}`}
      >
        {pick !== saved && <DiscardButton onDiscard={() => setPick(null)} />}
        <button
          type="button"
          className="button primary"
          disabled={Boolean(obstacle) || saving.isPending}
          onClick={() => saving.mutate(pick)}
        >
          {team ? 'Save team' : 'Add draft'}
        </button>
      </ActionBar>
    </>
  );
}
