import { ENGINE_NAMES, counted, defaultPlan, sortedBy, type Plan, type Squad } from '@elevenfold/core';
import { backSide, battingPitch, bowlingPitch, differentialPicks, withCarryOver } from '@elevenfold/core/starts';
import { ACCOUNT_SCOPE } from '@elevenfold/core/sync';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { initials } from '../../components/format';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Txt } from '../../components/Txt';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../hooks/useToast';
import { LAST_STRATEGY } from '../../store/accountActions';
import { EMPTY_BOOK, liveRecords } from '../../store/book';
import { SPACE } from '../../theme/metrics';

interface Start {
  icon: IconName;
  name: string;
  about: string;
  plan: () => Plan;
  remove?: () => void;
}

interface Props {
  plan: Plan;
  squad: Squad;
  onChoose: (name: string, plan: Plan) => void;
  onClose: () => void;
}

export function QuickStartSheet({ plan, squad, onChoose, onClose }: Props) {
  const { library, account } = useSession().workspace;
  const { toast } = useToast();
  const presets = useStore(library.state, ({ books }) => liveRecords(books[ACCOUNT_SCOPE] ?? EMPTY_BOOK, 'preset'));

  const own = sortedBy(presets, ({ id }) => Number(id !== LAST_STRATEGY.id)).map((preset): Start => {
    const start = {
      about: `${counted(preset.count, 'team')}, ${ENGINE_NAMES[preset.engine]}`,
      plan: () => withCarryOver(plan, preset, squad),
    };
    if (preset.id === LAST_STRATEGY.id) return { ...start, icon: 'time-outline', name: 'Start from my last strategy' };
    const remove = () => {
      toast(`“${preset.name}” deleted`, account.removePreset(preset));
      onClose();
    };
    return { ...start, icon: 'bookmark-outline', name: preset.name, remove };
  });

  const starts: Start[] = [
    ...own,
    {
      icon: 'sunny-outline',
      name: 'Batting pitch',
      about: 'More batters, and they lead',
      plan: () => battingPitch(squad),
    },
    {
      icon: 'cloudy-outline',
      name: 'Bowling pitch',
      about: 'More bowlers, and they lead',
      plan: () => bowlingPitch(squad),
    },
    ...[squad.match.teamA, squad.match.teamB].map((side): Start => ({
      icon: 'flag-outline',
      name: `Back ${initials(side)}`,
      about: 'Seven from this side',
      plan: () => backSide(squad, side),
    })),
    {
      icon: 'sparkles-outline',
      name: 'Differentials',
      about: 'Two or more rare picks',
      plan: () => differentialPicks(squad),
    },
    { icon: 'document-outline', name: 'Blank strategy', about: 'Clear every choice', plan: () => defaultPlan(squad) },
  ];

  return (
    <Sheet title="Quick start" onClose={onClose}>
      <View style={styles.grid}>
        {starts.map((start, index) => (
          <View key={index} style={styles.cell}>
            <Card onPress={() => onChoose(start.name, start.plan())} style={styles.card}>
              <Icon name={start.icon} colour="accentText" size={24} />
              <Txt kind="label">{start.name}</Txt>
              <Txt kind="detail">{start.about}</Txt>
            </Card>
            {start.remove && (
              <View style={styles.corner}>
                <IconButton icon="trash-outline" label={`Delete ${start.name}`} colour="muted" onPress={start.remove} />
              </View>
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '50%', padding: SPACE.xs },
  card: { flexGrow: 1, gap: SPACE.xs },
  corner: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
