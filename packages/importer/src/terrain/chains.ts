import {
  type StemPiece,
  type Way,
  WayFlag,
  lineDistancesM,
  vertexCount,
  vertexKey,
} from '@river-length/core';
import { groupBy } from 'remeda';

/** Part of a way, in the direction of the flow. */
export interface Piece {
  way: Way;
  from: number;
  to: number;
  /** From the way's start to each of its vertices. */
  distancesM: Float64Array;
}

/** Pieces that follow each other downstream. */
export type Chain = Piece[];

export function pieceOf(way: Way, from: number, to: number): Piece {
  return { way, from, to, distancesM: lineDistancesM(way.line) };
}

/** The piece's ends and the vertices between them where other ways meet it, in order of flow. */
export function junctionsOf({ way, from, to }: Piece): number[] {
  const inner = way.joints.filter((vertex) => (vertex - from) * (vertex - to) < 0);
  return [from, ...(from < to ? inner : inner.reverse()), to];
}

const startOf = ({ way, from }: Piece): string => vertexKey(way.line, from);
const endOf = ({ way, to }: Piece): string => vertexKey(way.line, to);

function link(pieces: Piece[]): Chain[] {
  const byStart = groupBy(pieces, startOf);
  const ends = new Set(pieces.map(endOf));
  const left = new Set(pieces);
  const chains: Chain[] = [];
  for (const head of [...pieces.filter((piece) => !ends.has(startOf(piece))), ...pieces]) {
    const chain: Chain = [];
    for (let piece: Piece | undefined = head; piece && left.delete(piece);) {
      chain.push(piece);
      piece = byStart[endOf(piece)]?.find((next) => left.has(next));
    }
    if (chain.length > 0) chains.push(chain);
  }
  return chains;
}

/** Splits ways into the main stem, which comes first, and the arms beside it. */
export function chainsOf(ways: readonly Way[], stem: readonly StemPiece[]): Chain[] {
  const byId = new Map(ways.map((way) => [way.id, way]));
  const onStem = stem.flatMap(([id, from, to]) => {
    const way = byId.get(id);
    return way && from !== to ? [pieceOf(way, from, to)] : [];
  });
  const stemParts = groupBy(onStem, ({ way }) => way.id);
  const beside = ways
    .filter((way) => way.kind !== 'portage' && !(way.flags & WayFlag.noDirection))
    .flatMap((way) => {
      const taken = (stemParts[way.id] ?? []).flatMap(({ from, to }) => [from, to]).sort((a, b) => a - b);
      const cuts = [0, ...taken, vertexCount(way.line) - 1];
      return cuts.flatMap((cut, i) =>
        i % 2 === 0 && cut < cuts[i + 1] ? [pieceOf(way, cut, cuts[i + 1])] : [],
      );
    });
  return [...link(onStem), ...link(beside)];
}
