import type { OutgoingFile } from './files.types';

/** A whole SVG document, with its size in points. */
export interface Picture {
  svg: string;
  width: number;
  height: number;
}

export interface PagedDocument {
  title: string;
  language: string;
  /** One or more, all of one size. */
  pages: Picture[];
}

export type PrintPdf = (document: PagedDocument) => Promise<OutgoingFile['content']>;

export interface PngCaptureProps {
  picture: Picture;
  pixelsPerPoint: number;
  onCapture(content: OutgoingFile['content']): void;
  onError(error: unknown): void;
}
