import { spanIndex, spanShare } from '@river-length/core';
import { landmarkSigns } from './mapPanel';
import type { Report } from './report';
import { type Block, type Frame, INK, type Spot, element, pathData, rule, stroke, text } from './svg';

const PLOT_HEIGHT = 64;
const LABEL_WIDTH = 44;
/** Keeps flat rivers flat. */
const MIN_RANGE_M = 20;
const SMALL = { size: 8.5, colour: INK.secondary };

/** Elevation by distance from A; nothing when no part of it is known. */
export function profilePanel(report: Report, { x, y, width }: Omit<Frame, 'height'>): Block {
  const { profile, lengthM } = report;
  if (profile.length === 0) return { svg: '', height: 0 };
  const valuesM = profile.flatMap((run) => run.values);
  const lowM = valuesM.reduce((low, value) => Math.min(low, value));
  const highM = valuesM.reduce((high, value) => Math.max(high, value), lowM + MIN_RANGE_M);
  const plot = { x: x + LABEL_WIDTH, y: y + 8, width: width - LABEL_WIDTH };
  const floor = plot.y + PLOT_HEIGHT;
  const spot = (distanceM: number, elevationM: number): Spot => ({
    x: plot.x + (distanceM / lengthM) * plot.width,
    y: floor - 6 - ((elevationM - lowM) / (highM - lowM)) * (PLOT_HEIGHT - 6),
  });
  const levels = [lowM, highM].map((levelM) => {
    const level = spot(0, levelM).y;
    return (
      rule(plot.x, level, plot.width) +
      text(report.heightText(levelM), { x: plot.x - 5, y: level + 3 }, { ...SMALL, anchor: 'end' })
    );
  });
  const runs = profile.map(({ distancesM, values }) => {
    const spots = distancesM.map((distanceM, index) => spot(distanceM, values[index]));
    const line = pathData(spots);
    const area = `${line}V${floor}H${spots[0].x.toFixed(2)}z`;
    return element('path', { d: area, fill: INK.waterFill }) + stroke(line, INK.water, 1.5);
  });
  const marks = report.marks.flatMap(({ distanceM, hazard }) => {
    const run = profile.find(
      ({ distancesM }) => distancesM[0] <= distanceM && distanceM <= distancesM[distancesM.length - 1],
    );
    if (!run || !hazard) return [];
    const index = spanIndex(run.distancesM, distanceM);
    const riseM = (run.values[index + 1] - run.values[index]) * spanShare(run.distancesM, index, distanceM);
    return { spot: spot(distanceM, run.values[index] + riseM), hazard };
  });
  const labels = [
    text('A', { x: plot.x, y: floor + 11 }, { ...SMALL, bold: true }),
    text(
      report.distanceText(lengthM / 2),
      { x: plot.x + plot.width / 2, y: floor + 11 },
      { ...SMALL, anchor: 'middle' },
    ),
    text('B', { x: plot.x + plot.width, y: floor + 11 }, { ...SMALL, bold: true, anchor: 'end' }),
  ];
  return { svg: [...levels, ...runs, landmarkSigns(marks), ...labels].join(''), height: PLOT_HEIGHT + 28 };
}
