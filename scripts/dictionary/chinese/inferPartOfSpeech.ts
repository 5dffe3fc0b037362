import type { PartOfSpeech } from '../../../app/domain/dictionary/types';
import { findEnglishPartOfSpeech } from './findEnglishPartOfSpeech';
import type { CedictEntry } from './readCedict';

/** By the first letter of a jieba tag. Its noun and name tags are unreliable, and so the default. */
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
  m: 'number',
  p: 'preposition',
  q: 'counter',
  r: 'pronoun',
  u: 'particle',
  y: 'particle',
};

/** jieba has one tag for all readings of a word, so the first definition takes precedence. */
export function inferPartOfSpeech(entry: CedictEntry, jiebaTag = ''): PartOfSpeech {
  const definition = (entry.definitions[0] ?? '').replace(/^(?:\([^)]*\) )+/, '');
  if (entry.isName) return 'name';
  if (definition.startsWith('classifier')) return 'counter';
  if (/\bparticle (?:used|indicating|for|expressing)|(?:modal|final) particle/.test(definition)) {
    return 'particle';
  }
  if (definition.startsWith('to ')) return jiebaTag === 'i' ? 'phrase' : 'verb';

  const taggedPartOfSpeech =
    jiebaTag === 'zg' ? undefined : PARTS_OF_SPEECH_BY_TAG[jiebaTag[0] ?? ''];
  return taggedPartOfSpeech ?? findEnglishPartOfSpeech(definition.split(/,| \(/)[0] ?? '');
}
