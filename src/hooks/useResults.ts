import { finalScoreOf, sortedBy } from '@elevenfold/core';
import { useMemo } from 'react';
import { useApp } from '../context/AppContext';
import { fetchResults } from '../services/resultService';
import type { MatchData } from './useMatchData';
import { useOnline } from './useOnline';

/** A match's results, and the user's teams that have a score, best first. */
export function useResults({ match, squad, teams }: MatchData) {
  const { fixtures } = useApp();
  const {
    data: results,
    error,
    refetch,
  } = useOnline(['results', match.id], async (api) => {
    const reply = await fetchResults(api, match.id);
    // Team cards take their scores from the squad, which must hold the points that this dream team was found from.
    await fixtures.keep(reply);
    return reply;
  });
  const scored = useMemo(() => {
    const withScores = teams.flatMap((team) => {
      const score = finalScoreOf(team, squad);
      return score === null ? [] : { team, score };
    });
    return sortedBy(withScores, ({ score }) => -score);
  }, [teams, squad]);
  return { results: error ? undefined : results, scored, waiting: { error, refetch } };
}
