import { useEffect } from 'react';
import type { PngCaptureProps } from './print.types';
import { canvasBytes, drawOnCanvas } from './printCanvas';

export function PngCapture({ picture, pixelsPerPoint, onCapture, onError }: PngCaptureProps): null {
  useEffect(() => {
    let wanted = true;
    drawOnCanvas(picture, pixelsPerPoint)
      .then((canvas) => canvasBytes(canvas, 'image/png'))
      .then((bytes) => wanted && onCapture(bytes), onError);
    return () => {
      wanted = false;
    };
  }, [picture, pixelsPerPoint, onCapture, onError]);
  return null;
}
