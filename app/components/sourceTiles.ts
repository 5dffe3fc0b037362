import type { IconTileProps } from '../design-system';
import type { PassageSource } from '../domain/passages/passage';

export const SOURCE_TILES: Record<PassageSource, IconTileProps> = {
  camera: { icon: 'camera', color: 'blue' },
  photo: { icon: 'image', color: 'yellow' },
  pdf: { icon: 'document', color: 'red' },
  paste: { icon: 'clipboard', color: 'violet' },
  library: { icon: 'library', color: 'green' },
};
