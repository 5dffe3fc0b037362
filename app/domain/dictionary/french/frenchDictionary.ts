import { createSpacedPronunciations } from '../createSpacedPronunciations';
import { readForm } from '../formTables';
import type { AssetReader, LanguageDictionary } from '../LanguageDictionary';
import { type FormLookup, lookUpCompound } from '../lookUpCompound';
import { getPackedValue, type PackedMap } from '../packedMap';
import { FRENCH_SOUNDS_ASSET, FRENCH_TABLES } from './frenchTables';
import { splitElision } from './splitElision';

/** The plural endings -s, -x and the -nt of -aient, and the -e of -ée, are silent. */
const SILENT_ENDING_PATTERN = /(?<=[eétdnlr])s$|(?<=u)x$|(?<=é)e$|(?<=ai)ent$/;

/** An elided form gives the entries of its host word, then its own: "l'ours" is ours, le, la. */
async function lookUpForm(key: string, assets: AssetReader): Promise<FormLookup> {
  const { ipas, entries } = await readForm(key, FRENCH_TABLES, assets);
  const elision = splitElision(key);
  if (entries.length > 0 || !elision) return { ipa: ipas[0] ?? null, entries };

  const hostLookup = await lookUpForm(elision.host, assets);
  const ipa = hostLookup.ipa && elision.ipa + hostLookup.ipa;
  if (hostLookup.entries.length === 0) return { ipa, entries };
  const elidedForms = await Promise.all(
    elision.fullForms.map((fullForm) => readForm(fullForm, FRENCH_TABLES, assets)),
  );
  const elidedEntries = elidedForms
    .flatMap((form) => form.entries)
    .filter(({ partOfSpeech }) => partOfSpeech !== 'noun');
  return { ipa, entries: [...hostLookup.entries, ...elidedEntries] };
}

function findSoundKeys(key: string, sounds: PackedMap): string[] {
  const soundKeys = getPackedValue(sounds, key);
  if (soundKeys) return soundKeys.split(' ');
  const elision = splitElision(key);
  if (elision) {
    return findSoundKeys(elision.host, sounds).map((soundKey) => elision.soundKey + soundKey);
  }
  const homophone = key.replace(SILENT_ENDING_PATTERN, (ending) => (ending === 'ent' ? 't' : ''));
  return homophone === key ? [] : findSoundKeys(homophone, sounds);
}

export const frenchDictionary: LanguageDictionary = {
  lookUpWord: (word, assets) => lookUpCompound(word, (key) => lookUpForm(key, assets)),
  async loadPronunciations(assets) {
    const sounds = await assets.readJson<PackedMap>(FRENCH_SOUNDS_ASSET);
    return createSpacedPronunciations('fr', (key) => findSoundKeys(key, sounds));
  },
};
