import { counted, exportStateOf } from '@elevenfold/core';
import type { Flags } from '@elevenfold/core/repair';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ToggleRow } from '../../components/MenuRow';
import { FlaggedNotice, LockedNotice, StaleNotice } from '../../components/MatchNotices';
import { Notice } from '../../components/Notice';
import { useApp } from '../../context/AppContext';
import { useSession } from '../../context/SessionContext';
import { useAlerts } from '../../hooks/useAlerts';
import type { MatchData } from '../../hooks/useMatchData';
import { entriesWhere } from '../../store/book';
import type { Navigation } from '../../types/routes';

const NOTICES_SHOWN = 2;

/** Where the batch that was just made falls short of its strategy. */
function BatchNotice({ strategies }: Pick<MatchData, 'strategies'>) {
  const { status } = useApp();
  const lastBatch = useStore(status, (state) => state.lastBatch);
  const [unfolded, setUnfolded] = useState(false);
  const [headline, ...others] = lastBatch?.notices ?? [];
  if (!headline || !strategies.some(({ id }) => id === lastBatch?.strategyId)) return null;
  const shown = unfolded ? others : others.slice(0, NOTICES_SHOWN);
  return (
    <Notice
      title={headline}
      text={shown.join('\n')}
      action={{ label: 'Got it', onPress: () => status.setState({ lastBatch: null }) }}
      otherAction={
        shown.length < others.length
          ? { label: `Show ${others.length - shown.length} more`, onPress: () => setUnfolded(true) }
          : undefined
      }
    />
  );
}

/** Whatever about these teams needs the user's attention, most urgent first. */
export function TeamNotices({ data, flags }: { data: MatchData; flags: ReadonlyMap<string, Flags> }) {
  const { match, teams, strategies, book, locked } = data;
  const { workspace } = useSession();
  const navigation = useNavigation<Navigation>();
  const alerts = useAlerts();
  const changed = teams.filter((team) => exportStateOf(team) === 'changed').length;
  const refused = entriesWhere(book, (entry) => entry.refusal);

  return (
    <>
      <BatchNotice strategies={strategies} />
      <FlaggedNotice data={data} flags={flags} />
      {changed > 0 && (
        <Notice
          title={`${counted(changed, 'team has', 'teams have')} changed since export`}
          action={{ label: 'See what changed', onPress: () => navigation.navigate('Changes', { matchId: match.id }) }}
        />
      )}
      {refused.length > 0 && (
        <Notice
          title={`Our server refused ${counted(refused.length, 'change')}`}
          text={`${refused[0]?.refusal}. They are kept on this phone only.`}
          action={{ label: 'Send again', onPress: () => workspace.resendRefused(match.id) }}
          otherAction={{ label: 'Discard them', onPress: () => workspace.discardRefused(match.id) }}
        />
      )}
      {locked ? match.status !== 'completed' && <LockedNotice /> : <StaleNotice match={match} />}
      {!locked && !match.xiAnnounced && alerts.unasked && teams.length > 0 && (
        <ToggleRow
          icon="notifications-outline"
          label="Alert me when the XI is out"
          on={alerts.on}
          onChange={alerts.turn}
        />
      )}
    </>
  );
}
