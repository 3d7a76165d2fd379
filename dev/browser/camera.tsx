import { useEffect, useImperativeHandle } from 'react';
import type { CameraPreviewProps, CameraService } from '../../src/services/camera';
import { pickFiles } from './files';

/** Draws pipework, as the photo that the fake camera sees. */
function drawScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  const shapes = [
    ['#6E7F88', 0, 0, 800, 600],
    ['#3F4A50', 0, 440, 800, 160],
    ['#C9CFD2', 0, 220, 800, 90],
    ['#F5A524', 330, 190, 140, 150],
    ['#B3261E', 385, 100, 30, 90],
    ['#B3261E', 320, 80, 160, 24],
  ] as const;
  for (const [color, x, y, width, height] of shapes) {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }
  return canvas.toDataURL('image/jpeg');
}

/** A `lanyard:qrCode` event on `window` stands in for a scanned code, with its text as `detail`. */
function FakeCameraPreview({ ref, onReady, onQrCodeScan }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => drawScene() }));
  useEffect(() => onReady?.(), [onReady]);
  useEffect(() => {
    const scanCode = (event: Event) => event instanceof CustomEvent && onQrCodeScan?.(event.detail);
    window.addEventListener('lanyard:qrCode', scanCode);
    return () => window.removeEventListener('lanyard:qrCode', scanCode);
  }, [onQrCodeScan]);
  return (
    <img alt="" src={drawScene()} style={{ width: '100%', height: '100%', objectFit: 'cover' }} />
  );
}

export const browserCamera: CameraService = {
  requestPermission: async () => localStorage.getItem('lanyard.cameraDenied') === null,
  pickFromGallery: async (maxCount) =>
    (await pickFiles('image/*', maxCount > 1))
      .slice(0, maxCount)
      .map((file) => URL.createObjectURL(file)),
  Preview: FakeCameraPreview,
};
