import { counted, listOf, nameOf, type Match } from '@elevenfold/core';
import type { Flags } from '@elevenfold/core/repair';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import { useClock } from '../hooks/useClock';
import { isNearStart } from '../hooks/useKeepFresh';
import type { MatchData } from '../hooks/useMatchData';
import { useRefresh } from '../hooks/useRefresh';
import type { Navigation } from '../types/routes';
import { age } from './format';
import { Notice } from './Notice';

const STALE_MS = { usual: 15 * 60_000, nearStart: 2 * 60_000 };

export function StaleNotice({ match }: { match: Match }) {
  const checkedAt = useStore(useApp().fixtures.state, ({ cached }) => cached[match.id]?.checkedAt);
  const { onRefresh } = useRefresh();
  const staleFor = useClock((now) => {
    const since = now - (checkedAt ?? now);
    return since > (isNearStart(match, now) ? STALE_MS.nearStart : STALE_MS.usual) ? age(since) : null;
  });
  return (
    staleFor !== null && (
      <Notice
        title={`Squads last updated ${staleFor} ago`}
        text="The XI may have changed since."
        action={{ label: 'Update now', onPress: onRefresh }}
      />
    )
  );
}

export const LockedNotice = () => (
  <Notice title="This match is locked" text="Teams can no longer change. You can still read and export them." />
);

export function FlaggedNotice({
  data: { match, squad, locked },
  flags,
}: {
  data: MatchData;
  flags: ReadonlyMap<string, Flags>;
}) {
  const navigation = useNavigation<Navigation>();
  if (locked || flags.size === 0) return null;
  const out = [...new Set([...flags.values()].flatMap(({ notPlaying }) => notPlaying))].map(({ id }) =>
    nameOf(id, squad),
  );
  return (
    <Notice
      title={`${counted(flags.size, 'team needs', 'teams need')} repair`}
      text={out.length > 0 ? `Out of the XI: ${listOf(out, 4)}.` : 'They break a rule, or repeat another team.'}
      action={{ label: 'Auto-replace', onPress: () => navigation.navigate('Repair', { matchId: match.id }) }}
    />
  );
}
