import type { Accent } from '../../text/language';
import { createSpacedPronunciations } from '../createSpacedPronunciations';
import { readForm } from '../formTables';
import type { AssetReader, LanguageDictionary } from '../LanguageDictionary';
import { type FormLookup, lookUpCompound } from '../lookUpCompound';
import { getPackedValue, type PackedMap } from '../packedMap';
import { ENGLISH_SOUNDS_ASSET, ENGLISH_TABLES } from './englishTables';

const CLITIC_PATTERN = /^(.+)'(s|d|ll|ve|re)$/;
const CLITIC_SOUNDS: Partial<Record<string, string>> = { d: 'd', ll: 'l', ve: 'v', re: 'ər' };

/** Appends the sound of `clitic` to `sounds`, which is either IPA or a sound key. */
function appendClitic(sounds: string, clitic: string): string {
  const cliticSound = CLITIC_SOUNDS[clitic];
  if (cliticSound) return sounds + cliticSound;
  if (/[szʃʒʧʤ]$/.test(sounds)) return `${sounds}ɪz`;
  return /[ptkfθ]$/.test(sounds) ? `${sounds}s` : `${sounds}z`;
}

/** A possessive or a contraction that is no headword resolves to its host word: "dog's". */
async function lookUpForm(key: string, assets: AssetReader, accent: Accent): Promise<FormLookup> {
  const { ipas, entries } = await readForm(key, ENGLISH_TABLES, assets);
  const [, host, clitic] = CLITIC_PATTERN.exec(key) ?? [];
  if (entries.length > 0 || !host || !clitic) {
    // The US transcription is stored only where it differs.
    return { ipa: ipas.at(accent === 'uk' ? 0 : -1) ?? null, entries };
  }
  const hostLookup = await lookUpForm(host, assets, accent);
  return { ...hostLookup, ipa: hostLookup.ipa && appendClitic(hostLookup.ipa, clitic) };
}

function findSoundKeys(key: string, sounds: PackedMap): string[] {
  const soundKeys = getPackedValue(sounds, key);
  if (soundKeys) return soundKeys.split(' ');
  const [, host, clitic] = CLITIC_PATTERN.exec(key) ?? [];
  if (!host || !clitic) return [];
  return findSoundKeys(host, sounds).map((soundKey) => appendClitic(soundKey, clitic));
}

export const englishDictionary: LanguageDictionary = {
  lookUpWord: (word, assets, accent) =>
    lookUpCompound(word, (key) => lookUpForm(key, assets, accent)),
  async loadPronunciations(assets) {
    const sounds = await assets.readJson<PackedMap>(ENGLISH_SOUNDS_ASSET);
    return createSpacedPronunciations('en', (key) => findSoundKeys(key, sounds));
  },
};
