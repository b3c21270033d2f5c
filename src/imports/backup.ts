import {z} from 'zod';

import type {BackupManifest, MatchLabel, VersionedMatch} from 'types/backup';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  DELETED_PLAYER_PREFIX,
  PLAYER_NUMBER_PREFIX,
} from 'configuration/backup';
import {computeChecksum} from 'formatting/checksum';
import {formatMatchLabel} from 'formatting/matchLabels';
import {translate, type TranslationKey} from 'i18n';
import {mapPlayerIds} from 'rules/playerReferences';
import {backupManifestSchema, backupMatchSchema} from 'validation/backup';
import {tryParseJson} from 'validation/json';

/** A refusal to read or write a backup. Its message is user text. */
export class BackupError extends Error {
  constructor(
    messageKey: Extract<TranslationKey, `backup.errors.${string}`>,
    values?: Record<string, string | number>,
  ) {
    super(translate(messageKey, values));
  }
}

export interface MatchLine {
  label: MatchLabel;
  json: string;
}

export interface BackupFile {
  manifest: BackupManifest;
  /** Left unparsed so that the caller can yield between matches. */
  matchLines: MatchLine[];
}

const formatLineSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().positive(),
});
const contentLineSchema = z.object({
  checksum: z.int(),
  content: z.record(z.string(), z.unknown()),
});

function parseContentLine<Content>(
  json: string,
  schema: z.ZodType<Content>,
  partName: string,
): Content {
  const {data: line} = contentLineSchema.safeParse(tryParseJson(json));
  if (line === undefined) {
    throw new BackupError('backup.errors.unreadablePart', {partName});
  }
  const result = schema.safeParse(line.content);
  if (!result.success) {
    throw new BackupError('backup.errors.invalidValue', {
      partName,
      path: result.error.issues[0]?.path.join('.') ?? '',
    });
  }
  if (computeChecksum(JSON.stringify(line.content)) !== line.checksum) {
    throw new BackupError('backup.errors.alteredPart', {partName});
  }
  return result.data;
}

/** Checks the format and the manifest. Throws `BackupError`. */
export function parseBackup(text: string): BackupFile {
  const [formatJson = '', manifestJson = '', ...matchJsons] = text
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(line => line !== '');
  const {data: format} = formatLineSchema.safeParse(tryParseJson(formatJson));
  if (format === undefined) {
    throw new BackupError(
      text.includes(BACKUP_FORMAT_NAME)
        ? 'backup.errors.alteredFirstLine'
        : 'backup.errors.notBackup',
    );
  }
  if (format.version > BACKUP_FORMAT_VERSION) {
    throw new BackupError('backup.errors.newerVersion');
  }
  const manifest = parseContentLine(
    manifestJson,
    backupManifestSchema,
    translate('backup.parts.manifest'),
  );
  if (matchJsons.length !== manifest.matches.length) {
    throw new BackupError('backup.errors.wrongMatchCount', {
      count: manifest.matches.length,
      actualCount: matchJsons.length,
    });
  }
  return {
    manifest,
    matchLines: manifest.matches.map((label, index) => ({
      label,
      json: matchJsons[index] ?? '',
    })),
  };
}

/** Checks one match and its references to `manifest`. Throws `BackupError`. */
export function parseBackupMatch(
  {label, json}: MatchLine,
  {season, players}: BackupManifest,
): VersionedMatch {
  const partName = translate('backup.parts.match', {
    match: formatMatchLabel(label),
  });
  const {value: log, versionIds} = parseContentLine(
    json,
    backupMatchSchema,
    partName,
  );
  if (log.match.id !== label.id || log.match.seasonId !== season.value.id) {
    throw new BackupError('backup.errors.missingPart', {partName});
  }
  const playerIdsByReference = new Map(
    players.map(({value}) => [
      `${PLAYER_NUMBER_PREFIX}${value.number}`,
      value.id,
    ]),
  );
  const resolveReference = (reference: string): string => {
    const playerId = reference.startsWith(DELETED_PLAYER_PREFIX)
      ? reference.slice(DELETED_PLAYER_PREFIX.length)
      : playerIdsByReference.get(reference);
    if (!playerId) {
      throw new BackupError('backup.errors.unknownPlayer', {partName});
    }
    return playerId;
  };
  return {value: mapPlayerIds(log, resolveReference), versionIds};
}
