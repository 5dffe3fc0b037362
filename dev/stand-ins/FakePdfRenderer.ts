import type { ImageFile } from '../../app/services/image-source/ImageSource';
import type {
  PdfDocument,
  PdfPickResult,
  PdfRenderer,
} from '../../app/services/pdf-renderer/PdfRenderer';
import type { FakeFileStorage } from './FakeFileStorage';

/** A document whose every page is `image`. */
export class FakePdfRenderer implements PdfRenderer {
  outcome: PdfPickResult['kind'] = 'picked';
  pageCount = 2;
  unreadablePageIndexes: readonly number[] = [];
  readonly renderedPageIndexes: number[] = [];
  private readonly fileStorage: FakeFileStorage;
  private readonly image: ImageFile;

  constructor(fileStorage: FakeFileStorage, image: ImageFile) {
    this.fileStorage = fileStorage;
    this.image = image;
  }

  pickDocument(): Promise<PdfPickResult> {
    if (this.outcome !== 'picked') return Promise.resolve({ kind: this.outcome });
    const uri = this.fileStorage.addTemporaryFile('document.pdf');
    return Promise.resolve({ kind: 'picked', document: { uri, pageCount: this.pageCount } });
  }

  renderPage(_document: PdfDocument, pageIndex: number): Promise<ImageFile> {
    if (this.unreadablePageIndexes.includes(pageIndex))
      return Promise.reject(new Error(`pageIndex ${pageIndex} is unreadable.`));
    this.renderedPageIndexes.push(pageIndex);
    this.fileStorage.addTemporaryFile(this.image.uri);
    return Promise.resolve(this.image);
  }
}
