import type { Section } from '../model/measurement';
import { type Height, coarserSource, resolvedDropM } from './elevationError';

type Measured = Pick<Section, 'straightM' | 'channelLengthM' | 'lowerBound' | 'profile'>;
type ElevationFigures = Pick<Section, 'elevAM' | 'elevBM' | 'dropM' | 'gradientMPerKm' | 'profile'> & {
  source: Section['sources']['elevation'];
};

function toDecimetre(metres: number): number {
  return Math.round(metres * 10) / 10;
}

/** The figures that two heights support. */
export function elevationFigures(
  section: Measured,
  atA: Height | null,
  atB: Height | null,
): ElevationFigures {
  const resolvedM = atA && atB && resolvedDropM(atA, atB, section.straightM);
  // Where the coarse grid cannot give the drop, its heights mean nothing either.
  const usable = (height: Height | null): Height | null =>
    resolvedM === null && height?.source === 'coarse' ? null : height;
  const [a, b] = [usable(atA), usable(atB)];
  const elevAM = a && toDecimetre(a.value);
  const elevBM = b && toDecimetre(b.value);
  const dropM =
    resolvedM === null || elevAM === null || elevBM === null ? null : toDecimetre(elevAM - elevBM);
  const profile =
    resolvedM === null ? section.profile.filter((run) => run.source !== 'coarse') : section.profile;
  return {
    elevAM,
    elevBM,
    dropM,
    // Over a length that is only a lower bound, a gradient would be too steep.
    gradientMPerKm:
      dropM === null || section.lowerBound ? null : Math.abs(dropM) / (section.channelLengthM / 1000),
    profile,
    source: a && b ? coarserSource(a.source, b.source) : ((a ?? b ?? profile[0])?.source ?? null),
  };
}
