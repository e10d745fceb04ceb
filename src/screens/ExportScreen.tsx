import { counted } from '@elevenfold/core';
import { csvFileName, teamsAsCsv, teamsAsText } from '@elevenfold/core/export';
import { inspectTeams } from '@elevenfold/core/repair';
import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { useMemo, useState } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FilterBar, optionsOf } from '../components/Choices';
import { Row } from '../components/Layout';
import { MatchFrame, withMatch, type MatchProps } from '../components/MatchFrame';
import { FlaggedNotice } from '../components/MatchNotices';
import { Page } from '../components/Page';
import { EmptyCard } from '../components/States';
import { Txt } from '../components/Txt';
import { useApp } from '../context/AppContext';
import { useChosenTeams } from '../hooks/useChosenTeams';
import { useToast } from '../hooks/useToast';

const FORMATS = optionsOf({ text: 'Text', csv: 'CSV' });
const WRITERS = { text: teamsAsText, csv: teamsAsCsv };
const PREVIEWED = 3;

// Without this mark, spreadsheets read the file in a local code page and garble Devanagari.
const BYTE_ORDER_MARK = '\ufeff';

export const ExportScreen = withMatch(function Export({ data, route, navigation }: MatchProps<'Export'>) {
  const { match, squad, actions } = data;
  const { sharing } = useApp().platform;
  const { toast } = useToast();
  const teams = useChosenTeams(data.teams, route.params.teamIds);
  const flags = useMemo(() => inspectTeams({ ...data, teams }), [data, teams]);
  const [format, setFormat] = useState<keyof typeof WRITERS>('text');

  const share = (content: string) =>
    format === 'text'
      ? sharing.shareText(content)
      : sharing.shareFile({ name: csvFileName(match), mimeType: 'text/csv', content: BYTE_ORDER_MARK + content });

  const { mutate: send, isPending } = useMutation({
    mutationFn: async (way: 'shared' | 'copied') => {
      if (!(await (way === 'shared' ? share : Clipboard.setStringAsync)(WRITERS[format](teams, squad)))) return;
      actions.markExported(teams, true);
      toast(`${counted(teams.length, 'team')} ${way} and marked as exported`);
      navigation.goBack();
    },
    onError: () => toast('The export did not go through. Try again, or share it as CSV.'),
  });

  const footer = teams.length > 0 && (
    <Row>
      <Button
        grow
        look="secondary"
        icon="copy-outline"
        label="Copy"
        disabled={isPending}
        onPress={() => send('copied')}
      />
      <Button grow icon="share-outline" label="Share" disabled={isPending} onPress={() => send('shared')} />
    </Row>
  );
  return (
    <MatchFrame title={`Export ${counted(teams.length, 'team')}`} match={match} footer={footer}>
      <Page>
        <FlaggedNotice data={data} flags={flags} />
        <FilterBar label="Format" options={FORMATS} value={format} onChange={setFormat} />
        <Txt kind="detail">
          Export only shares text. Elevenfold enters no contests for you, and takes no fees or stakes.
        </Txt>
        {teams.length > 0 ? (
          <Card title="Preview">
            <Txt kind="detail" colour="text" selectable>
              {WRITERS[format](teams.slice(0, PREVIEWED), squad)}
            </Txt>
            {teams.length > PREVIEWED && (
              <Txt kind="label" colour="accentText">
                and {counted(teams.length - PREVIEWED, 'more team')}
              </Txt>
            )}
          </Card>
        ) : (
          <EmptyCard icon="albums-outline" title="No teams to export" text="Make some first, then come back." />
        )}
      </Page>
    </MatchFrame>
  );
});
