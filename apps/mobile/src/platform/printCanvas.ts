import type { Picture } from './print.types';

/** For the browser alone: the picture's pixels, with its text in the browser's own fonts. */
export async function drawOnCanvas(
  { svg, width, height }: Picture,
  pixelsPerPoint: number,
): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width * pixelsPerPoint);
  canvas.height = Math.round(height * pixelsPerPoint);
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on');
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function canvasBytes(canvas: HTMLCanvasElement, mimeType: string): Promise<Uint8Array> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, mimeType, 0.9));
  if (!blob) throw new Error('The browser could not encode the picture');
  return new Uint8Array(await blob.arrayBuffer());
}
