import fc from 'fast-check';

import { createOcrPage } from '../../../../test/fixtures/ocr/createOcrPage';
import { LANGUAGES } from '../../text/language';
import { normalizeText } from '../../text/normalizeText';
import { hasOverlap } from '../../text/ranges';
import { tokenizeText } from '../../text/tokenizeText';
import { composeText } from '../composeText';
import { layOutPages } from '../layOutPages';
import { getBoxTexts, scanPages, scanText } from './scanHelpers';

function getPixelSpans({ wordBoxes }) {
  return wordBoxes.map(({ x, w }) => [Math.round(x * 1000), Math.round((x + w) * 1000)]);
}

describe('text', () => {
  test('is empty without blocks', () => {
    expect(composeText([], 'en')).toEqual({ text: '', wordBoxes: [] });
  });

  test('continues a sentence past a page number onto the next page', () => {
    const positioned = scanPages([createOcrPage(['The fox ran\n14']), createOcrPage(['home.'])]);

    expect(positioned.text).toBe('The fox ran home.');
    expect(positioned.wordBoxes.map((wordBox) => wordBox.imageIndex)).toEqual([0, 0, 0, 1]);
  });

  test('continues a Chinese sentence onto the next page', () => {
    const pages = ['小猫在院子里玩了一天，到了\n晚上，它才慢慢地回到自己的', '小房子里。'].map(
      (text) => createOcrPage([text]),
    );

    expect(scanPages(pages, 'zh').text).toContain('自己的小房子里。');
  });

  test('continues a sentence after "Mr." at the end of a page', () => {
    const pages = ['The fox met Mr.', 'Brown.'].map((text) => createOcrPage([text]));

    expect(scanPages(pages).text).toBe('The fox met Mr. Brown.');
  });

  test('continues a paragraph that starts on the last line of a page', () => {
    const pages = ['우리는 학교에 갑니다.\n\n\n교실에는 새 친구들이', '있습니다.'].map((text) =>
      createOcrPage([text]),
    );

    expect(scanPages(pages, 'ko').text).toContain('친구들이 있습니다.');
  });

  test('does not join a title page to the next page', () => {
    const pages = ['The Hungry Fox', 'Tom had a basket.'].map((text) => createOcrPage([text]));

    expect(scanPages(pages).text).toBe('The Hungry Fox\n\nTom had a basket.');
  });

  test('continues a sentence across a block that is left out', () => {
    const pages = ['The fox ran down the\nhill and all the way\n\n\nA red fox', 'home.'].map(
      (text) => createOcrPage([text]),
    );
    const blocks = layOutPages(pages, 'en').filter((block) => block.text !== 'A red fox');

    expect(composeText(blocks, 'en').text).toBe('The fox ran down the hill and all the way home.');
  });

  test.each([
    ['en', 'a yel-\nlow hat', 'a yellow hat'],
    ['en', 'twenty-\nsix', 'twenty-six'],
    ['en', 'The ﬁsh swam to\nLondon.', 'The fish swam to London.'],
    ['zh', '小 猫 在\n睡 觉。', '小猫在睡觉。'],
    ['zh', '你 好 . 再 见 !', '你好。再见！'],
    ['ja', 'きょうは\nとても いい てんきです。', 'きょうはとてもいいてんきです。'],
    ['en', 'It ran to\nthe old\n\n\n\nfarm.', 'It ran to the old farm.'],
    [
      'en',
      'The fox ran to the farm\nand there it met with\n\n\n\nTom.',
      'The fox ran to the farm and there it met with Tom.',
    ],
    ['ko', '나는 학교에\n갑니다.', '나는 학교에 갑니다.'],
    ['ja', '山（やま）に登る', '山に登る'],
    ['ja', 'きのう、父と山（や\nま）に登った。', 'きのう、父と山に登った。'],
  ])('joins the %s lines %j', (language, lines, expectedText) => {
    expect(scanText(lines, language).text).toBe(expectedText);
  });

  test.each([
    [
      'en',
      'The wind is in the willow\nThe rain is on the sea\nMy head is on the pillow\nAnd sleep has come for me',
    ],
    ['es', 'Sale la luna,\ncanta la rana,\nduerme mi niño\nhasta mañana.'],
    ['zh', '小河弯又弯，\n绕过一座山，\n山上花儿开，\n山下鱼儿欢。'],
    ['zh', '苹果\n香蕉\n西瓜'],
    ['en', 'cat\ndog\napple'],
    ['en', 'Tom: Is this your hat?\nAnn: No, mine is blue.\nTom: Then whose is it?'],
    ['fr', '— Tu viens avec nous ?\n— Oui, tout de suite.'],
  ])('keeps the lines of the %s poem, list or dialogue %j', (language, text) => {
    expect(scanText(text, language).text).toBe(text);
  });
});

