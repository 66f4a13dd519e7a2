import { vendorUrl } from '../../../device/vendor-url';

/** Skia's modules read CanvasKit as they are imported, so it must be running first. It is 8 MB: hence on demand. */
export async function loadEditor() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: vendorUrl });
  // Skia shows a drawing only through WebGL. Where the browser has none, the photo would be black.
  if (!document.createElement('canvas').getContext('webgl2'))
    CanvasKit.MakeWebGLCanvasSurface = (canvas) => CanvasKit.MakeSWCanvasSurface(canvas);
  return import('./skia-editor');
}
