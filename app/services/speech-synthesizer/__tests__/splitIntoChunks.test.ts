import fc from 'fast-check';

import { splitIntoChunks } from '../splitIntoChunks';

test.each([
  ['one two three', 9, ['one two ', 'three']],
  ['小猫，在睡觉', 4, ['小猫，', '在睡觉']],
  ['ab𠮷c', 3, ['ab', '𠮷c']],
  [' \n', 10, []],
])('%j in chunks of %i is %j', (text, maxLength, expectedTexts) => {
  expect(splitIntoChunks(text, maxLength).map((chunk) => chunk.text)).toEqual(expectedTexts);
});

test('chunks fit the limit, keep their offsets and omit only white space', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', ' ', '、', '𠮷'), maxLength: 60 });
  const property = fc.property(textArbitrary, fc.integer({ min: 2, max: 9 }), (text, maxLength) => {
    const chunks = splitIntoChunks(text, maxLength);

    for (const chunk of chunks) {
      expect(chunk.text.length).toBeLessThanOrEqual(maxLength);
      expect(text.startsWith(chunk.text, chunk.charStart)).toBe(true);
    }
    const joinedText = chunks.map((chunk) => chunk.text).join('');
    expect(joinedText.replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
  });

  fc.assert(property, { seed: 20270110 });
});
