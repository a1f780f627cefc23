import type {
  Box,
  ElevationSource,
  LatLon,
  Pin,
  PlaceSearch,
  River,
  Section,
  Speeds,
} from '@river-length/core';
import type { DataInfo, Elements, Pack, RiverQuery, Tile, TileAddress } from '@river-length/protocol';

/** A row of the river cache, without its body. */
export interface CacheEntry {
  key: string;
  riverId: string;
  name: string | null;
  bboxKey: string;
  box: Box;
  /** ISO time. */
  fetchedAt: string;
}

/** Where the cache lives. Any method may fail; the client then goes on without it. */
export interface CacheStorage {
  entries(): Promise<CacheEntry[]>;
  read(key: string): Promise<string | null>;
  /** Adds or replaces a row. */
  write(entry: CacheEntry, body: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Where river data comes from: servers, or a data file. Fails with the `network` refusal. */
export interface Backend {
  query(query: RiverQuery, signal?: AbortSignal): Promise<Pack | Elements>;
  tile(address: TileAddress, signal?: AbortSignal): Promise<Tile>;
  /** For pins on a server that sends no profiles. */
  elevation?: ElevationSource;
}

export interface Servers extends Backend {
  places: PlaceSearch;
  info(): Promise<DataInfo>;
  /** The server that last answered, for map tiles. */
  activeUrl(): string;
}

export interface SnapOptions {
  /** The ground under a finger at the map's zoom. Leave it out for typed coordinates. */
  fingerM?: number;
  /** The other pin, if it is placed. */
  neighbour?: Pin | null;
  signal?: AbortSignal;
}

export interface MeasureOptions {
  speeds?: Speeds;
  signal?: AbortSignal;
}

export interface WholeRiver {
  river: River;
  /** From source to mouth: a rough outline until every tile is in. */
  stem: LatLon[];
  /** Every line of the river, side arms included; empty until every tile is in. */
  channels: LatLon[][];
  profile: Section['profile'];
  loadedTiles: number;
}

export interface LoadOptions {
  onProgress?: (partial: WholeRiver) => void;
  signal?: AbortSignal;
}

/** Methods reject with a `Refusal`, or with an error named `AbortError` once their signal fires. */
export interface RiverClient {
  snap(tap: LatLon, options?: SnapOptions): Promise<Pin>;
  measure(from: Pin, to: Pin, options?: MeasureOptions): Promise<Section>;
  /** Best first. */
  searchRivers(text: string, signal?: AbortSignal): Promise<River[]>;
  loadRiver(id: string, options?: LoadOptions): Promise<WholeRiver>;
  /** Resolves when background loading and cache writes are over. */
  settled(): Promise<void>;
}
