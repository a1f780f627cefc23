import { GPX_MEDIA_TYPE, KML_MEDIA_TYPE, safeFileName } from '@river-length/core';
import type { FileType, OutgoingFile } from '../../platform/files.types';

export const EXPORT_FORMATS = ['gpx', 'kml', 'pdf', 'png'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** What older GPS units hold in one track. */
export const TRACK_LIMITS = [10_000, 500];

const FILE_TYPES: Record<ExportFormat, FileType> = {
  gpx: { mimeType: GPX_MEDIA_TYPE, uti: 'com.topografix.gpx' },
  kml: { mimeType: KML_MEDIA_TYPE, uti: 'com.google.earth.kml' },
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', uti: 'public.png' },
};

export function exportFile(
  name: string,
  format: ExportFormat,
  content: OutgoingFile['content'],
): OutgoingFile {
  return { ...FILE_TYPES[format], name: safeFileName(name, format), content };
}
