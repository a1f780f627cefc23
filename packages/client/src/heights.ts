import {
  COARSE_MIN_STRAIGHT_M,
  type ElevationSource,
  type Height,
  type LatLon,
  type Section,
  elevationFigures,
} from '@river-length/core';

/** Adds heights from a source of unknown accuracy, trusted no further than the coarse grid. A failure leaves them out. */
export async function withHeights(section: Section, elevation: ElevationSource): Promise<Section> {
  if (section.straightM < COARSE_MIN_STRAIGHT_M) return section;
  const heightAt = async ({ lat, lon }: LatLon): Promise<Height | null> => {
    const value = await elevation.getElevation(lat, lon).catch(() => null);
    return value === null ? null : { value, source: 'coarse' };
  };
  const [atA, atB] = await Promise.all([heightAt(section.snappedA), heightAt(section.snappedB)]);
  const { source, ...figures } = elevationFigures(section, atA, atB);
  return { ...section, ...figures, sources: { ...section.sources, elevation: source } };
}
