import { convertToHiragana, isKanaText } from '../../../app/domain/dictionary/japanese/kana';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { getBaseReading, isProperName, type IpadicEntry } from './readIpadic';

export const JAPANESE_WORD_PATTERN = /^[\u3041-\u3096\u30a1-\u30faー々〆〇\u3400-\u9fff]+$/;
const RARE_FORM_PATTERN = /^(?:文語基本形|未然ヌ接続|連用ゴザイ接続|体言接続|仮定縮約|命令ｙｏ)/;
/** IPADIC gives a higher cost to the names that its training corpus lacks. */
const MAX_NAME_COST = 84;
const UNLISTED_READING_PENALTY = 30;

function isRareForm({ tag, conjugatedForm, baseForm }: IpadicEntry): boolean {
  if (!/^(?:動詞|形容詞),自立/.test(tag) || baseForm === 'する' || baseForm === 'ない')
    return false;
  return (
    RARE_FORM_PATTERN.test(conjugatedForm) || (/^形/.test(tag) && /^命令/.test(conjugatedForm))
  );
}

function isUsefulName(entry: IpadicEntry, jmdictSpellings: ReadonlySet<string>): boolean {
  const { spelling, tag, cost } = entry;
  if (spelling.length === 1 || isKanaText(spelling)) {
    return cost <= MAX_NAME_COST - 8 || tag.endsWith('国');
  }
  const isShortPersonalName = tag.includes('人名') && spelling.length === 2;
  return isShortPersonalName || cost <= MAX_NAME_COST || jmdictSpellings.has(spelling);
}

/**
 * Returns the entries that are worth their size. A reading that the glossary omits costs more,
 * since IPADIC's costs come from newspapers and often tie: 日本 is にほん before にっぽん.
 */
export function selectIpadicEntries(
  ipadic: readonly IpadicEntry[],
  glossary: readonly DictionaryEntry[],
  jmdictSpellings: ReadonlySet<string>,
): IpadicEntry[] {
  const headwords = new Set(glossary.map((entry) => entry.headword));
  const readings = new Set(
    glossary.map((entry) => entry.headword + convertToHiragana(entry.reading ?? '')),
  );

  function hasUnlistedReading(entry: IpadicEntry): boolean {
    const { baseForm, tag } = entry;
    if (!headwords.has(baseForm) || isKanaText(baseForm) || baseForm === '来る') return false;
    return !/接尾|接頭|非自立/.test(tag) && !readings.has(baseForm + getBaseReading(entry));
  }

  return ipadic
    .filter((entry) => JAPANESE_WORD_PATTERN.test(entry.spelling) && !/^記号/.test(entry.tag))
    .filter((entry) => !isRareForm(entry))
    .filter(
      (entry) =>
        !isProperName(entry) ||
        readings.has(entry.spelling + entry.reading) ||
        (!headwords.has(entry.spelling) && isUsefulName(entry, jmdictSpellings)),
    )
    .map((entry) =>
      hasUnlistedReading(entry) ? { ...entry, cost: entry.cost + UNLISTED_READING_PENALTY } : entry,
    );
}
