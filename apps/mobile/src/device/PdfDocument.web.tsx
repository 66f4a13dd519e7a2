import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { mediaColors } from '../theme/media-colors';
import type { PdfDocumentProps } from './PdfDocument.types';
import { vendorUrl } from './vendor-url';

const GAP = 12;
const MAX_FITTED_WIDTH = 900;
const MAX_CANVAS_WIDTH = 3000;
const PAGES_DRAWN_AHEAD = 2;

interface OpenPdf {
  document: PdfJs.PDFDocumentProxy;
  /** Height over width of the first page. Every page gets a slot of this shape, and is fitted inside it. */
  aspect: number;
}

async function startLoading(bytes: Uint8Array): Promise<PdfJs.PDFDocumentLoadingTask> {
  // Imported by address, so the compiler cannot see that it is the same package.
  const pdfJs = (await import(/* @metro-ignore */ vendorUrl('pdf/pdf.js'))) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = vendorUrl('pdf/pdf.worker.js');
  // A copy, because pdf.js hands its buffer over to the worker.
  return pdfJs.getDocument({
    data: bytes.slice(),
    standardFontDataUrl: vendorUrl('pdf/fonts/'),
    wasmUrl: vendorUrl('pdf/wasm/'),
  });
}

export function PdfDocument({ bytes, zoom, onPage, onError }: PdfDocumentProps) {
  const [pdf, setPdf] = useState<OpenPdf>();
  const [page, setPage] = useState(1);
  const screen = useWindowDimensions();

  useEffect(() => {
    const loading = startLoading(bytes);
    loading
      .then(async (task) => {
        const document = await task.promise;
        const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
        setPdf({ document, aspect: height / width });
      })
      .catch(onError);
    return () => void loading.then((task) => task.destroy(), onError);
  }, [bytes, onError]);

  useEffect(() => {
    if (pdf) onPage(page, pdf.document.numPages);
  }, [pdf, page, onPage]);

  if (!pdf) return <ActivityIndicator size="large" color={mediaColors.text} style={styles.fill} />;

  const pageCount = pdf.document.numPages;
  const width = Math.min(screen.width - 2 * GAP, MAX_FITTED_WIDTH) * zoom;
  const height = width * pdf.aspect;
  return (
    <ScrollView
      focusable
      style={styles.scroller}
      contentContainerStyle={[styles.pages, { minWidth: width + 2 * GAP }]}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const middle = contentOffset.y + Math.min(layoutMeasurement.height, height) / 2;
        setPage(Math.min(pageCount, Math.floor(middle / (height + GAP)) + 1));
      }}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.slot, { width, height }]}>
          {Math.abs(index + 1 - page) <= PAGES_DRAWN_AHEAD + screen.height / height && (
            <PdfPage key={width} document={pdf.document} number={index + 1} width={width} onError={onError} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

interface PdfPageProps extends Pick<OpenPdf, 'document'>, Pick<PdfDocumentProps, 'onError'> {
  number: number;
  width: number;
}

function PdfPage({ document, number, width, onError }: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    let shown = true;
    let rendering: PdfJs.RenderTask | undefined;
    const draw = async () => {
      const page = await document.getPage(number);
      const canvas = canvasRef.current;
      if (!shown || !canvas) return;
      const pixels = Math.min(width * devicePixelRatio, MAX_CANVAS_WIDTH);
      const viewport = page.getViewport({ scale: pixels / page.getViewport({ scale: 1 }).width });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      rendering = page.render({ canvas, viewport });
      await rendering.promise;
      const { items } = await page.getTextContent();
      setText(items.map((item) => ('str' in item ? item.str : '')).join(' '));
    };
    draw().catch(() => shown && onError());
    return () => {
      shown = false;
      rendering?.cancel();
    };
  }, [document, number, width, onError]);

  // Text inside a canvas is what screen readers read.
  return (
    <canvas ref={canvasRef} data-testid={`pdf-page-${number}`} style={canvasStyle}>
      {text}
    </canvas>
  );
}

// Under a right-to-left parent, a canvas would set the PDF's glyphs from the wrong side.
const canvasStyle = { width: '100%', height: '100%', objectFit: 'contain', direction: 'ltr' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { flex: 1, backgroundColor: mediaColors.panel, overflow: 'scroll' },
  pages: { padding: GAP, gap: GAP, alignItems: 'center' },
  slot: { backgroundColor: mediaColors.paper },
});
