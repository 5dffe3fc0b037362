import {
  applyReplacements,
  type Replacement,
} from '../../../app/domain/dictionary/applyReplacements';
import { getAmericanSpelling } from '../../../app/domain/dictionary/english/getAmericanSpelling';
import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';
import { transcribeWords } from '../transcribeWords';
import { convertEspeakSymbols } from './englishIpa';

export interface EnglishTranscriptions {
  uk: Map<string, string>;
  /** The likeliest pronunciation is first. */
  us: Map<string, string[]>;
}

/** UK and US IPA where eSpeak reads a letter name, or a weak or regional form. */
const IPA_OVERRIDES = parseWordTable(`
  a ə ə, the ðə ðə, than ðæn ðæn, one wʌn wʌn, ones wʌnz wʌnz, once wʌns wʌns, none nʌn nʌn,
  someone ˈsʌmwʌn ˈsʌmwʌn, anyone ˈeniwʌn ˈeniwʌn, everyone ˈevriwʌn ˈevriwʌn, year jɪə jɪr,
  years jɪəz jɪrz, maybe ˈmeɪbi ˈmeɪbi,
  into ˈɪntuː ˈɪntuː, gonna ˈɡɒnə ˈɡɑːnə, yeah jeə jæ, ms mɪz mɪz,
  museum mjuˈziːəm mjuˈziːəm, museums mjuˈziːəmz mjuˈziːəmz`);

/**
 * UK and US IPA where eSpeak or CMUdict stresses the wrong syllable. Each errs where the other is
 * right (eSpeak in "interrupt", CMUdict in "unite"), so neither can correct the other by rule.
 */
const STRESS_OVERRIDES = parseWordTable(`
  kangaroo ˌkæŋɡəˈruː, kangaroos ˌkæŋɡəˈruːz, downstairs ˌdaʊnˈsteəz, whomever huːmˈevə,
  whereas ˌweərˈæz, whereby weəˈbaɪ, wherein weərˈɪn, whereupon ˌweərəˈpɒn, alongside əˌlɒŋˈsaɪd,
  hooray huˈreɪ, halfway ˌhɑːfˈweɪ, dunno dəˈnəʊ, multiply ˈmʌltɪplaɪ, multiplies ˈmʌltɪplaɪz,
  multiplied ˈmʌltɪplaɪd, multiplying ˈmʌltɪplaɪɪŋ, interrupt ˌɪntəˈrʌpt, interrupts ˌɪntəˈrʌpts,
  interrupted ˌɪntəˈrʌptɪd, interrupting ˌɪntəˈrʌptɪŋ, chlorophyll ˈklɒrəfɪl,
  unite juˈnaɪt juˈnaɪt, indoors ˌɪnˈdɔːz ˌɪnˈdɔːrz, midday ˌmɪdˈdeɪ ˌmɪdˈdeɪ,
  email ˈiːmeɪl ˈiːmeɪl, emails ˈiːmeɪlz ˈiːmeɪlz, baseball ˈbeɪsbɔːl ˈbeɪsbɔːl,
  goodnight ɡʊdˈnaɪt ɡʊdˈnaɪt, overcome ˌəʊvəˈkʌm ˌoʊvərˈkʌm, everyday ˈevrideɪ ˈevrideɪ,
  superhero ˈsuːpəhɪərəʊ ˈsuːpərhɪroʊ`);

const TEEN_PATTERN = /^(?:thir|four|fif|six|seven|eigh|nine)teen(?:th)?s?$/;

const COMPOUND_NUMBER_PATTERN = /^((?:twen|thir|for|fif|six|seven|eigh|nine)ty)-(\w+)$/;

/** These rules remove the regular differences between UK and US transcriptions. */
const ACCENT_NEUTRALIZING_RULES: readonly Replacement[] = [
  [/[əo]ʊ/g, 'O'],
  [/ɒ/g, 'ɑ'],
  [/(?<=[ɪeʊ])ə/g, ''],
  // US speech usually has no j in new, tune and duty.
  [/(?<=[tdnszlθ])j(?=[uʊ])/g, ''],
  [/[ˌːr]/g, ''],
];

/** Unlike the j of value and menu, this one is optional. */
const STRESSED_YOD_PATTERN = /(?:^|[ˈˌ])s?[tdn]ˈ?j[uʊ]|[dn]ˈj[uʊ]/;

