import { closeSync, openSync, readFileSync, readSync } from 'node:fs';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { ImportError } from '../stage';
import type { Collector } from './collector';
import { readJson } from './json';
import { readPbf } from './pbf';

/** A PBF file opens with a small big-endian length. */
const PBF_FIRST_BYTE = 0;
const GZIP_FIRST_BYTE = 0x1f;

/** Reads a source by its content, whatever its name says. */
export function readSource(path: string, collector: Collector): void {
  let fd: number | undefined;
  try {
    fd = openSync(path, 'r');
    const first = Buffer.alloc(1);
    if (readSync(fd, first, 0, 1, 0) === 0) throw new Error('the file is empty');
    if (first[0] === PBF_FIRST_BYTE) readPbf(fd, basename(path), collector);
    else readJson(first[0] === GZIP_FIRST_BYTE ? gunzipSync(readFileSync(fd)) : readFileSync(fd), collector);
  } catch (error) {
    const { name, message } = error as Error;
    const cause = name === 'SyntaxError' ? `it is neither OSM PBF nor whole JSON (${message})` : message;
    throw new ImportError(`Cannot import ${path}: ${cause}`);
  } finally {
    if (fd !== undefined) closeSync(fd);
  }
}
