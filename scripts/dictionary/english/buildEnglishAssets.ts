import {
  ENGLISH_SOUNDS_ASSET,
  ENGLISH_TABLES,
} from '../../../app/domain/dictionary/english/englishTables';
import { createFormAssets } from '../createFormAssets';
import { createFormIndex } from '../createFormIndex';
import { createSoundTable } from '../createSoundTable';
import { readGlossary } from '../readGlossary';
import { readWordList } from '../readWordList';
import type { AssetContents } from '../writeAssets';
import { addAmericanSpellings } from './addAmericanSpellings';
import { createEnglishInflector } from './createEnglishInflector';
import { createWordNetEntries } from './createWordNetEntries';
import { getEnglishSoundKey } from './englishIpa';
import { readCmuDictionary } from './readCmuDictionary';
import { refineFormEntries } from './refineFormEntries';
import { transcribeEnglish } from './transcribeEnglish';

export async function buildEnglishAssets(): Promise<AssetContents> {
  const cmuDictionary = await readCmuDictionary();
  const knownWords = new Set([
    ...readWordList('en', 'commonWords'),
    ...readWordList('en', 'wikipedia'),
    ...cmuDictionary.keys(),
  ]);
  const glossary = addAmericanSpellings(readGlossary('en'), knownWords);
  const entries = [...glossary, ...createWordNetEntries(knownWords, glossary)];
  const formIndex = createFormIndex(entries, createEnglishInflector(knownWords));
  const glossarySet = new Set(glossary);
  formIndex.forEach((formEntries, key) =>
    formIndex.set(key, refineFormEntries(key, formEntries, glossarySet)),
  );
  const { uk, us } = await transcribeEnglish([...formIndex.keys()], cmuDictionary);

  function getIpas(key: string): string[] {
    return [...new Set([uk.get(key), us.get(key)?.[0]])].filter((ipa) => ipa !== undefined);
  }
  return {
    ...createFormAssets(ENGLISH_TABLES, entries, formIndex, getIpas),
    [ENGLISH_SOUNDS_ASSET]: createSoundTable(us, getEnglishSoundKey),
  };
}
