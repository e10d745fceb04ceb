import { planSchema } from '@elevenfold/core';
import { PLAN_STEPS } from '@elevenfold/core/engines';
import { z } from 'zod';

export const builderStepSchema = z.enum(PLAN_STEPS).exclude(['more']);

const schemas = {
  draft: z.object({ plan: planSchema, step: builderStepSchema, xiAnnounced: z.boolean() }),
  /** `order` is set when teams go by fewest changes. It is kept, so that no edit or sync reshuffles a run. */
  entry: z.object({ teamId: z.string().optional(), order: z.array(z.string()).nullable() }),
  /** The substitutes whom auto-replace leaves in. */
  substitutes: z.array(z.string()),
  support: z.string(),
};

export type Notes = { [Name in keyof typeof schemas]: z.infer<(typeof schemas)[Name]> };

/** Unfinished work that stays on this device and never syncs, by the name of its row. */
export const NOTE_SCHEMAS: { [Name in keyof Notes]: z.ZodType<Notes[Name]> } = schemas;
