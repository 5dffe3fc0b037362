import {
  applyReplacements,
  type Replacement,
} from '../../../app/domain/dictionary/applyReplacements';

const VOWEL = '[aeiouyøœɔɛɑə]';
const CONSONANT = '[bdfɡklmnpstvzʃʒɲŋʁ]';

/** eSpeak gives loanwords their English sounds. These rules substitute the nearest French ones. */
const LOANWORD_RULES: readonly Replacement[] = [
  [/\(\w+\)|h/g, ''],
  [/əʊ/g, 'o'],
  [/eɪ/g, 'ɛ'],
  [/(?<=[aɔ])ɪ/g, 'j'],
  [/(?:iə|eə|ʊə|[ɑɔɜ]ː)(?!.)|ɜː/g, '$&ʁ'],
  [/(?<=[ieʊ])ə/g, ''],
  [/ə$/, 'œʁ'],
  [/[ʌɜ]/g, 'œ'],
  [/[æɐ]|ɑ(?!\u0303)/g, 'a'],
  [/ɒ/g, 'ɔ'],
  [/ʊ/g, 'u'],
  [/[ɹr]/g, 'ʁ'],
  [/θ/g, 't'],
  [/ð/g, 'z'],
  [/ʁʁ/g, 'ʁ'],
];
/** These rules write semivowels, and the mid vowel that a final syllable requires. */
const NOTATION_RULES: readonly Replacement[] = [
  [/ː/g, ''],
  [/ɪ/g, 'i'],
  [/yi/g, 'ɥi'],
  [new RegExp(`(?<![bdfɡkptv][lʁ])y(?=${VOWEL})`, 'g'), 'ɥ'],
  [new RegExp(`(?<![bdfɡkptv][lʁ]|ɥ)i(?=${VOWEL})`, 'g'), 'j'],
  [new RegExp(`(?<=[bdfɡkptv][lʁ]i)(?=${VOWEL})`, 'g'), 'j'],
  [/ɔ(?=z?$)/, 'o'],
  [/o(?=ʁ$)/, 'ɔ'],
  [/ø(?=(?:[ʁlnfvj]|[bp]l)(?:mɑ̃)?$)/, 'œ'],
];
/** Speakers do not keep e and ɛ, o and ɔ, or ø and œ apart before the final syllable. */
const SOUND_KEY_RULES: readonly Replacement[] = [
  [/ɑ̃/g, 'A'],
  [/ɔ̃/g, 'O'],
  [/ɛ̃/g, 'E'],
  [/œ̃/g, 'U'],
  [/ɥ/g, 'y'],
  [/w/g, 'u'],
  [new RegExp(`(?<=[aeiouyøœɔɛAOEU]${CONSONANT}+)ə$`), ''],
  [/ɛ(?=.*[aeiouyøœɔɛAOEU])/g, 'e'],
  [/ɔ(?=.*[aeiouyøœɔɛAOEU])/g, 'o'],
  [/œ(?=.*[aeiouyøœɔɛAOEU])/g, 'ø'],
];

/** eSpeak often has o for ɔ, which a plain letter o has everywhere but at the end or before z. */
const OPEN_O_PATTERN = /o(?!z|$|(?:sj)?ɔ̃)/g;
const CLOSE_O_SPELLING_PATTERN = /au|ô|oo|oa|^(?:gross|foss|zon|dossi)|[^n]ome|[lz]ones?$/;

export function isTranscribedAsEnglish(symbols: readonly string[]): boolean {
  return symbols.includes('(en)');
}

/** Converts eSpeak's symbols to the notation of French dictionaries, which mark no stress. */
export function convertFrenchSymbols(symbols: readonly string[], spelling: string): string {
  const ipa = symbols.join('').replace(/[ˈˌ]/g, '');
  const frenchIpa = isTranscribedAsEnglish(symbols) ? applyReplacements(ipa, LOANWORD_RULES) : ipa;
  const notatedIpa = applyReplacements(frenchIpa, NOTATION_RULES);
  return CLOSE_O_SPELLING_PATTERN.test(spelling)
    ? notatedIpa
    : notatedIpa.replace(OPEN_O_PATTERN, 'ɔ');
}

/** Returns `ipa` with one character per phoneme. */
export function getFrenchSoundKey(ipa: string): string {
  return applyReplacements(ipa, SOUND_KEY_RULES);
}
