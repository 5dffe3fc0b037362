import { createSpacedPronunciations } from '../createSpacedPronunciations';
import type { LanguageDictionary } from '../LanguageDictionary';
import { lookUpCompound } from '../lookUpCompound';
import { getPackedValue, type PackedMap } from '../packedMap';
import { FRENCH_SOUNDS_ASSET } from './frenchTables';
import { lookUpFrenchForm } from './lookUpFrenchForm';
import { predictFrenchSoundKeys } from './predictFrenchSoundKeys';
import { splitElision } from './splitElision';

/** The plural endings -s, -x and the -nt of -aient, and the -e of -ée, are silent. */
const SILENT_ENDING_PATTERN = /(?<=[eétdnlr])s$|(?<=u)x$|(?<=é)e$|(?<=ai)ent$/;

function findSoundKeys(key: string, sounds: PackedMap): string[] {
  const soundKeys = getPackedValue(sounds, key);
  if (soundKeys) return soundKeys.split(' ');
  const elision = splitElision(key);
  if (elision) {
    return findSoundKeys(elision.host, sounds).map((soundKey) => elision.soundKey + soundKey);
  }
  const homophone = key.replace(SILENT_ENDING_PATTERN, (ending) => (ending === 'ent' ? 't' : ''));
  return homophone === key ? predictFrenchSoundKeys(key) : findSoundKeys(homophone, sounds);
}

export const frenchDictionary: LanguageDictionary = {
  async lookUpWord(word, assets, { wordClass }) {
    const lookup = await lookUpCompound(word, wordClass, (key) => lookUpFrenchForm(key, assets));
    // The t of "vingt" is sounded from 21 to 29, but not alone or in "quatre-vingt-deux".
    if (!lookup.ipa || !/^vingt-/i.test(word)) return lookup;
    return { ...lookup, ipa: lookup.ipa.replace(' ', 't ') };
  },
  async loadPronunciations(assets) {
    const sounds = await assets.readJson<PackedMap>(FRENCH_SOUNDS_ASSET);
    return createSpacedPronunciations('fr', (key) => findSoundKeys(key, sounds));
  },
};