describe('word boxes', () => {
  test('gives a word that is split over lines two boxes', () => {
    expect(getBoxTexts(scanText('a yel-\nlow hat'))).toEqual(['a', 'yel', 'low', 'hat']);
  });

  test('gives inline furigana no boxes', () => {
    expect(getBoxTexts(scanText('山（やま）に登る', 'ja'))).toEqual(['山', 'に', '登', 'る']);
  });

  test.each([
    [
      'en',
      '"Run," he said.',
      [
        [100, 160],
        [170, 190],
        [200, 250],
      ],
    ],
    [
      'en',
      'ice-cold',
      [
        [100, 140],
        [140, 180],
      ],
    ],
    [
      'en',
      'a ____ hat',
      [
        [100, 110],
        [170, 200],
      ],
    ],
    [
      'fr',
      '« Oui ! » dit',
      [
        [100, 190],
        [200, 230],
      ],
    ],
    [
      'zh',
      '猫说「好」',
      [
        [100, 120],
        [120, 140],
        [140, 200],
      ],
    ],
  ])('covers each token of the %s line %j with its punctuation', (language, text, spans) => {
    expect(getPixelSpans(scanText(text, language))).toEqual(spans);
  });

  test('follows the tilt when it divides a line into characters', () => {
    const text = '小猫在院子里玩了一天\n晚上它才慢慢地回家去\n妈妈已经做好晚饭了';
    const { wordBoxes } = scanPages([createOcrPage([text], { tiltDegrees: 5 })], 'zh');

    expect(Math.round((wordBoxes[9].y - wordBoxes[0].y) * 1400)).toBe(
      Math.round(180 * Math.sin(Math.PI / 36)),
    );
    expect(wordBoxes[0].h * 1400).toBeLessThan(24);
  });
});

test('any page gives a normalised text with sorted, finite boxes on every token', () => {
  const fragments = [
    'the',
    'Fox',
    'ran.',
    'yel-',
    '—',
    '“Hi!”',
    '14',
    '2.',
    "l'",
    '山',
    '（やま）',
    '（',
    'に',
    '。',
    '학교',
    '____',
    '😀',
    'ﬁ',
    '\u00ad',
    ',',
    ' ',
    ' ',
    '     ',
    '\n',
    '\n',
  ];
  const column = fc.record({
    text: fc
      .array(fc.constantFrom(...fragments), { maxLength: 40, size: 'max' })
      .map((parts) => parts.join('')),
    x: fc.integer({ min: 0, max: 900 }),
    y: fc.integer({ min: 0, max: 1300 }),
    size: fc.constantFrom(0, 10, 20, 40),
    isVertical: fc.boolean(),
  });
  const pages = fc.array(fc.array(column, { maxLength: 3 }), { maxLength: 3 });

  fc.assert(
    fc.property(pages, fc.constantFrom(...LANGUAGES), (columnsByPage, language) => {
      const { text, wordBoxes } = scanPages(
        columnsByPage.map((columns) => createOcrPage(columns)),
        language,
      );
      const { tokens } = tokenizeText(text, language);

      expect(normalizeText(text, language)).toBe(text);
      expect(tokens.filter((token) => !wordBoxes.some((box) => hasOverlap(box, token)))).toEqual(
        [],
      );
      expect(
        wordBoxes.filter((box, index) => box.charStart < (wordBoxes[index - 1]?.charEnd ?? 0)),
      ).toEqual([]);
      expect(wordBoxes.filter(({ x, y, w, h }) => !Number.isFinite(x + y + w + h))).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
