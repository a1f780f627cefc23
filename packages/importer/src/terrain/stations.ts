import { WayFlag, pointOnLine, spanIndex, spanShare } from '@river-length/core';
import { type Chain, type Piece, junctionsOf } from './chains';
import type { Junction, Junctions } from './junctions';
import type { Sampled } from './sampler';

/** A place on a chain that gets a height. Where two pieces meet, each has its own. */
export interface Station extends Sampled {
  piece: Piece;
  wayM: number;
  chainM: number;
  junction: Junction | null;
  inLake: boolean;
  /** The terrain here is not the water: a tunnel's roof, a dam's crest. */
  hidden: boolean;
  /** The lip of a dam or waterfall. The next station is its foot. */
  lip: boolean;
}

/** Terrain smears a step over about this distance on each side. */
const STEP_BLUR_M = 100;

function stationsOnPiece(piece: Piece, startM: number, spacingM: number, junctions: Junctions): Station[] {
  const { way, distancesM } = piece;
  const [fromM, toM] = [distancesM[piece.from], distancesM[piece.to]];
  const within = (wayM: number): boolean => (wayM - fromM) * (wayM - toM) <= 0;
  const lakeSpansM = way.lakeSpansM ?? [];
  const station = (wayM: number, more?: Partial<Station>): Station => {
    const segment = spanIndex(distancesM, wayM);
    return {
      piece,
      wayM,
      chainM: startM + Math.abs(wayM - fromM),
      point: pointOnLine(way.line, { segment, share: spanShare(distancesM, segment, wayM) }),
      heightM: NaN,
      source: null,
      junction: null,
      inLake: lakeSpansM.some(
        (edgeM, i) => i % 2 === 0 && wayM >= edgeM - 1 && wayM <= lakeSpansM[i + 1] + 1,
      ),
      hidden: (way.flags & WayFlag.covered) !== 0 || way.kind === 'pressurised',
      lip: false,
      ...more,
    };
  };
  const [first, ...rest] = junctionsOf(piece).map((vertex) =>
    station(distancesM[vertex], { junction: junctions.at(piece, vertex) }),
  );
  const spans = Math.ceil(Math.abs(toM - fromM) / spacingM);
  const between = [
    ...Array.from({ length: spans - 1 }, (_, i) => station(fromM + ((toM - fromM) * (i + 1)) / spans)),
    ...lakeSpansM.filter(within).map((edgeM) => station(edgeM)),
    ...(way.landmarks ?? [])
      .filter(({ kind, atM }) => (kind === 'dam' || kind === 'waterfall') && within(atM))
      .flatMap(({ atM }) => [station(atM, { lip: true }), station(atM, { inLake: false })]),
  ];
  return [first, ...between, ...rest].sort((a, b) => a.chainM - b.chainM);
}

export function stationsOf(chain: Chain, spacingM: number, junctions: Junctions): Station[] {
  let startM = 0;
  const stations = chain.flatMap((piece) => {
    const onPiece = stationsOnPiece(piece, startM, spacingM, junctions);
    startM = onPiece[onPiece.length - 1].chainM;
    return onPiece;
  });
  stations.forEach(({ lip, chainM }, index) => {
    if (!lip) return;
    for (let i = index; stations[i]?.chainM > chainM - STEP_BLUR_M; i--) stations[i].hidden = true;
    for (let i = index; stations[i]?.chainM < chainM + STEP_BLUR_M; i++) stations[i].hidden = true;
  });
  return stations;
}
