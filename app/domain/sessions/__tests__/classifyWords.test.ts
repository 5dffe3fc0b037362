import { classifyWords } from '../classifyWords';
import { scoreReading } from './scoreReading';

function classifyReading(text, correctIndexes, { segments = [], ...options } = {}) {
  const { passage, wordResults } = scoreReading(text, correctIndexes, options);
  const ranges = segments.map((word) => ({
    charStart: text.indexOf(word),
    charEnd: text.indexOf(word) + word.length,
  }));
  return classifyWords(passage, wordResults, ranges);
}

test('lists a missed word once, with its first sentence, whatever its case or apostrophe', () => {
  const words = classifyReading("Don’t run. We don't stop. Go on.", [1, 2, 4], {
    heardTexts: { 0: 'do' },
  });

  expect(words).toEqual({
    missedWords: [{ word: 'Don’t', language: 'en', sentence: 'Don’t run.', heardText: 'do' }],
    correctWords: ['run', 'We', 'stop'],
  });
});

test('one missed character makes its whole Chinese word missed', () => {
  const words = classifyReading('我们去图书馆。', [0, 1, 2, 3, 5], {
    language: 'zh',
    segments: ['我们', '去', '图书馆'],
    heardTexts: { 4: '树' },
  });

  expect(words).toEqual({
    missedWords: [
      { word: '图书馆', language: 'zh', sentence: '我们去图书馆。', heardText: '图树馆' },
    ],
    correctWords: ['我们', '去'],
  });
});

test('a token outside every Japanese segment is a word of its own', () => {
  const words = classifyReading('時々 ice を食べる', [0, 1, 3, 4, 5, 6], {
    language: 'ja',
    segments: ['時々', 'を', '食べる'],
  });

  expect(words.missedWords.map(({ word }) => word)).toEqual(['ice']);
  expect(words.correctWords).toEqual(['時々', 'を', '食べる']);
});

test('a word in which the reader stopped is neither missed nor correct', () => {
  const words = classifyReading('图书馆很安静', [0], {
    language: 'zh',
    segments: ['图书馆', '很', '安静'],
  });

  expect(words).toEqual({ missedWords: [], correctWords: [] });
});

test('keeps whole words on both sides of a word in a very long sentence', () => {
  const text = `${'very '.repeat(100)}odd${' long'.repeat(100)}`;
  const correctIndexes = [...Array(201).keys()].filter((index) => index !== 100);

  const { missedWords } = classifyReading(text, correctIndexes);

  expect(missedWords[0].sentence).toMatch(/^(very ){15,21}odd( long){15,21}$/);
});

test('a word with a dropped character was heard as its other characters', () => {
  const words = classifyReading('おばあさん', [0, 1, 3, 4], {
    language: 'ja',
    segments: ['おばあさん'],
  });

  expect(words.missedWords[0].heardText).toBe('おばさん');
});

test('a skipped word has no heard text', () => {
  const words = classifyReading('我们去', [2], { language: 'zh', segments: ['我们', '去'] });

  expect(words.missedWords).toMatchObject([{ word: '我们', heardText: null }]);
});
