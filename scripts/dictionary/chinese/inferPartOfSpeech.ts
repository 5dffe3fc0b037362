import type { PartOfSpeech } from '../../../app/domain/dictionary/types';
import { findEnglishPartOfSpeech } from './findEnglishPartOfSpeech';
import type { CedictEntry } from './readCedict';

/** By the first letter of a jieba tag. Its noun, name, number and counter tags are unreliable. */
const PARTS_OF_SPEECH_BY_TAG: Record<string, PartOfSpeech> = {
  a: 'adjective',
  b: 'adjective',
  z: 'adjective',
  c: 'conjunction',
  d: 'adverb',
  e: 'interjection',
  o: 'interjection',
  i: 'phrase',
  l: 'phrase',
  p: 'preposition',
  r: 'pronoun',
  u: 'particle',
  y: 'particle',
};

const NUMERAL_PATTERN = /^第?[零一二两三四五六七八九十百千万亿几多]+$/;

/** jieba has one tag for all readings of a word, so the first definition takes precedence. */
export function inferPartOfSpeech(entry: CedictEntry, jiebaTag = ''): PartOfSpeech {
  const definition = (entry.definitions[0] ?? '').replace(/^(?:\([^)]*\) )+/, '');
  if (entry.isName) return 'name';
  if (definition.startsWith('classifier')) return 'counter';
  if (NUMERAL_PATTERN.test(entry.simplified) && jiebaTag === 'm') return 'number';
  if (/\bparticle (?:used|indicating|for|expressing)|(?:modal|final) particle/.test(definition)) {
    return 'particle';
  }
  if (definition.startsWith('to ')) return jiebaTag === 'i' ? 'phrase' : 'verb';

  const taggedPartOfSpeech =
    jiebaTag === 'zg' ? undefined : PARTS_OF_SPEECH_BY_TAG[jiebaTag[0] ?? ''];
  return taggedPartOfSpeech ?? findEnglishPartOfSpeech(definition.split(/,| \(/)[0] ?? '');
}
