import {
  type LatLon,
  type Named,
  type Section,
  type TravelMode,
  hoursAndMinutes,
  nameIn,
} from '@river-length/core';
import type { TFunction } from 'i18next';
import type { Figure } from '../../ui/FigureRows';

type Words = TFunction<'result'>;

const MISSING = '—';
const MODES: readonly TravelMode[] = ['kayak', 'sup', 'walk'];

function significant(value: number, digits: number): number {
  return Number(value.toPrecision(digits));
}

export function lengthText(t: Words, metres: number): string {
  if (metres < 999.5) return t('metres', { value: Math.round(metres) });
  return t('kilometres', {
    value: Number((metres / 1000).toFixed(metres < 100_000 ? 2 : metres < 1_000_000 ? 1 : 0)),
  });
}

/** A nameless river is shown by what it flows into. */
export function riverTitle(
  t: Words,
  river: (Named & { flowsInto?: Named | null }) | undefined,
  language: string,
): string {
  const into = river?.flowsInto && nameIn(river.flowsInto, language);
  return (river && nameIn(river, language)) ?? (into ? t('tributary', { river: into }) : t('unnamed'));
}

export function boundText(t: Words, figure: string, isLowerBound: boolean): string {
  return isLowerBound ? t('atLeast', { figure }) : figure;
}

/** The coarse grid is good to about a hundred metres. */
export function heightText(t: Words, metres: number | null, source: Section['sources']['elevation']): string {
  if (metres === null) return MISSING;
  return source === 'coarse'
    ? t('about', { figure: t('metres', { value: 100 * Math.round(metres / 100) }) })
    : t('metres', { value: Math.round(metres) });
}

export function meanText(t: Words, unit: 'flow' | 'area', value: number | null | undefined): string {
  return value ? t('about', { figure: t(unit, { value: significant(value, 2) }) }) : t('notAvailable');
}

export function sourceText(
  t: Words,
  id: Section['sources'][keyof Section['sources']] | undefined,
): string | undefined {
  return id ? t(`source.${id}`) : undefined;
}

export function pointText({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function durationText(t: Words, totalMinutes: number): string {
  const { hours, minutes } = hoursAndMinutes(totalMinutes);
  return hours === 0
    ? t('minutes', { minutes })
    : minutes === 0
      ? t('hours', { hours })
      : t('hoursMinutes', { hours, minutes });
}

/** A section's figures in words, rounded to what is known. */
export function sectionFigures(
  t: Words,
  section: Section,
): { length: string; times: Figure[]; details: Figure[] } {
  const bound = (figure: string): string => boundText(t, figure, section.lowerBound);
  const { gradientMPerKm } = section;
  return {
    length: bound(lengthText(t, section.channelLengthM)),
    times: MODES.map((mode) => ({
      label: t(`mode.${mode}`),
      value: bound(durationText(t, section.times[`${mode}Min`])),
    })),
    details: [
      { label: t('straight'), value: lengthText(t, section.straightM) },
      { label: t('sinuosity'), value: bound(section.sinuosity.toFixed(2)) },
      {
        label: t('drop'),
        value: heightText(t, section.dropM, section.sources.elevation),
        source: sourceText(t, section.sources.elevation),
      },
      {
        label: t('gradient'),
        value:
          gradientMPerKm === null ? MISSING : t('perKilometre', { value: significant(gradientMPerKm, 2) }),
      },
      { label: t('elevationA'), value: heightText(t, section.elevAM, section.sources.elevation) },
      { label: t('elevationB'), value: heightText(t, section.elevBM, section.sources.elevation) },
      {
        label: t('discharge'),
        value: meanText(t, 'flow', section.dischargeM3s),
        source: sourceText(t, section.sources.discharge),
      },
      {
        label: t('basin'),
        value: meanText(t, 'area', section.basinKm2),
        source: sourceText(t, section.sources.basin),
      },
    ],
  };
}
