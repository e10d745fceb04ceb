import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Touch, type TouchProps } from './Touch';
import { Txt } from './Txt';

interface Props extends TouchProps {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  /** What stands at the right, in place of a chevron. */
  end?: ReactNode;
}

export const MenuRow = ({ label, detail, icon, danger, end, ...touch }: Props) => (
  <Touch style={styles.row} {...touch}>
    {icon && <Icon name={icon} colour={danger ? 'bad' : 'accentText'} size={22} />}
    <Stack fill gap="none">
      <Txt kind="label" colour={danger ? 'bad' : 'text'}>
        {label}
      </Txt>
      {detail !== undefined && <Txt kind="detail">{detail}</Txt>}
    </Stack>
    {end ?? <Icon name="chevron-forward" colour="outline" />}
  </Touch>
);

/** The whole row is the switch. */
export function ToggleRow({ on, onChange, ...row }: Props & { on: boolean; onChange: (on: boolean) => void }) {
  const { colours } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        on && styles.on,
        { backgroundColor: on ? colours.accent : colours.raised, borderColor: on ? colours.accent : colours.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: on ? colours.onAccent : colours.outline }]} />
    </View>
  );
  return <MenuRow {...row} role="switch" aria-checked={on} onPress={() => onChange(!on)} end={track} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 3 },
  track: { width: 48, padding: 2, borderWidth: 1, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
