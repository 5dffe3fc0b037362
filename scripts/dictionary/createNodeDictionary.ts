import { readFile } from 'node:fs/promises';

import { createDictionary } from '../../app/services/dictionary/createDictionary';
import type { Dictionary } from '../../app/services/dictionary/Dictionary';
import { getAssetPath } from './paths';

/** Returns the app's dictionary over the generated assets, for tests and benchmarks. */
export function createNodeDictionary(): Dictionary {
  return createDictionary((assetName) => readFile(getAssetPath(assetName), 'utf8'));
}
