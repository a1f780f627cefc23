import {
  type Box,
  type Line,
  WayFlag,
  type WayKind,
  boxOfLine,
  lineLengthM,
  UNITS_PER_DEGREE,
  foldName,
  vertexCount,
} from '@river-length/core';
import { firstAtLeast } from '../sortedSearch';
import { UnionFind } from './unionFind';
import type { StageContext } from '../stage';

/** A way at a junction: at its first vertex, its last, or one between. */
export interface Touch {
  way: number;
  at: 'start' | 'end' | 'inner';
}

/** How the ways meet, without their geometry. Ways are known by their index in `ids`, which rises. */
export interface Topology {
  ids: number[];
  foldedNames: string[];
  joints: number[][];
  kinds: WayKind[];
  /** Drawn in no particular direction. */
  undirected: boolean[];
  lengthsM: number[];
  boxes: Box[];
  /** For each way, who else is at its first vertex and at its last (itself included), if anyone is. */
  ends: Record<'start' | 'end', Touch[]>[];
  /** For each way, the junctions along it. */
  meetings: Touch[][][];
  junctions: Touch[][];
}

const HALF_TURN = 180 * UNITS_PER_DEGREE;

function placeKey(line: Line, vertex: number): bigint {
  return (BigInt(line[2 * vertex]) << 32n) | BigInt((line[2 * vertex + 1] + HALF_TURN) % (2 * HALF_TURN));
}

/** Ways join where they share a coordinate; lines that merely cross do not. */
export function findTopology({ staging, report }: StageContext): Topology {
  let vertices = 0;
  for (const { line } of staging.ways()) vertices += vertexCount(line);
  const keys = new BigInt64Array(vertices);
  let filled = 0;
  for (const { line } of staging.ways())
    for (let i = 0; i < vertexCount(line); i++) keys[filled++] = placeKey(line, i);
  const shared = keys.sort().filter((key, index) => key === keys[index + 1] && key !== keys[index - 1]);

  const topology: Topology = {
    ids: [],
    foldedNames: [],
    kinds: [],
    undirected: [],
    lengthsM: [],
    boxes: [],
    ends: [],
    meetings: [],
    joints: [],
    junctions: Array.from(shared, () => []),
  };
  const advance = report.step('junctions', staging.wayCount);
  for (const { id, kind, flags, tags, line } of staging.ways()) {
    const way = topology.ids.push(id) - 1;
    const joints: number[] = [];
    const ends: Topology['ends'][number] = { start: [], end: [] };
    const meetings: Touch[][] = [];
    for (let vertex = 0, last = vertexCount(line) - 1; vertex <= last; vertex++) {
      const key = placeKey(line, vertex);
      const junction = firstAtLeast(shared, key);
      if (shared[junction] !== key) continue;
      const at = vertex === 0 ? 'start' : vertex === last ? 'end' : 'inner';
      topology.junctions[junction].push({ way, at });
      meetings.push(topology.junctions[junction]);
      if (at === 'inner') joints.push(vertex);
      else ends[at] = topology.junctions[junction];
    }
    topology.foldedNames.push(foldName(tags.name ?? ''));
    topology.joints.push(joints);
    topology.kinds.push(kind);
    topology.undirected.push(kind === 'canal' || (flags & WayFlag.noDirection) !== 0);
    topology.lengthsM.push(lineLengthM(line));
    topology.boxes.push(boxOfLine(line));
    topology.ends.push(ends);
    topology.meetings.push(meetings);
    advance(way + 1);
  }
  return topology;
}

/** Connected sets of ways, joined only where `belongTogether` says so. */
export function connectedSets(
  { ids, junctions }: Topology,
  belongTogether: (first: number, second: number) => boolean = () => true,
): UnionFind {
  const sets = new UnionFind(ids.length);
  for (const touches of junctions) {
    for (const { way } of touches)
      for (const other of touches)
        if (other.way < way && belongTogether(way, other.way)) sets.join(way, other.way);
  }
  return sets;
}
