import { useEffect, useEffectEvent } from 'react';
import type { ReadInputBarcodeFormat } from 'zxing-wasm/reader';
import { settleCameraPreview } from './camera-preview';
import type { CodeKinds, CodeReaderOptions, CodeReaderProps } from './code-reader.types';
import { vendorUrl } from './vendor-url';

const FORMATS: Record<CodeKinds, ReadInputBarcodeFormat[]> = {
  qr: ['QRCode'],
  any: ['QRCode', 'DataMatrix', 'Code128', 'Code39', 'Code93', 'EANUPC', 'ITF'],
};
/** Enough for a pass that fills a quarter of the picture's width. */
const MOST_PIXELS_ACROSS = 960;
/** Leaves the page time for typing between two frames. */
const REST_MS = 80;
const overrides = { locateFile: () => vendorUrl('code-reader.wasm') };

async function loadDecoder() {
  const zxing = await import('zxing-wasm/reader');
  try {
    await zxing.prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // It would otherwise remember the failure.
    zxing.purgeZXingModule();
    throw error;
  }
  return zxing.readBarcodes;
}

function pixelsOf(video: HTMLVideoElement | null, canvas: HTMLCanvasElement): ImageData | undefined {
  if (!video || video.readyState < video.HAVE_CURRENT_DATA || video.videoWidth === 0) return undefined;
  const scale = Math.min(1, MOST_PIXELS_ACROSS / Math.max(video.videoWidth, video.videoHeight));
  canvas.width = Math.round(video.videoWidth * scale);
  canvas.height = Math.round(video.videoHeight * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context?.getImageData(0, 0, canvas.width, canvas.height);
}

/** expo-camera's own reader for browsers fetches its decoder from another site, so this one reads the frames instead. */
export function useCodeReader({ kinds, frame, onRead, onUnavailable }: CodeReaderOptions): CodeReaderProps {
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onUnavailable);

  useEffect(() => {
    let watching = true;
    async function watch() {
      const decode = await loadDecoder();
      const canvas = document.createElement('canvas');
      const options = { formats: FORMATS[kinds], maxNumberOfSymbols: 1, tryInvert: kinds === 'any' };
      while (watching) {
        const video = frame.current instanceof HTMLElement ? frame.current.querySelector('video') : null;
        const pixels = pixelsOf(video, canvas);
        const [code] = pixels ? await decode(pixels, options) : [];
        if (code && watching) read(code.text);
        await new Promise((resolve) => setTimeout(resolve, REST_MS));
      }
    }
    watch().catch(() => watching && fail());
    return () => {
      watching = false;
    };
  }, [kinds, frame]);

  return { onCameraReady: () => void settleCameraPreview(frame.current) };
}
