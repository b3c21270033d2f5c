import type {BackupManifest, VersionedMatch} from 'types/backup';
import type {SetEvent} from 'types/events';
import type {PlayersById} from 'types/player';
import type {Touch} from 'types/rally';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  DELETED_PLAYER_PREFIX,
  PLAYER_NUMBER_PREFIX,
} from 'configuration/backup';
import {computeChecksum} from 'formatting/checksum';
import {mapPlayerIds} from 'rules/playerReferences';

/** An ASCII file survives a change of encoding, and its length is its size in bytes. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function serializeLine(content: object): string {
  const json = JSON.stringify(content);
  return `{"checksum":${computeChecksum(json)},"content":${escapeNonAscii(json)}}`;
}

/** JSON omits undefined fields. Touches are most of a file, and most of their fields are null. */
function compactTouch(touch: Touch): Partial<Touch> {
  return {
    ...touch,
    override: touch.override ?? undefined,
    rating: touch.rating ?? undefined,
    x: touch.x ?? undefined,
    y: touch.y ?? undefined,
    opponentNumber: touch.opponentNumber ?? undefined,
  };
}

function compactEvent(event: SetEvent): object {
  return event.type === 'rally'
    ? {...event, touches: event.touches.map(compactTouch)}
    : event;
}

export function serializeBackupMatch(
  {value, versionIds}: VersionedMatch,
  playersById: PlayersById,
): string {
  const {match, sets} = mapPlayerIds(value, playerId => {
    const player = playersById.get(playerId);
    return player
      ? `${PLAYER_NUMBER_PREFIX}${player.number}`
      : `${DELETED_PLAYER_PREFIX}${playerId}`;
  });
  const compactSets = sets.map(set => ({
    ...set,
    events: set.events.map(compactEvent),
  }));
  return serializeLine({versionIds, value: {match, sets: compactSets}});
}

/** JSON Lines: the format, the manifest, then one of `matchLines` for each of `manifest.matches`. */
export function serializeBackup(
  manifest: BackupManifest,
  matchLines: readonly string[],
): string {
  const formatLine = JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
  });
  return [formatLine, serializeLine(manifest), ...matchLines, ''].join('\n');
}
