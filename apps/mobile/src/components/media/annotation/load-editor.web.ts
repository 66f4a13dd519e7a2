import { vendorUrl } from '../../../device/vendor-url';

/** Skia's modules read CanvasKit as they are imported, so it must be running first. It is 8 MB: hence on demand. */
export async function loadEditor() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: vendorUrl });
  return import('./skia-editor');
}
