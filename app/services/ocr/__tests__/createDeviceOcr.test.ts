import { createNativeCorners, textRecognitionModule } from '../../../../test/native/localModules';
import { createDeviceOcr } from '../createDeviceOcr';

jest.mock('expo', () => require('../../../../test/native/localModules').createExpoMock());

const IMAGE = { uri: 'file:///cache/page.jpg', width: 1000, height: 2000 };

function createWord(text, [left, top, right, bottom], rise = 0) {
  const points = [
    [left, top],
    [right, top - rise],
    [right, bottom - rise],
    [left, bottom],
  ];
  return { text, corners: createNativeCorners(points, IMAGE) };
}

function createSingleWordLine(...parameters) {
  const word = createWord(...parameters);
  return { ...word, words: [word] };
}

function matchWord(text, [x, y, w, h]) {
  const { closeTo } = expect;
  return { text, box: { x: closeTo(x, 5), y: closeTo(y, 5), w: closeTo(w, 5), h: closeTo(h, 5) } };
}

function recognizeLines(nativeLines, language = 'en') {
  textRecognitionModule.recognizeText.mockResolvedValue(nativeLines);
  return createDeviceOcr().recognizeText(IMAGE, language);
}

test.each([
  ['en', 'en-US'],
  ['zh', 'zh-Hans'],
  ['ja', 'ja-JP'],
  ['ko', 'ko-KR'],
  ['es', 'es-ES'],
  ['fr', 'fr-FR'],
])('recognises %s with the tag %s', async (language, languageTag) => {
  await recognizeLines([], language);

  expect(textRecognitionModule.recognizeText).toHaveBeenLastCalledWith(IMAGE.uri, languageTag);
});

test('returns boxes in fractions of the image from its top left', async () => {
  const words = [
    createWord('Larks', [100, 200, 300, 260]),
    createWord('sing', [320, 200, 500, 260]),
  ];

  const lines = await recognizeLines([
    { ...createWord('Larks sing', [100, 200, 500, 260]), words },
  ]);

  expect(lines).toEqual([
    {
      ...matchWord('Larks sing', [0.1, 0.1, 0.4, 0.03]),
      words: [
        matchWord('Larks', [0.1, 0.1, 0.2, 0.03]),
        matchWord('sing', [0.32, 0.1, 0.18, 0.03]),
      ],
    },
  ]);
});

test('clips a box that extends beyond the image', async () => {
  const [line] = await recognizeLines([createSingleWordLine('edge', [-20, 1960, 1030, 2040])]);

  expect(line).toMatchObject(matchWord('edge', [0, 0.98, 1, 0.02]));
});

test('keeps the text of a word that has no position', async () => {
  const words = [{ text: 'Larks', corners: [] }, createWord('sing', [320, 200, 500, 260])];

  const [line] = await recognizeLines([
    { ...createWord('Larks sing', [100, 200, 500, 260]), words },
  ]);

  expect(line.text).toBe('Larks sing');
  expect(line.words.map(({ text }) => text)).toEqual(['sing']);
});

test('drops a line that has no position', async () => {
  expect(await recognizeLines([{ text: 'Larks', corners: [], words: [] }])).toEqual([]);
});

test('gives each Chinese character a box and keeps a number whole', async () => {
  const [line] = await recognizeLines([createSingleWordLine('我12岁。', [0, 0, 400, 100])], 'zh');

  expect(line.words).toEqual([
    matchWord('我', [0, 0, 0.1, 0.05]),
    matchWord('12', [0.1, 0, 0.1, 0.05]),
    matchWord('岁', [0.2, 0, 0.1, 0.05]),
    matchWord('。', [0.3, 0, 0.1, 0.05]),
  ]);
});

test('follows the tilt of a line when it subdivides a word', async () => {
  const [line] = await recognizeLines([createSingleWordLine('小鸟', [0, 200, 200, 300], 20)], 'zh');

  expect(line.words).toEqual([
    matchWord('小', [0, 0.095, 0.1, 0.055]),
    matchWord('鸟', [0.1, 0.09, 0.1, 0.055]),
  ]);
});

test('subdivides vertical Japanese from top to bottom', async () => {
  const [line] = await recognizeLines([createSingleWordLine('ボール', [800, 0, 900, 300])], 'ja');

  expect(line.words).toEqual([
    matchWord('ボ', [0.8, 0, 0.1, 0.05]),
    matchWord('ー', [0.8, 0.05, 0.1, 0.05]),
    matchWord('ル', [0.8, 0.1, 0.1, 0.05]),
  ]);
});

test('keeps a Korean word whole', async () => {
  const [line] = await recognizeLines([createSingleWordLine('종달새', [0, 0, 300, 100])], 'ko');

  expect(line.words).toEqual([matchWord('종달새', [0, 0, 0.3, 0.05])]);
});

test('rejects when recognition fails', async () => {
  textRecognitionModule.recognizeText.mockRejectedValue(new Error('Unreadable image'));

  await expect(createDeviceOcr().recognizeText(IMAGE, 'en')).rejects.toThrow('Unreadable image');
});
