import { ROLES, type Player, type Role } from '@elevenfold/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Refresh } from '../hooks/useRefresh';
import { Chip, FilterBar } from './Choices';
import { Input } from './Input';
import { Row } from './Layout';
import { ListPage } from './Page';
import { EmptyCard } from './States';

const ORDERS: { label: string; compare: (a: Player, b: Player) => number }[] = [
  { label: 'Selection', compare: (a, b) => b.selectionPct - a.selectionPct },
  { label: 'Credits', compare: (a, b) => b.credits - a.credits },
  { label: 'Name', compare: (a, b) => a.name.localeCompare(b.name) },
  { label: 'Side', compare: (a, b) => a.realTeam.localeCompare(b.realTeam) || b.selectionPct - a.selectionPct },
];

const ROLE_TABS = [{ value: null, label: 'All' }, ...ROLES.map((role) => ({ value: role, label: role }))];

interface Props {
  players: readonly Player[];
  header: ReactNode;
  row: (player: Player) => ReactElement;
  refresh?: Refresh;
}

/** A screen's body of players, with role tabs, search and sort. */
export function PlayerList({ players, header, row, refresh }: Props) {
  const [role, setRole] = useState<Role | null>(null);
  const [search, setSearch] = useState('');
  const [turns, setTurns] = useState(0);
  const order = ORDERS[turns % ORDERS.length]!;
  const shown = useMemo(() => {
    const sought = search.trim().toLowerCase();
    return players
      .filter(
        (player) =>
          (!role || player.role === role) && `${player.name} ${player.realTeam}`.toLowerCase().includes(sought),
      )
      .sort(order.compare);
  }, [players, role, search, order]);

  const tools = (
    <>
      <FilterBar label="Role" options={ROLE_TABS} value={role} onChange={setRole} />
      <Row>
        <Input
          aria-label="Search players"
          placeholder="Search players"
          inputMode="search"
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
          style={styles.search}
        />
        <Chip icon="swap-vertical" label={`By ${order.label.toLowerCase()}`} onPress={() => setTurns(turns + 1)} />
      </Row>
    </>
  );
  return (
    <ListPage
      {...refresh}
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      header={
        <>
          {header}
          {players.length > 0 && tools}
        </>
      }
      ListEmptyComponent={
        players.length > 0 ? (
          <EmptyCard icon="search-outline" title="No players found" text="Try another name or role." />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
