import type {
  Box,
  ElevationSource,
  ElevationSourceId,
  LatLon,
  Pin,
  PlaceSearch,
  River,
  Section,
  Series,
  Speeds,
} from '@river-length/core';
import type {
  DataInfo,
  Elements,
  Pack,
  RiverQuery,
  Tile,
  TileAddress,
  UsageEvent,
} from '@river-length/protocol';

/** A row of the river cache, without its body. */
export interface CacheEntry {
  key: string;
  riverId: string;
  name: string | null;
  bboxKey: string;
  box: Box;
  bytes: number;
  /** ISO time. */
  fetchedAt: string;
  /** The offline sets that hold it. While there is one, it is never evicted. */
  keptBy: string[];
}

/** Where the cache lives. Any method may fail; the client then goes on without it. */
export interface CacheStorage {
  entries(): Promise<CacheEntry[]>;
  read(key: string): Promise<string | null>;
  /** Adds or replaces rows, all or none. With no body, the stored body stays. */
  write(rows: { entry: CacheEntry; body?: string }[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Where river data comes from: two servers, or a data file. Fails with the `network` refusal. */
export interface Backend {
  query(query: RiverQuery, signal?: AbortSignal): Promise<Pack | Elements>;
  /** Null when no server has that version of the river. */
  tile(address: TileAddress, signal?: AbortSignal): Promise<Tile | null>;
  elevation: ElevationSource;
}

export interface Servers extends Backend {
  places: PlaceSearch;
  info(): Promise<DataInfo>;
  /** Sends one anonymous count, and never fails. */
  count(event: UsageEvent): void;
  /** The server that last answered, for map tiles. */
  activeUrl(): string;
  /** Calls back when `activeUrl` changes. Returns the way to stop. */
  onSwitch(listener: () => void): () => void;
}

export interface SnapOptions {
  /** The ground under a finger at the map's zoom. Leave it out for typed coordinates. */
  fingerM?: number;
  /** The placed pins before and after this one. */
  neighbours?: Pin[];
  signal?: AbortSignal;
}

export interface MeasureOptions {
  speeds?: Speeds;
  signal?: AbortSignal;
}

export interface RiverProgress {
  river: River;
  /** The rough main stem. */
  outline: LatLon[];
  loadedTiles: number;
  totalTiles: number;
}

export interface WholeRiver {
  river: River;
  /** From source to mouth. */
  stem: LatLon[];
  /** Every line of the river, side arms included. */
  channels: LatLon[][];
  profile: Series<ElevationSourceId>[];
}

/** A whole river, or the waters and shores along a trip's pins. */
export type OfflineTarget = { riverId: string } | { stops: Pin[] };

export interface CachedWater {
  lines: LatLon[][];
  /** Each polygon's rings, read even-odd. */
  shores: LatLon[][][];
}

/** Methods reject with a `Refusal`, or with an error named `AbortError` once their signal fires. */
export interface RiverClient {
  snap(tap: LatLon, options?: SnapOptions): Promise<Pin>;
  /** From A, through any via points, to B. */
  measure(stops: Pin[], options?: MeasureOptions): Promise<Section>;
  /** The section if the stop at `index` were dropped at `tap`, from memory alone; else null. */
  preview(
    stops: Pin[],
    moved: { index: number; tap: LatLon; fingerM: number },
    speeds?: Speeds,
  ): Section | null;
  /** Best first. With no network, the matches among cached rivers, if there are any. */
  searchRivers(text: string, signal?: AbortSignal): Promise<River[]>;
  loadRiver(
    id: string,
    options?: { onProgress?: (progress: RiverProgress) => void; signal?: AbortSignal },
  ): Promise<WholeRiver>;
  /** Stores the target under a name of the caller's choosing, and gives its size in bytes. */
  keepOffline(setId: string, target: OfflineTarget, signal?: AbortSignal): Promise<number>;
  /** The size of a kept set, or null when it is not kept. */
  offlineBytes(setId: string): Promise<number | null>;
  releaseOffline(setId: string): Promise<void>;
  /** What the cache holds in a box, for exports and for a map with no tiles. */
  cachedWater(box: Box): Promise<CachedWater>;
  cacheBytes(): Promise<number>;
  /** Empties the cache, kept sets included. */
  clearCache(): Promise<void>;
  /** Ends background loading, as a program must before it exits. */
  close(): void;
}
