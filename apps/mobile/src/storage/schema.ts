import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export const ENTRIES = 'river_cache';
/** Apart from the entries, so that listing the cache loads no geometry. */
export const BODIES = 'river_cache_bodies';

const columns = [
  { name: 'key', type: 'string' as const, isIndexed: true },
  { name: 'json', type: 'string' as const },
];

export const DATABASE = {
  dbName: 'river-length',
  schema: appSchema({ version: 1, tables: [ENTRIES, BODIES].map((name) => tableSchema({ name, columns })) }),
  migrations: schemaMigrations({ migrations: [] }),
};