function removeAccentFeatures(ipa: string): string {
  return applyReplacements(ipa, ACCENT_NEUTRALIZING_RULES);
}

/** CMUdict lists homographs alphabetically, so the one that agrees with `ukIpa` is moved first. */
function sortByAgreement(usIpas: readonly string[], ukIpa: string): string[] {
  const neutralUkIpa = removeAccentFeatures(ukIpa);
  const hasUkStress = (ipa: string): boolean => /^ˈ/.test(ipa) === /^ˈ/.test(ukIpa);
  const getScore = (ipa: string): number =>
    Number(removeAccentFeatures(ipa) === neutralUkIpa) +
    Number(hasUkStress(ipa)) -
    Number(STRESSED_YOD_PATTERN.test(ipa)) / 2;
  return [...usIpas].sort((first, second) => getScore(second) - getScore(first));
}

/** An unstressed final -y, -ies or -ied has the short vowel i, which both sources write unevenly. */
function shortenFinalVowel(word: string, ipa: string): string {
  if (!/(?:y|ie[sd])$/.test(word)) return ipa;
  return ipa.replace(/(?<=ˈ.*[aeiouæɑɒɔəɜɪʊʌ].*[^aeɔ])(?:iː|ɪ)(?=[zd]?$)/, 'i');
}

/** eSpeak gives "thirteen" the stress of "thirty". */
function correctTeenStress(word: string, ipa: string): string {
  return TEEN_PATTERN.test(word) ? ipa.replace(/^ˈ(.+)(?=tiːn)/, 'ˌ$1ˈ') : ipa;
}

/** Puts the primary stress on the second part: ˌtwentiˈwʌn. */
function joinNumberIpas(tensIpa: string, unitIpa: string): string {
  return tensIpa.replace('ˈ', 'ˌ') + (unitIpa.includes('ˈ') ? unitIpa : `ˈ${unitIpa}`);
}

/** Both sources misplace the stress or a vowel in "twenty-one", so it is built from its parts. */
function correctCompoundNumbers({ uk, us }: EnglishTranscriptions): void {
  for (const word of uk.keys()) {
    const [, tens = '', unit = ''] = COMPOUND_NUMBER_PATTERN.exec(word) ?? [];
    const [ukTens, ukUnit] = [uk.get(tens), uk.get(unit)];
    const [usTens, usUnit] = [us.get(tens)?.[0], us.get(unit)?.[0]];
    if (ukTens && ukUnit) uk.set(word, joinNumberIpas(ukTens, ukUnit));
    if (usTens && usUnit) us.set(word, [joinNumberIpas(usTens, usUnit)]);
  }
}

/** Transcribes `words` in both accents. The US result also has every word of `cmuDictionary`. */
export async function transcribeEnglish(
  words: readonly string[],
  cmuDictionary: ReadonlyMap<string, string[]>,
): Promise<EnglishTranscriptions> {
  const findCmuIpas = (word: string): string[] | undefined =>
    cmuDictionary.get(word) ?? cmuDictionary.get(getAmericanSpelling(word));
  const ukSymbols = await transcribeWords(words, 'en-gb-x-rp');
  const usSymbols = await transcribeWords(
    words.filter((word) => !findCmuIpas(word)),
    'en-us',
  );

  const transcriptions = { uk: new Map<string, string>(), us: new Map(cmuDictionary) };
  for (const [word, symbols] of ukSymbols) {
    const [ukIpa = correctTeenStress(word, convertEspeakSymbols(symbols, 'uk')), ...usOverrides] =
      IPA_OVERRIDES.get(word) ?? STRESS_OVERRIDES.get(word) ?? [];
    const usIpas = findCmuIpas(word) ?? [convertEspeakSymbols(usSymbols.get(word) ?? [], 'us')];
    transcriptions.uk.set(word, shortenFinalVowel(word, ukIpa));
    transcriptions.us.set(
      word,
      [...usOverrides, ...sortByAgreement(usIpas, ukIpa)].map((ipa) =>
        shortenFinalVowel(word, ipa),
      ),
    );
  }
  correctCompoundNumbers(transcriptions);
  return transcriptions;
}
