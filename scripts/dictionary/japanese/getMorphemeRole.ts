import type { MorphemeRole } from '../../../app/domain/dictionary/japanese/japaneseAssets';
import type { IpadicEntry } from './readIpadic';

/** Each matches an entry's tag, conjugation type and base form, separated by spaces. */
const ENDING_PATTERNS = [
  /^助動詞\S+ 特殊・(?:タ|ナイ|タイ|マス|ヌ) /,
  /^助動詞.* [うん]$/,
  /^動詞,接尾.* (?:ら?れる|さ?せる|がる)$/,
  /^動詞,非自立.* (?:[てで]る|[ちじ]ゃう|[とど]く)$/,
  /^助詞,(?:接続|並立)助詞.* (?:て|で|ば|ちゃ|じゃ|ながら|つつ|たり|だり)$/,
  /^名詞,接尾,(?:助動詞語幹|特殊).* (?:そう|さ)$/,
];
const STEM_FORM_PATTERN = /^(?:未然|連用|仮定形|ガル接続)/;

export function getMorphemeRole(entry: IpadicEntry): MorphemeRole {
  const { tag, conjugationType, conjugatedForm, baseForm, spelling } = entry;
  if (tag.startsWith('名詞,数')) return 'numeral';
  if (tag.startsWith('名詞,接尾,助数詞')) return 'counter';

  const description = `${tag} ${conjugationType} ${baseForm}`;
  const isEnding = ENDING_PATTERNS.some((pattern) => pattern.test(description));
  // The copula's で is a word of its own, even before ない.
  const isStem =
    STEM_FORM_PATTERN.test(conjugatedForm) && !(baseForm === 'だ' && spelling === 'で');
  if (isEnding) return isStem ? 'stemEnding' : 'ending';
  return isStem ? 'stem' : 'word';
}
