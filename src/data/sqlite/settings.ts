import type {SettingRepository} from 'repositories';

import {selectRows, type SqlDatabase} from './database';

export function createSettingRepository(
  database: SqlDatabase,
): SettingRepository {
  return {
    async loadSetting(key) {
      const [row] = await selectRows<{value: string}>(
        database,
        'SELECT value FROM settings WHERE key = ?',
        [key],
      );
      return row?.value ?? null;
    },
    async saveSetting(key, value) {
      await database.executeBatch([
        [
          'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
          [key, value],
        ],
      ]);
    },
  };
}
