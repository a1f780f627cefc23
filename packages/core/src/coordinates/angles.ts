/** One value of a pair, as it was written. */
export interface Angle {
  /** Degrees, then minutes and seconds if given. */
  parts: number[];
  negative: boolean;
  /** A hemisphere, or the label `lat` or `lon`. */
  word: string | null;
}

const ANGLE = new RegExp(
  '^(?:([^\\d\\s.,;/°\'"+-]+) ?)?([-+])? ?' +
    "(\\d+(?:\\.\\d+)?)(?:(?: ?° ?| )(\\d+(?:\\.\\d+)?)(?:(?: ?' ?| )(\\d+(?:\\.\\d+)?)(?: ?\")?|(?: ?')?)|(?: ?°)?)" +
    '(?: ?([^\\d\\s.,;/°\'"+-]+))?$',
);

function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const isLabel = before === 'lat' || before === 'lon';
  if ((before && after && !isLabel) || parts.slice(0, -1).some((part) => part.includes('.'))) return null;
  return { parts: parts.map(Number), negative: sign === '-', word: after ?? before ?? null };
}

/** Every way to cut the text into two angles. A comma between digits, other than the cut, is a decimal comma. */
export function splitAngles(text: string): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  const side = (part: string): Angle | null => readAngle(part.trim().replace(/(\d),(?=\d)/g, '$1.'));
  for (let at = 1; at < text.length; at++) {
    const isSeparator = /[ ,;/]/.test(text[at]);
    const besideWord = /\p{L}/u.test(text[at - 1]) !== /\p{L}/u.test(text[at]);
    if (!isSeparator && !besideWord) continue;
    // Beside a comma with a space, or another clear separator, a tight comma is decimal.
    if (/^\d,\d$/.test(text.slice(at - 1, at + 2)) && /, |[;/]/.test(text)) continue;
    const [first, second] = [side(text.slice(0, at)), side(text.slice(isSeparator ? at + 1 : at))];
    if (first && second) pairs.push([first, second]);
  }
  return pairs;
}
