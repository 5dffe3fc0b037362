import fc from 'fast-check';

import { sliceText } from '../../text/ranges';
import { findTextProblem } from '../findTextProblem';
import { splitText } from '../splitText';

function listParts(text, language = 'en') {
  return splitText(text, language).map((range) => sliceText(text, range));
}

test('keeps 5,000 characters in one part and splits 5,001', () => {
  expect(listParts('a'.repeat(5000))).toHaveLength(1);
  expect(listParts('a'.repeat(5001))).toHaveLength(2);
});

test.each([
  ['en', '“Ask Mr. Oak about it today.” '],
  ['zh', '他说：“今天天气很好。”'],
])('splits %s between sentences', (language, sentence) => {
  const parts = listParts(sentence.repeat(1000).trim(), language);

  expect(parts.length).toBeGreaterThan(2);
  expect(parts.map((part) => part.replaceAll(sentence.trim(), '').trim()).join('')).toBe('');
});

test('splits one long sentence at a space', () => {
  const parts = listParts('(well-known) '.repeat(500).trim());

  expect(new Set(parts.flatMap((part) => part.split(' ')))).toEqual(new Set(['(well-known)']));
});

test.each([
  ['leading', `* * *\n${'word '.repeat(1200).trim()}`],
  ['trailing', `${'Some word. '.repeat(454).trim()}\n* * * * * * *`],
])('does not make a part of a %s divider', (_name, text) => {
  expect(listParts(text)).toHaveLength(2);
  expect(findTextProblem(text, 'en')).toBeNull();
});

test('never truncates, exceeds the limit or splits a surrogate pair', () => {
  const run = fc
    .tuple(
      fc.constantFrom('a', '😀', '𠮷', 'A cat. ', 'cat ', '.', '山。'),
      fc.integer({ min: 1, max: 3000 }),
    )
    .map(([unit, count]) => unit.repeat(count));
  const property = fc.property(
    fc.array(run, { minLength: 1, maxLength: 5 }),
    fc.constantFrom('en', 'zh'),
    (runs, language) => {
      const text = runs.join('').trim();

      const parts = listParts(text, language);

      expect(parts.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(parts.filter((part) => !part || part.length > 5000 || /\p{Cs}/u.test(part))).toEqual(
        [],
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 150 });
});
