import {
  type LatLon,
  type Pin,
  Refusal,
  SNAP_LIMIT_M,
  type Section,
  TYPED_FINGER_M,
  type Walk,
  boxAround,
  changesDirection,
  describeSection,
  findWalk,
  foldName,
  haversineM,
  refuseIfTooClose,
  snap,
  walkOnRiver,
} from '@river-length/core';
import { LIMITS, type Route, type Stop } from '@river-length/protocol';
import { type Piece, RiverCache } from './cache';
import { withHeights } from './heights';
import { Loader } from './loader';
import type { Backend, CacheStorage, MeasureOptions, RiverClient, SnapOptions } from './types';
import { type Waters, rememberWaters } from './waters';
import { wholeRivers } from './wholeRivers';

export interface ClientOptions {
  backend: Backend;
  storage?: CacheStorage;
  now?: () => number;
  /** Off for a program that measures once. */
  loadsWholeRivers?: boolean;
}

type Found = { waters: Waters; walk: Walk | null | undefined };

/** A river this many fingers long is the main one in sight, away from its mouth. */
const PROMINENT_FINGERS = 20;
const REMEMBERED_ROUTES = 16;

function stopOf({ point, wayId }: Pin): Stop {
  return { ...point, wayId };
}

/** For a network failure alone: what the cache can offer, else the failure itself. */
function orFromCache<Value>(error: unknown, fallback: () => Value | null): Value {
  const value = error instanceof Refusal && error.code === 'network' ? fallback() : null;
  if (value === null) throw error;
  return value;
}

