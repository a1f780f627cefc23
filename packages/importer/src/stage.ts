import type { Box, LandmarkKind, LatLon, Line, Water, WayKind } from '@river-length/core';
import type { StoreWriter } from '@river-length/store';

export type Tags = Record<string, string>;

/** A waterway line or a portage as it was read, with its tags interpreted. */
export interface RawWay {
  id: number;
  kind: WayKind;
  /** `WayFlag` bits, but for `sideStream` and `bypass`, which depend on other elements. */
  flags: number;
  /** Only the tags that later stages read: names, `wikidata`, lengths, hydrology, locks, grades. */
  tags: Tags;
  /** Two or more vertices, no two alike in a row, drawn the way the water flows. */
  line: Line;
  /** Some of its nodes were missing from the source: the region's edge cuts it. */
  cut: boolean;
}

export interface RawRelation {
  id: number;
  tags: Tags;
  /** Every way member, also those that the sources lack. */
  members: { wayId: number; role: string }[];
}

export interface RawLandmark {
  /** Such as `n123` or `w45`. */
  id: string;
  kind: LandmarkKind;
  name: string | null;
  grade: string | null;
  /** One vertex for a node; closed for an area. */
  line: Line;
}

export interface RawPlace {
  name: string;
  names: Record<string, string>;
  center: LatLon;
  /** OSM's `place` value. */
  kind: string;
  population: number | null;
}

/** What the read stage leaves on disk. Sources are merged: each element is there once. */
export interface Staging {
  readonly wayCount: number;
  /** By rising id. */
  ways(): Iterable<RawWay>;
  way(id: number): RawWay | null;
  relations(): Iterable<RawRelation>;
  waters(): Iterable<Water>;
  landmarks(): Iterable<RawLandmark>;
  places(): Iterable<RawPlace>;
  /** The area of each source that is an extract of a region. */
  extents(): Box[];
}

/** An input that stops the import. The message names the file and the cause. */
export class ImportError extends Error {}

export interface Report {
  /** Starts a step of the progress bar, and returns the way to say how much of `total` is done. */
  step(label: string, total: number): (done: number) => void;
  /** Counts a bad element by its reason; the first few ids are shown. */
  skipped(reason: string, id: string): void;
  /** Adds to a line of the summary, such as "gaps mended". */
  count(label: string, amount?: number): void;
  /** A credit line that the data now needs. */
  credit(line: string): void;
}

/** What every stage after reading is given. */
export interface StageContext {
  staging: Staging;
  store: StoreWriter;
  report: Report;
  /** A folder for work on disk, removed when the import ends. */
  workDir: string;
  /** The folder of the bundled data (`assets/`). */
  assetsDir: string;
  /** The sources are the bundled world overview. */
  overview: boolean;
}
