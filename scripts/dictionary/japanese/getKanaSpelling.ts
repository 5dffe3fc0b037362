import { convertToHiragana } from '../../../app/domain/dictionary/japanese/kana';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';

/** A shorter word in hiragana is more often a part of another word. */
const MIN_RESPELLED_LENGTH = 3;

/** Returns a word as books for young children print it. They write ツバメ as つばめ. */
export function getKanaSpelling({ headword, reading, partOfSpeech }: DictionaryEntry): string {
  const kana = reading ?? '';
  const isRespelled =
    partOfSpeech === 'noun' && kana === headword && kana.length >= MIN_RESPELLED_LENGTH;
  return isRespelled ? convertToHiragana(kana) : kana;
}
