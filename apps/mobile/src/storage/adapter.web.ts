import type { DatabaseAdapter } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { DATABASE } from './schema';

/** Loki saves about twice a second. A reload may lose the last write, which for a cache is one download. */
export function createAdapter(): DatabaseAdapter {
  return new LokiJSAdapter({ ...DATABASE, useWebWorker: false, useIncrementalIndexedDB: true });
}
