import { foldName } from '@river-length/core';

/** Discharge in m³/s, basin area in km². */
export const QUANTITIES = ['discharge', 'basin'] as const;
export type Quantity = (typeof QUANTITIES)[number];
export type Figures = Partial<Record<Quantity, number>>;

export const M3_PER_CUBIC_FOOT = 0.028316846592;
export const KM2_PER_SQUARE_MILE = 2.589988110336;
export const KM2_PER_ACRE = 0.0040468564224;

/** As `foldName` spells them. */
const UNITS: Record<Quantity, [RegExp, number][]> = {
  discharge: [
    [/\b(m ?3 ?s|cms|cumecs?)\b/, 1],
    [/\b(cfs|ft ?3 ?s|cu ft s)\b/, M3_PER_CUBIC_FOOT],
    [/\bl s\b/, 0.001],
  ],
  basin: [
    [/\b(km ?2|sq ?km)\b/, 1],
    [/\b(mi ?2|sq ?mi(les)?|square miles)\b/, KM2_PER_SQUARE_MILE],
    [/\b(ha|hectares?)\b/, 0.01],
    [/\bacres?\b/, KM2_PER_ACRE],
    [/\bm2\b/, 1e-6],
  ],
};

/** What to multiply by for the unit that a text names, if it names one. */
export function unitFactor(quantity: Quantity, text: string): number | null {
  const folded = foldName(text);
  return UNITS[quantity].find(([unit]) => unit.test(folded))?.[1] ?? null;
}

const OSM_KEYS: Record<Quantity, string[]> = {
  discharge: ['discharge', 'flow_rate'],
  basin: ['basin', 'basin_size', 'basin:area', 'catchment_area'],
};

/** Only a number, bare or with a known unit, is a quantity: `basin=detention` is a kind of pond. */
export function figuresInTags(tags: Record<string, string>): Figures {
  const figures: Figures = {};
  for (const quantity of QUANTITIES) {
    for (const key of OSM_KEYS[quantity]) {
      const [, digits, unit] = /^(\d+(?:\.\d+)?)\s*([a-z].*)?$/i.exec(tags[key]?.trim() ?? '') ?? [];
      const value = Number(digits) * (unit ? (unitFactor(quantity, unit) ?? NaN) : 1);
      if (value > 0) figures[quantity] ??= value;
    }
  }
  return figures;
}

export function roundFigure(value: number): number {
  return Number(value.toPrecision(3));
}
