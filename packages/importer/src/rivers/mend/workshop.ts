import {
  type Box,
  type LatLon,
  type WayKind,
  lineFromPath,
  pathFromLine,
  searchBoxes,
  vertexAt,
  vertexCount,
} from '@river-length/core';
import Flatbush from 'flatbush';
import { idFromGeometry } from '../../read/collector';
import type { RawWay, StageContext } from '../../stage';
import type { Grouping } from '../grouping';
import type { Topology } from '../topology';

/** How near a loose end must be to a shore or a waterway to reach it. */
export const REACH_M = 50;

export interface LooseEnd {
  way: number;
  side: 'start' | 'end';
  point: LatLon;
}

/** What the repairs share: the network as it was read, its loose ends, and the lines drawn so far. */
export class Workshop {
  /** For each drawn line, the id of the way whose river it continues. */
  readonly continues = new Map<number, number>();
  private readonly index: Flatbush;
  private readonly tied = new Set<string>();

  constructor(
    readonly context: StageContext,
    readonly topology: Topology,
    readonly grouping: Grouping,
  ) {
    this.index = new Flatbush(topology.ids.length);
    for (const { west, south, east, north } of topology.boxes) this.index.add(west, south, east, north);
    this.index.finish();
  }

  way(index: number): RawWay {
    return this.context.staging.way(this.topology.ids[index]) as RawWay;
  }

  waysIn(box: Box): number[] {
    const found = searchBoxes(box).flatMap(({ west, south, east, north }) =>
      this.index.search(west, south, east, north),
    );
    return found.sort((first, second) => first - second);
  }

  /** An end from which no water goes on, or a start to which none comes. */
  looseEnd(way: number, side: LooseEnd['side']): LooseEnd | null {
    const touches = this.topology.ends[way][side];
    const isLoose = this.topology.undirected[way]
      ? touches.length === 0
      : touches.every(({ at }) => at === side);
    if (!isLoose || this.tied.has(`${way} ${side}`)) return null;
    const { line } = this.way(way);
    return { way, side, point: vertexAt(line, side === 'start' ? 0 : vertexCount(line) - 1) };
  }

  /** Its loose ends that may be on that side of the flow: both, for a way with no direction. */
  looseEnds(way: number, side: LooseEnd['side']): LooseEnd[] {
    const sides = this.topology.undirected[way] ? (['start', 'end'] as const) : [side];
    return sides.flatMap((each) => this.looseEnd(way, each) ?? []);
  }

  /** In one relation, or of one name. */
  sameRiver(first: number, second: number): boolean {
    const { foldedNames } = this.topology;
    const { groupsOfWay } = this.grouping;
    return (
      (foldedNames[first] !== '' && foldedNames[first] === foldedNames[second]) ||
      groupsOfWay[first].some((group) => groupsOfWay[second].includes(group))
    );
  }

  /** Gives a way a vertex for a new line to meet. */
  insertVertex(index: number, segment: number, point: LatLon): void {
    const way = this.way(index);
    const path = pathFromLine(way.line);
    if (path.slice(segment, segment + 2).some(({ lat, lon }) => lat === point.lat && lon === point.lon))
      return;
    this.context.staging.putWay({ ...way, line: lineFromPath(path.toSpliced(segment + 1, 0, point)) });
  }

  draw(kind: WayKind, from: LooseEnd, path: LatLon[], repair: string): void {
    const line = lineFromPath(from.side === 'end' ? path : path.toReversed());
    const { id: continued, tags } = this.way(from.way);
    const id = idFromGeometry(line);
    this.context.staging.putWay({ id, kind, flags: 0, tags: tags.name ? { name: tags.name } : {}, line });
    this.continues.set(id, continued);
    for (const { way, at } of [...this.topology.ends[from.way][from.side], { way: from.way, at: from.side }])
      this.tied.add(`${way} ${at}`);
    this.context.report.count(repair);
  }
}
