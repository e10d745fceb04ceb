import { counted } from '@elevenfold/core';
import { Button } from '../../components/Button';
import { optionsOf } from '../../components/Choices';
import { BatchSelect, OptionalSelect, PlayerSelect } from '../../components/MatchSelects';
import { Sheet } from '../../components/Sheet';
import type { MatchData } from '../../hooks/useMatchData';
import type { TeamFilter } from '../../types/routes';
import { STATUS_NAMES } from './listing';

interface Props {
  data: MatchData;
  filter: TeamFilter;
  passing: number;
  onChange: (part: TeamFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ data: { squad, teams, strategies }, filter, passing, onChange, onClose }: Props) {
  const captainIds = new Set(teams.map((team) => team.captainId));
  return (
    <Sheet
      title="Filter teams"
      onClose={onClose}
      footer={<Button label={`Show ${counted(passing, 'team')}`} onPress={onClose} />}
    >
      <PlayerSelect
        label="Captain"
        none="Anyone"
        squad={squad}
        players={squad.players.filter(({ id }) => captainIds.has(id))}
        value={filter.captainId}
        onChange={(captainId) => onChange({ captainId })}
      />
      <PlayerSelect
        label="With player"
        none="Anyone"
        squad={squad}
        value={filter.withPlayerId}
        onChange={(withPlayerId) => onChange({ withPlayerId })}
      />
      <PlayerSelect
        label="Without player"
        none="Nobody"
        squad={squad}
        value={filter.withoutPlayerId}
        onChange={(withoutPlayerId) => onChange({ withoutPlayerId })}
      />
      <OptionalSelect
        label="Status"
        none="Any"
        options={optionsOf(STATUS_NAMES)}
        value={filter.status}
        onChange={(status) => onChange({ status: status as TeamFilter['status'] })}
      />
      <BatchSelect
        strategies={strategies}
        value={filter.strategyId}
        onChange={(strategyId) => onChange({ strategyId })}
      />
    </Sheet>
  );
}