export function createRiverClient({
  backend,
  storage,
  now = Date.now,
  loadsWholeRivers = true,
}: ClientOptions): RiverClient {
  const cache = new RiverCache(storage, now);
  const loader = new Loader(backend, cache);
  const watersOf = rememberWaters();
  /** What the server said of recent pairs of pins. */
  let routes: { ends: string; wayIds: Route['wayIds']; pieces: Piece[] }[] = [];

  const freshPieces = (): Piece[] => cache.pieces().filter((piece) => cache.isFresh(piece));
  const endsOf = (from: Pin, to: Pin): string =>
    [from, to]
      .map((pin) => JSON.stringify(stopOf(pin)))
      .sort()
      .join();
  const remember = (from: Pin, to: Pin, route: Route | undefined, pieces: Piece[]): void => {
    if (route)
      routes = [{ ends: endsOf(from, to), wayIds: route.wayIds, pieces }, ...routes].slice(
        0,
        REMEMBERED_ROUTES,
      );
  };

  /** A cached river nearby must not win over an uncached one under the finger. */
  function isCertain(pin: Pin, fingerM: number, neighbour: Pin | null | undefined): boolean {
    const covers = ({ around }: Piece): boolean =>
      !!around && haversineM(around, pin.tap) + pin.jumpM + fingerM <= SNAP_LIMIT_M;
    if (freshPieces().some(covers)) return true;
    if (pin.jumpM > fingerM) return false;
    const river = cache.tilesOf(pin.river.id)[0]?.tile?.river;
    if (!river || pin.river.id === neighbour?.river.id) return true;
    return river.lengthM >= PROMINENT_FINGERS * fingerM && haversineM(river.mouth, pin.tap) > 2 * fingerM;
  }

  async function snapTap(
    tap: LatLon,
    { fingerM: wantedM = TYPED_FINGER_M, neighbour, signal }: SnapOptions = {},
  ): Promise<Pin> {
    const fingerM = Math.min(LIMITS.fingerM, Math.max(TYPED_FINGER_M, wantedM));
    const snapTo = (pieces: Piece[]): Pin | null =>
      snap(watersOf(pieces), tap, { fingerM, preferredRiverIds: neighbour ? [neighbour.river.id] : [] });
    await cache.open(boxAround(tap, Math.max(SNAP_LIMIT_M, fingerM)));
    const cached = snapTo(freshPieces());
    if (cached && isCertain(cached, fingerM, neighbour)) return cached;
    try {
      // One request covers the widest radius; the doubling is done on its reply.
      const neighbours = neighbour ? [stopOf(neighbour)] : [];
      const { pack, pieces } = await loader.query(
        { kind: 'around', ...tap, radiusM: SNAP_LIMIT_M, fingerM, neighbours },
        signal,
      );
      const pin = pack ? pack.snap?.pin : snapTo(pieces);
      if (!pin) throw new Refusal('no-river', { outsideData: pack?.snap?.outsideData });
      if (neighbour) remember(neighbour, pin, pack?.routes?.[0], pieces);
      return pin;
    } catch (error) {
      return orFromCache(error, () => snapTo(cache.pieces()));
    }
  }

  function walkOn(pieces: readonly Piece[], from: Pin, to: Pin, find: typeof findWalk = findWalk): Found {
    const waters = watersOf(pieces);
    return { waters, walk: waters.walk(from, to, find) };
  }

  /** The walk, where what is loaded proves that no better one exists. */
  function provenWalk(from: Pin, to: Pin): Found | null {
    const tiles = cache.tilesOf(from.river.id);
    const river = tiles[0]?.tile?.river;
    const onRiver =
      river &&
      river.id === to.river.id &&
      loader.missingTiles(river).length === 0 &&
      walkOn(tiles, from, to, walkOnRiver);
    if (onRiver && onRiver.walk) return onRiver;
    const route = routes.find(
      ({ ends, pieces }) => ends === endsOf(from, to) && pieces.every((piece) => cache.isFresh(piece)),
    );
    if (route?.wayIds === null) throw new Refusal('different-rivers');
    return route ? walkOn(route.pieces, from, to) : null;
  }

  /** A bare server cannot route: both rivers are loaded whole, by name. */
  async function bareWalk(from: Pin, to: Pin, signal?: AbortSignal): Promise<Found> {
    const known = new Set(freshPieces().map(({ named }) => named));
    const names = new Set(
      [from, to].flatMap(({ river: { name } }) => (name && !known.has(foldName(name)) ? [name] : [])),
    );
    await Promise.all([...names].map((name) => loader.query({ kind: 'name', name }, signal)));
    const found = walkOn(
      freshPieces().filter(({ tile }) => !tile),
      from,
      to,
    );
    const canProve = from.river.name !== null && to.river.name !== null;
    if (found.walk === null && canProve) throw new Refusal('different-rivers');
    return found;
  }

  async function askForWalk(from: Pin, to: Pin, signal?: AbortSignal): Promise<Found | null> {
    if ([from, to].some(({ river }) => cache.tilesOf(river.id).length === 0))
      return bareWalk(from, to, signal);
    const { pack, pieces } = await loader.query(
      { kind: 'route', from: stopOf(from), to: stopOf(to) },
      signal,
    );
    remember(from, to, pack?.routes?.[0], pieces);
    return provenWalk(from, to);
  }

  /** With no network: a walk on one version of the data. One that goes down and up may have missed a short cut. */
  function cachedWalk(from: Pin, to: Pin): Found | null {
    const dataVersion = cache.tilesOf(from.river.id)[0]?.tile?.dataVersion;
    const found = walkOn(
      cache.pieces().filter(({ tile }) => tile?.dataVersion === dataVersion),
      from,
      to,
    );
    return found.walk && !changesDirection(found.walk.legs) ? found : null;
  }

  async function measure(from: Pin, to: Pin, { speeds, signal }: MeasureOptions = {}): Promise<Section> {
    refuseIfTooClose([from, to]);
    const found =
      provenWalk(from, to) ??
      (await askForWalk(from, to, signal).catch((error) => orFromCache(error, () => cachedWalk(from, to))));
    if (!found?.walk)
      throw new Refusal('network', { detail: 'the waters between the pins could not be loaded' });
    if (loadsWholeRivers) for (const { river } of [from, to]) loader.completeLater(river.id);
    const section = describeSection({
      stops: [from, to],
      walks: [found.walk.legs],
      river: (id) => found.waters.river(id),
      speeds,
    });
    // Our own servers' rivers carry every height that the terrain can support.
    const isBare = found.waters.pieces.every(({ tile }) => !tile);
    return isBare && backend.elevation ? withHeights(section, backend.elevation) : section;
  }

  return { snap: snapTap, measure, ...wholeRivers(backend, cache, loader), settled: () => loader.settled() };
}
