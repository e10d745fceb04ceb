import { counted, exportStateOf, type Team } from '@elevenfold/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/Sheet';
import type { MatchData } from '../../hooks/useMatchData';
import type { Navigation } from '../../types/routes';

interface Props {
  data: MatchData;
  /** The selected teams or, when none is selected, all that the list shows. */
  chosen: Team[];
  selecting: boolean;
  /** The player whom the list is filtered by, who is the likely one to change. */
  playerId: string | undefined;
  onDelete: (teams: Team[]) => void;
}

export function TeamActions({ data: { match, locked, actions }, chosen, selecting, playerId, onDelete }: Props) {
  const navigation = useNavigation<Navigation>();
  const [open, setOpen] = useState(false);
  const target = { matchId: match.id, teamIds: chosen.map(({ id }) => id) };
  const exported = chosen.filter((team) => exportStateOf(team) !== 'unexported');
  const closing = (act: () => void) => () => {
    setOpen(false);
    act();
  };

  return (
    <Row>
      <IconButton filled icon="ellipsis-horizontal" label="More actions" onPress={() => setOpen(true)} />
      {selecting && !locked && (
        <IconButton filled icon="trash-outline" colour="bad" label="Delete selected" onPress={() => onDelete(chosen)} />
      )}
      <Button
        grow
        look="secondary"
        label={selecting ? 'Entry' : 'Entry mode'}
        onPress={() => navigation.navigate('Entry', target)}
      />
      <Button grow label={`Export ${chosen.length}`} onPress={() => navigation.navigate('Export', target)} />
      {open && (
        <Sheet title={counted(chosen.length, 'team')} onClose={() => setOpen(false)}>
          <MenuRow
            icon="swap-horizontal"
            label="Swap one player for another"
            disabled={locked}
            onPress={closing(() => navigation.navigate('BulkChange', { ...target, mode: 'swap', playerId }))}
          />
          <MenuRow
            icon="pie-chart-outline"
            label="Bring a player to a share"
            disabled={locked}
            onPress={closing(() => navigation.navigate('BulkChange', { ...target, mode: 'share', playerId }))}
          />
          <MenuRow
            icon="arrow-undo-outline"
            label="Mark as not exported"
            disabled={exported.length === 0}
            onPress={closing(() => actions.markExported(exported, false))}
          />
          <MenuRow
            danger
            icon="trash-outline"
            label={`Delete ${counted(chosen.length, 'team')}`}
            disabled={locked}
            onPress={closing(() => onDelete(chosen))}
          />
        </Sheet>
      )}
    </Row>
  );
}
