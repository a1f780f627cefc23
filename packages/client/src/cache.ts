import { type Box, type River, type Way, boxesOverlap, joinBoxes, wayBox } from '@river-length/core';
import { latLonSchema, packedWaySchema, riverSchema, unpackWay } from '@river-length/protocol';
import { z } from 'zod';
import type { CacheEntry, CacheStorage } from './types';

const FRESH_MS = 30 * 24 * 60 * 60 * 1000;

const bodySchema = z.object({
  ways: z.array(packedWaySchema),
  /** A tile of one of our servers. */
  tile: z.object({ river: riverSchema, bboxKey: z.string(), dataVersion: z.string() }).optional(),
  /** What a bare server was asked for: every line round a point, or every way of a name. */
  around: latLonSchema.optional(),
  named: z.string().optional(),
});
export type PieceBody = z.infer<typeof bodySchema>;

/** One reply's worth of ways. */
export interface Piece extends Omit<PieceBody, 'ways'> {
  key: string;
  ways: Way[];
  fetchedAtMs: number;
}

/** River data in memory, backed by storage that is read only for the places asked about. */
export class RiverCache {
  private readonly loaded = new Map<string, Piece>();
  private stored: Promise<Map<string, CacheEntry>>;
  private writes: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: CacheStorage | undefined,
    private readonly now: () => number,
  ) {
    this.stored = Promise.resolve(storage?.entries() ?? [])
      .catch((): CacheEntry[] => [])
      .then((entries) => new Map(entries.map((entry) => [entry.key, entry])));
  }

  /** A date in the future means that the clock was set back, which must not pin the cache. */
  isFresh({ fetchedAtMs }: Piece): boolean {
    return this.now() >= fetchedAtMs && this.now() - fetchedAtMs < FRESH_MS;
  }

  pieces(): Piece[] {
    return [...this.loaded.values()];
  }

  tilesOf(riverId: string): Piece[] {
    return this.pieces().filter(({ tile }) => tile?.river.id === riverId);
  }

  /** Brings into memory every river that the storage has in a box. */
  async open(box: Box): Promise<void> {
    const near = [...(await this.stored).values()].filter((entry) => boxesOverlap(entry.box, box));
    await this.openRivers(new Set(near.map((entry) => entry.riverId)));
  }

  async openRivers(riverIds: ReadonlySet<string>): Promise<void> {
    const wanted = [...(await this.stored).values()].filter(
      ({ riverId, key }) => riverIds.has(riverId) && !this.loaded.has(key),
    );
    await Promise.all(wanted.map((entry) => this.load(entry)));
  }

  async add(key: string, body: PieceBody, box?: Box): Promise<Piece> {
    const stored = await this.stored;
    const river = body.tile?.river;
    if (river) this.dropOtherVersions(river, stored);
    const piece = { ...body, key, ways: body.ways.map(unpackWay), fetchedAtMs: this.now() };
    this.loaded.set(key, piece);
    const boxes = [...(box ? [box] : []), ...piece.ways.map(wayBox)];
    if (boxes.length === 0) return piece;
    const entry = {
      key,
      riverId: river?.id ?? key,
      name: river?.name ?? body.named ?? null,
      bboxKey: body.tile?.bboxKey ?? '',
      box: boxes.reduce(joinBoxes),
      fetchedAt: new Date(piece.fetchedAtMs).toISOString(),
    };
    stored.set(key, entry);
    this.persist((storage) => storage.write(entry, JSON.stringify(body)));
    return piece;
  }

  written(): Promise<unknown> {
    return this.writes;
  }

  /** Pieces of two versions of a river are never mixed. */
  private dropOtherVersions({ id, hash }: River, stored: Map<string, CacheEntry>): void {
    for (const { key, riverId } of stored.values()) {
      if (riverId === id && !key.startsWith(tileKey({ id, hash }, ''))) this.drop(key, stored);
    }
  }

  private drop(key: string, stored: Map<string, CacheEntry>): void {
    stored.delete(key);
    this.loaded.delete(key);
    this.persist((storage) => storage.remove(key));
  }

  private async load({ key, fetchedAt }: CacheEntry): Promise<void> {
    const stored = await this.stored;
    try {
      const body = bodySchema.parse(JSON.parse((await this.storage?.read(key)) ?? ''));
      const piece = { ...body, key, ways: body.ways.map(unpackWay), fetchedAtMs: Date.parse(fetchedAt) };
      if (stored.has(key) && !this.loaded.has(key)) this.loaded.set(key, piece);
    } catch {
      // A damaged row is fetched again.
      this.drop(key, stored);
    }
  }

  private persist(change: (storage: CacheStorage) => Promise<void>): void {
    const { storage } = this;
    // A cache that cannot be written only costs a later download.
    if (storage) this.writes = this.writes.then(() => change(storage)).catch(() => undefined);
  }
}

export function tileKey({ id, hash }: Pick<River, 'id' | 'hash'>, bboxKey: string): string {
  return `${id}/${hash}/${bboxKey}`;
}
