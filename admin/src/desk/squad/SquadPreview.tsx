import { ROLES, counted, listOf } from '@elevenfold/core';
import type { SquadRow } from '@elevenfold/core/api/staff';
import { planImport, sidesIn, type ImportPlan } from '@elevenfold/core/sheets';
import { useState } from 'react';
import { navigate } from 'wouter/use-hash-location';
import { importSquad } from '../../api/desk';
import { ActionBar } from '../../components/ActionBar';
import { Notice, Problems } from '../../components/Notice';
import { PlayerList, PlayerName } from '../../components/PlayerList';
import { useSave } from '../../state/useSave';
import { deskPath, type DeskSquad } from '../useMatch';

function PreviewRow({ row, plan }: { row: SquadRow; plan: ImportPlan }) {
  const before = plan.found.find((pair) => pair.row === row)?.player;
  const shift = (field: 'role' | 'credits') =>
    before && before[field] !== row[field] ? `${before[field]} → ${row[field]}` : `${row[field]}`;
  const selection = row.selectionEstimated ? !before && `≈${Math.round(row.selectionPct)}%` : `${row.selectionPct}%`;
  return (
    <li className="row">
      <PlayerName name={row.name} details={[shift('role'), `${shift('credits')} cr`, selection]} />
      {plan.changed.some(({ id }) => id === before?.id) && <span className="badge warning">Changed</span>}
      {!before && plan.found.length + plan.missing.length > 0 && <span className="badge gold">New</span>}
      {row.inXI && <span className="badge good">XI</span>}
      {row.substitute && <span className="badge">Sub</span>}
    </li>
  );
}

const Choice = ({
  name,
  detail,
  ticked,
  onChange,
}: {
  name: string;
  detail: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}) => (
  <label className="card tick">
    <input type="checkbox" checked={ticked} onChange={({ target }) => onChange(target.checked)} />
    <PlayerName name={name} details={[detail]} />
  </label>
);

interface Props {
  squad: DeskSquad;
  rows: SquadRow[];
  notices: string[];
  onDone: () => void;
}

export function SquadPreview({ squad, rows, notices, onDone }: Props) {
  const { match } = squad;
  const [takeXI, setTakeXI] = useState(true);
  const [withdrawMissing, setWithdrawMissing] = useState(false);
  const importing = useSave('match', match.id, importSquad, () => {
    onDone();
    navigate(deskPath(match, 'squad'), { replace: true });
    return `${counted(rows.length, 'player')} imported`;
  });

  const plan = planImport(rows, squad);
  if (plan.problems.length > 0) return <Problems problems={plan.problems} />;
  const { added, found, changed, missing } = plan;
  const planned = [...added, ...found.map(({ row }) => row)].sort(
    (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || b.credits - a.credits,
  );
  const newXI =
    plan.setsXI && (added.some((row) => row.inXI) || found.some(({ row, player }) => row.inXI && !player.inXI));

  return (
    <>
      {[...notices, ...plan.notices].map((notice) => (
        <Notice key={notice}>{notice}</Notice>
      ))}
      {newXI && (
        <Choice
          name={match.xiAnnounced ? 'Correct the XI from this sheet' : 'Announce the XI from this sheet'}
          detail="Before the lock, everyone with this match in My Matches gets an alert."
          ticked={takeXI}
          onChange={setTakeXI}
        />
      )}
      {missing.length > 0 && (
        <Choice
          name={`Withdraw ${counted(missing.length, 'player')} not in this sheet`}
          detail={listOf(
            missing.map(({ name }) => name),
            8,
          )}
          ticked={withdrawMissing}
          onChange={setWithdrawMissing}
        />
      )}
      <div className="columns">
        {sidesIn(rows).map((side) => {
          const members = planned.filter((row) => row.realTeam === side);
          return (
            <PlayerList key={side} title={side} tally={counted(members.length, 'player')}>
              {members.map((row, index) => (
                <PreviewRow key={index} row={row} plan={plan} />
              ))}
            </PlayerList>
          );
        })}
      </div>
      <ActionBar
        error={importing.error}
        status={`${added.length} new, ${changed.length} changed, ${found.length - changed.length} unchanged`}
      >
        <button
          type="button"
          className="button primary"
          disabled={importing.isPending}
          onClick={() =>
            importing.mutate({ rows: takeXI ? rows : rows.map(({ inXI, substitute, ...row }) => row), withdrawMissing })
          }
        >
          Import {counted(rows.length, 'player')}
          {newXI && takeXI && ' and announce'}
        </button>
      </ActionBar>
    </>
  );
}
