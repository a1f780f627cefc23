// `npm start [-- SOURCE... [import options]]`: builds, imports the sources if any are given, and serves the app.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT, build } from './build.mjs';

await build();
const command = join(ROOT, 'dist/river-length.cjs');
const importArgs = process.argv.slice(2);
const db = join(ROOT, 'rivers.db');
if (importArgs.length > 0) {
  const { status } = spawnSync(process.execPath, [command, 'import', ...importArgs, '--out', db], {
    stdio: 'inherit',
    cwd: process.env.INIT_CWD,
  });
  if (status !== 0) process.exit(1);
}
// The server runs in this process, so that stopping npm stops it.
process.argv = [process.execPath, command, 'serve', '--web', ...(importArgs.length > 0 ? ['--db', db] : [])];
createRequire(import.meta.url)(command);
