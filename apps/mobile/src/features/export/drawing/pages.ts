import { escapeMarkup } from '@river-length/core';
import { chunk } from 'remeda';
import type { Picture } from '../../../platform/print.types';
import { mapPanel } from './mapPanel';
import { profilePanel } from './profilePanel';
import type { Listing, Report } from './report';
import { type Block, INK, element, landmarkSign, paragraph, rule, text } from './svg';

/** A4, in points. */
const PAGE = { width: 595, height: 842 };
const MARGIN = 36;
const COLUMN = { x: MARGIN, width: PAGE.width - 2 * MARGIN };
const RIGHT = PAGE.width - MARGIN;
const FOOTER_HEIGHT = 52;
const MIN_MAP_HEIGHT = 200;
const IMAGE_MAP_HEIGHT = 360;
const FIGURES_PER_ROW = 3;
const FONTS = 'Helvetica Neue, Roboto, Arial, sans-serif';

type Drawer = (y: number) => Block;

function stack(drawers: Drawer[], top: number): Block {
  const whole = { svg: '', height: 0 };
  for (const draw of drawers) {
    const { svg, height } = draw(top + whole.height);
    whole.svg += svg;
    whole.height += height;
  }
  return whole;
}

const gap =
  (height: number): Drawer =>
  () => ({ svg: '', height });

function heading(report: Report): Drawer[] {
  return [
    (y) => paragraph(report.title, { ...COLUMN, y }, { size: 20, bold: true }),
    (y) => paragraph(report.subtitle, { ...COLUMN, y }, { size: 11, colour: INK.secondary }),
    gap(10),
  ];
}

function figureRow(figures: Report['figures']): Drawer {
  const width = COLUMN.width / FIGURES_PER_ROW;
  return (y) => {
    const cells = figures.map(({ label, value }, index) => {
      const [x, maxWidth] = [MARGIN + index * width, width - 10];
      return (
        text(label, { x, y: y + 13 }, { size: 9, colour: INK.secondary, maxWidth }) +
        text(value, { x, y: y + 28 }, { size: 13, bold: true, maxWidth })
      );
    });
    return { svg: rule(MARGIN, y, COLUMN.width) + cells.join(''), height: 35 };
  };
}

/** The first page. With no `height`, it is as tall as it needs to be. */
function summary(report: Report, height?: number): Block {
  const above = heading(report);
  const below: Drawer[] = [
    (y) => ({
      svg: text(report.headline, { x: MARGIN, y: y + 38 }, { size: 32, bold: true, maxWidth: COLUMN.width }),
      height: 48,
    }),
    (y) => profilePanel(report, { ...COLUMN, y }),
    ...chunk(report.figures, FIGURES_PER_ROW).map(figureRow),
    gap(4),
    ...report.notes.map(
      (note): Drawer =>
        (y) =>
          paragraph(note, { ...COLUMN, y }, { size: 8.5, colour: INK.secondary }),
    ),
  ];
  const mapHeight = height
    ? Math.max(MIN_MAP_HEIGHT, height - stack([...above, ...below], 0).height)
    : IMAGE_MAP_HEIGHT;
  const map: Drawer = (y) => ({
    svg: mapPanel(report, { ...COLUMN, y, height: mapHeight }),
    height: mapHeight,
  });
  return stack([...above, map, ...below], MARGIN);
}

function listingRow({ lead, text: words, trail, hazard }: Listing['rows'][number]): Drawer {
  return (y) => {
    const body = paragraph(
      words,
      { x: MARGIN + 92, y: y + 4, width: COLUMN.width - (trail ? 270 : 92) },
      { size: 10, bold: hazard },
    );
    const parts = [
      text(
        lead,
        { x: MARGIN + 66, y: y + 14 },
        { size: 10, anchor: 'end', colour: INK.secondary, maxWidth: 66 },
      ),
      hazard === undefined ? '' : landmarkSign({ x: MARGIN + 79, y: y + 11 }, hazard),
      body.svg,
      trail ? text(trail, { x: RIGHT, y: y + 14 }, { size: 10, anchor: 'end', maxWidth: 170 }) : '',
      rule(MARGIN, y + body.height + 7, COLUMN.width),
    ];
    return { svg: parts.join(''), height: body.height + 7 };
  };
}

/** A listing that runs on to another page has its title there again. */
function listingPages(report: Report): string[] {
  const pages: string[] = [];
  let y = Infinity;
  const add = ({ svg, height }: Block): void => {
    pages[pages.length - 1] += svg;
    y += height;
  };
  for (const { title, rows } of report.listings) {
    const titled: Drawer = (top) => ({
      svg:
        text(title, { x: MARGIN, y: top + 26 }, { size: 13, bold: true }) +
        rule(MARGIN, top + 34, COLUMN.width, INK.text),
      height: 35,
    });
    rows.map(listingRow).forEach((row, index) => {
      const isFull = y + row(0).height + (index === 0 ? titled(0).height : 0) > PAGE.height - FOOTER_HEIGHT;
      if (isFull) {
        pages.push('');
        y = MARGIN;
        add(stack(heading(report), y));
      }
      if (isFull || index === 0) add(titled(y));
      add(row(y));
    });
  }
  return pages;
}

function picture(report: Report, content: string, height: number, pageLabel: string): Picture {
  const { width } = PAGE;
  const small = { size: 8.5, colour: INK.secondary };
  const parts = [
    element('rect', { width, height, fill: INK.paper }),
    content,
    rule(MARGIN, height - 42, COLUMN.width),
    text(report.credit, { x: MARGIN, y: height - 28 }, { ...small, maxWidth: COLUMN.width - 70 }),
    text(pageLabel, { x: RIGHT, y: height - 28 }, { ...small, anchor: 'end' }),
  ];
  const root = {
    xmlns: 'http://www.w3.org/2000/svg',
    viewBox: `0 0 ${width} ${height}`,
    lang: escapeMarkup(report.language),
  };
  const svg = element(
    'svg',
    { ...root, width, height },
    element('g', { 'font-family': FONTS }, parts.join('')),
  );
  return { svg, width, height };
}

export function drawPages(report: Report): Picture[] {
  const pages = [summary(report, PAGE.height - MARGIN - FOOTER_HEIGHT).svg, ...listingPages(report)];
  return pages.map((page, index) =>
    picture(report, page, PAGE.height, report.pageText(index + 1, pages.length)),
  );
}

export function drawImage(report: Report): Picture {
  const { svg, height } = summary(report);
  return picture(report, svg, Math.ceil(MARGIN + height + FOOTER_HEIGHT), '');
}
