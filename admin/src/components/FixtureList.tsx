import { fixtureName } from '@elevenfold/core';
import { FIXTURES_PAGE, FIXTURE_STAGES, type DeskList, type FixtureStage } from '@elevenfold/core/api/staff';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { fetchFixtures } from '../api/desk';
import { fromNow } from '../time';
import { Loaded, ShowMore, onceEach } from './Loaded';
import { MatchDetails, StatusBadge } from './MatchHeading';
import { Tabs } from './Tabs';

export type ListedMatch = DeskList['matches'][number];

const STAGE_NAMES = { upcoming: 'Upcoming', live: 'Live', ended: 'Ended' };

interface Props {
  /** The list's own path. Stages and matches lie under it. */
  base: string;
  stage: string | undefined;
  featured?: boolean;
  badges: (match: ListedMatch) => ReactNode;
  empty: (stage: FixtureStage) => ReactNode;
}

export function FixtureList({ base, stage: wanted, featured = false, badges, empty }: Props) {
  const stage = FIXTURE_STAGES.find((known) => known === wanted) ?? 'upcoming';
  const list = useInfiniteQuery({
    queryKey: ['fixtures', stage, featured],
    queryFn: ({ pageParam: offset }) => fetchFixtures({ stage, featured, offset }),
    initialPageParam: 0,
    getNextPageParam: ({ counts }, _, offset) =>
      offset + FIXTURES_PAGE < counts[stage] ? offset + FIXTURES_PAGE : null,
  });
  const matches = onceEach(list.data?.pages.flatMap((page) => page.matches) ?? []);

  return (
    <>
      <Tabs
        label="Stages"
        look="pills"
        base={base}
        names={STAGE_NAMES}
        current={stage}
        counts={list.data?.pages[0]?.counts}
      />
      <Loaded query={list}>
        {() =>
          matches.length === 0 ? (
            empty(stage)
          ) : (
            <div className="columns">
              {matches.map((match) => (
                <Link key={match.id} to={`${base}/match/${match.id}`} className="card fixture">
                  <div className="row spread">
                    <h2>{fixtureName(match)}</h2>
                    {stage === 'upcoming' ? (
                      <b className="countdown">{fromNow(match.startsAt)}</b>
                    ) : (
                      <StatusBadge match={match} />
                    )}
                  </div>
                  <MatchDetails match={match} />
                  <div className="row wrap">{badges(match)}</div>
                </Link>
              ))}
            </div>
          )
        }
      </Loaded>
      <ShowMore query={list} />
    </>
  );
}
