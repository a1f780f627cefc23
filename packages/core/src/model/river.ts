import type { Box } from '../geo/box';
import type { LatLon } from '../geo/point';
import type { ElevationSourceId, HydrologySourceId, WayKind } from './way';

export interface Named {
  name: string | null;
  /** By OSM language code (`de`, `zh-Hant`), where the name differs from `name`. */
  names: Record<string, string>;
}

export interface RiverRef extends Named {
  /** `r<relation id>`, else `w<lowest way id>`. */
  id: string;
}

/** What a pin needs to know of its river. */
export interface RiverLabel extends RiverRef {
  /** The main stem. It also ranks rivers by size. */
  lengthM: number;
  flowsInto: RiverRef | null;
}

export interface HydrologyFigure {
  value: number;
  source: HydrologySourceId;
}

export interface River extends RiverLabel {
  kind: WayKind;
  /** Of its ways and figures: an unchanged river keeps it through a new import. */
  hash: string;
  /** The `bboxKey` of each of its tiles. */
  tiles: string[];
  box: Box;
  allChannelsM: number;
  /** A town by its middle, and that town's ISO 3166-1 country code, which tell namesakes apart. */
  region: string | null;
  /** The part of the main stem that the import drew. */
  unmappedM: number;
  /** From the farthest headwater to the mouth, where the river begins at a confluence. */
  fromHeadwaterM: number | null;
  /** Its own `distance` or `length` tag, when the stem is far shorter. */
  taggedLengthM: number | null;
  /** Without it, `lengthM` is a mapped length and the ends are not source and mouth. */
  complete: boolean;
  /** From the world overview: lengths are lower bounds. */
  overview: boolean;
  /** False where nothing says which end is the source: a canal, some overview rivers. */
  directed: boolean;
  source: LatLon;
  mouth: LatLon;
  dropM: number | null;
  elevationSource: ElevationSourceId | null;
  /** m³/s and km², at the mouth. */
  discharge: HydrologyFigure | null;
  basin: HydrologyFigure | null;
}

/** Part of a main stem: a way from one vertex to another, which may be a lower one. */
export type StemPiece = [wayId: number, fromVertex: number, toVertex: number];

const NAME_CODES: Record<string, string[]> = {
  'zh-Hant': ['zh-Hant', 'zh-TW', 'zh'],
  'zh-Hans': ['zh-Hans', 'zh-CN', 'zh'],
  nb: ['nb', 'no', 'nn'],
};

/** The name in a language where the data has one, else the local name. */
export function nameIn({ name, names }: Named, language: string): string | null {
  const codes = NAME_CODES[language] ?? [language, language.split('-')[0]];
  return codes.map((code) => names[code]).find((found) => typeof found === 'string') ?? name;
}
