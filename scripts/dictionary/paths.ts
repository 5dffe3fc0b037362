import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';

export const GLOSSARY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content', 'glossaries');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'app', 'assets', 'dictionary');
export const ASSET_EXTENSION = '.dict';

export function getAssetPath(assetName: string): string {
  return path.join(OUTPUT_DIRECTORY, assetName + ASSET_EXTENSION);
}
