import fc from 'fast-check';

import { createNodeDictionary } from '../../../../scripts/dictionary/createNodeDictionary';
import { type Accent, ACCENTS, type Language, LANGUAGES } from '../../text/language';
import { findSoundTip } from '../findSoundTip';
import { CONFUSABLE_PAIRS } from './confusablePairs';

const dictionary = createNodeDictionary();

async function getIpa(word: string, language: Language, accent: Accent) {
  const { ipa } = await dictionary.lookUpWord(word, language, accent);
  if (ipa === null) throw new Error(`The ${language} dictionary has no IPA for "${word}".`);
  return ipa;
}

async function compareWords(
  printedWord: string,
  heardWord: string,
  language: Language,
  accent: Accent = 'uk',
) {
  const expectedIpa = await getIpa(printedWord, language, accent);
  const tip = findSoundTip(expectedIpa, await getIpa(heardWord, language, accent), language);
  return tip && { ...tip, markedSound: expectedIpa.slice(tip.charStart, tip.charEnd) };
}

describe.each(LANGUAGES)('confusable words in %s', (language) => {
  describe.each(language === 'en' ? ACCENTS : ACCENTS.slice(0, 1))(
    'with the accent setting %s',
    (accent) => {
      test.each(CONFUSABLE_PAIRS[language])(
        '%s heard as %s marks %s with the tip %s',
        async (printedWord, heardWord, markedSound, id) => {
          const tip = await compareWords(printedWord, heardWord, language, accent);

          expect(tip).toMatchObject({ markedSound, id });
        },
      );
    },
  );
});

test.each([
  ['uk', 'wanted', 'want', 'ɪd', 'droppedEd'],
  ['us', 'wanted', 'want', 'ɪd', 'droppedEd'],
  ['uk', 'boxes', 'box', 'ɪz', 'droppedS'],
  ['us', 'boxes', 'box', 'ɪz', 'droppedS'],
  ['uk', 'heart', 'hat', 'ɑː', 'longAh'],
  ['us', 'heart', 'hat', 'ɑːr', 'longAh'],
  ['uk', 'sport', 'spot', 'ɔː', 'longAw'],
  ['us', 'sport', 'spot', 'ɔːr', 'longAw'],
  ['uk', 'spot', 'sport', 'ɒ', 'shortO'],
  ['us', 'spot', 'sport', 'ɑː', 'shortO'],
] as const)(
  'in %s English, %s heard as %s marks %s with the tip %s',
  async (accent, printedWord, heardWord, markedSound, id) => {
    const tip = await compareWords(printedWord, heardWord, 'en', accent);

    expect(tip).toMatchObject({ markedSound, id });
  },
);

test.each([
  ['en', 'through', 'banana'],
  ['en', 'cat', 'dog'],
  ['en', 'light', 'lemon'],
  ['en', 'valleys', 'well'],
  ['en', 'I', 'oh'],
  ['es', 'perro', 'gato'],
  ['es', 'casa', 'cielo'],
  ['fr', 'poisson', 'cheval'],
  ['fr', 'rue', 'lit'],
  ['zh', '妈', '大'],
  ['zh', '虾', '响'],
  ['zh', '年纪', '年'],
  ['zh', '学校', '朋友'],
  ['ja', '猫', '犬'],
  ['ja', '学校', '電車'],
  ['ko', '달', '물'],
  ['ko', '학교', '사과'],
] as const)('in %s, the unrelated words %s and %s have no tip', async (language, first, second) => {
  expect(await compareWords(first, second, language)).toBeNull();
});

test.each([
  ['en', 'right', 'write'],
  ['es', 'hola', 'ola'],
  ['fr', 'vert', 'verre'],
  ['zh', '他', '她'],
  ['ja', '橋', '箸'],
  ['ko', '낫', '낮'],
] as const)('in %s, the homophones %s and %s have no tip', async (language, first, second) => {
  expect(await compareWords(first, second, language)).toBeNull();
});

test('a tip has a message and a range that skips the stress mark', () => {
  expect(findSoundTip('ˈθɜːti', 'ˈdɜːti', 'en')).toEqual({
    id: 'voicelessTh',
    message: 'Put your tongue between your teeth and blow gently: th.',
    charStart: 1,
    charEnd: 2,
  });
});

test('a typical error takes priority over an earlier difference without a rule', () => {
  expect(findSoundTip('ˈmʌŋkiz', 'ˈdʌŋki', 'en')).toMatchObject({ id: 'droppedS', charStart: 6 });
});

test('the marked range is never empty and lies within the expected IPA', () => {
  const ipa = fc.string({ unit: fc.constantFrom(...'tsɕʰθrlaiɪːˈ˥˩ \u0303\u0348'), maxLength: 5 });

  fc.assert(
    fc.property(ipa, ipa, ipa, fc.constantFrom(...LANGUAGES), (stem, first, second, language) => {
      const tip = findSoundTip(stem + first, stem + second, language);
      fc.pre(tip !== null);

      expect((stem + first).slice(tip.charStart, tip.charEnd)).not.toBe('');
      expect(tip.charEnd).toBeLessThanOrEqual((stem + first).length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe.each(ACCENTS)('numbers in %s English', (accent) => {
  test.each([
    ['thirteen', '30', 'teenEnding'],
    ['14', '40', 'teenEnding'],
    ['15', 'fifty', 'teenEnding'],
    ['16', '60', 'teenEnding'],
    ['17', '70', 'teenEnding'],
    ['18', '80', 'teenEnding'],
    ['19', '90', 'teenEnding'],
    ['thirty', '13', 'tyEnding'],
  ])('%s heard as %s has the tip %s', async (printedWord, heardWord, id) => {
    expect(await compareWords(printedWord, heardWord, 'en', accent)).toMatchObject({ id });
  });
});
