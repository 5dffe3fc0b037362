import {
  applyReplacements,
  type Replacement,
} from '../../../app/domain/dictionary/applyReplacements';
import { formatIpa, type Phoneme } from '../../../app/domain/dictionary/formatIpa';
import type { Accent } from '../../../app/domain/text/language';
import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';

const ONSET_PATTERN =
  /^(?:s?(?:[pk][rlwj]?|t[rwj]?)|[bdɡfθʃ]r|[bɡfs]l|[dɡθs]w|s[mnf]|[bdɡfvmh]j|tʃ|dʒ|[^ŋ])$/;
const VOWEL_PATTERN = /^[aeiouæɑɒɔəɜɪʊʌ]/;
const STRESS_MARKS = { '0': '', '1': 'ˈ', '2': 'ˌ' } as const;

/** ARPAbet in the notation of learners' dictionaries. A vowel's unstressed form is second. */
const ARPABET_SYMBOLS = parseWordTable(`
  AA ɑː, AE æ, AH ʌ ə, AO ɔː, AW aʊ, AY aɪ, EH e, ER ɜː+r ə+r, EY eɪ, IH ɪ, IY iː i, OW oʊ, OY ɔɪ,
  UH ʊ, UW uː u, CH tʃ, DH ð, G ɡ, HH h, JH dʒ, NG ŋ, SH ʃ, TH θ, Y j, ZH ʒ`);

/** These rules rewrite eSpeak's space-separated symbols in the same notation. */
const COMMON_RULES: readonly Replacement[] = [
  [/ɐ/g, 'ə'],
  [/ɛ/g, 'e'],
  [/ᵻ/g, 'ɪ'],
  [/ææ/g, 'ɑː'],
  [/ɑ̃/g, 'ɑː n'],
  [/[ɾʔ]/g, 't'],
  [/n\u0329/g, 'ə n'],
  [/əl/g, 'ə l'],
  [/ɚ/g, 'ə r'],
  [/ ?ɹ/g, ' r'],
  [/ɔ(?![ːɪ])/g, 'ɔː'],
  [/aɪə/g, 'aɪ ə'],
  [/([ˈˌ])iə/g, '$1ɪə'],
  [/iə/g, 'i ə'],
  [/[xç]/g, 'k'],
  [/ɬ/g, 'l'],
  [/ʲ|\u0303/g, ''],
];
const ESPEAK_RULES: Record<Accent, readonly Replacement[]> = {
  uk: [
    ...COMMON_RULES,
    [/(?<= )ɪ(?=$| [əɪ])/g, 'i'],
    [/(?<= j [ˈˌ]?)ɔː/g, 'ʊə'],
    [/^s ʌ b(?= [^ˈ]{0,4}ˈ)/, 's ə b'],
  ],
  us: [...COMMON_RULES, [/ɜː/g, 'ɜː r'], [/r r/g, 'r']],
};

const SOUND_KEY_RULES: readonly Replacement[] = [
  [/[ˈˌː]/g, ''],
  [/[ʌɜ]/g, 'ə'],
  [/aɪ/g, 'Y'],
  [/aʊ/g, 'W'],
  [/eɪ/g, 'A'],
  [/oʊ/g, 'O'],
  [/ɔɪ/g, 'Q'],
  [/tʃ/g, 'ʧ'],
  [/dʒ/g, 'ʤ'],
];

function createPhoneme(symbol: string, stressMark: Phoneme['stressMark']): Phoneme {
  const isVowel = VOWEL_PATTERN.test(symbol);
  return { symbol, isVowel, stressMark: isVowel ? stressMark : '' };
}

/** As in learners' dictionaries, secondary stress is marked only before the primary stress. */
function formatEnglishIpa(phonemes: readonly Phoneme[]): string {
  const ipa = formatIpa(phonemes, ONSET_PATTERN);
  if (!ipa.includes('ˈ')) return ipa.replace('ˌ', 'ˈ').replace(/ˌ/g, '');
  return ipa.replace(/ˈ(?=.*ˈ)/g, 'ˌ').replace(/(?<=ˈ.*)ˌ|^ˌ(?=ɪ[mn]?ˈ)/g, '');
}

/** Converts a CMUdict pronunciation, such as "K AH1 L ER0", to IPA. */
export function convertArpabet(arpabet: string): string {
  const phonemes = arpabet.split(' ').flatMap((code) => {
    const stress = /\d/.exec(code)?.[0] as keyof typeof STRESS_MARKS | undefined;
    const name = stress ? code.slice(0, -1) : code;
    const symbols = ARPABET_SYMBOLS.get(name)?.at(stress === '0' ? -1 : 0) ?? name.toLowerCase();
    return symbols.split('+').map((symbol) => createPhoneme(symbol, STRESS_MARKS[stress ?? '0']));
  });
  return formatEnglishIpa(phonemes)
    .replace(/iːr(?![aeiouæɑɔəɜɪʊʌ])/g, 'ɪr')
    .replace(/u$/, 'uː');
}

export function convertEspeakSymbols(symbols: readonly string[], accent: Accent): string {
  const phonemes = applyReplacements(symbols.join(' '), ESPEAK_RULES[accent])
    .split(' ')
    .filter((symbol) => symbol !== '')
    .map((symbol) => {
      const stressMark = (['ˈ', 'ˌ'] as const).find((mark) => symbol.startsWith(mark)) ?? '';
      return createPhoneme(symbol.slice(stressMark.length), stressMark);
    });
  return formatEnglishIpa(phonemes);
}

/** Returns US `ipa` without stress, and with one character per phoneme. */
export function getEnglishSoundKey(ipa: string): string {
  return applyReplacements(ipa, SOUND_KEY_RULES);
}
