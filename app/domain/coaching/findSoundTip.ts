import type { Language } from '../text/language';
import type { CharRange } from '../text/types';
import {
  alignSounds,
  type Sound,
  type SoundDifference,
  splitDifference,
  splitSounds,
} from './alignSounds';
import { CHINESE_TIPS } from './tips/chinese';
import { ENGLISH_TIPS } from './tips/english';
import { FRENCH_TIPS } from './tips/french';
import { GENERAL_RULES } from './tips/general';
import { JAPANESE_TIPS } from './tips/japanese';
import { KOREAN_TIPS } from './tips/korean';
import { SPANISH_TIPS } from './tips/spanish';
import type { LanguageTips, TipRule } from './tips/types';

/** The range marks the sound that differs within the expected IPA, and is never empty. */
export interface SoundTip extends CharRange {
  /** Identifies the tip within its language. */
  id: string;
  message: string;
}

const LANGUAGE_TIPS: Record<Language, LanguageTips> = {
  en: ENGLISH_TIPS,
  zh: CHINESE_TIPS,
  ja: JAPANESE_TIPS,
  ko: KOREAN_TIPS,
  es: SPANISH_TIPS,
  fr: FRENCH_TIPS,
};
/** A typical learner's error is weaker evidence of an unrelated word than other differences. */
const TYPICAL_ERROR_DISTANCE = 0.5;
const SOUNDS_PER_ALLOWED_DIFFERENCE = 4;

/** `distances` has one element per difference. `soundCount` is the length of the longer word. */
function areWordsRelated(distances: readonly number[], soundCount: number): boolean {
  const distance = distances.reduce((sum, value) => sum + value, 0);
  const hasSharedSound = distances.length < soundCount;
  if (!hasSharedSound) return distance <= TYPICAL_ERROR_DISTANCE;
  return distance <= Math.max(1, soundCount / SOUNDS_PER_ALLOWED_DIFFERENCE);
}

function matchesRule(rule: TipRule, difference: SoundDifference, soundCount: number): boolean {
  const { soundIndex, expectedSymbols, heardSymbols } = difference;
  if (rule.isWordFinal && soundIndex + expectedSymbols.length < soundCount) return false;
  return rule.contrast.test(`${expectedSymbols.join('')}>${heardSymbols.join('')}`);
}

/** An extra sound has no range of its own, so the sound before it, or else after it, is marked. */
function getMarkedRange(difference: SoundDifference, sounds: readonly Sound[]): CharRange {
  const { soundIndex, expectedSymbols } = difference;
  const lastIndex = Math.max(0, soundIndex + expectedSymbols.length - 1);
  return {
    charStart: sounds[Math.min(soundIndex, lastIndex)]?.charStart ?? 0,
    charEnd: sounds[lastIndex]?.charEnd ?? 0,
  };
}

/**
 * Returns a tip on the sound of `expectedIpa` that differs in `heardIpa`. Returns null if the
 * words are unrelated or have the same sounds. Stress is ignored, as it is in scoring.
 */
export function findSoundTip(
  expectedIpa: string,
  heardIpa: string,
  language: Language,
): SoundTip | null {
  const { soundPattern, rules } = LANGUAGE_TIPS[language];
  const expectedSounds = splitSounds(expectedIpa, soundPattern);
  const heardSounds = splitSounds(heardIpa, soundPattern);
  if (expectedSounds.length === 0 || heardSounds.length === 0) return null;

  const isTypicalError = (difference: SoundDifference): boolean =>
    rules.some((rule) => matchesRule(rule, difference, expectedSounds.length));
  // A rule may cover a whole run, such as the -ed of "wanted". Other runs are split.
  const differences = alignSounds(expectedSounds, heardSounds).flatMap((difference) =>
    isTypicalError(difference) ? [difference] : splitDifference(difference),
  );
  const distances = differences.map((difference) =>
    isTypicalError(difference)
      ? TYPICAL_ERROR_DISTANCE
      : Math.max(difference.expectedSymbols.length, difference.heardSymbols.length),
  );
  if (!areWordsRelated(distances, Math.max(expectedSounds.length, heardSounds.length))) return null;

  for (const rule of [...rules, ...GENERAL_RULES]) {
    const difference = differences.find((candidate) =>
      matchesRule(rule, candidate, expectedSounds.length),
    );
    if (difference) {
      return { id: rule.id, message: rule.message, ...getMarkedRange(difference, expectedSounds) };
    }
  }
  return null;
}
