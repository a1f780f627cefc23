import { type Named, type Section, type TravelMode, hoursAndMinutes, nameIn } from '@river-length/core';
import type { TFunction } from 'i18next';

type Words = TFunction<'result'>;

export interface Figure {
  label: string;
  value: string;
  source?: string;
}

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

export function riverTitle(t: Words, river: Named | undefined, language: string): string {
  return (river && nameIn(river, language)) ?? t('unnamed');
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
  const bound = (figure: string): string => (section.lowerBound ? t('atLeast', { figure }) : figure);
  const height = (metres: number | null): string =>
    metres === null ? MISSING : t('metres', { value: Math.round(metres) });
  const mean = (key: 'flow' | 'area', value: number | null): string =>
    value === null ? t('notAvailable') : t('about', { figure: t(key, { value: significant(value, 2) }) });
  const source = (key: keyof Section['sources']): string | undefined => {
    const id = section.sources[key];
    return id ? t(`source.${id}`) : undefined;
  };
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
      { label: t('drop'), value: height(section.dropM), source: source('elevation') },
      {
        label: t('gradient'),
        value:
          gradientMPerKm === null ? MISSING : t('perKilometre', { value: significant(gradientMPerKm, 2) }),
      },
      { label: t('elevationA'), value: height(section.elevAM) },
      { label: t('elevationB'), value: height(section.elevBM) },
      { label: t('discharge'), value: mean('flow', section.dischargeM3s), source: source('discharge') },
      { label: t('basin'), value: mean('area', section.basinKm2), source: source('basin') },
    ],
  };
}
