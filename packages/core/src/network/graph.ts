import { vertexCount, vertexKey } from '../geo/line';
import type { Way } from '../model/way';
import { wayDistancesM } from './wayGeometry';

/**
 * Junctions and the pieces of way between them; the vertices stay in the ways' lines.
 * An arc is an edge with a direction: `2 × edge` as drawn, `2 × edge + 1` against it.
 */
export interface Graph {
  ways: readonly Way[];
  nodeCount: number;
  edgeCount: number;
  /** The edges of way `w` are `wayEdges[w]` up to `wayEdges[w + 1]`, in order. */
  wayEdges: Int32Array;
  edgeWay: Int32Array;
  edgeLengthM: Float64Array;
  /** Where each arc starts. It ends where its twin, `arc ^ 1`, starts. */
  arcNode: Int32Array;
  arcVertex: Int32Array;
  /** The arcs that leave node `n` are `nodeArcs[firstArc[n]]` up to `nodeArcs[firstArc[n + 1]]`. */
  firstArc: Int32Array;
  nodeArcs: Int32Array;
}

export function buildGraph(ways: readonly Way[]): Graph {
  const nodeAt = new Map<string, number>();
  const visits: number[] = [];
  const wayNodes = ways.map(({ line, joints }) =>
    [0, ...joints, vertexCount(line) - 1].map((vertex) => {
      const key = vertexKey(line, vertex);
      let node = nodeAt.get(key);
      if (node === undefined) nodeAt.set(key, (node = visits.push(0) - 1));
      visits[node]++;
      return node;
    }),
  );

  const wayEdges = new Int32Array(ways.length + 1);
  const edgeWay: number[] = [];
  const edgeLengthM: number[] = [];
  const arcNode: number[] = [];
  const arcVertex: number[] = [];
  ways.forEach((way, index) => {
    const distancesM = wayDistancesM(way);
    const nodes = wayNodes[index];
    let fromNode = nodes[0];
    let fromVertex = 0;
    for (let i = 1; i < nodes.length; i++) {
      const isEnd = i === nodes.length - 1;
      // A joint with a way that is not loaded leads nowhere.
      if (!isEnd && visits[nodes[i]] < 2) continue;
      const toVertex = isEnd ? distancesM.length - 1 : way.joints[i - 1];
      edgeWay.push(index);
      edgeLengthM.push(distancesM[toVertex] - distancesM[fromVertex]);
      arcNode.push(fromNode, nodes[i]);
      arcVertex.push(fromVertex, toVertex);
      fromNode = nodes[i];
      fromVertex = toVertex;
    }
    wayEdges[index + 1] = edgeWay.length;
  });

  const nodeCount = visits.length;
  const firstArc = new Int32Array(nodeCount + 1);
  for (const node of arcNode) firstArc[node + 1]++;
  for (let node = 0; node < nodeCount; node++) firstArc[node + 1] += firstArc[node];
  const nextSlot = firstArc.slice();
  const nodeArcs = new Int32Array(arcNode.length);
  arcNode.forEach((node, arc) => (nodeArcs[nextSlot[node]++] = arc));

  return {
    ways,
    nodeCount,
    edgeCount: edgeWay.length,
    wayEdges,
    edgeWay: Int32Array.from(edgeWay),
    edgeLengthM: Float64Array.from(edgeLengthM),
    arcNode: Int32Array.from(arcNode),
    arcVertex: Int32Array.from(arcVertex),
    firstArc,
    nodeArcs,
  };
}

/** Finds the joints of ways that came with none, as a bare server's do. */
export function withJoints(ways: readonly Way[]): Way[] {
  const visits = new Map<string, number>();
  const keys = ways.map(({ line }) =>
    Array.from({ length: vertexCount(line) }, (_, vertex) => {
      const key = vertexKey(line, vertex);
      visits.set(key, (visits.get(key) ?? 0) + 1);
      return key;
    }),
  );
  return ways.map((way, index) => {
    const joints: number[] = [];
    for (let vertex = 1; vertex < keys[index].length - 1; vertex++) {
      if (visits.get(keys[index][vertex]) !== 1) joints.push(vertex);
    }
    return { ...way, joints };
  });
}
