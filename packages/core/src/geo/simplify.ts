import { type Line, METRES_PER_UNIT, UNITS_PER_DEGREE, vertexCount, wrapUnits } from './line';
import { RADIANS_PER_DEGREE } from './point';

/**
 * For each vertex, the largest Douglas–Peucker tolerance at which it survives (the ends: Infinity).
 * Spans whose deviation is under `floorM` are not looked into, and rank 0.
 */
export function vertexRanksM(line: Line, floorM: number = 0): Float64Array {
  const last = vertexCount(line) - 1;
  const ranksM = new Float64Array(last + 1);
  ranksM[0] = ranksM[last] = Infinity;
  const spans = [0, last];
  while (spans.length > 0) {
    const to = spans.pop() as number;
    const from = spans.pop() as number;
    const lonScale = Math.cos((line[2 * from] / UNITS_PER_DEGREE) * RADIANS_PER_DEGREE);
    const dx = wrapUnits(line[2 * to + 1] - line[2 * from + 1]) * lonScale;
    const dy = line[2 * to] - line[2 * from];
    const middle = (from + to) / 2;
    let farthest = from;
    let farthestSquared = -1;
    for (let i = from + 1; i < to; i++) {
      const x = wrapUnits(line[2 * i + 1] - line[2 * from + 1]) * lonScale;
      const y = line[2 * i] - line[2 * from];
      const along = (x * dx + y * dy) / (dx * dx + dy * dy);
      const share = along > 0 ? (along < 1 ? along : 1) : 0;
      const squared = (x - share * dx) ** 2 + (y - share * dy) ** 2;
      // Ties go to the middle, or a regular zigzag would take quadratic time.
      if (squared > farthestSquared || (squared === farthestSquared && i <= middle)) {
        farthest = i;
        farthestSquared = squared;
      }
    }
    const deviationM = Math.sqrt(farthestSquared) * METRES_PER_UNIT;
    if (farthest === from || deviationM <= floorM) continue;
    ranksM[farthest] = Math.min(deviationM, ranksM[from], ranksM[to]);
    spans.push(from, farthest, farthest, to);
  }
  return ranksM;
}

function keepVertices(line: Line, ranksM: Float64Array, aboveM: number): Line {
  const kept = new Int32Array(line.length);
  let length = 0;
  for (let i = 0; i < ranksM.length; i++) {
    if (ranksM[i] <= aboveM) continue;
    kept[length++] = line[2 * i];
    kept[length++] = line[2 * i + 1];
  }
  return kept.slice(0, length);
}

export function simplifyLine(line: Line, toleranceM: number): Line {
  return keepVertices(line, vertexRanksM(line, toleranceM), toleranceM);
}

/** The most faithful version of a line with at most `count` vertices (two or more). */
export function reduceLine(line: Line, count: number): Line {
  if (vertexCount(line) <= count) return line;
  const ranksM = vertexRanksM(line);
  return keepVertices(line, ranksM, ranksM.slice().sort()[ranksM.length - count - 1]);
}
