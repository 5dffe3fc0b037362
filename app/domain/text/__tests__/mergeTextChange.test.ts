import fc from 'fast-check';

import { mergeTextChange } from '../mergeTextChange';

test.each([
  [
    'keeps words typed just before a removed block',
    'A cat\n\nPage 4',
    'A cat',
    'A cat sat.\n\nPage 4',
    'A cat sat.',
  ],
  [
    'keeps a word replaced just before a removed block',
    'A cot\n\nPage 4',
    'A cot',
    'A cat\n\nPage 4',
    'A cat',
  ],
  [
    'removes a block and keeps an earlier edit',
    'A cot.\n\nPage 4',
    'A cot.',
    'A cat.\n\nPage 4',
    'A cat.',
  ],
  [
    'removes a block and keeps a later edit',
    'Unit 2\n\nA cot.',
    'A cot.',
    'Unit 2\n\nA cat.',
    'A cat.',
  ],
  [
    'removes a block with its own edit',
    'One.\n\nTwx.\n\nSix.',
    'One.\n\nSix.',
    'One.\n\nTwo.\n\nSix.',
    'One.\n\nSix.',
  ],
  [
    'keeps words typed just after a removed block',
    'Unit 2\n\ncat.',
    'cat.',
    'Unit 2\n\nMy cat.',
    'My cat.',
  ],
  [
    'tells apart blocks that start alike',
    'Tne cat.\n\nTne dog.',
    'Tne dog.',
    'Tne cat.\n\nThe dog.',
    'The dog.',
  ],
  [
    'appends a page after words typed at the end',
    'A cat',
    'A cat\n\nA dog.',
    'A cat sat.',
    'A cat sat.\n\nA dog.',
  ],
  [
    'restores a block',
    'One.\n\nSix.',
    'One.\n\nTwo.\n\nSix.',
    'One!\n\nSix!',
    'One!\n\nTwo.\n\nSix!',
  ],
  ['counts emoji as two code units', '😀 a.\n\nb.', '😀 a.', '😀😀 a.\n\nb.', '😀😀 a.'],
  ['fills an empty editor', '', 'A cat.', '', 'A cat.'],
])('%s', (_name, baseText, changedText, editedText, expectedText) => {
  expect(mergeTextChange(baseText, changedText, editedText)).toBe(expectedText);
});

test('returns null when the edited text has nothing in common with the base', () => {
  expect(mergeTextChange('a '.repeat(2000), 'a', 'b'.repeat(10))).toBeNull();
});

test('returns the only side that changed', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab \n') });
  const property = fc.property(text, text, (baseText, otherText) => {
    expect(mergeTextChange(baseText, otherText, baseText)).toBe(otherText);
    expect(mergeTextChange(baseText, baseText, otherText)).toBe(otherText);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
