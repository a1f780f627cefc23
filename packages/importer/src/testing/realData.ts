import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A path in the real data set, which lives beside the project or at RIVER_REAL_DATA. */
export function realData(path: string): string {
  const found = resolve(
    process.env.RIVER_REAL_DATA ?? resolve(__dirname, '../../../../../shared/data'),
    path,
  );
  if (!existsSync(found)) throw new Error(`Real data is missing: ${found}`);
  return found;
}
