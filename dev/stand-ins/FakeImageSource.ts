import type {
  ImageEdit,
  ImageFile,
  ImagePickResult,
  ImageSource,
} from '../../app/services/image-source/ImageSource';
import type { FakeFileStorage } from './FakeFileStorage';

/** Always photographs `image`. It records edits without applying them, so the boxes still fit. */
export class FakeImageSource implements ImageSource {
  outcome: ImagePickResult['kind'] = 'picked';
  pendingImage: ImageFile | null = null;
  readonly edits: ImageEdit[] = [];
  private readonly fileStorage: FakeFileStorage;
  private readonly image: ImageFile;

  constructor(fileStorage: FakeFileStorage, image: ImageFile) {
    this.fileStorage = fileStorage;
    this.image = image;
  }

  pickImage(): Promise<ImagePickResult> {
    if (this.outcome !== 'picked') return Promise.resolve({ kind: this.outcome });
    this.fileStorage.addTemporaryFile(this.image.uri);
    return Promise.resolve({ kind: 'picked', image: this.image });
  }

  getPendingImage(): Promise<ImageFile | null> {
    return Promise.resolve(this.pendingImage);
  }

  editImage(image: ImageFile, edit: ImageEdit): Promise<ImageFile> {
    this.edits.push(edit);
    return Promise.resolve(image);
  }
}
