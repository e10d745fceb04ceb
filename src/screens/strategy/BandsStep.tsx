import { counted, nameOf, type Band, type Player } from '@elevenfold/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Choices';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { PlayerList } from '../../components/PlayerList';
import { PlayerRow, selectionOf } from '../../components/PlayerRow';
import { ShareBar } from '../../components/ShareBar';
import { Sheet } from '../../components/Sheet';
import { StepperRow } from '../../components/Stepper';
import { EngineHint, SHARE_ENGINES } from './EngineHint';
import { StepHeading } from './StepBar';
import { playersOnStep, type StepProps } from './steps';

type Range = Omit<Band, 'playerId'>;

const ANY: Range = { min: 0, max: 100 };
const SHORTCUTS: Record<string, Range> = {
  Any: ANY,
  Never: { min: 0, max: 0 },
  '10–30%': { min: 10, max: 30 },
  '40–60%': { min: 40, max: 60 },
  '70–90%': { min: 70, max: 90 },
  Always: { min: 100, max: 100 },
};

export function BandsStep(props: StepProps) {
  const {
    data: { squad, match },
    plan,
    change,
  } = props;
  const [open, setOpen] = useState<Player | null>(null);
  const bandOf = ({ id }: Player) => plan.selBands.find(({ playerId }) => playerId === id);

  function sheetFor(player: Player) {
    const { min, max } = bandOf(player) ?? ANY;
    const others = plan.selBands.filter(({ playerId }) => playerId !== player.id);
    const set = (range: Range) =>
      change({
        selBands:
          range.min === ANY.min && range.max === ANY.max ? others : [...others, { playerId: player.id, ...range }],
      });
    const close = () => setOpen(null);
    return (
      <Sheet title={nameOf(player.id, squad)} onClose={close} footer={<Button label="Done" onPress={close} />}>
        <ShareBar
          label={`Share of your ${counted(plan.count, 'team')}`}
          figure={`${min}–${max}%`}
          share={0}
          band={{ min, max }}
          tick={player.selectionPct}
          detail={`The tick marks his ${selectionOf(player)}`}
        />
        <StepperRow label="At least (%)" {...ANY} step={5} typed value={min} onChange={(to) => set({ min: to, max })} />
        <StepperRow label="At most (%)" {...ANY} step={5} typed value={max} onChange={(to) => set({ min, max: to })} />
        <Row wrap>
          {Object.entries(SHORTCUTS).map(([label, range]) => (
            <Chip key={label} label={label} onPress={() => set(range)} />
          ))}
        </Row>
      </Sheet>
    );
  }

  const header = (
    <>
      <StepHeading
        step="bands"
        text={`Tap a player to set the share of your teams that hold him. ${SHARE_ENGINES} keep to it. Never and Always hold in every engine.`}
      />
      <EngineHint {...props} what="bands" />
    </>
  );
  return (
    <>
      <PlayerList
        header={header}
        players={playersOnStep(
          plan,
          squad,
          plan.selBands.map(({ playerId }) => playerId),
        )}
        row={(player) => {
          const band = bandOf(player);
          const end = band ? <Pill label={`${band.min}–${band.max}%`} colour="accentText" /> : <Pill label="Any" />;
          return <PlayerRow player={player} match={match} end={end} touch={{ onPress: () => setOpen(player) }} />;
        }}
      />
      {open && sheetFor(open)}
    </>
  );
}
