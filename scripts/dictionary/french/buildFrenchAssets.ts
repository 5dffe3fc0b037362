import {
  FRENCH_SOUNDS_ASSET,
  FRENCH_TABLES,
} from '../../../app/domain/dictionary/french/frenchTables';
import { splitElision } from '../../../app/domain/dictionary/french/splitElision';
import { getLookupKey } from '../../../app/domain/dictionary/getLookupKey';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { createFormAssets } from '../createFormAssets';
import { createFormIndex } from '../createFormIndex';
import { createSoundTable } from '../createSoundTable';
import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';
import { readGlossary } from '../readGlossary';
import { readWordList } from '../readWordList';
import type { AssetContents } from '../writeAssets';
import { getFrenchSoundKey } from './frenchIpa';
import { getFrenchInflections } from './getFrenchInflections';
import { isRareFrenchForm } from './isRareFrenchForm';
import { type LefffForm, readLefff } from './readLefff';
import { transcribeFrench } from './transcribeFrench';

const WORD_PATTERN = /^[a-zàâäçéèêëîïôöùûüÿ]{2,}$/;
/** The infinitive, the past participle, and the third person of the present and imperfect. */
const COMMON_VERB_FEATURES_PATTERN = /^(?:W|Kms|[PI]S?1?3s|PS?3p)$/;
const LIKELIEST_HEADWORDS = parseWordTable(`
  but but, voie voie, lit lit, bois bois, cours cours, partie partie, sortie sortie, entrée entrée,
  sorte sorte, marché marché, chérie chéri, secondes seconde, fait faire, tiens tenir, vit vivre, règle règle`);

/** Returns the words beyond the glossary that a passage or a transcript is likely to contain. */
function listCommonWords(lefff: ReadonlyMap<string, readonly LefffForm[]>): string[] {
  const listedWords = (['commonWords', 'wikipedia', 'firstnames', 'lastnames'] as const)
    .flatMap((listName) => readWordList('fr', listName))
    .map(getLookupKey);
  const listedWordSet = new Set(listedWords);
  const relatedForms = [...lefff.values()]
    .filter((forms) => forms.some(({ key }) => listedWordSet.has(key)))
    .flat()
    .filter((form) =>
      form.partOfSpeech === 'verb'
        ? COMMON_VERB_FEATURES_PATTERN.test(form.features)
        : !form.features.endsWith('p'),
    );
  return [...listedWords, ...relatedForms.map(({ key }) => key)].filter((key) =>
    WORD_PATTERN.test(key),
  );
}

export async function buildFrenchAssets(): Promise<AssetContents> {
  const entries = readGlossary('fr');
  const lefff = readLefff();
  const formIndex = createFormIndex(entries, (entry) => getFrenchInflections(entry, lefff), {
    likeliestHeadwords: LIKELIEST_HEADWORDS,
    isRareForm: (key, entry) => isRareFrenchForm(key, entry, lefff),
  });
  const transcriptions = await transcribeFrench(
    [...new Set([...formIndex.keys(), ...listCommonWords(lefff)])],
    groupValues([...lefff.values()].flat().map((form) => [form.key, form])),
  );
  // The app joins an elided word to its host, and so covers each pronunciation of the host.
  const soundTranscriptions = new Map(
    [...transcriptions].filter(([key]) => !transcriptions.has(splitElision(key)?.host ?? '')),
  );

  const getIpas = (key: string): string[] => transcriptions.get(key)?.slice(0, 1) ?? [];
  return {
    ...createFormAssets(FRENCH_TABLES, entries, formIndex, getIpas),
    [FRENCH_SOUNDS_ASSET]: createSoundTable(soundTranscriptions, getFrenchSoundKey),
  };
}
