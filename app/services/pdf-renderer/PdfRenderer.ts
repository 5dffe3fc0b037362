import type { ImageFile } from '../image-source/ImageSource';

export interface PdfDocument {
  /** A copy in the cache. */
  uri: string;
  pageCount: number;
}

export type PdfPickResult =
  | { kind: 'picked'; document: PdfDocument }
  | { kind: 'canceled' }
  | { kind: 'locked' }
  | { kind: 'corrupt' }
  | { kind: 'empty' };

export interface PdfRenderer {
  pickDocument: () => Promise<PdfPickResult>;
  /** Renders the page at the zero-based `pageIndex` into the cache. Rejects if it is unreadable. */
  renderPage: (document: PdfDocument, pageIndex: number) => Promise<ImageFile>;
}
