import { findWordInSentence } from '../findWordInSentence';

test.each([
  [
    'skips a match inside a longer word',
    'he',
    'Then the boy said he ran.',
    'en',
    { charStart: 18, charEnd: 20 },
  ],
  [
    'finds a word of several characters',
    '图书馆',
    '我们去图书馆。',
    'zh',
    { charStart: 3, charEnd: 6 },
  ],
  ['returns null without a sentence', 'cat', '', 'en', null],
])('%s', (_name, word, sentence, language, expectedRange) => {
  expect(findWordInSentence({ word, sentence, language, heardText: null })).toEqual(expectedRange);
});
