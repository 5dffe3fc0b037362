import { SPANISH_TABLES } from '../../../app/domain/dictionary/spanish/spanishTables';
import { createFormAssets, createFormIndex } from '../createFormAssets';
import { readGlossary } from '../readGlossary';
import type { AssetContents } from '../writeAssets';
import { getSpanishInflections } from './getSpanishInflections';
import { readHunspell } from './readHunspell';

export function buildSpanishAssets(): AssetContents {
  const entries = readGlossary('es');
  const hunspell = readHunspell();
  const formIndex = createFormIndex(entries, (entry) => getSpanishInflections(entry, hunspell));
  return createFormAssets(SPANISH_TABLES, entries, formIndex);
}
