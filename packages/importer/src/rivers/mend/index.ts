import type { StageContext } from '../../stage';
import { type Grouping, groupWays } from '../grouping';
import { type Topology, findTopology } from '../topology';
import { turnBackwardWays } from './backward';
import { joinPieces, tieLooseEnds } from './gaps';
import { crossLakes } from './lakes';
import { Workshop } from './workshop';

/** Repairs the staged ways, and gives the network that results. */
export function mend(context: StageContext): { topology: Topology; grouping: Grouping } {
  const continues = new Map<number, number>();
  const survey = (): { topology: Topology; grouping: Grouping } => {
    const topology = findTopology(context);
    return { topology, grouping: groupWays(topology, context.staging.relations(), continues) };
  };
  // Turning comes first, since a backward way makes false loose ends.
  for (const repairs of [[turnBackwardWays], [crossLakes, tieLooseEnds], [joinPieces]]) {
    const { topology, grouping } = survey();
    const shop = new Workshop(context, topology, grouping);
    for (const repair of repairs) repair(shop);
    shop.continues.forEach((continued, id) => continues.set(id, continued));
  }
  return survey();
}
