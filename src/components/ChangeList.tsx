import { nameOf, type Squad } from '@elevenfold/core';
import { changeList, type Move, type Revision } from '@elevenfold/core/repair';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import { Card } from './Card';
import { teamLabels } from './format';
import { Txt } from './Txt';

/** "A out, B in", or "New captain: B, was A". It goes inside a `Txt`. */
export function MoveWords({ move: { kind, outId, inId }, squad }: { move: Move; squad: Squad }) {
  const out = (
    <Txt kind="label" colour="bad">
      {nameOf(outId, squad)}
    </Txt>
  );
  const heir = (
    <Txt kind="label" colour="good">
      {nameOf(inId, squad)}
    </Txt>
  );
  return kind === 'swap' ? (
    <>
      {out} out, {heir} in
    </>
  ) : (
    <>
      New {kind}: {heir}, was {out}
    </>
  );
}

/** What changes in which teams, grouped by swap, with new captains and vice-captains called out first. */
export function ChangeList({ revisions, squad }: { revisions: readonly Revision[]; squad: Squad }) {
  const { colours } = useTheme();
  const groups = useMemo(() => changeList(revisions, squad), [revisions, squad]);
  const sections = [
    { title: 'Captain changes', pinned: true, listed: groups.filter(({ kind }) => kind !== 'swap') },
    { title: 'Swaps', pinned: false, listed: groups.filter(({ kind }) => kind === 'swap') },
  ];
  return sections.map(
    ({ title, pinned, listed }) =>
      listed.length > 0 && (
        <Card key={title} title={title} pinned={pinned}>
          {listed.map((group, index) => (
            <Txt key={index} kind="detail" style={[styles.change, { borderColor: colours.border }]}>
              <MoveWords move={group} squad={squad} />
              {':\n'}
              <Txt>{teamLabels(group.labels)}</Txt>
            </Txt>
          ))}
        </Card>
      ),
  );
}

const styles = StyleSheet.create({ change: { paddingTop: SPACE.sm, borderTopWidth: 1 } });
