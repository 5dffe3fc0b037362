import IONICONS_GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { type Language, LANGUAGES } from '../../text/language';
import { tokenizeText } from '../../text/tokenizeText';
import { getLibraryItems, isPremiumItem, type Level, LEVELS } from '../library';

type WordCountRanges = Record<Level, [minimum: number, maximum: number]>;

const EUROPEAN_RANGES: WordCountRanges = {
  beginner: [40, 70],
  intermediate: [90, 140],
  advanced: [160, 240],
};
const WORD_COUNT_RANGES: Record<Language, WordCountRanges> = {
  en: EUROPEAN_RANGES,
  es: EUROPEAN_RANGES,
  fr: EUROPEAN_RANGES,
  zh: { beginner: [70, 115], intermediate: [150, 230], advanced: [270, 400] },
  ja: { beginner: [100, 170], intermediate: [220, 340], advanced: [390, 580] },
  ko: { beginner: [30, 55], intermediate: [65, 105], advanced: [115, 175] },
};

test('every library item has a unique id', () => {
  const ids = LANGUAGES.flatMap(getLibraryItems).map((item) => item.id);

  expect(new Set(ids).size).toBe(ids.length);
});

describe.each(LANGUAGES)('the %s library', (language) => {
  const items = getLibraryItems(language);

  test('has only items in its language', () => {
    expect(items.filter((item) => item.language !== language)).toEqual([]);
  });

  test('stores the token count of each text as wordCount', () => {
    const tokenCounts = items.map(({ id, text }) => [
      id,
      tokenizeText(text, language).tokens.length,
    ]);

    expect(items.map(({ id, wordCount }) => [id, wordCount])).toEqual(tokenCounts);
  });

  test('uses only Ionicons names as icons', () => {
    expect(items.map((item) => item.icon).filter((icon) => !(icon in IONICONS_GLYPHS))).toEqual([]);
  });

  describe.each(LEVELS)('at %s level', (level) => {
    const levelItems = items.filter((item) => item.level === level);

    test('has 8 items in order', () => {
      expect(levelItems.map((item) => item.order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
    });

    test('has items 1 and 2 as its only free items', () => {
      const freeItems = levelItems.filter((item) => !isPremiumItem(item));

      expect(freeItems.map((item) => item.order)).toEqual([1, 2]);
    });

    test("keeps every length within the level's range", () => {
      const [minimum, maximum] = WORD_COUNT_RANGES[language][level];

      const outliers = levelItems.filter(
        ({ wordCount }) => wordCount < minimum || wordCount > maximum,
      );

      expect(outliers).toEqual([]);
    });
  });
});
