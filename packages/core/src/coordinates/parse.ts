import { type Angle, splitAngles } from './angles';
import { ALL_LETTERS, type Letters, WORDS, isHemisphereWord, ownLetters } from './hemispheres';
import { readLink } from './links';
import {
  type CoordinatesReading,
  MAX_COORDINATES_LENGTH,
  checkedCoordinates,
  unreadCoordinates,
} from './reading';

const FORMATS = ['degrees', 'minutes', 'seconds'] as const;
/** Longer than any pair written out in full. */
const MAX_PAIR_LENGTH = 120;

/** One spelling for each mark, whatever keyboard or word processor it came from. */
function tidy(text: string): string {
  return text
    .replace(/[º˚度]/g, '°')
    .replace(/[″“”秒]/g, '"')
    .replace(/[′’‘´`分]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/''/g, '"')
    .replace(/[−–—‐]/g, '-')
    .replace(/、/g, ',')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Without brackets, quotes and the dots of abbreviations. */
function bare(text: string): string {
  return text
    .replace(/^["'](.*)["']$/, '$1')
    .replace(/\b([sjvz])\. ?([šd])\.?/g, '$1$2')
    .replace(/(\p{L})\.(?!\d)/gu, '$1')
    .replace(/"?\b(?:latitude|lat)\b"? ?[:=]?/g, 'lat ')
    .replace(/"?\b(?:longitude|long|lon|lng)\b"? ?[:=]?/g, 'lon ')
    .replace(/ ?deg\b/g, '°')
    .replace(/[()[\]{}]/g, ' ')
    .replace(/ +/g, ' ')
    .replace(/^ |[ .,;]+$/g, '');
}

function degreesOf({ parts: [degrees, minutes = 0, seconds = 0] }: Angle): number {
  return degrees + minutes / 60 + seconds / 3600;
}

/** Null when a letter is not one of `letters`. */
function readPair(pair: [Angle, Angle], letters: Letters): CoordinatesReading | null {
  const values: number[] = [];
  const isLatitude: (boolean | null)[] = [];
  for (const angle of pair) {
    const { word, negative } = angle;
    const isLabel = word === 'lat' || word === 'lon';
    const side = word === null || isLabel ? null : (WORDS[word] ?? letters[word]);
    if (side === undefined) return null;
    if (side && negative) return unreadCoordinates('signAndHemisphere');
    if (angle.parts.slice(1).some((part) => part >= 60)) return unreadCoordinates('minutesRange');
    values.push(degreesOf(angle) * (negative || side === 'S' || side === 'W' ? -1 : 1));
    isLatitude.push(word === null ? null : word === 'lat' || side === 'N' || side === 'S');
  }
  if (isLatitude[0] !== null && isLatitude[0] === isLatitude[1]) return unreadCoordinates('sameAxis');
  if (isLatitude[0] === false || isLatitude[1] === true) values.reverse();
  const format = FORMATS[Math.max(pair[0].parts.length, pair[1].parts.length) - 1];
  return checkedCoordinates(values[0], values[1], format);
}

/** The one point that the readings agree on, else why there is none. */
function settle(readings: CoordinatesReading[]): CoordinatesReading | undefined {
  const good = readings.filter((reading) => reading.ok);
  const points = new Set(good.map(({ point }) => `${point.lat},${point.lon}`));
  return points.size > 1 ? unreadCoordinates('ambiguous') : (good[0] ?? readings[0]);
}

/** People write both values in one way, which settles where "41 24.2 2 10.4" is cut. */
function likeliest(pairs: [Angle, Angle][]): [Angle, Angle][] {
  const score = ([first, second]: [Angle, Angle]): number =>
    2 * Number((first.word === null) === (second.word === null)) +
    Number(first.parts.length === second.parts.length);
  const best = Math.max(...pairs.map(score));
  return pairs.filter((pair) => score(pair) === best);
}

/** Reads a typed or pasted position. What could mean two places is refused, never guessed. */
export function parseCoordinates(input: string, language: string = 'en'): CoordinatesReading {
  if (input.length > MAX_COORDINATES_LENGTH) return unreadCoordinates('tooLong');
  const tidied = tidy(input);
  const fromLink = readLink(tidied);
  if (fromLink) return fromLink;

  const text = bare(tidied);
  const words = text.match(/\p{L}+/gu) ?? [];
  if (
    !/\d/.test(text) ||
    !words.every((word) => word === 'lat' || word === 'lon' || isHemisphereWord(word))
  ) {
    return unreadCoordinates(/\d ?°|\d\.\d+, ?-?\d+\.\d/.test(text) ? 'unreadable' : 'notCoordinates');
  }
  if (/^[^\d]*\d+(?:[.,]\d+)?[^\d]*$/.test(text)) return unreadCoordinates('oneNumber');
  if (text.length > MAX_PAIR_LENGTH) return unreadCoordinates('unreadable');

  const pairs = likeliest(splitAngles(text));
  const readWith = (tables: Letters[]): CoordinatesReading | undefined =>
    settle(pairs.flatMap((pair) => tables.flatMap((letters) => readPair(pair, letters) ?? [])));
  // With nothing to say where the first value ends, "45 30 12" is no position.
  const isUneven = pairs.some(([first, second]) => first.parts.length !== second.parts.length);
  if (isUneven && !/[°;/\p{L}]|, /u.test(text)) return unreadCoordinates('ambiguous');
  return readWith(ownLetters(language)) ?? readWith(ALL_LETTERS) ?? unreadCoordinates('unreadable');
}
