import {z} from 'zod';

import {BARE_POINT_CAUSES, type SetEvent} from 'types/events';
import {
  REENTRY_RULES,
  RULE_PRESET_IDS,
  VENUES,
  type Match,
  type MatchLog,
  type MatchSummary,
} from 'types/match';
import {
  OUTCOMES,
  PASS_RATINGS,
  TEAMS,
  TOUCH_KINDS,
  type Touch,
} from 'types/rally';
import {SIDES} from 'types/set';
import {LINEUP_SIZE, ROTATIONS} from 'rules/rotation';

// These schemas check structure, not a form's limits: whatever the app can store must pass.

export const idSchema = z.string().min(1);
const idListSchema = z.array(idSchema);
const teamSchema = z.enum(TEAMS);
const rotationSchema = z.literal(ROTATIONS);
const countSchema = z.int().nonnegative();
const teamCountsSchema = z.object({us: countSchema, them: countSchema});

const setScoringSchema = z.object({
  target: countSchema,
  cap: countSchema.nullable(),
  startingScore: countSchema,
});

export const matchSchema = z.object({
  id: idSchema,
  seasonId: idSchema,
  opponent: z.string(),
  date: z.iso.date(),
  bestOf: z.literal([3, 5]),
  format: z.object({
    fixedSetCount: countSchema.nullable(),
    regularSet: setScoringSchema,
    decidingSet: setScoringSchema,
  }),
  rules: z.object({
    presetId: z.enum(RULE_PRESET_IDS),
    substitutionLimit: countSchema,
    reentry: z.enum(REENTRY_RULES),
    liberoServes: z.boolean(),
    liberoLimit: countSchema,
    timeoutLimit: countSchema,
    sideChangeScore: countSchema.nullable(),
  }),
  switchSides: z.boolean(),
  venue: z.enum(VENUES),
  tournament: z.string(),
  scrimmage: z.boolean(),
  endingsOnly: z.boolean(),
  videoEnabled: z.boolean(),
  videoStartAt: z.iso.datetime().nullable(),
  endedManually: z.boolean(),
  createdAt: z.iso.datetime(),
}) satisfies z.ZodType<Match>;

export const matchSummarySchema = matchSchema.extend({
  status: z.enum(['setup', 'live', 'final']),
  setScores: z.array(teamCountsSchema.extend({winner: teamSchema.nullable()})),
  setsWon: teamCountsSchema,
}) satisfies z.ZodType<MatchSummary>;

export const touchSchema = z.object({
  playerId: idSchema,
  override: z.enum(TOUCH_KINDS).nullable(),
  rating: z.literal(PASS_RATINGS).nullable(),
  x: z.number().nullable(),
  y: z.number().nullable(),
  opponentNumber: countSchema.nullable(),
  offsetMs: z.number(),
}) satisfies z.ZodType<Touch>;

function createEventSchema(touch: z.ZodType<Touch>): z.ZodType<SetEvent> {
  return z.discriminatedUnion('type', [
    z.object({
      type: z.literal('rally'),
      id: idSchema,
      servingTeam: teamSchema,
      rotation: rotationSchema,
      touches: z.array(touch),
      outcome: z.enum([...OUTCOMES, 'replay']).nullable(),
      pointTo: teamSchema.nullable(),
      endingOnly: z.boolean(),
      startedAt: z.number().nullable(),
      durationMs: z.number(),
      videoSeconds: z.number().nullable(),
    }),
    z.object({
      type: z.literal('substitution'),
      id: idSchema,
      outId: idSchema,
      inId: idSchema,
      injury: z.boolean(),
    }),
    z.object({type: z.literal('timeout'), id: idSchema, team: teamSchema}),
    z.object({
      type: z.literal('liberoChange'),
      id: idSchema,
      liberoId: idSchema,
      replacedId: idSchema.nullable(),
      liberoForIds: idListSchema,
    }),
    z.object({
      type: z.literal('rotationFix'),
      id: idSchema,
      rotation: rotationSchema,
      servingTeam: teamSchema,
    }),
    z.object({
      type: z.literal('barePoint'),
      id: idSchema,
      pointTo: teamSchema,
      cause: z.enum(BARE_POINT_CAUSES),
    }),
    z.object({
      type: z.literal('scoreAdjustment'),
      id: idSchema,
      usScore: countSchema,
      themScore: countSchema,
      servingTeam: teamSchema,
      rotation: rotationSchema,
    }),
    z.object({
      type: z.literal('setEnd'),
      id: idSchema,
      winner: teamSchema.nullable(),
    }),
  ]);
}

/** `touch` differs between the database and a backup, which omits a touch's null fields. */
export function createMatchLogSchema(
  touch: z.ZodType<Touch>,
): z.ZodType<MatchLog> {
  const setSchema = z.object({
    id: idSchema,
    matchId: idSchema,
    index: countSchema,
    recorded: z.boolean(),
    lineup: idListSchema.length(LINEUP_SIZE),
    startRotation: rotationSchema,
    liberoIds: idListSchema,
    liberoForIds: idListSchema,
    setterIds: idListSchema,
    firstServer: teamSchema,
    ourSide: z.enum(SIDES),
    events: z.array(createEventSchema(touch)),
  });
  return z
    .object({match: matchSchema, sets: z.array(setSchema)})
    .refine(
      ({match, sets}) =>
        sets.every(
          (set, index) => set.matchId === match.id && set.index === index,
        ),
      {path: ['sets'], error: 'Sets must belong to the match, in index order'},
    );
}

export const matchLogSchema = z.compile(createMatchLogSchema(touchSchema));
