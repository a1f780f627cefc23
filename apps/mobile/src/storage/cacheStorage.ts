import { Database, Model, Q } from '@nozbe/watermelondb';
import type { CacheEntry, CacheStorage } from '@river-length/client';
import { createAdapter } from './adapter';
import { BODIES, ENTRIES } from './schema';

class EntryRow extends Model {
  static override table = ENTRIES;
}

class BodyRow extends Model {
  static override table = BODIES;
}

/** The river cache in WatermelonDB. Nothing outside this folder knows the library. */
export function createCacheStorage(): CacheStorage {
  const database = new Database({ adapter: createAdapter(), modelClasses: [EntryRow, BodyRow] });
  const texts = async (table: string, ...where: Q.Clause[]): Promise<string[]> =>
    (
      (await database
        .get(table)
        .query(...where)
        .unsafeFetchRaw()) as { json: string }[]
    ).map(({ json }) => json);
  const replace = (key: string, jsonByTable: Record<string, string>): Promise<void> =>
    database.write(async () => {
      const old = await Promise.all(
        [ENTRIES, BODIES].map((table) => database.get(table).query(Q.where('key', key)).fetch()),
      );
      await database.batch(
        ...old.flat().map((row) => row.prepareDestroyPermanently()),
        ...Object.entries(jsonByTable).map(([table, json]) =>
          database.get(table).prepareCreateFromDirtyRaw({ key, json }),
        ),
      );
    });
  return {
    entries: async () => (await texts(ENTRIES)).map((json) => JSON.parse(json) as CacheEntry),
    read: async (key) => (await texts(BODIES, Q.where('key', key)))[0] ?? null,
    write: (entry, body) => replace(entry.key, { [ENTRIES]: JSON.stringify(entry), [BODIES]: body }),
    remove: (key) => replace(key, {}),
  };
}
