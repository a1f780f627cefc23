import { importRivers } from '@river-length/importer';
import { ASSETS_DIR } from '../paths';

export interface ImportFlags {
  out: string;
  terrain?: string[];
  gauges?: string[];
  reaches?: string[];
  wikidata?: string[];
  overview?: boolean;
}

const BAR_WIDTH = 24;
const CLEAR_LINE = '\r\x1b[K';

function progressBar(): (label: string, done: number, total: number) => void {
  let shown = '';
  return (label, done, total) => {
    const filled = Math.min(BAR_WIDTH, Math.round((done / total) * BAR_WIDTH));
    const line = `[${'#'.repeat(filled).padEnd(BAR_WIDTH, '.')}] ${label}`;
    if (line !== shown) process.stderr.write(CLEAR_LINE + (shown = line));
  };
}

export async function runImport(sources: string[], flags: ImportFlags): Promise<void> {
  const onProgress = process.stderr.isTTY ? progressBar() : undefined;
  const { counts, skipped } = await importRivers({
    ...flags,
    sources,
    assetsDir: ASSETS_DIR,
    onProgress,
  }).finally(() => {
    if (onProgress) process.stderr.write(CLEAR_LINE);
  });
  console.log(`Imported into ${flags.out}`);
  for (const [label, count] of Object.entries(counts)) console.log(`  ${label}: ${count}`);
  for (const [reason, { count, examples }] of Object.entries(skipped))
    console.log(`  skipped, ${reason}: ${count} (such as ${examples.join(', ')})`);
}
