import { ROLES, counted, nameOf, sortedBy } from '@elevenfold/core';
import { coverageOf, type Exposure, type Traits } from '@elevenfold/core/insight';
import { useMemo, useState } from 'react';
import { IconButton } from '../components/Button';
import { Card } from '../components/Card';
import { FilterBar, optionsOf } from '../components/Choices';
import { initials, percent, percentOf } from '../components/format';
import { Row, Stack } from '../components/Layout';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { BatchSelect } from '../components/MatchSelects';
import { CountPills } from '../components/Pill';
import { selectionOf } from '../components/PlayerRow';
import { Page } from '../components/Page';
import { ShareBar } from '../components/ShareBar';
import { EmptyCard } from '../components/States';
import { Txt } from '../components/Txt';
import type { TeamFilter } from '../types/routes';

const SEATS = optionsOf({ picked: 'Picked', captain: 'Captain', viceCaptain: 'Vice-captain' });
const SEAT_FILTERS = { picked: 'withPlayerId', captain: 'captainId', viceCaptain: 'vcId' } as const;

export const CoverageScreen = withMatch(function Coverage({
  data,
  route: { params },
  navigation,
}: MatchProps<'Coverage'>) {
  const { match, squad, strategies, locked } = data;
  const { matchId, strategyId } = params;
  const [seat, setSeat] = useState<keyof typeof SEAT_FILTERS>('picked');
  const teams = useMemo(
    () => data.teams.filter((team) => !strategyId || team.strategyId === strategyId),
    [data.teams, strategyId],
  );
  const report = useMemo(
    () =>
      coverageOf(
        teams,
        strategies.filter(({ id }) => teams.some((team) => team.strategyId === id)),
        squad,
      ),
    [teams, strategies, squad],
  );
  const showTeams = (filter: TeamFilter) => navigation.popTo('Teams', { matchId, strategyId, ...filter });

  function playerBar({ player, band, ...counts }: Exposure, of: typeof seat) {
    const name = nameOf(player.id, squad);
    const share = percentOf(counts[of], report.teams);
    const missed = band !== null && (share < band.min || share > band.max);
    const bandNote = band ? ` · ${missed ? 'outside' : 'within'} your ${band.min}–${band.max}%` : '';
    const against = of === 'picked' && {
      band,
      tick: player.selectionPct,
      colour: missed ? ('bad' as const) : undefined,
      detail: `${counted(counts.picked, 'team')} · ${selectionOf(player)}${bandNote}`,
    };
    return (
      <Row key={player.id} gap="xs">
        <Stack fill>
          <ShareBar
            label={name}
            figure={percent(share)}
            share={share}
            {...against}
            onPress={() => showTeams({ [SEAT_FILTERS[of]]: player.id })}
          />
        </Stack>
        {of === 'picked' && !locked && (
          <IconButton
            icon="options-outline"
            colour="accentText"
            label={`Change the share of ${name}`}
            onPress={() =>
              navigation.navigate('BulkChange', {
                matchId,
                teamIds: teams.map(({ id }) => id),
                mode: 'share',
                playerId: player.id,
              })
            }
          />
        )}
      </Row>
    );
  }

  const named = (names: readonly string[]) => (value: string) =>
    value
      .split('-')
      .map((count, index) => `${count} ${names[index]}`)
      .join(' · ');
  const traitCard = (title: string, trait: keyof Traits, label: (value: string) => string) => (
    <Card title={title}>
      {report.traits[trait].map(([value, count]) => (
        <ShareBar
          key={value}
          label={label(value)}
          figure={`${count}`}
          share={percentOf(count, report.teams)}
          onPress={() => showTeams({ [trait]: value })}
        />
      ))}
    </Card>
  );

  return (
    <MatchFrame title="Coverage" match={match}>
      <Page>
        <BatchSelect
          strategies={strategies}
          value={strategyId}
          onChange={(id) => navigation.setParams({ strategyId: id })}
        />
        {report.teams === 0 ? (
          <EmptyCard
            icon="stats-chart-outline"
            title="Nothing to report"
            text="Make some teams to see how they cover the match."
          />
        ) : (
          <>
            <CountPills counts={{ Teams: report.teams, Elevens: report.elevens, Players: report.exposures.length }} />
            <FilterBar label="Share as" options={SEATS} value={seat} onChange={setSeat} />
            <Card>
              <Txt kind="detail">
                Tap a bar to see its teams.
                {seat === 'picked' && ' The tick is his selection\u00a0%, and a frame is your band.'}
              </Txt>
              {sortedBy(
                report.exposures.filter((row) => row[seat] > 0),
                (row) => -row[seat],
              ).map((row) => playerBar(row, seat))}
            </Card>
            {report.unused.length > 0 && (
              <Card title="In your pool, but in no team">{report.unused.map((row) => playerBar(row, 'picked'))}</Card>
            )}
            {traitCard('Role shapes', 'shape', named(ROLES))}
            {traitCard('Side splits', 'sides', named([match.teamA, match.teamB].map(initials)))}
            {traitCard('Credits', 'credits', (credits) => `${credits} to ${credits}.5`)}
          </>
        )}
      </Page>
    </MatchFrame>
  );
});
