import { sortedBy, statusAt, type Match, type MatchStatus } from '@elevenfold/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import { useClock } from './useClock';

/** Every fixture that the device knows, earliest first, each with its status by the clock. */
export function useFixtures(): Match[] {
  const matches = useStore(useApp().fixtures.state, (state) => state.matches);
  const ordered = useMemo(() => sortedBy(Object.values(matches), (match) => Date.parse(match.startsAt)), [matches]);
  const statuses = useClock((now) => ordered.map((match) => statusAt(match, now)).join()).split(',');
  return ordered.map((match, index) => ({ ...match, status: statuses[index] as MatchStatus }));
}
