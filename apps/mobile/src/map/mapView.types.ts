import type { Box, LatLon } from '@river-length/core';
import type { FeatureCollection } from 'geojson';
import type { PinName, Touch } from '../features/draft/draftStore';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapPin {
  /** Null for the profile's marker, which cannot be dragged. */
  name: PinName | null;
  label: string;
  point: LatLon;
  /** Not snapped yet. */
  pending: boolean;
}

export interface MapViewProps {
  tileUrl: string;
  route: FeatureCollection;
  pins: MapPin[];
  /** The camera moves to each new frame. */
  frame: { box: Box; padding: Insets; opening: boolean } | null;
  /** What covers the map's edges; the scale and the credit keep clear of it. */
  insets: Insets;
  credit: string;
  onTap(touch: Touch): void;
  onDrag(name: PinName, touch: Touch): void;
}
