import { createOcrPage } from '../../../../test/fixtures/ocr/createOcrPage';
import { layOutPages } from '../layOutPages';
import { scanPages, scanText } from './scanHelpers';

const LEFT_COLUMN = {
  text: 'The fox ran down the hill and\nover the bridge. It saw that\nthe gate was open, so it asked',
};
const RIGHT_COLUMN = {
  text: 'Tom for some of the apples in\nhis basket. He gave it two and\nwent home.',
  x: 460,
};
const STORY =
  'The fox ran down the hill and over the bridge. It saw that the gate was open, so it asked ' +
  'Tom for some of the apples in his basket. He gave it two and went home.';

describe('reading order', () => {
  test.each([-5, -2, 0, 3, 5])('reads two columns at a tilt of %d degrees', (tiltDegrees) => {
    const page = createOcrPage([LEFT_COLUMN, RIGHT_COLUMN], { tiltDegrees });

    expect(scanPages([page]).text).toBe(STORY);
  });

  test('reads the left column first when the lines arrive row by row', () => {
    const page = createOcrPage([
      { text: 'Dogs dig holes.', x: 500, y: 232 },
      { text: 'Bees make honey.', y: 232 },
      { text: 'Cats chase mice.', x: 500 },
      { text: 'Ants carry leaves.' },
    ]);

    expect(scanPages([page]).text.split(/\s+(?=[A-Z])/)).toEqual([
      'Ants carry leaves.',
      'Bees make honey.',
      'Cats chase mice.',
      'Dogs dig holes.',
    ]);
  });

  test('splits lines that the recogniser read across the gutter', () => {
    const rightLines = RIGHT_COLUMN.text.split('\n');
    const lines = LEFT_COLUMN.text
      .split('\n')
      .map((line, index) => line.padEnd(36) + rightLines[index]);

    expect(scanText(lines.join('\n')).text).toBe(STORY);
  });

  test.each([
    ['spans the gutter', 250],
    ['is over the left column', 100],
    ['is over the right column', 480],
  ])('reads a heading that %s before both columns', (_, x) => {
    const page = createOcrPage([
      { text: 'The hungry fox', x, y: 150, size: 36 },
      LEFT_COLUMN,
      RIGHT_COLUMN,
    ]);

    expect(scanPages([page]).text).toBe(`The hungry fox\n\n${STORY}`);
  });

  test('reads a short instruction under the left column after both columns', () => {
    const page = createOcrPage([LEFT_COLUMN, RIGHT_COLUMN, { text: 'Draw the fox.', y: 360 }]);

    expect(scanPages([page]).text).toBe(`${STORY}\n\nDraw the fox.`);
  });

  test('reads the left of two facing pages first, even if its text is lower', () => {
    const page = createOcrPage(
      [
        { ...LEFT_COLUMN, y: 700 },
        { ...RIGHT_COLUMN, x: 900 },
      ],
      { width: 1600, height: 1000 },
    );

    expect(scanPages([page]).text).toBe(STORY);
  });

  test('keeps hanging list numbers in the right column', () => {
    const questions = { text: '1.    Who ran down the hill?\n2.    What did Tom give it?', x: 460 };

    const { text } = scanPages([createOcrPage([LEFT_COLUMN, questions])]);

    expect(text).toMatch(/asked\s+1. Who ran down the hill\?\s+2. What did Tom give it\?$/);
  });

  test('measures the tilt from the margin when there are no word boxes', () => {
    const page = createOcrPage([LEFT_COLUMN, RIGHT_COLUMN], { tiltDegrees: -5 });
    const lines = page.lines.map((line) => ({ ...line, words: [] }));

    expect(scanPages([{ ...page, lines }]).text).toBe(STORY);
  });

  test.each([
    ['list numbers', '1.    Who ran home?\n2.    Where was Tom?\n3.    What did he give?'],
    ['speakers', 'Grandmother:    Come in, dear.\nWoodcutter:     Thank you, madam.'],
    ['a gap-fill', 'The brown fox         over the gate.\nIt was very hungry that morning.'],
  ])('does not mistake %s for a column', (_, text) => {
    expect(scanText(text).text.split(/\s+/)).toEqual(text.split(/\s+/));
  });

  test.each([0, 4, -4])(
    'reads vertical Japanese from the right at a tilt of %d degrees',
    (tiltDegrees) => {
      const text = '朝、わたしは弟といっしょに近くの公\n園へ行きました。池には白い鳥がいま\nした。';
      const page = createOcrPage(
        [
          { text: 'あさのさんぽ', x: 600, y: 100, size: 32 },
          { text, x: 800, isVertical: true },
        ],
        { tiltDegrees },
      );

      expect(scanPages([page], 'ja').text).toBe(`あさのさんぽ\n\n${text.replaceAll('\n', '')}`);
    },
  );
});

