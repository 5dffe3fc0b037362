import type { Accent } from '../../text/language';
import { normalizeToken } from '../../text/normalizeToken';
import { createSpacedPronunciations } from '../createSpacedPronunciations';
import { readForm } from '../formTables';
import type { AssetReader, LanguageDictionary } from '../LanguageDictionary';
import { type FormLookup, lookUpCompound } from '../lookUpCompound';
import { getPackedValue, type PackedMap } from '../packedMap';
import { ENGLISH_SOUNDS_ASSET, ENGLISH_TABLES } from './englishTables';
import { findHomographCue } from './findHomographCue';
import { findHomographIpa } from './findHomographIpa';

/** A possessive, a contraction or a regular plural: dog's, John'll, sycophants. */
const SUFFIX_PATTERN = /^(.+)'(s|d|ll|ve|re)$|^(.+[^s])(s)$/;
const SUFFIX_SOUNDS: Partial<Record<string, string>> = { d: 'd', ll: 'l', ve: 'v', re: 'ər' };

function splitSuffix(key: string): { host: string; suffix: string } | null {
  const [, host, suffix] = SUFFIX_PATTERN.exec(key)?.filter(Boolean) ?? [];
  return host && suffix ? { host, suffix } : null;
}

/** Appends the sound of `suffix` to `sounds`, which is either IPA or a sound key. */
function appendSuffix(sounds: string, suffix: string): string {
  const suffixSound = SUFFIX_SOUNDS[suffix];
  if (suffixSound) return sounds + suffixSound;
  if (/[szʃʒʧʤ]$/.test(sounds)) return `${sounds}ɪz`;
  return /[ptkfθ]$/.test(sounds) ? `${sounds}s` : `${sounds}z`;
}

async function lookUpForm(key: string, assets: AssetReader, accent: Accent): Promise<FormLookup> {
  const { ipas, entries } = await readForm(key, ENGLISH_TABLES, assets);
  const parts = splitSuffix(key);
  if (entries.length > 0 || !parts) {
    // The US transcription is stored only where it differs.
    return { ipa: ipas.at(accent === 'uk' ? 0 : -1) ?? null, entries };
  }
  const hostLookup = await lookUpForm(parts.host, assets, accent);
  return { ...hostLookup, ipa: hostLookup.ipa && appendSuffix(hostLookup.ipa, parts.suffix) };
}

function findSoundKeys(key: string, sounds: PackedMap): string[] {
  const soundKeys = getPackedValue(sounds, key);
  if (soundKeys) return soundKeys.split(' ');
  const parts = splitSuffix(key);
  if (!parts) return [];
  return findSoundKeys(parts.host, sounds).map((soundKey) => appendSuffix(soundKey, parts.suffix));
}

/** Accents are optional in English (café, naïve), so keys have none. */
export const englishDictionary: LanguageDictionary = {
  async lookUpWord(word, assets, { accent, wordClass, context }) {
    const cue = context && findHomographCue(word, context);
    const lookup = await lookUpCompound(word, wordClass ?? cue?.wordClass ?? null, (key) =>
      lookUpForm(normalizeToken(key), assets, accent),
    );
    const [firstEntry] = lookup.entries;
    return {
      ...lookup,
      ipa: (firstEntry && findHomographIpa(word, firstEntry, accent, cue?.ipa)) ?? lookup.ipa,
    };
  },
  async loadPronunciations(assets) {
    const sounds = await assets.readJson<PackedMap>(ENGLISH_SOUNDS_ASSET);
    return createSpacedPronunciations('en', (key) => findSoundKeys(normalizeToken(key), sounds));
  },
};
