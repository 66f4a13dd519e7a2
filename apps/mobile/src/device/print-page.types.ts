export interface PrintedPage {
  /** The inside of a body, with its own styles and with users' text already escaped. */
  html: string;
  /** For its file, without an ending. */
  name: string;
}

export interface PagePrinter {
  print: (page: PrintedPage) => Promise<void>;
  /** As a PDF. A browser has none: its print dialog saves the PDF. */
  share?: (page: PrintedPage) => Promise<void>;
}
