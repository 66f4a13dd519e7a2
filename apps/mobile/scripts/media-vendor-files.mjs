import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

const fromApp = createRequire(import.meta.url);
const fromSkia = createRequire(fromApp.resolve('@shopify/react-native-skia/package.json'));
const pdfJs = join(fromApp.resolve('pdfjs-dist/package.json'), '..');

/** Published name → source. The app fetches these by address (see device/vendor-url.ts), so Metro never sees them. */
const VENDOR_FILES = {
  'canvaskit.wasm': fromSkia.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  'label-latin.ttf': fromApp.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  'label-arabic.ttf': fromApp.resolve(
    '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf',
  ),
  'code-reader.wasm': fromApp.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  'pdf/pdf.js': join(pdfJs, 'legacy/build/pdf.min.mjs'),
  'pdf/pdf.worker.js': join(pdfJs, 'legacy/build/pdf.worker.min.mjs'),
  'pdf/fonts': join(pdfJs, 'standard_fonts'),
  'pdf/wasm': join(pdfJs, 'wasm'),
};

// Scripts inside a PDF are never run, and every supported browser has WebAssembly.
const isNeeded = (source) => !/quickjs|nowasm/i.test(basename(source));

export async function copyMediaVendorFiles(outDir) {
  for (const [name, source] of Object.entries(VENDOR_FILES)) {
    await cp(source, join(outDir, 'vendor', name), { recursive: true, dereference: true, filter: isNeeded });
  }
}
