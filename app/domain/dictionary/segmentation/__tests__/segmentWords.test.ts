import fc from 'fast-check';

import japaneseLibrary from '../../../../../content/library/ja.json';
import chineseLibrary from '../../../../../content/library/zh.json';
import { createNodeDictionary } from '../../../../../scripts/dictionary/createNodeDictionary';
import { findTokenRanges } from '../../../text/findTokenRanges';

const CHARACTERS = [
  ..."一三十人本日月時々行得地長长学校飲みましたっんはカタナーｶﾞヶ𠮷龘 、。「」\nab3.'é\u3099\ufe00",
];
const arbitraryText = fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength: 30 });

describe.each([
  ['zh', chineseLibrary],
  ['ja', japaneseLibrary],
])('%s', (language, library) => {
  const dictionary = createNodeDictionary();
  let table;

  beforeAll(async () => {
    table = await dictionary.loadPronunciations(language);
  });

  test('every token lies in exactly one segment', () => {
    const property = fc.property(arbitraryText, (text) => {
      const segments = table.segmentWords(text);

      for (const { charStart, charEnd } of findTokenRanges(text, language)) {
        const covering = segments.filter(
          (word) => word.charStart <= charStart && charEnd <= word.charEnd,
        );
        expect(covering).toHaveLength(1);
      }
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('every annotation is non-empty and lies in its segment', () => {
    const property = fc.property(arbitraryText, (text) =>
      table
        .segmentWords(text)
        .every((word) =>
          word.annotations.every(
            (ruby) =>
              ruby.text !== '' &&
              word.charStart <= ruby.charStart &&
              ruby.charStart < ruby.charEnd &&
              ruby.charEnd <= word.charEnd,
          ),
        ),
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test.each(['', 'cat', '42', '。'])('"%s" has no sound key', (word) => {
    expect(table.getSoundKeys(word)).toEqual([]);
  });

  test('every word of the library but its proper names has an entry and IPA', async () => {
    const words = library.flatMap(({ title, text, properNames }) => {
      const passage = `${title}\n${text}`;
      return table
        .segmentWords(passage)
        .map((word) => passage.slice(word.charStart, word.charEnd))
        .filter((word) => !properNames.includes(word));
    });

    const missingWords = [];
    for (const word of new Set(words)) {
      const { entries, ipa } = await dictionary.lookUpWord(word, language, 'uk');
      if (entries.length === 0 || !ipa) missingWords.push(word);
    }

    expect(missingWords).toEqual([]);
  });

  test('every Han character of the library has an annotation', () => {
    const text = library.map((item) => item.text).join('\n');

    const annotations = table.segmentWords(text).flatMap((word) => word.annotations);

    const annotatedText = annotations
      .map((ruby) => text.slice(ruby.charStart, ruby.charEnd))
      .join('');
    expect(annotatedText.match(/\p{Script=Han}/gu)).toEqual(text.match(/\p{Script=Han}/gu));
  });
});
