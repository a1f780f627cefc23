import type { Line } from '@river-length/core';

/*
 * A line as text. Each vertex is its step from the one before, as two numbers of `width` bits,
 * where `width` is just enough for both and is given first, as a change from the last width.
 * Bits are packed six to a character, from `?` (63) up.
 */
const FIRST_CHAR = 63;
const BITS_PER_CHAR = 6;
const WIDTH_BITS = 6;
/** Bit operations are 32 bits wide, so a longer number goes in two parts. */
const PART_BITS = 16;
const MAX_LAT = 90e7;
const MAX_LON = 180e7;

export class CodecError extends Error {}

function zigzag(value: number): number {
  return ((value << 1) ^ (value >> 31)) >>> 0;
}

export function encodeLine(line: Line): string {
  const codes: number[] = [];
  let pending = 0;
  let pendingBits = 0;
  const write = (value: number, bits: number): void => {
    if (bits > PART_BITS) {
      write(value & 0xffff, PART_BITS);
      write(value >>> PART_BITS, bits - PART_BITS);
      return;
    }
    pending |= value << pendingBits;
    for (pendingBits += bits; pendingBits >= BITS_PER_CHAR; pendingBits -= BITS_PER_CHAR) {
      codes.push(FIRST_CHAR + (pending & 63));
      pending >>>= BITS_PER_CHAR;
    }
  };
  let width = 0;
  for (let i = 0; i < line.length; i += 2) {
    const lat = zigzag(i ? line[i] - line[i - 2] : line[i]);
    const lon = zigzag(i ? line[i + 1] - line[i - 1] : line[i + 1]);
    const needed = 32 - Math.clz32(lat | lon);
    if (Math.abs(needed - width) <= 1) write(needed - width + 1, 2);
    else write(3 | (needed << 2), 2 + WIDTH_BITS);
    width = needed;
    write(lat, width);
    write(lon, width);
  }
  write(0, BITS_PER_CHAR - 1);
  let text = `${line.length / 2}:`;
  for (let i = 0; i < codes.length; i += 4096) text += String.fromCharCode(...codes.slice(i, i + 4096));
  return text;
}

export function decodeLine(text: string): Line {
  let position = text.indexOf(':') + 1;
  const count = Number(text.slice(0, position - 1));
  // A vertex takes at least two bits, which bounds the memory that a short text can claim.
  if (position < 2 || !Number.isInteger(count) || count < 2 || count > text.length * 3) {
    throw new CodecError('A line must start with its number of vertices');
  }
  let pending = 0;
  let pendingBits = 0;
  const read = (bits: number): number => {
    if (bits > PART_BITS) return read(PART_BITS) | (read(bits - PART_BITS) << PART_BITS);
    for (; pendingBits < bits; pendingBits += BITS_PER_CHAR) {
      const digit = text.charCodeAt(position++) - FIRST_CHAR;
      if (!(digit >= 0 && digit < 64))
        throw new CodecError('A line is cut short or holds a foreign character');
      pending |= digit << pendingBits;
    }
    const value = pending & ((1 << bits) - 1);
    pending >>>= bits;
    pendingBits -= bits;
    return value;
  };
  const line = new Int32Array(count * 2);
  let lat = 0;
  let lon = 0;
  let width = 0;
  for (let i = 0; i < line.length; i += 2) {
    const change = read(2);
    width = change === 3 ? read(WIDTH_BITS) : width + change - 1;
    if (width < 0 || width > 32) throw new CodecError('A line holds a step of impossible size');
    const latStep = read(width);
    const lonStep = read(width);
    lat += (latStep >>> 1) ^ -(latStep & 1);
    // A step across the 180° meridian wraps round 32 bits.
    lon = (lon + ((lonStep >>> 1) ^ -(lonStep & 1))) | 0;
    if (lat > MAX_LAT || lat < -MAX_LAT || lon > MAX_LON || lon < -MAX_LON)
      throw new CodecError('A line leaves the globe');
    line[i] = lat;
    line[i + 1] = lon;
  }
  if (position !== text.length) throw new CodecError('A line has text after its last vertex');
  return line;
}
