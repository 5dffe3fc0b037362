import { createSpacedPronunciations } from '../createSpacedPronunciations';
import { readForm } from '../formTables';
import type { AssetReader, LanguageDictionary } from '../LanguageDictionary';
import { lookUpCompound } from '../lookUpCompound';
import type { DictionaryEntry } from '../types';
import { findSpanishBaseForms } from './findSpanishBaseForms';
import { findSpanishSoundKeys, getSpanishIpa } from './spanishPhonology';
import { SPANISH_TABLES } from './spanishTables';

async function findEntries(key: string, assets: AssetReader): Promise<DictionaryEntry[]> {
  const { entries } = await readForm(key, SPANISH_TABLES, assets);
  if (entries.length > 0) return entries;
  for (const baseForm of findSpanishBaseForms(key)) {
    const form = await readForm(baseForm.key, SPANISH_TABLES, assets);
    const baseEntries = form.entries.filter(({ partOfSpeech }) =>
      baseForm.partsOfSpeech.includes(partOfSpeech),
    );
    if (baseEntries.length > 0) return baseEntries;
  }
  return [];
}

export const spanishDictionary: LanguageDictionary = {
  lookUpWord: (word, assets, { wordClass }) =>
    lookUpCompound(word, wordClass, async (key) => ({
      ipa: getSpanishIpa(key),
      entries: await findEntries(key, assets),
    })),
  loadPronunciations: () => Promise.resolve(createSpacedPronunciations('es', findSpanishSoundKeys)),
};
