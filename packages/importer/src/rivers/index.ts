import { WayFlag } from '@river-length/core';
import { omit } from 'remeda';
import type { RawWay, StageContext } from '../stage';
import { type TaggedWay, describeRiver } from './describe';
import type { Group } from './grouping';
import { mend } from './mend';
import { relateRivers } from './relate';
import { connectedSets } from './topology';
import { placeWaters } from './waters';

/** Mends the staged ways, groups them into rivers and writes them, one river in memory at a time. */
export function buildRivers(context: StageContext): void {
  const { staging, store, report, overview } = context;
  const { topology, grouping } = mend(context);
  const { ids } = topology;
  const { groups, groupsOfWay, sideStreams } = grouping;

  const load = (index: number): TaggedWay => {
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
    const draft = describeRiver(group, group.ways.map(load), overview);
    store.addRiver(draft);
    advanceRivers(lengthsM.set(group, draft.river.lengthM).size);
  }

  const networks = connectedSets(topology);
  const advanceWays = report.step('lines', ids.length);
  ids.forEach((_, index) => {
    const riverLengthM = Math.max(...groupsOfWay[index].map((group) => lengthsM.get(group) ?? 0));
    store.addWay(omit(load(index), ['tags']), { network: ids[networks.find(index)], riverLengthM });
    advanceWays(index + 1);
  });
  report.count('ways', ids.length);
  report.count('rivers', groups.length);
  placeWaters(context);
  relateRivers(context);
}
