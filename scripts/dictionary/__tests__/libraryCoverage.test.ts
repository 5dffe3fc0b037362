import { LANGUAGES } from '../../../app/domain/text/language';
import { createNodeDictionary } from '../createNodeDictionary';
import { listPrintedWords } from '../listPrintedWords';

const dictionary = createNodeDictionary();

async function findMissingWords(text, language, properNames) {
  const words = new Set(listPrintedWords(text, await dictionary.loadPronunciations(language)));
  const missingWords = [];
  for (const word of words) {
    const { ipa, entries } = await dictionary.lookUpWord(word, language, 'uk');
    if (!ipa || entries.length === 0) missingWords.push(word);
  }
  // A name may carry a particle, or be segmented into parts.
  return missingWords.filter(
    (word) => !properNames.some((name) => word.includes(name) || name.includes(word)),
  );
}

test.each(LANGUAGES)('has every word of the %s library except proper names', async (language) => {
  const items = require(`../../../content/library/${language}.json`);
  const text = items.map((item) => item.text).join('\n');
  const properNames = items.flatMap((item) => item.properNames);

  const missingWords = await findMissingWords(text, language, properNames);

  expect(items.length).toBeGreaterThan(0);
  expect(missingWords).toEqual([]);
});
