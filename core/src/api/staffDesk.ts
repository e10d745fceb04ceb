import { z } from 'zod';
import { idSchema, instantSchema } from '../records/common';
import { matchSchema, playerSchema } from '../records/match';
import { MAX_SQUAD } from '../rules/limits';

export const FIXTURES_PAGE = 50;
const MAX_POINTS = 2000;

const fixtureFields = matchSchema.omit({ id: true, status: true, xiAnnounced: true });

export const fixtureInputSchema = fixtureFields.refine(
  ({ teamA, teamB }) => teamA === '' || teamA.toLowerCase() !== teamB.toLowerCase(),
  { path: ['teamB'], error: 'The two sides need different names' },
);
export type FixtureInput = z.infer<typeof fixtureInputSchema>;

export const fixtureChangeSchema = fixtureFields.partial();

const playerFields = playerSchema.pick({ name: true, realTeam: true, role: true, credits: true, selectionPct: true });

/** A player as a sheet gives him. `inXI` is absent when the sheet says nothing of the XI. */
export const squadRowSchema = playerFields.extend(
  playerSchema.pick({ selectionEstimated: true, inXI: true, substitute: true }).partial().shape,
);
export type SquadRow = z.infer<typeof squadRowSchema>;

export const squadImportSchema = z.object({
  rows: z.array(squadRowSchema).min(1, 'There are no players').max(MAX_SQUAD, `At most ${MAX_SQUAD} players a match`),
  /** Withdraws the players whom the rows leave out, on the sides that the rows cover. */
  withdrawMissing: z.boolean().default(false),
});
export type SquadImport = z.input<typeof squadImportSchema>;

export const playerChangeSchema = playerFields.extend({ withdrawn: z.boolean() }).partial().extend({ id: idSchema });
export type PlayerChange = z.infer<typeof playerChangeSchema>;

export const squadEditSchema = z.object({
  changed: z.array(playerChangeSchema).max(MAX_SQUAD),
  added: z.array(squadRowSchema.omit({ inXI: true, substitute: true })).max(MAX_SQUAD),
});
export type SquadEdit = z.infer<typeof squadEditSchema>;

const playerIds = z.array(idSchema).max(MAX_SQUAD);
export const announcementSchema = z.object({ xiIds: playerIds, substituteIds: playerIds });
export type Announcement = z.infer<typeof announcementSchema>;

const POINTS_RANGE = `Points run from -${MAX_POINTS} to ${MAX_POINTS}`;
export const pointsSchema = z.number().min(-MAX_POINTS, POINTS_RANGE).max(MAX_POINTS, POINTS_RANGE);

/** Points by player id. Whoever is left out took no part. */
export const completionSchema = z.object({ points: z.record(idSchema, pointsSchema) });

export const FIXTURE_STAGES = ['upcoming', 'live', 'ended'] as const;
export type FixtureStage = (typeof FIXTURE_STAGES)[number];

export const offsetSchema = z.coerce.number().int().min(0).max(1_000_000).default(0);

export const deskListQuerySchema = z.object({
  stage: z.enum(FIXTURE_STAGES).default('upcoming'),
  featured: z.stringbool().default(false),
  offset: offsetSchema,
});

export const deskListReplySchema = z.object({
  matches: z.array(matchSchema.extend({ players: z.int(), primeTeams: z.int(), primePublished: z.int() })),
  counts: z.record(z.enum(FIXTURE_STAGES), z.int()),
});
export type DeskList = z.infer<typeof deskListReplySchema>;

export const deskMatchSchema = z.object({
  match: matchSchema,
  /** With the points that staff entered, whether or not they are published yet. */
  players: z.array(playerSchema),
  /** How many published Prime teams the XI or a price has broken. */
  brokenPrimeTeams: z.int(),
  changes: z.array(z.object({ id: z.int(), at: instantSchema, by: z.string(), summary: z.string() })),
});
export type DeskMatch = z.infer<typeof deskMatchSchema>;

/** For each side of a fixture that has played before: that match, and the side's squad in it. */
export const lastSquadsReplySchema = z.object({
  squads: z.array(z.object({ side: z.string(), from: matchSchema, rows: z.array(squadRowSchema) })),
});
export type LastSquad = z.infer<typeof lastSquadsReplySchema>['squads'][number];
