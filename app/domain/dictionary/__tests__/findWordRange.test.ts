import { createSpacedPronunciations } from '../createSpacedPronunciations';
import { findWordRange } from '../findWordRange';

function findWord(text, charIndex, pronunciations) {
  const { charStart, charEnd } = findWordRange(text, charIndex, pronunciations);
  return text.slice(charStart, charEnd);
}

test.each([
  ['fr', "Aujourd’hui, l'ours dort.", 0, 'Aujourd’hui'],
  ['fr', "Aujourd’hui, l'ours dort.", 15, "l'ours"],
  ['fr', 'Où va-t-il ?', 8, 'va-t-il'],
  ['en', 'She is twenty-six.', 7, 'twenty-six'],
  ['en', 'Wait--stop—now', 6, 'stop'],
  ['en', '"Run!"', 2, 'Run'],
  ['en', 'Run, Tom', 3, ''],
  ['en', 'Run', 99, ''],
  ['ko', '나는 학교에 가요.', 4, '학교에'],
])('in the %s text %j, selects at index %i the word %j', (language, text, charIndex, expected) => {
  const pronunciations = createSpacedPronunciations(language, () => []);

  expect(findWord(text, charIndex, pronunciations)).toBe(expected);
});

test('selects the covering segment of a later Chinese sentence', () => {
  const segmentWords = (text) =>
    Array.from(text.matchAll(/图书馆|\p{L}/gu), (match) => ({
      charStart: match.index,
      charEnd: match.index + match[0].length,
    }));

  const word = findWord('天晴了。我去图书馆。', 7, { language: 'zh', segmentWords });

  expect(word).toBe('图书馆');
});
