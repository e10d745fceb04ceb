import { counted, listOf, nameOf, type Player } from '@elevenfold/core';
import { POINTS_FIELDS, readPoints, type PointsLine } from '@elevenfold/core/sheets';
import { useMemo, useState } from 'react';
import { navigate } from 'wouter/use-hash-location';
import { ActionBar } from '../../components/ActionBar';
import { SelectField } from '../../components/Field';
import { Notice, Problems } from '../../components/Notice';
import { PlayerList, PlayerName } from '../../components/PlayerList';
import { SheetImport, type MappedSheet } from '../../sheets/SheetImport';
import { showToast } from '../../state/toast';
import { deskPath, sidesOf, type DeskSquad } from '../useMatch';
import { usePointsDraft } from './usePointsDraft';

const DOUBTS = {
  unknown: 'No player in the squad has this name.',
  namesakes: 'More than one player has this name.',
  repeated: 'Another row has this name too.',
};

/** No player's id holds a space. */
const LEAVE_OUT = 'leave out';

const keyOf = ({ row, name }: PointsLine) => `${row}/${name}`;

function PointsPreview({ sheet, layout, onDone, squad }: MappedSheet & { squad: DeskSquad }) {
  const { lines, problems } = useMemo(() => readPoints(sheet, squad, layout), [sheet, squad, layout]);
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const [typed, setTyped] = usePointsDraft(squad.match);
  if (problems.length > 0) return <Problems problems={problems} />;

  const claimed = (id?: string) => lines.some((line) => line.playerId === id);
  const idOf = (line: PointsLine) =>
    line.playerId ?? (claimed(answers[keyOf(line)]) ? '' : (answers[keyOf(line)] ?? ''));
  const settled = lines.filter((line) => squad.byId.has(idOf(line)));
  const lineOf = ({ id }: Player) => settled.find((line) => idOf(line) === id);
  const unanswered = lines.filter((line) => !idOf(line)).length;
  const unscored = squad.players.filter((player) => player.inXI && !lineOf(player)).map(({ id }) => nameOf(id, squad));

  const choicesFor = (line: PointsLine) =>
    [{ side: 'Most alike', members: line.likely }, ...sidesOf(squad)]
      .map(({ side, members }, group) => ({
        side,
        members: members.filter(
          (player) => (lineOf(player) ?? line) === line && (group === 0 || !line.likely.includes(player)),
        ),
      }))
      .filter(({ members }) => members.length > 0);

  function fillIn() {
    setTyped({ ...typed, ...Object.fromEntries(settled.map((line) => [idOf(line), String(line.points)])) });
    onDone();
    showToast('Filled in, and not saved yet');
    navigate(deskPath(squad.match, 'points'), { replace: true });
  }

  return (
    <>
      {lines.some((line) => line.doubt) && (
        <section className="card stack">
          <h2>Who is this?</h2>
          <div className="columns">
            {lines.map(
              (line) =>
                line.doubt && (
                  <SelectField
                    key={line.row}
                    label={`Row ${line.row}: ${line.name}, ${counted(line.points, 'point')}`}
                    hint={DOUBTS[line.doubt]}
                    value={idOf(line)}
                    onChange={(id) => setAnswers({ ...answers, [keyOf(line)]: id })}
                  >
                    <option value="">Choose a player</option>
                    <option value={LEAVE_OUT}>Nobody: leave this row out</option>
                    {choicesFor(line).map(({ side, members }) => (
                      <optgroup key={side} label={side}>
                        {members.map(({ id, realTeam, role }) => (
                          <option key={id} value={id}>
                            {nameOf(id, squad)} · {realTeam} {role}
                          </option>
                        ))}
                      </optgroup>
                    ))}
                  </SelectField>
                ),
            )}
          </div>
        </section>
      )}
      {unanswered === 0 && unscored.length > 0 && (
        <Notice>In the XI, with no points in this sheet: {listOf(unscored, 6)}. You can type theirs next.</Notice>
      )}
      {settled.length > 0 && (
        <PlayerList title="Preview" tally={counted(settled.length, 'player')}>
          {settled.map((line) => (
            <li key={line.row} className="row">
              <PlayerName
                name={nameOf(idOf(line), squad)}
                details={[`Row ${line.row}`, !squad.byId.get(idOf(line))?.inXI && 'Not in the XI']}
              />
              <b>{line.points}</b>
            </li>
          ))}
        </PlayerList>
      )}
      <ActionBar error={null} status={unanswered > 0 ? `${counted(unanswered, 'name')} to settle` : undefined}>
        <button
          type="button"
          className="button primary"
          disabled={unanswered > 0 || settled.length === 0}
          onClick={fillIn}
        >
          Fill in {counted(settled.length, 'score')}
        </button>
      </ActionBar>
    </>
  );
}

export const PointsImport = ({ squad }: { squad: DeskSquad }) => (
  <SheetImport
    draftKey={`points-import/${squad.match.id}`}
    fields={POINTS_FIELDS}
    title="Import points"
    hint="CSV, TSV or xlsx with each player’s name and points. A team or role column helps to tell namesakes apart."
    pasteLabel="Or paste the rows"
    example="Name, Points"
  >
    {(mapped) => <PointsPreview {...mapped} squad={squad} />}
  </SheetImport>
);
