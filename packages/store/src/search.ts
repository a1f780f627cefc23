import { type River, foldName } from '@river-length/core';
import type { Store } from './store';

const MOST_RESULTS = 20;
/** Scripts written with no spaces: each character is a word, so that part of a name matches. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/g;

function spaced(folded: string): string {
  return folded.replace(UNSPACED, ' $& ');
}

/** Rows are numbered by importance, since FTS5 is quick in row order and slow in any other. */
export function indexRiverNames(store: Store): void {
  store.db.function('spaced', (names) => spaced(names as string));
  store.db.exec(`
    INSERT INTO river_search (names, river)
    SELECT spaced(group_concat(name, ' ')), river FROM river_names JOIN rivers ON id = river
    GROUP BY river ORDER BY length_m DESC, river
  `);
}

/** Exact names first, then the longest rivers with words that begin as typed. */
export function searchRiverIds(store: Store, text: string): string[] {
  // Folding leaves no quotes, and quoting keeps words such as NOT from being operators.
  const words = foldName(text)
    .split(' ')
    .filter((word) => word !== '');
  if (words.length === 0) return [];
  const match = words.map((word) => `"${spaced(word).replaceAll('\0', ' ')}"*`).join(' ');
  const partial = store.column<string>(
    'SELECT river FROM river_search WHERE names MATCH ? ORDER BY rowid LIMIT ?',
    match,
    MOST_RESULTS,
  );
  return [...new Set([...store.riverIdsNamed(text, MOST_RESULTS), ...partial])].slice(0, MOST_RESULTS);
}

export function searchRivers(store: Store, text: string): River[] {
  return searchRiverIds(store, text).map((id) => store.river(id) as River);
}
