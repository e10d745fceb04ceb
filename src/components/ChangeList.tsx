import type { Squad } from '@elevenfold/core';
import { changeList, describeMove, type Revision } from '@elevenfold/core/repair';
import { useMemo } from 'react';
import { Card } from './Card';
import { teamLabels } from './format';
import { Txt } from './Txt';

/** What changes in which teams, grouped by swap, with new captains and vice-captains called out first. */
export function ChangeList({ revisions, squad }: { revisions: readonly Revision[]; squad: Squad }) {
  const groups = useMemo(() => changeList(revisions, squad), [revisions, squad]);
  const sections = [
    { title: 'Captain changes', pinned: true, listed: groups.filter(({ kind }) => kind !== 'swap') },
    { title: 'Swaps', pinned: false, listed: groups.filter(({ kind }) => kind === 'swap') },
  ];
  return sections.map(
    ({ title, pinned, listed }) =>
      listed.length > 0 && (
        <Card key={title} title={title} pinned={pinned}>
          {listed.map((group) => (
            <Txt key={describeMove(group, squad)} kind="detail">
              <Txt kind="label">{describeMove(group, squad)}:</Txt> {teamLabels(group.labels)}
            </Txt>
          ))}
        </Card>
      ),
  );
}
