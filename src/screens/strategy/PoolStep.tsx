import { counted, defaultPlan, eligiblePlayers, toggled } from '@elevenfold/core';
import { topBySelection } from '@elevenfold/core/starts';
import { Chip } from '../../components/Choices';
import { Row } from '../../components/Layout';
import { ToggleRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { PlayerList } from '../../components/PlayerList';
import { PlayerCheck } from '../../components/PlayerRow';
import { StepHeading } from './StepBar';
import type { StepProps } from './steps';

const TOP = 16;

export function PoolStep({ data: { squad, match }, plan, change }: StepProps) {
  const everyone = defaultPlan(squad).poolIds;
  const toggle = (id: string) => change(({ poolIds }) => ({ poolIds: toggled(poolIds, id) }));
  const header = (
    <>
      <StepHeading
        step="pool"
        text={`Teams are picked from ${counted(eligiblePlayers(plan, squad).length, 'player')}.`}
      />
      <ToggleRow label="Playing XI only" on={plan.xiOnly} onChange={(xiOnly) => change({ xiOnly })} />
      {plan.xiOnly && !match.xiAnnounced && (
        <Notice title="The XI is not announced yet" text="Until it is, teams still use the full squad." />
      )}
      <Row wrap>
        <Chip label="Select all" onPress={() => change({ poolIds: everyone })} />
        <Chip label={`Top ${TOP} by selection`} onPress={() => change({ poolIds: topBySelection(squad, TOP) })} />
        <Chip label="Clear" onPress={() => change({ poolIds: [] })} />
      </Row>
    </>
  );
  return (
    <PlayerList
      header={header}
      players={eligiblePlayers({ ...plan, poolIds: everyone, selBands: [] }, squad)}
      row={(player) => (
        <PlayerCheck player={player} match={match} checked={plan.poolIds.includes(player.id)} onToggle={toggle} />
      )}
    />
  );
}
