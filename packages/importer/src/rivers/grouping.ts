import { foldName } from '@river-length/core';
import { firstAtLeast } from '../sortedSearch';
import type { RawRelation, Tags } from '../stage';
import { type Topology, connectedSets } from './topology';
import type { UnionFind } from './unionFind';

export interface Group {
  id: string;
  /** Null for ways grouped by name. */
  relation: { tags: Tags; lacksMainMembers: boolean } | null;
  ways: number[];
}

export interface Grouping {
  groups: Group[];
  /** For each way, its groups, innermost first. */
  groupsOfWay: Group[][];
  sideStreams: Set<number>;
}

/** How far a river is followed under no name or another one, in search of its own again. */
const CARRY_M = 40_000;
const CARRY_WAYS = 200;

function foldedNamesOf(tags: Tags): string[] {
  return Object.entries(tags).flatMap(([key, value]) =>
    key.includes('name')
      ? value
          .split(/;| \/ | - /)
          .concat(value)
          .map(foldName)
      : [],
  );
}

/** The ways from a named way's end down to where its name begins again, that way last. */
function stretchToSameName({ foldedNames, ends, lengthsM }: Topology, from: number): number[] | null {
  const name = foldedNames[from];
  const bearsName = ({ way }: { way: number }): boolean => foldedNames[way] === name;
  if (ends[from].end.some((touch) => touch.at !== 'end' && bearsName(touch))) return null;
  const seen = new Set([from]);
  const queue = [{ ways: [from], lengthM: 0 }];
  for (const { ways, lengthM } of queue) {
    const touches = ends[ways[ways.length - 1]].end;
    for (const touch of touches.filter(({ way, at }) => at !== 'end' && !seen.has(way))) {
      if (bearsName(touch))
        return touch.at === 'start' && touches.filter(bearsName).every(({ at }) => at === 'start')
          ? [...ways.slice(1), touch.way]
          : null;
      seen.add(touch.way);
      if (lengthM < CARRY_M && seen.size < CARRY_WAYS)
        queue.push({ ways: [...ways, touch.way], lengthM: lengthM + lengthsM[touch.way] });
    }
  }
  return null;
}

/** Joins nameless ways to the way that they plainly continue, end to end. */
function adoptNameless(
  { foldedNames, junctions }: Topology,
  sets: UnionFind,
  isFree: (way: number) => boolean,
): void {
  const setNames = new Map<number, string>();
  foldedNames.forEach((name, way) => name && setNames.set(sets.find(way), name));
  for (const touches of junctions) {
    if (touches.length !== 2 || touches.some(({ way, at }) => at === 'inner' || !isFree(way))) continue;
    const [first, second] = touches.map(({ way }) => setNames.get(sets.find(way)) ?? '');
    if (first && second && first !== second) continue;
    sets.join(touches[0].way, touches[1].way);
    setNames.set(sets.find(touches[0].way), first || second);
  }
}

/** A relation's ways with a name of their own that leave at a fork, or go on from such a branch. */
function branchSets({ foldedNames, ends }: Topology, sets: UnionFind, group: Group): Set<number> {
  const members = new Set(group.ways);
  const ownNames = new Set(['', ...foldedNamesOf(group.relation?.tags ?? {})]);
  const branches = new Set<number>();
  const heads = group.ways
    .filter((way) => !ownNames.has(foldedNames[way]))
    .map((way) => ({
      set: sets.find(way),
      others: ends[way].start.filter((touch) => touch.way !== way && members.has(touch.way)),
    }))
    .filter(({ set, others }) => others.length > 0 && others.every(({ way }) => sets.find(way) !== set));
  for (let size = -1; size !== branches.size;) {
    size = branches.size;
    for (const { set, others } of heads) {
      if (others.some(({ at }) => at !== 'end') || others.every(({ way }) => branches.has(sets.find(way))))
        branches.add(set);
    }
  }
  return branches;
}

/** A river is a waterway relation, or else connected ways of one name. `continues` ties drawn lines to ways. */
export function groupWays(
  topology: Topology,
  relations: Iterable<RawRelation>,
  continues: ReadonlyMap<number, number>,
): Grouping {
  const { ids, foldedNames, junctions } = topology;
  const grouping: Grouping = { groups: [], groupsOfWay: ids.map(() => []), sideStreams: new Set() };
  const { groups, groupsOfWay, sideStreams } = grouping;
  const add = (group: Group, way: number, place: 'push' | 'unshift' = 'push'): void => {
    if (groupsOfWay[way].includes(group)) return;
    if (group.ways.push(way) === 1) groups.push(group);
    groupsOfWay[way][place](group);
  };
  const drawn = [...continues].map((pair) => pair.map((id) => firstAtLeast(ids, id)));

  for (const { id, tags, members } of relations) {
    const relation = { tags, lacksMainMembers: false };
    const group: Group = { id: `r${id}`, relation, ways: [] };
    for (const { wayId, role } of members) {
      const way = firstAtLeast(ids, wayId);
      if (ids[way] !== wayId) {
        relation.lacksMainMembers ||= role !== 'side_stream';
        continue;
      }
      if (role === 'side_stream' && groupsOfWay[way].length === 0) sideStreams.add(way);
      add(group, way);
    }
  }
  for (const [way, continued] of drawn) {
    for (const group of groupsOfWay[continued]) add(group, way);
    if (sideStreams.has(continued)) sideStreams.add(way);
  }

  const inRelation = groupsOfWay.map((own) => own.length > 0);
  const isFree = (way: number): boolean => !inRelation[way];
  const sets = connectedSets(
    topology,
    (first, second) => foldedNames[first] !== '' && foldedNames[first] === foldedNames[second],
  );
  for (const [way, continued] of drawn) sets.join(way, continued);
  const carried = foldedNames.flatMap((name, way) => {
    const stretch = name && isFree(way) && stretchToSameName(topology, way);
    if (stretch) sets.join(way, stretch[stretch.length - 1]);
    return stretch ? [{ way, stretch }] : [];
  });
  adoptNameless(topology, sets, isFree);

  const branches = new Set(groups.flatMap((group) => [...branchSets(topology, sets, group)]));
  const groupOfSet = new Map<number, Group>();
  // Ways that a relation forgot, but that touch it and bear its name, are part of it.
  for (const touches of junctions) {
    for (const { way } of touches.filter(
      (touch) => isFree(touch.way) && !branches.has(sets.find(touch.way)),
    )) {
      const member = touches.find((touch) => !isFree(touch.way) && sets.find(touch.way) === sets.find(way));
      if (member) groupOfSet.set(sets.find(way), groupsOfWay[member.way][0]);
    }
  }
  // Drawn lines have ids below zero; they come last, so that a river's id is that of a mapped way.
  const firstMapped = firstAtLeast(ids, 0);
  ids.forEach((_, position) => {
    const way = (position + firstMapped) % ids.length;
    const set = sets.find(way);
    const hasOwnRelation = groupsOfWay[way].some(
      ({ relation }) => relation && foldedNamesOf(relation.tags).includes(foldedNames[way]),
    );
    if (!isFree(way) && (!branches.has(set) || hasOwnRelation)) return;
    const group = groupOfSet.get(set) ?? { id: `w${ids[way]}`, relation: null, ways: [] };
    groupOfSet.set(set, group);
    add(group, way, 'unshift');
  });
  for (const { way, stretch } of carried) for (const between of stretch) add(groupsOfWay[way][0], between);
  return grouping;
}
