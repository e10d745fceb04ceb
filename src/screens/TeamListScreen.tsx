import { counted, toggled, type Team } from '@elevenfold/core';
import { inspectTeams } from '@elevenfold/core/repair';
import { recordKey } from '@elevenfold/core/sync';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { Tick } from '../components/Choices';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { MenuRow } from '../components/MenuRow';
import { ListPage } from '../components/Page';
import { EmptyCard, Waiting } from '../components/States';
import { useSession } from '../context/SessionContext';
import { useRefresh } from '../hooks/useRefresh';
import { useToast } from '../hooks/useToast';
import { listTeams, type Order } from './teams/listing';
import { ListTools } from './teams/ListTools';
import { TeamActions } from './teams/TeamActions';
import { TeamCard } from './teams/TeamCard';
import { TeamNotices } from './teams/TeamNotices';

function NoTeams({ data: { teams, locked, behind }, route: { params }, navigation }: MatchProps<'Teams'>) {
  const { sync } = useSession().workspace;
  const error = useStore(sync.state, (state) => state.error);
  const { matchId } = params;
  if (teams.length === 0 && behind) return <Waiting what="Your team list" error={error} refetch={sync.run} />;
  if (teams.length === 0)
    return locked ? (
      <EmptyCard icon="albums-outline" title="No teams" text="You made none for this match." />
    ) : (
      <EmptyCard
        icon="albums-outline"
        title="No teams yet"
        text="Set a strategy once, and get up to 500."
        action={{ label: 'New strategy', onPress: () => navigation.navigate('Strategy', { matchId }) }}
      />
    );
  const action = { label: 'Show all teams', onPress: () => navigation.replaceParams({ matchId }) };
  return params.status === 'flagged' ? (
    <EmptyCard
      icon="checkmark-circle-outline"
      title="No team needs repair"
      text="None of them holds a player who is out."
      action={action}
    />
  ) : (
    <EmptyCard icon="funnel-outline" title="No team matches" text="Take a filter off to see more." action={action} />
  );
}

export const TeamListScreen = withMatch(function TeamList(props: MatchProps<'Teams'>) {
  const {
    data,
    route: { params },
    navigation,
  } = props;
  const { match, squad, book, locked, actions } = data;
  const matchId = match.id;
  const { toast, attempt } = useToast();
  const refresh = useRefresh();
  const [order, setOrder] = useState<Order>('label');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());

  const flags = useMemo(() => inspectTeams(data), [data]);
  const shown = useMemo(() => listTeams({ ...data, flags }, params, order), [data, flags, params, order]);
  const selected = shown.filter(({ id }) => ticked.has(id));
  const allSelected = selected.length === shown.length;

  const list = useRef<FlashListRef<Team>>(null);
  // A new filter or a new batch starts at its first team.
  useEffect(() => list.current?.scrollToTop({ animated: false }), [params]);

  const onOpen = useCallback(
    ({ id }: Team) => navigation.navigate('TeamEditor', { matchId, teamId: id }),
    [navigation, matchId],
  );
  const onToggle = useCallback(({ id }: Team) => setTicked((ids) => new Set(toggled([...ids], id))), []);
  const onDelete = useCallback(
    (teams: Team[]) => attempt(() => toast(`${counted(teams.length, 'team')} deleted`, actions.remove(teams))),
    [attempt, toast, actions],
  );

  const header = (
    <>
      <TeamNotices data={data} flags={flags} />
      {data.teams.length > 0 && <ListTools {...props} shown={shown} order={order} onOrder={setOrder} />}
      {shown.length > 0 && (
        <MenuRow
          role="checkbox"
          aria-label="Select all"
          aria-checked={allSelected}
          label={selected.length > 0 ? `${selected.length} selected` : 'Select all'}
          end={<Tick checked={allSelected} />}
          onPress={() => setTicked(new Set(allSelected ? [] : shown.map(({ id }) => id)))}
        />
      )}
    </>
  );

  return (
    <MatchFrame
      title="Generated teams"
      match={match}
      action={
        locked
          ? undefined
          : { icon: 'add', label: 'Add teams', onPress: () => navigation.navigate('Strategy', { matchId }) }
      }
      footer={
        shown.length > 0 && (
          <TeamActions
            data={data}
            chosen={selected.length > 0 ? selected : shown}
            selecting={selected.length > 0}
            playerId={params.withPlayerId}
            onDelete={onDelete}
          />
        )
      }
    >
      <ListPage
        ref={list}
        {...refresh}
        header={header}
        data={shown}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<NoTeams {...props} />}
        renderItem={({ item: team }) => (
          <TeamCard
            {...{ team, squad, locked, onOpen, onToggle, onDelete }}
            flags={flags.get(team.id)}
            refusal={book.entries.get(recordKey('team', team.id))?.refusal}
            selected={ticked.has(team.id)}
          />
        )}
      />
    </MatchFrame>
  );
});
