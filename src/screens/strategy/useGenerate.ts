import { exportStateOf, type Plan, type Team } from '@elevenfold/core';
import { generateTeams } from '@elevenfold/core/engines';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useApp } from '../../context/AppContext';
import { useSession } from '../../context/SessionContext';
import type { MatchData } from '../../hooks/useMatchData';
import { useToast } from '../../hooks/useToast';
import type { Navigation } from '../../types/routes';

export const isUnexported = (team: Team): boolean => exportStateOf(team) === 'unexported';

export function useGenerate({ match, squad, teams, actions }: MatchData) {
  const { status } = useApp();
  const { account } = useSession().workspace;
  const navigation = useNavigation<Navigation>();
  const { toast, toastError } = useToast();
  const progress = useSharedValue(0);
  const [run, setRun] = useState<AbortController | null>(null);

  useEffect(() => () => run?.abort(), [run]);

  async function start(plan: Plan, replacing: boolean): Promise<void> {
    const controller = new AbortController();
    const replaced = replacing ? teams.filter(isUnexported) : [];
    const existing = replacing ? teams.filter((team) => !isUnexported(team)) : teams;
    progress.set(0);
    setRun(controller);
    try {
      const { lineups, notices } = await generateTeams(
        { plan, squad, existing, seed: Math.floor(Math.random() * 2 ** 32) },
        { signal: controller.signal, onProgress: (fraction) => progress.set(withTiming(fraction, { duration: 120 })) },
      );
      if (lineups.length === 0) return toast(notices.at(-1) ?? '');
      const strategyId = actions.addBatch(plan, lineups, replaced);
      account.rememberStrategy(plan);
      status.setState({ lastBatch: { strategyId, notices }, toast: null });
      navigation.popTo('Teams', { matchId: match.id, ...(existing.length > 0 && { strategyId }) });
    } catch (error) {
      if (!controller.signal.aborted) toastError(error);
    } finally {
      setRun(null);
    }
  }

  return { running: run !== null, progress, start, cancel: () => run?.abort() };
}

export type Generation = ReturnType<typeof useGenerate>;
