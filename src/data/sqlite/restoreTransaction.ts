import type {RestoreTransaction} from 'repositories/backups';
import {foldMatch} from 'rules/foldMatch';

import {
  executeStatements,
  type SqlDatabase,
  type SqlStatement,
} from './database';
import {buildMatchStatements} from './matchStatements';
import {buildPlayerUpsert} from './players';
import {buildSeasonUpsert} from './seasons';
import {buildVersionUpdate} from './versions';

export function createRestoreTransaction(
  database: SqlDatabase,
): RestoreTransaction {
  const statements: SqlStatement[] = [];
  return {
    putSeason({value, versionIds}) {
      statements.push(
        buildSeasonUpsert(value),
        buildVersionUpdate('seasons', value.id, {versionIds, isChanged: false}),
      );
    },
    putPlayers(players) {
      // All deletes come first, so that two players can swap their unique numbers.
      for (const {value} of players) {
        statements.push(['DELETE FROM players WHERE id = ?', [value.id]]);
      }
      for (const player of players) {
        statements.push(
          buildPlayerUpsert(player.value),
          buildVersionUpdate('players', player.value.id, player),
          [
            'UPDATE players SET alias_ids = ? WHERE id = ?',
            [JSON.stringify(player.aliasIds), player.value.id],
          ],
        );
      }
    },
    putMatch({value, versionIds}, changedAt) {
      const {id} = value.match;
      statements.push(
        ...buildMatchStatements({
          previous: null,
          next: foldMatch(value),
          changedAt,
        }),
        buildVersionUpdate('matches', id, {versionIds, isChanged: false}),
        // The file that is being restored is this revision's backup.
        ['UPDATE matches SET backup_revision = revision WHERE id = ?', [id]],
      );
    },
    commit: () => executeStatements(database, statements),
  };
}
