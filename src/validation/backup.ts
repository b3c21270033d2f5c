import {z} from 'zod';

import type {BackupManifest, VersionedMatch} from 'types/backup';
import {RULE_PRESET_IDS} from 'types/match';
import {POSITIONS} from 'types/player';
import {isRosterPlayerId} from 'rules/playerReferences';

import {
  createMatchLogSchema,
  idSchema,
  matchSchema,
  touchSchema,
} from './matchLog';

export const MAX_JERSEY_NUMBER = 99;

const versionIdsSchema = z.array(idSchema).min(1);

function areUnique(values: readonly (string | number)[]): boolean {
  return new Set(values).size === values.length;
}

const seasonSchema = z.object({
  id: idSchema,
  name: z.string(),
  teamName: z.string(),
  year: z.int(),
  rulePresetId: z.enum(RULE_PRESET_IDS),
  createdAt: z.iso.datetime(),
});

const playerSchema = z
  .object({
    id: idSchema.refine(isRosterPlayerId),
    seasonId: idSchema,
    number: z.int().min(0).max(MAX_JERSEY_NUMBER),
    jersey: z.string().min(1),
    name: z.string(),
    positions: z.array(z.enum(POSITIONS)),
    active: z.boolean(),
  })
  .refine(({jersey, number}) => Number(jersey) === number, {path: ['jersey']});

export const backupManifestSchema: z.ZodType<BackupManifest> = z
  .object({
    createdAt: z.iso.datetime(),
    season: z.object({value: seasonSchema, versionIds: versionIdsSchema}),
    players: z
      .array(
        z.object({
          value: playerSchema,
          versionIds: versionIdsSchema,
          aliasIds: z.array(idSchema),
        }),
      )
      .refine(players => areUnique(players.map(({value}) => value.id)))
      .refine(players => areUnique(players.map(({value}) => value.number))),
    matches: z
      .array(matchSchema.pick({id: true, opponent: true, date: true}))
      .refine(matches => areUnique(matches.map(({id}) => id))),
  })
  .refine(
    ({season, players}) =>
      players.every(({value}) => value.seasonId === season.value.id),
    {path: ['players']},
  );

const {override, rating, x, y, opponentNumber} = touchSchema.shape;
const compactTouchSchema = touchSchema.extend({
  override: override.default(null),
  rating: rating.default(null),
  x: x.default(null),
  y: y.default(null),
  opponentNumber: opponentNumber.default(null),
});

export const backupMatchSchema: z.ZodType<VersionedMatch> = z.compile(
  z.object({
    value: createMatchLogSchema(compactTouchSchema),
    versionIds: versionIdsSchema,
  }),
);
