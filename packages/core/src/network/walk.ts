import { haversineM } from '../geo/point';
import { changesDirection, walkLengthM } from './leg';
import type { Network, Spot, Walk } from './network';
import type { WalkRule } from './walkCosts';

/** A walk that keeps to one flow direction wins when it is at most this much longer. */
export const ONE_DIRECTION_SLACK = 1.02;
const DETOUR_MIN_M = 20_000;
const DETOUR_MIN_RATIO = 10;

function oneDirectionWalk(
  network: Network,
  from: Spot,
  to: Spot,
  rule: WalkRule,
  limit: number,
): Walk | null {
  const down = network.cheapestWalk(from, to, { ...rule, only: 'downstream' }, limit);
  return network.cheapestWalk(from, to, { ...rule, only: 'upstream' }, down?.cost ?? limit) ?? down;
}

function bestWalk(network: Network, from: Spot, to: Spot, rule: WalkRule): Walk | null {
  const walk = network.cheapestWalk(from, to, rule);
  if (!walk || !changesDirection(walk.legs)) return walk;
  const limit = walk.cost + walkLengthM(walk.legs) * (ONE_DIRECTION_SLACK - 1);
  return oneDirectionWalk(network, from, to, rule, limit) ?? walk;
}

/** The river that both spots are on, where their innermost river is the same. */
export function sharedRiverId(from: Pick<Spot, 'way'>, to: Pick<Spot, 'way'>): string | null {
  return from.way.riverIds[0] === to.way.riverIds[0] ? from.way.riverIds[0] : null;
}

/** The walk that stays on the spots' own river, if they share one and it joins them. */
export function walkOnRiver(network: Network, from: Spot, to: Spot): Walk | null {
  const riverId = sharedRiverId(from, to);
  return riverId === null ? null : bestWalk(network, from, to, { riverId });
}

/** The walk over any waters, however long a detour it makes. */
export function anyWalk(network: Network, from: Spot, to: Spot): Walk | null {
  return walkOnRiver(network, from, to) ?? bestWalk(network, from, to, {});
}

/** The walk between two spots. Null, on a network that holds all it could use, means different rivers. */
export function findWalk(network: Network, from: Spot, to: Spot): Walk | null {
  const walk = anyWalk(network, from, to);
  if (!walk || sharedRiverId(from, to) !== null) return walk;
  const longestM = Math.max(DETOUR_MIN_M, DETOUR_MIN_RATIO * haversineM(from.point, to.point));
  const isDetour = walkLengthM(walk.legs) > longestM && changesDirection(walk.legs);
  return isDetour ? oneDirectionWalk(network, from, to, {}, walk.cost * DETOUR_MIN_RATIO) : walk;
}
