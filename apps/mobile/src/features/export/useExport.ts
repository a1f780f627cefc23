import { type Track, toGpx, toKml } from '@river-length/core';
import { useState } from 'react';
import type { OutgoingFile } from '../../platform/files.types';
import { printPdf } from '../../platform/print';
import type { PngCaptureProps } from '../../platform/print.types';
import { shareFile } from '../../platform/share';
import { drawImage, drawPages } from './drawing/pages';
import type { Report } from './drawing/report';
import { type ExportFormat, exportFile } from './exportFiles';

const IMAGE_PIXELS_PER_POINT = 3;

export interface Exportable {
  name: string;
  track(): Track;
  report(): Promise<Report>;
}

export interface Exporting {
  /** The format that is being made. */
  busy: ExportFormat | null;
  failed: boolean;
  /** While set, the screen must show a `PngCapture` with these. */
  capture: PngCaptureProps | null;
  start(format: ExportFormat, maxPoints?: number): Promise<void>;
}

export function useExport(subject: Exportable, onShared: () => void): Exporting {
  const [busy, setBusy] = useState<ExportFormat | null>(null);
  const [failed, setFailed] = useState(false);
  const [capture, setCapture] = useState<PngCaptureProps | null>(null);

  async function make(format: ExportFormat, maxPoints?: number): Promise<OutgoingFile['content']> {
    if (format === 'gpx') return toGpx(subject.track(), { maxPoints });
    if (format === 'kml') return toKml(subject.track());
    const report = await subject.report();
    if (format === 'pdf') return printPdf({ ...report, pages: drawPages(report) });
    return new Promise((onCapture, onError) => {
      setCapture({ picture: drawImage(report), pixelsPerPoint: IMAGE_PIXELS_PER_POINT, onCapture, onError });
    });
  }

  async function start(format: ExportFormat, maxPoints?: number): Promise<void> {
    if (busy) return;
    setBusy(format);
    setFailed(false);
    try {
      // Lets the busy sign show before a long line takes the thread.
      await new Promise((resolve) => setTimeout(resolve));
      await shareFile(exportFile(subject.name, format, await make(format, maxPoints)));
      onShared();
    } catch {
      setFailed(true);
    } finally {
      setBusy(null);
      setCapture(null);
    }
  }

  return { busy, failed, capture, start };
}
