import {
  type HydrologySourceId,
  type Series,
  WAY_KINDS,
  type Way,
  foldName,
  lineFromPath,
  wayLengthM,
} from '@river-length/core';
import { type Elements, type PackedWay, packWay } from '@river-length/protocol';

/** Only a plain positive number is a quantity: in OSM itself, `basin` is a kind of pond. */
function constantRun(
  tag: string | number | undefined,
  lengthM: number,
): Series<HydrologySourceId>[] | undefined {
  const value = Number(tag);
  return value > 0 && value < Infinity
    ? [{ source: 'server', distancesM: [0, lengthM], values: [value, value] }]
    : undefined;
}

/** The ways in a reply that has only the specification's fields. A name is all that tells their rivers apart. */
export function bareWays({ elements }: Elements): PackedWay[] {
  return elements.flatMap(({ type, id, tags, geometry = [] }) => {
    const kind = WAY_KINDS.find((known) => known === tags?.waterway);
    if (type !== 'way' || !kind || geometry.length < 2) return [];
    const line = lineFromPath(geometry);
    const name = tags?.name?.trim() || null;
    const lengthM = wayLengthM({ line });
    const way: Way = {
      id,
      kind,
      flags: 0,
      name,
      line,
      joints: [],
      riverIds: [name ? `name:${foldName(name)}` : `w${id}`],
      discharge: constantRun(tags?.discharge, lengthM),
      basin: constantRun(tags?.basin, lengthM),
    };
    return [packWay(way)];
  });
}
