import type { LatLon, Series } from '@river-length/core';

export interface Figure {
  label: string;
  value: string;
}

export interface Mark {
  point: LatLon;
  distanceM: number;
  hazard: boolean;
}

export interface Listing {
  title: string;
  rows: { lead: string; text: string; trail?: string; hazard?: boolean }[];
}

/** All that the PDF and the image show, already in the user's language and units. */
export interface Report {
  language: string;
  title: string;
  subtitle: string;
  /** The length. */
  headline: string;
  figures: Figure[];
  notes: string[];
  credit: string;
  path: readonly LatLon[];
  lengthM: number;
  water: { lines: LatLon[][]; shores: LatLon[][][] };
  marks: Mark[];
  stageEnds: LatLon[];
  profile: Series<string>[];
  listings: Listing[];
  north: string;
  /** The longest round distance within `maxM`. */
  scaleBar(maxM: number): { lengthM: number; label: string };
  heightText(elevationM: number): string;
  distanceText(distanceM: number): string;
  pageText(page: number, pages: number): string;
}
