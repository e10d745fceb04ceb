import { ROLES, ROLE_NAMES, listOf, type Role } from '@elevenfold/core';
import { SQUAD_FIELDS, quoted, readSquad, sameName, sidesIn } from '@elevenfold/core/sheets';
import { useMemo, useState } from 'react';
import { SelectField } from '../../components/Field';
import { Problems } from '../../components/Notice';
import { SheetImport, type MappedSheet } from '../../sheets/SheetImport';
import type { DeskSquad } from '../useMatch';
import { SquadPreview } from './SquadPreview';

/** More words for roles than this mean that the column holds something else. */
const ROLE_QUESTIONS = 12;

function SquadQuestions({ sheet, layout, onDone, squad }: MappedSheet & { squad: DeskSquad }) {
  const [roles, setRoles] = useState<ReadonlyMap<string, Role>>(new Map());
  const [sides, setSides] = useState<ReadonlyMap<string, string>>(new Map());
  const { players, problems, notices, strangeRoles } = useMemo(
    () => readSquad(sheet, layout, roles),
    [sheet, layout, roles],
  );

  const ourSides = [squad.match.teamA, squad.match.teamB];
  const spelledAs = (text: string) => ourSides.find((side) => sameName(side, text));
  const sideFor = (text: string) => spelledAs(text) ?? sides.get(text) ?? '';
  const strangeSides = sidesIn(players).filter((text) => !spelledAs(text));
  const roleQuestions = strangeRoles.length > ROLE_QUESTIONS ? [] : strangeRoles;
  const meant = sidesIn(players).map(sideFor);
  const merged = meant[0] && meant[0] === meant[1];
  const answered = meant.every(Boolean) && roleQuestions.every(({ text }) => roles.has(text));

  return (
    <>
      {roleQuestions.length + strangeSides.length > 0 && (
        <section className="card stack">
          <h2>What does the sheet mean?</h2>
          <div className="columns">
            {roleQuestions.map(({ text, names }) => (
              <SelectField
                key={`role/${text}`}
                label={`Role ${quoted(text)}`}
                hint={listOf(names, 3)}
                value={roles.get(text) ?? ''}
                onChange={(role) => setRoles(new Map(roles).set(text, role as Role))}
              >
                <option value="" disabled>
                  Choose a role
                </option>
                {ROLES.map((role) => (
                  <option key={role} value={role}>
                    {role} ({ROLE_NAMES[role].one})
                  </option>
                ))}
              </SelectField>
            ))}
            {strangeSides.map((text) => (
              <SelectField
                key={`side/${text}`}
                label={`Side ${quoted(text)}`}
                value={sideFor(text)}
                onChange={(side) => setSides(new Map(sides).set(text, side))}
              >
                <option value="">Choose a side</option>
                {ourSides.map((side) => (
                  <option key={side} value={side}>
                    {side}
                  </option>
                ))}
              </SelectField>
            ))}
          </div>
        </section>
      )}
      {answered && <Problems problems={merged ? [`The sheet’s two sides cannot both be ${meant[0]}.`] : problems} />}
      {answered && !merged && players.length > 0 && (
        <SquadPreview
          {...{ squad, notices, onDone }}
          rows={players.map((player) => ({ ...player, realTeam: sideFor(player.realTeam) }))}
        />
      )}
    </>
  );
}

export const SquadImport = ({ squad }: { squad: DeskSquad }) => (
  <SheetImport
    draftKey={`squad-import/${squad.match.id}`}
    fields={SQUAD_FIELDS}
    title="Import squads"
    hint="CSV, TSV or xlsx with each player’s name, team, role and credits. Selection % and the XI are optional."
    pasteLabel="Or paste the rows"
    example="Name, Team, Role, Credits, Selection %"
  >
    {(mapped) => <SquadQuestions {...mapped} squad={squad} />}
  </SheetImport>
);
