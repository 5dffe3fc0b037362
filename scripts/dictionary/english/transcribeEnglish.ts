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
    const [ukIpa = convertEspeakSymbols(symbols, 'uk'), ...usOverrides] =
      IPA_OVERRIDES.get(word) ?? [];
    const usIpas = findCmuIpas(word) ?? [convertEspeakSymbols(usSymbols.get(word) ?? [], 'us')];
    transcriptions.uk.set(word, shortenFinalVowel(word, ukIpa));
    transcriptions.us.set(
      word,
      [...usOverrides, ...sortByAgreement(usIpas, ukIpa)].map((ipa) =>
        shortenFinalVowel(word, ipa),
      ),
    );
  }
  return transcriptions;
}
