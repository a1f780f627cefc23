import { type Named, type Way, WayFlag, isFlowing, mainStem, stemPath, wayLengthM } from '@river-length/core';
import { firstBy, omit, sumBy } from 'remeda';
import type { RawWay, StageContext, Tags } from '../stage';
import { type Group, groupWays } from './grouping';
import { findTopology } from './topology';
import { UnionFind } from './unionFind';
import { placeWaters } from './waters';

function namesOf(tags: Tags): Named {
  const translated = Object.entries(tags).filter(
    ([key, value]) => key.startsWith('name:') && value !== tags.name,
  );
  return {
    name: tags.name ?? null,
    names: Object.fromEntries(translated.map(([key, value]) => [key.slice('name:'.length), value])),
  };
}

/** Groups the staged ways into rivers and writes them, one river in memory at a time. */
export function buildRivers(context: StageContext): void {
  const { staging, store, report, overview } = context;
  const topology = findTopology(context);
  const { ids } = topology;
  const { groups, groupsOfWay, sideStreams } = groupWays(topology, staging.relations());
  const networks = new UnionFind(ids.length);
  for (const touches of topology.junctions) for (const { way } of touches) networks.join(touches[0].way, way);

  const load = (index: number): Way & { tags: Tags } => {
    const { id, kind, flags, tags, line } = staging.way(ids[index]) as RawWay;
    const more = (sideStreams.has(index) ? WayFlag.sideStream : 0) | (overview ? WayFlag.overview : 0);
    const riverIds = groupsOfWay[index].map((group) => group.id);
    return {
      id,
      kind,
      flags: flags | more,
      name: tags.name ?? null,
      riverIds,
      line,
      joints: topology.joints[index],
      tags,
    };
  };

  const lengthsM = new Map<Group, number>();
  const advanceRivers = report.step('rivers', groups.length);
  for (const group of groups) {
    const ways = group.ways.map(load);
    const { stem, lengthM } = mainStem(ways);
    const path = stemPath(stem, ways);
    const longest = firstBy(ways, [wayLengthM, 'desc']) ?? ways[0];
    const tags = {
      ...(longest.name ? longest : (ways.find((way) => way.name) ?? longest)).tags,
      ...group.tags,
    };
    store.addRiver({
      river: {
        id: group.id,
        ...namesOf(tags),
        kind: longest.kind,
        lengthM,
        allChannelsM: sumBy(ways, wayLengthM),
        source: path[0],
        mouth: path[path.length - 1],
        overview,
        directed: ways.some(isFlowing),
        // Completeness needs evidence, and none is gathered.
        complete: false,
        flowsInto: null,
        dropM: null,
        elevationSource: null,
        discharge: null,
        basin: null,
      },
      stem,
      ways,
      tags,
    });
    advanceRivers(lengthsM.set(group, lengthM).size);
  }

  const advanceWays = report.step('lines', ids.length);
  ids.forEach((_, index) => {
    const riverLengthM = Math.max(...groupsOfWay[index].map((group) => lengthsM.get(group) ?? 0));
    store.addWay(omit(load(index), ['tags']), { network: ids[networks.find(index)], riverLengthM });
    advanceWays(index + 1);
  });
  report.count('ways', ids.length);
  report.count('rivers', groups.length);
  placeWaters(context);
}
