import type { Team } from '@elevenfold/core';
import { useMemo } from 'react';

/** The teams that a screen was opened for, as they stand now. Without ids, all of them. */
export const useChosenTeams = (teams: readonly Team[], teamIds: readonly string[] | undefined): readonly Team[] =>
  useMemo(() => {
    const wanted = new Set(teamIds);
    return teamIds ? teams.filter(({ id }) => wanted.has(id)) : teams;
  }, [teams, teamIds]);
