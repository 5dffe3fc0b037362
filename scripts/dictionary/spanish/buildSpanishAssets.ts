import { SPANISH_TABLES } from '../../../app/domain/dictionary/spanish/spanishTables';
import { createFormAssets } from '../createFormAssets';
import { createFormIndex } from '../createFormIndex';
import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';
import { readGlossary } from '../readGlossary';
import type { AssetContents } from '../writeAssets';
import { getSpanishInflections } from './getSpanishInflections';
import { readHunspell } from './readHunspell';

const LIKELIEST_HEADWORDS = parseWordTable(`
  sé saber, mala malo, vista vista, vuelta vuelta, salida salida, llamada llamada, sentido sentido,
  gusto gusto, vino vino, sienta sentar, vamos ir`);

export function buildSpanishAssets(): AssetContents {
  const entries = readGlossary('es');
  const hunspell = readHunspell();
  const nouns = new Set(
    entries.filter(({ partOfSpeech }) => partOfSpeech === 'noun').map(({ headword }) => headword),
  );
  const formIndex = createFormIndex(
    entries,
    (entry) => getSpanishInflections(entry, hunspell, nouns),
    { likeliestHeadwords: LIKELIEST_HEADWORDS },
  );
  return createFormAssets(SPANISH_TABLES, entries, formIndex);
}
