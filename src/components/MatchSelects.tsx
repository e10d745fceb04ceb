import { nameOf, type Player, type Squad, type Strategy } from '@elevenfold/core';
import type { Option } from './Choices';
import { batchName } from './format';
import { Select } from './Select';

interface Choice {
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A select whose first option, `none`, chooses nothing. */
export const OptionalSelect = ({
  label,
  none,
  options,
  value,
  onChange,
}: Choice & { label: string; none: string; options: Option<string>[] }) => (
  <Select
    label={label}
    options={[{ value: '', label: none }, ...options]}
    value={value ?? ''}
    onChange={(id) => onChange(id || undefined)}
  />
);

export const PlayerSelect = ({
  squad,
  players = squad.players,
  none = 'Choose a player',
  ...select
}: Choice & { label: string; squad: Squad; players?: readonly Player[]; none?: string }) => (
  <OptionalSelect
    {...select}
    none={none}
    options={players
      .map(({ id, role }) => ({ value: id, label: `${nameOf(id, squad)} · ${role}` }))
      .sort((a, b) => a.label.localeCompare(b.label))}
  />
);

/** Shown only when there is more than one batch to choose from. */
export const BatchSelect = ({ strategies, ...choice }: Choice & { strategies: readonly Strategy[] }) =>
  strategies.length > 1 && (
    <OptionalSelect
      {...choice}
      label="Batch"
      none="All teams"
      options={strategies.map((strategy) => ({ value: strategy.id, label: batchName(strategy, strategies) }))}
    />
  );