describe('blocks', () => {
  test('gives a heading, each paragraph and an instruction a block of their own', () => {
    const page = createOcrPage([
      { text: 'The fox', y: 150, size: 36 },
      '  The fox ran down the hill and\nover the old bridge to the farm.\n  It saw that the gate was open\nand went in.\n\nAnswer the questions.',
    ]);

    expect(layOutPages([page], 'en').map((block) => block.text)).toEqual([
      'The fox',
      'The fox ran down the hill and over the old bridge to the farm.',
      'It saw that the gate was open and went in.',
      'Answer the questions.',
    ]);
  });

  test('separates a heading in the size of the body text', () => {
    expect(scanText('The fox\nIt ran down the hill and over the\nbridge.').text).toBe(
      'The fox\n\nIt ran down the hill and over the bridge.',
    );
  });

  test('keeps a heading of two lines in one sentence', () => {
    const page = createOcrPage([{ text: 'The Fox and\nThe Apples', y: 60, size: 36 }, LEFT_COLUMN]);

    expect(layOutPages([page], 'en')[0].text).toBe('The Fox and The Apples');
  });

  test('bounds the words of a block', () => {
    const [{ box }] = layOutPages([createOcrPage(['The fox ran\nhome.'])], 'en');

    expect([box.x * 1000, box.y * 1400, box.w * 1000, box.h * 1400].map(Math.round)).toEqual([
      100, 200, 110, 52,
    ]);
  });

  test('counts pages without text in imageIndex', () => {
    const pages = ['', 'One.\n\n\nTwo.', '~ .', 'Three.'].map((text) => createOcrPage([text]));

    const blocks = layOutPages(pages, 'en');

    expect(blocks.map((block) => block.imageIndex)).toEqual([1, 1, 3]);
  });

  test('gives each block its own id', () => {
    const pages = ['One.\n\n\nTwo.', 'Three.'].map((text) => createOcrPage([text]));

    const blocks = layOutPages(pages, 'en');

    expect(new Set(blocks.map((block) => block.id)).size).toBe(3);
  });
});

describe('text that is not read', () => {
  test.each(['14', '- 14 -', 'Page 14', '14 / 20', '第14页', '14                    15'])(
    'drops the page number "%s"',
    (text) => {
      expect(scanPages([createOcrPage(['The fox ran home.', { text, y: 1300 }])]).text).toBe(
        'The fox ran home.',
      );
    },
  );

  test('keeps a number within the text', () => {
    expect(scanText('The answer is\n42\nand nothing else.').text).toContain('42');
  });

  test('drops the line numbers in the margin', () => {
    const text = `${LEFT_COLUMN.text}\n${RIGHT_COLUMN.text}`;

    expect(scanPages([createOcrPage([text, { text: '5', x: 50, y: 328 }])]).text).toBe(STORY);
  });

  test('reads a running header once and a running footer never', () => {
    const pages = [LEFT_COLUMN, RIGHT_COLUMN].map(({ text }) =>
      createOcrPage([{ text: 'Animal tales', y: 60 }, text, { text: 'Reader two', y: 1320 }]),
    );

    expect(scanPages(pages).text).toBe(`Animal tales\n\n${STORY}`);
  });

  test('keeps a refrain that repeats in the margin', () => {
    const pages = ['Is it a cat?', 'Is it a dog?'].map((text) =>
      createOcrPage([text, { text: 'No, it is not!', y: 1320 }]),
    );

    expect(scanPages(pages).text.match(/No, it is not!/g)).toHaveLength(2);
  });

  test.each([
    ['above', { text: '山に登る。' }, { text: 'やま  のぼ', y: 188, size: 10 }],
    [
      'beside',
      { text: '山に登る。', isVertical: true },
      { text: 'やま  のぼ', x: 122, size: 10, isVertical: true },
    ],
  ])('drops furigana %s the kanji', (_, base, furigana) => {
    expect(scanPages([createOcrPage([base, furigana])], 'ja').text).toBe('山に登る。');
  });

  test('keeps a line of kana in the size of the body text', () => {
    expect(scanText('きょうは、みんなで\n山に登る。', 'ja').text).toBe(
      'きょうは、みんなで山に登る。',
    );
  });

  test.each(['xiǎo māo zài shuì jiào', 'xiao mao zai shui jiao'])(
    'drops the pinyin "%s"',
    (text) => {
      const page = createOcrPage([
        { text: '小猫在睡觉。', size: 40 },
        { text, y: 178, size: 18 },
      ]);

      expect(scanPages([page], 'zh').text).toBe('小猫在睡觉。');
    },
  );

  test('keeps an English line above Chinese', () => {
    expect(scanText('The cat sleeps.\n小猫在睡觉。', 'zh').text).toContain('The cat sleeps.');
  });
});
