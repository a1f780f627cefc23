import { foldName } from '@river-length/core';
import { firstAtLeast } from '../sortedSearch';
import type { RawRelation, Tags } from '../stage';
import type { Topology } from './topology';
import { UnionFind } from './unionFind';

export interface Group {
  id: string;
  /** A relation's tags; null for ways grouped by name. */
  tags: Tags | null;
  ways: number[];
}

export interface Grouping {
  groups: Group[];
  /** For each way, its groups, innermost first. */
  groupsOfWay: Group[][];
  sideStreams: Set<number>;
}

/** Sets of connected ways of one name, carried through nameless stretches. Relations' ways stay out. */
function joinByName({ ids, foldedNames, junctions }: Topology, isFree: (way: number) => boolean): UnionFind {
  const sets = new UnionFind(ids.length);
  const setNames = [...foldedNames];
  const join = (first: number, second: number): void => {
    const name = setNames[sets.find(first)] || setNames[sets.find(second)];
    sets.join(first, second);
    setNames[sets.find(first)] = name;
  };
  for (const touches of junctions) {
    const named = touches.filter(({ way }) => isFree(way) && foldedNames[way]);
    for (const { way } of named)
      join(way, named.find((other) => foldedNames[other.way] === foldedNames[way])?.way ?? way);
  }
  // Only a plain end-to-end meeting says that a nameless way is the same water.
  for (const touches of junctions) {
    if (touches.length !== 2 || touches.some(({ way, at }) => at === 'inner' || !isFree(way))) continue;
    const [first, second] = touches.map(({ way }) => setNames[sets.find(way)]);
    if (!first || !second || first === second) join(touches[0].way, touches[1].way);
  }
  return sets;
}

/** A river is a waterway relation, or else connected ways of one name. */
export function groupWays(topology: Topology, relations: Iterable<RawRelation>): Grouping {
  const { ids, foldedNames, junctions } = topology;
  const grouping: Grouping = { groups: [], groupsOfWay: ids.map(() => []), sideStreams: new Set() };
  const { groups, groupsOfWay, sideStreams } = grouping;
  const add = (group: Group, way: number): void => {
    if (groupsOfWay[way].includes(group)) return;
    if (group.ways.push(way) === 1) groups.push(group);
    groupsOfWay[way].push(group);
  };

  for (const { id, tags, members } of relations) {
    const group: Group = { id: `r${id}`, tags, ways: [] };
    for (const { wayId, role } of members) {
      const way = firstAtLeast(ids, wayId);
      if (ids[way] !== wayId) continue;
      if (role === 'side_stream' && groupsOfWay[way].length === 0) sideStreams.add(way);
      add(group, way);
    }
  }

  const isFree = (way: number): boolean => groupsOfWay[way].length === 0;
  const sets = joinByName(topology, isFree);
  const groupOfSet = new Map<number, Group>();
  // Ways that a relation forgot, but that touch it and bear its name, are part of it.
  for (const touches of junctions) {
    for (const { way } of touches.filter((touch) => isFree(touch.way) && foldedNames[touch.way])) {
      const owner = touches
        .flatMap((touch) => groupsOfWay[touch.way])
        .find(({ tags }) => foldName(tags?.name ?? '') === foldedNames[way]);
      if (owner) groupOfSet.set(sets.find(way), owner);
    }
  }
  ids.forEach((id, way) => {
    if (!isFree(way)) return;
    const group = groupOfSet.get(sets.find(way)) ?? { id: `w${id}`, tags: null, ways: [] };
    groupOfSet.set(sets.find(way), group);
    add(group, way);
  });
  return grouping;
}
