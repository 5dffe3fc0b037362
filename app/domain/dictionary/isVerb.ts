import type { DictionaryEntry } from './types';

export function isVerb({ partOfSpeech }: DictionaryEntry): boolean {
  return partOfSpeech === 'verb' || partOfSpeech === 'auxiliary';
}
