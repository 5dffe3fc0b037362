import {
  applyReplacements,
  type Replacement,
} from '../../../app/domain/dictionary/applyReplacements';
import { parseWordTable } from '../parseWordTable';
import { transcribeWords } from '../transcribeWords';
import { convertEspeakSymbols } from './englishIpa';

export interface EnglishTranscriptions {
  uk: Map<string, string>;
  /** The likeliest pronunciation is first. */
  us: Map<string, string[]>;
}

/** UK and US IPA where eSpeak reads a letter name, a regional form or the rarer homograph. */
const IPA_OVERRIDES = parseWordTable(`
  a ə ə, the ðə ðə, than ðæn ðæn, one wʌn wʌn, ones wʌnz wʌnz, once wʌns wʌns, none nʌn nʌn,
  someone ˈsʌmwʌn ˈsʌmwʌn, anyone ˈeniwʌn ˈeniwʌn, everyone ˈevriwʌn ˈevriwʌn, year jɪə jɪr,
  years jɪəz jɪrz, live lɪv lɪv, use juːz juːz, close kləʊz kloʊz, wind wɪnd wɪnd, maybe ˈmeɪbi ˈmeɪbi,
  into ˈɪntuː ˈɪntuː, gonna ˈɡɒnə ˈɡɑːnə, yeah jeə jæ, ms mɪz mɪz`);

const AMERICAN_SPELLING_RULES: readonly Replacement[] = [
  [/(?<=[a-z]{2})our(?=$|s$|ed|ing|ite|ful|less|hood|abl|er|ly)/, 'or'],
  [/(?<=[a-z]{3}[iy])s(?=(?:e[ds]?|ers?|ing|ations?)$)/, 'z'],
  [/(?<=[bt])re(?=s?$)/, 'er'],
  [/(?<=[a-z]{2}[ae])ll(?=ed$|ing$|[eo]rs?$|ous)/, 'l'],
  [/(?<=fe|ce|te)nce(?=s?$)/, 'nse'],
  [/ogue(?=s?$)/, 'og'],
  [/mme(?=s?$)/, 'm'],
];

/** Removes the regular differences between UK and US transcriptions from `ipa`. */
function removeAccentFeatures(ipa: string): string {
  return ipa.replace(/[əo]ʊ/g, 'O').replace(/ɒ/g, 'ɑ').replace(/[ˌːr]/g, '');
}

/** CMUdict lists homographs alphabetically, so the one that agrees with `ukIpa` is moved first. */
function sortByAgreement(usIpas: readonly string[], ukIpa: string): string[] {
  const neutralUkIpa = removeAccentFeatures(ukIpa);
  const hasUkStress = (ipa: string): boolean => /^ˈ/.test(ipa) === /^ˈ/.test(ukIpa);
  const getScore = (ipa: string): number =>
    Number(removeAccentFeatures(ipa) === neutralUkIpa) + Number(hasUkStress(ipa));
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
    cmuDictionary.get(word) ?? cmuDictionary.get(applyReplacements(word, AMERICAN_SPELLING_RULES));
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
