import { MAX_WEIGHT, nameOf, type Plan, type Player, type Squad } from '@elevenfold/core';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Disc } from '../../components/Monogram';
import { PlayerList } from '../../components/PlayerList';
import { PlayerRow } from '../../components/PlayerRow';
import { Stepper } from '../../components/Stepper';
import { Touch } from '../../components/Touch';
import { Txt } from '../../components/Txt';
import { percentOf } from '../../components/format';
import { useTheme } from '../../context/ThemeContext';
import { EngineHint, SHARE_ENGINES } from './EngineHint';
import { StepHeading } from './StepBar';
import { playersOnStep, type StepProps } from './steps';

const FIRST_WEIGHT = 5;

const SEATS = [
  { field: 'captainWeights', letters: 'C', title: 'Captain' },
  { field: 'vcWeights', letters: 'VC', title: 'Vice-captain' },
] as const;

type Weights = Pick<Plan, 'captainWeights' | 'vcWeights'>;

/** What the row of someone who is no candidate is given, so that other rows' weights do not redraw it. */
const NO_WEIGHTS: Weights = { captainWeights: [], vcWeights: [] };

interface RowProps extends Pick<StepProps, 'change'> {
  player: Player;
  squad: Squad;
  weights: Weights;
}

function LeaderRow({ player, squad, weights, change }: RowProps) {
  const { colours } = useTheme();
  const name = nameOf(player.id, squad);
  const seats = SEATS.map(({ field, ...seat }) => {
    const weight = weights[field].find(({ playerId }) => playerId === player.id)?.weight ?? 0;
    const share = percentOf(
      weight,
      weights[field].reduce((sum, each) => sum + each.weight, 0),
    );
    const weigh = (to: number) =>
      change((plan) => {
        const others = plan[field].filter(({ playerId }) => playerId !== player.id);
        return { [field]: to > 0 ? [...others, { playerId: player.id, weight: to }] : others };
      });
    return { ...seat, weight, share, weigh };
  });

  const toggles = seats.map(({ letters, title, weight, weigh }) => (
    <Touch
      key={letters}
      role="checkbox"
      aria-label={`${title}: ${name}`}
      aria-checked={weight > 0}
      onPress={() => weigh(weight > 0 ? 0 : FIRST_WEIGHT)}
      style={styles.toggle}
    >
      <Disc
        letters={letters}
        size={36}
        surface={weight > 0 ? colours.accent : colours.raised}
        ink={weight > 0 ? colours.onAccent : colours.muted}
      />
    </Touch>
  ));

  return (
    <PlayerRow player={player} match={squad.match} end={<Row gap="none">{toggles}</Row>}>
      {seats.map(
        ({ title, weight, share, weigh }) =>
          weight > 0 && (
            <Row key={title}>
              <Txt kind="detail" fill>
                {title} weight ({Math.round(share)}%)
              </Txt>
              <Stepper label={`${title} weight of ${name}`} value={weight} min={1} max={MAX_WEIGHT} onChange={weigh} />
            </Row>
          ),
      )}
    </PlayerRow>
  );
}

export function LeadersStep({ data: { squad }, plan, change }: StepProps) {
  const header = (
    <>
      <StepHeading
        step="leaders"
        text={`Tap C and VC to name candidates. With no VC, any teammate can be one. ${SHARE_ENGINES} follow the weights.`}
      />
      <EngineHint plan={plan} change={change} what="weights" />
    </>
  );
  const named = [...plan.captainWeights, ...plan.vcWeights].map(({ playerId }) => playerId);
  return (
    <PlayerList
      header={header}
      players={playersOnStep(plan, squad, named)}
      row={(player) => (
        <LeaderRow {...{ player, squad, change }} weights={named.includes(player.id) ? plan : NO_WEIGHTS} />
      )}
    />
  );
}

const styles = StyleSheet.create({ toggle: { alignItems: 'center' } });
