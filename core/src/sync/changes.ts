import { z } from 'zod';
import { presetSchema, strategySchema } from '../records/strategy';
import { teamSchema } from '../records/team';
import { settingsSchema } from '../records/user';

export const RECORD_KINDS = ['strategy', 'team', 'preset', 'settings'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const changeSchemaWith = <T extends z.ZodType>(team: T) =>
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('strategy'), record: strategySchema }),
    z.object({ kind: z.literal('team'), record: team }),
    z.object({ kind: z.literal('preset'), record: presetSchema }),
    z.object({ kind: z.literal('settings'), record: settingsSchema }),
  ]);

/** One version of one record, of any kind that syncs. */
export const changeSchema = changeSchemaWith(teamSchema);
export type Change = z.infer<typeof changeSchema>;
export type RecordOf<Kind extends RecordKind> = Extract<Change, { kind: Kind }>['record'];

/** Records sync in scopes: one for each match, and this one for those that belong to no match. */
export const ACCOUNT_SCOPE = 'account';

export const scopeOf = ({ record }: Change): string => ('matchId' in record ? record.matchId : ACCOUNT_SCOPE);

export const recordKey = (kind: RecordKind, id: string): string => `${kind}/${id}`;

export const keyOf = ({ kind, record }: Change): string => recordKey(kind, record.id);

/** The same change with other values in the fields that every kind has. */
export const amend = <C extends Change>(change: C, fields: { updatedAt?: string; deleted?: boolean }): C => ({
  ...change,
  record: { ...change.record, ...fields },
});
