export interface PdfDocumentProps {
  bytes: Uint8Array;
  /** 1 fits the page to the width. */
  zoom: number;
  onPage: (page: number, pageCount: number) => void;
  onError: () => void;
}
