import { selectDrillWords } from '../selectDrillWords';

function selectWords(partsOfSpeechByWord) {
  const candidates = Object.entries(partsOfSpeechByWord).map(([word, partOfSpeech]) => ({
    missedWord: { word, language: 'en', sentence: '', heardText: null },
    partOfSpeech,
  }));
  return selectDrillWords(candidates).map(({ word }) => word);
}

test.each(['noun', 'verb', 'adjective', 'adverb'])(
  'puts a content word (%s) before a function word',
  (partOfSpeech) => {
    expect(selectWords({ of: 'preposition', well: partOfSpeech })).toEqual(['well', 'of']);
  },
);

test('puts a word that the dictionary lacks last', () => {
  expect(selectWords({ Zorblat: undefined, of: 'preposition' })).toEqual(['of', 'Zorblat']);
});

test('keeps the first five content words in their given order', () => {
  const words = selectWords({
    of: 'preposition',
    sail: 'verb',
    boat: 'noun',
    red: 'adjective',
    slowly: 'adverb',
    moon: 'noun',
    sea: 'noun',
  });

  expect(words).toEqual(['sail', 'boat', 'red', 'slowly', 'moon']);
});

test('selects nothing from no candidates', () => {
  expect(selectWords({})).toEqual([]);
});
