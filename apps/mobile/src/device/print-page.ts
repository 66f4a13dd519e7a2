import { printAsync, printToFileAsync } from 'expo-print';
import type { PagePrinter } from './print-page.types';
import { shareFile } from './share-file';
import { discardUri, readUri } from './temporary-file';

const documentOf = (body: string) =>
  `<!doctype html><html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head><body>${body}</body></html>`;

/** iOS reports the closing of its print dialog as an error. */
const wasCancelled = (error: unknown) => error instanceof Error && /did not complete/i.test(error.message);

export const pagePrinter: PagePrinter = {
  async print({ html }) {
    await printAsync({ html: documentOf(html) }).catch((error: unknown) => {
      if (!wasCancelled(error)) throw error;
    });
  },
  async share({ html, name }) {
    const { uri } = await printToFileAsync({ html: documentOf(html) });
    const bytes = await readUri(uri).finally(() => discardUri(uri));
    await shareFile({ bytes, name: `${name}.pdf`, mimeType: 'application/pdf' });
  },
};
