import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { DATABASE } from './schema';

/** JSI needs native set-up that no working config plugin provides. */
export function createAdapter(): DatabaseAdapter {
  return new SQLiteAdapter({ ...DATABASE, jsi: false });
}
