import {
  type Box,
  type LatLon,
  boxAround,
  boxOfLine,
  boxOfPath,
  boxesOverlap,
  joinBoxes,
  pathFromLine,
  searchBoxes,
} from '@river-length/core';
import { decodeLine } from '@river-length/protocol';
import { firstBy } from 'remeda';
import { type Projection, fitBox } from './projection';
import type { Report } from './report';
import {
  type Frame,
  INK,
  type Spot,
  badge,
  clipped,
  element,
  landmarkSign,
  pathData,
  stroke,
  text,
} from './svg';
import world from './world.json';

const PADDING = 40;
const INSET = 8;
const LOCATOR = { width: 92, height: 70, radiusM: 800_000 };
/** The outline is off by kilometres: closer in, it would put rivers in the sea. */
const BACKDROP_FROM_METRES_PER_POINT = 350;

function shows(view: Projection, box: Box): boolean {
  return searchBoxes(view.box).some((part) => boxesOverlap(part, box));
}

function outline(view: Projection, frame: Frame): string {
  const shapes = world.map(decodeLine).flatMap((ring) => {
    const box = boxOfLine(ring);
    const d = shows(view, box) && pathData(view.spots(pathFromLine(ring), box), 0.8);
    return d
      ? element('path', {
          d,
          fill: INK.land,
          stroke: INK.border,
          'stroke-width': 0.5,
          'stroke-linejoin': 'round',
        })
      : [];
  });
  return element('rect', { ...frame, fill: INK.waterFill }) + shapes.join('');
}

function nearbyWater({ water }: Report, view: Projection): string {
  const data = (paths: LatLon[][]): string =>
    paths
      .map((path) => {
        const box = boxOfPath(path);
        return shows(view, box) ? pathData(view.spots(path, box), 0.8) : '';
      })
      .join('');
  const shores = water.shores
    .map(data)
    .map((d) => d && element('path', { d, fill: INK.waterFill, 'fill-rule': 'evenodd' }));
  return shores.join('') + stroke(data(water.lines), INK.waterLine, 1);
}

/** In the corner that hides the least of the route; the bottom left holds the scale. */
function locator(route: Spot[], routeBox: Box, map: Frame): string {
  const { width, height, radiusM } = LOCATOR;
  const [left, right] = [map.x + INSET, map.x + map.width - INSET - width];
  const [top, bottom] = [map.y + INSET, map.y + map.height - INSET - height];
  const hidden = (corner: Spot): number =>
    route.filter(
      ({ x, y }) =>
        Math.abs(x - corner.x - width / 2) < width / 2 + 12 &&
        Math.abs(y - corner.y - height / 2) < height / 2 + 12,
    ).length;
  const corners = [
    { x: right, y: top },
    { x: left, y: top },
    { x: right, y: bottom },
  ] as const;
  const frame = { ...firstBy(corners, hidden), width, height };
  const centre = { lat: (routeBox.south + routeBox.north) / 2, lon: (routeBox.west + routeBox.east) / 2 };
  const view = fitBox(joinBoxes(routeBox, boxAround(centre, radiusM)), frame, 0);
  const { x, y } = view.spot(centre);
  return (
    clipped('locator', frame, outline(view, frame)) +
    element('circle', { cx: x, cy: y, r: 3.2, fill: INK.route, stroke: INK.paper }) +
    element('rect', { ...frame, fill: 'none', stroke: INK.secondary, 'stroke-width': 0.6 })
  );
}

function scaleBar(report: Report, view: Projection, map: Frame): string {
  const { lengthM, label } = report.scaleBar(110 * view.metresPerPoint);
  const [x, y] = [map.x + 14, map.y + map.height - 11];
  const width = lengthM / view.metresPerPoint;
  return (
    stroke(`M${x} ${y}v-13m-3 4l3 -4l3 4`, INK.text, 1) +
    text(report.north, { x, y: y - 16 }, { size: 8, bold: true, anchor: 'middle' }) +
    stroke(`M${x + 14} ${y - 4}v4h${width.toFixed(2)}v-4`, INK.text, 1) +
    text(label, { x: x + 14 + width / 2, y: y - 4 }, { size: 9, anchor: 'middle' })
  );
}

/** Hazards first, and none on top of another. */
export function landmarkSigns(marks: { spot: Spot; hazard: boolean }[]): string {
  const drawn: typeof marks = [];
  for (const mark of [...marks].sort((first, second) => Number(second.hazard) - Number(first.hazard))) {
    const gap = mark.hazard ? 8 : 14;
    if (drawn.every(({ spot }) => Math.hypot(spot.x - mark.spot.x, spot.y - mark.spot.y) > gap))
      drawn.push(mark);
  }
  return drawn.map(({ spot, hazard }) => landmarkSign(spot, hazard)).join('');
}

export function mapPanel(report: Report, frame: Frame): string {
  const box = boxOfPath(report.path);
  const view = fitBox(box, frame, PADDING);
  const route = view.spots(report.path, box);
  const d = pathData(route);
  const layers = [
    view.metresPerPoint >= BACKDROP_FROM_METRES_PER_POINT
      ? outline(view, frame)
      : element('rect', { ...frame, fill: INK.land }),
    nearbyWater(report, view),
    locator(route, box, frame),
    stroke(d, INK.paper, 5.5),
    stroke(d, INK.route, 2.8),
    landmarkSigns(report.marks.map(({ point, hazard }) => ({ spot: view.spot(point), hazard }))),
    ...report.stageEnds.map((point, index) => badge(String(index + 1), view.spot(point), 7, INK.text)),
    badge('A', route[0], 10, INK.route),
    badge('B', route[route.length - 1], 10, INK.route),
    scaleBar(report, view, frame),
  ];
  return (
    clipped('map', frame, layers.join('')) +
    element('rect', { ...frame, fill: 'none', stroke: INK.rule, 'stroke-width': 0.6 })
  );
}
