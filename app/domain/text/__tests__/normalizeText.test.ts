import fc from 'fast-check';

import { LANGUAGES } from '../language';
import { normalizeText } from '../normalizeText';

test.each([
  ['CRLF and extra blank lines', 'en', '\ufeffOne.\r\n \r\n\r\n\r\nTwo.\r\n', 'One.\n\nTwo.'],
  ['unusual spaces', 'en', ' a\u00a0big\t\u2009 dog\u3000ran ', 'a big dog ran'],
  ['invisible characters', 'en', 'sun\u200bny \u200ed\u0000ay\ufffc', 'sunny day'],
  ['soft hyphens', 'en', 'a yel\u00adlow um\u00ad\r\nbrella', 'a yellow umbrella'],
  ['ligatures', 'en', 'The ﬁrst ﬂy is oﬀ', 'The first fly is off'],
  ['styled letters', 'en', '𝐁𝐢𝐠 news', 'Big news'],
  ['accent keys as apostrophes', 'en', 'I don´t, it`s', 'I don’t, it’s'],
  ['citations', 'en', 'It flew.[1][23] Fill in [4].', 'It flew. Fill in [4].'],
  ['word processor bullets', 'en', '\uf0b7\tEggs\n\uf0b7\tMilk', '• Eggs\n• Milk'],
  ['half a surrogate pair', 'en', 'Hi \ud83d there', 'Hi there'],
  ['decomposed accents', 'es', 'El nin\u0303o hablo\u0301', 'El niño habló'],
  ['decomposed Hangul', 'ko', '학교에 가요'.normalize('NFD'), '학교에 가요'],
  ['Kangxi radicals', 'zh', '⼤⼭', '大山'],
  ['half-width katakana', 'ja', 'ﾊﾟﾝです', 'パンです'],
  ['inline furigana', 'ja', '山（やま）に登《のぼ》る（約二時間）', '山に登る（約二時間）'],
])('cleans %s', (_name, language, text, expectedText) => {
  expect(normalizeText(text, language)).toBe(expectedText);
});

test.each([
  ['en', 'a yel-\nlow hat', 'a yellow hat'],
  ['en', 'twenty-\nsix', 'twenty-six'],
  ['en', 'a mother-in-\nlaw', 'a mother-in-law'],
  ['en', 'Anglo-\nSaxon', 'Anglo-Saxon'],
  ['en', 'un-\nknown non-\nsense', 'unknown nonsense'],
  ['es', 'una mari-\nposa', 'una mariposa'],
  ['fr', 'peut-\nêtre, dit-\nil, la mai-\nson', 'peut-être, dit-il, la maison'],
])('joins a word at a line end: %s %j', (language, text, expectedText) => {
  expect(normalizeText(text, language)).toBe(expectedText);
});

test.each([
  ['curly quotes and emoji', 'en', '“It’s us 👨‍👩‍👧 ❤️,” she said.'],
  ['spaces in Latin text', 'ja', '時々 ice cream を食べる'],
  [
    'a poem',
    'en',
    'The wind came over the hill last night\nAnd shook the apples from the tree\nIt left them shining in the light\nFor you and me',
  ],
  [
    'a poem in lower case',
    'es',
    'La luna baja despacio\npor la escalera del mar\ny deja sobre la arena\nsus ganas de cantar',
  ],
  [
    'a punctuated poem',
    'fr',
    'Le vent se lève au bord de la rivière,\nil fait danser les feuilles du bouleau,\npuis il repart, léger, vers la clairière,\net laisse un pli sur le miroir de l’eau.',
  ],
  [
    'free verse',
    'en',
    'I waited. The kettle sang its one long note\nand stopped\nand you\ncame in\nwith snow on your sleeves',
  ],
  ['a Chinese poem', 'zh', '小船摇过青山下，\n白鸟飞回绿水边。\n风来了\n雨也来了'],
  ['a haiku', 'ja', '朝の雨\n小さな傘が\n二つ行く'],
  [
    'a script',
    'en',
    'Ben: Have you seen my blue jacket anywhere in the house this morning\nMum: It is behind the door\nBen: Thanks',
  ],
  [
    'a dialogue',
    'es',
    '—¿Has visto mi chaqueta azul por alguna parte de la casa esta mañana?\n—Está detrás de la puerta.',
  ],
  [
    'quoted turns',
    'en',
    '“Have you seen my blue jacket anywhere in the house this morning?”\n“Behind the door.”',
  ],
  [
    'a numbered list',
    'en',
    '1. Wash your hands well with soap and plenty of warm running water\n2. Dry them',
  ],
  [
    'a lettered list',
    'en',
    'Which animal sleeps for most of the day in a tall eucalyptus tree?\na) a koala\nb) a horse',
  ],
  ['a list of words', 'en', 'apples\nbrown bread\nmilk'],
  [
    'a heading',
    'en',
    'The Lost Key\nMia looked under the bed, behind the sofa and inside every one of her shoes.',
  ],
  [
    'one sentence on each line',
    'en',
    'Mia looked under the bed, behind the sofa and inside all her shoes.\nThe key was in her pocket.',
  ],
])('keeps %s', (_name, language, text) => {
  expect(normalizeText(text, language)).toBe(text);
});

test('unwraps a page of a PDF and keeps its heading, paragraphs and list', () => {
  const text = [
    'How Bees Work',
    'A colony can hold many thousands of bees, and each of them has a job that',
    'changes with age. Young workers clean the cells and feed the lar-',
    'vae. Older ones fly as far as five kilometres from the hive, says Dr.',
    'Lane.',
    'They collect:',
    '• nectar, which the colony slowly turns into honey and then stores for the',
    'winter',
    '• pollen',
  ].join('\n');

  expect(normalizeText(text, 'en').split('\n')).toEqual([
    'How Bees Work',
    'A colony can hold many thousands of bees, and each of them has a job that changes with age. Young workers clean the cells and feed the larvae. Older ones fly as far as five kilometres from the hive, says Dr. Lane.',
    'They collect:',
    '• nectar, which the colony slowly turns into honey and then stores for the winter',
    '• pollen',
  ]);
});

test('joins French punctuation that wrapping moved to the next line', () => {
  const text =
    'Le chat regarde longtemps la porte fermée et demande : « Qui est là\n? » Personne ne répond.';

  expect(normalizeText(text, 'fr')).toBe(text.replace('\n', ' '));
});

test('keeps a poem beside wrapped prose', () => {
  const prose = 'We read this at school today. Our teacher\nlikes it more than any other poem.';
  const poem = 'the rain is soft\nthe road is long\nwe walk it home';

  expect(normalizeText(`${prose}\n\n${poem}`, 'en')).toBe(`${prose.replace('\n', ' ')}\n\n${poem}`);
});

test('is idempotent on any text', () => {
  const unit = fc.constantFrom(
    ...'\n\n\r -.:“—\u00ad\u200d\u0301山😀',
    'The old dog slept',
    'under a tree',
    '（あ）',
    '[1]',
  );
  const property = fc.property(
    fc.string({ unit, maxLength: 60, size: 'max' }),
    fc.constantFrom(...LANGUAGES),
    (text, language) => {
      const normalizedText = normalizeText(text, language);

      expect(normalizeText(normalizedText, language)).toBe(normalizedText);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
