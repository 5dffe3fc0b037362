import { createEmptyTable, startReading } from './startReading';
import { STORY } from './story';

describe('resynchronising', () => {
  test('follows the reader past a skipped sentence', () => {
    const reading = startReading(STORY);

    reading.sendSegments('Mia found a shell on the beach', 'her brother wanted to keep it');

    expect(reading.getPendingText()).toBe(
      'She washed it in a rock pool They carried it home together',
    );
  });

  test('credits a skipped sentence that is read later', () => {
    const reading = startReading(STORY);

    reading.sendSegments(
      'Mia found a shell on the beach',
      'her brother wanted to keep it',
      'she washed it in a rock pool',
      'they carried it home together',
    );

    expect(reading.getPendingText()).toBe('');
  });

  test('credits the first words of a sentence that starts like the skipped one', () => {
    const reading = startReading('We went out. It was cold and very wet. It was time for lunch.');

    reading.sendSegments('we went out', 'it was time for lunch');

    expect(reading.getPendingText()).toBe('cold and very wet');
  });

  test('follows a jump that arrives one word to a segment', () => {
    const reading = startReading(STORY);

    reading.sendSegments('Mia', 'they', 'carried', 'it', 'home');

    expect(reading.getCorrectText()).toBe('Mia They carried it home');
  });

  test('credits nothing new for a reread sentence', () => {
    const reading = startReading(STORY);

    reading.sendSegments('Mia found a shell on the beach', 'Mia found a shell on the beach');

    expect(reading.getCorrectText()).toBe('Mia found a shell on the beach');
  });

  test('does not take a false start for a later word', () => {
    const reading = startReading('The cat sat on the mat.');

    reading.sendSegments('the cat the cat sat');

    expect(reading.getCorrectIndexes()).toEqual([0, 1, 2]);
  });

  test('credits nothing for unrelated speech, and resumes after it', () => {
    const reading = startReading(STORY);

    reading.sendSegments('Mia found', 'mum can I have a biscuit from the tin', 'a shell');

    expect(reading.getCorrectText()).toBe('Mia found a shell');
  });

  test('credits a lone correct word in a run of misread ones', () => {
    const reading = startReading('One two three four five six seven eight nine ten.');

    reading.sendSegments('one too tree for fife six sever ate nine ten');

    expect(reading.getCorrectText()).toBe('One six nine ten');
  });

  test('credits nothing for another text', () => {
    const reading = startReading(STORY);

    reading.sendSegments('yesterday my uncle drove to the market in a van and left it on the road');

    expect(reading.getCorrectText()).toBe('');
  });

  test.each([
    ['zh', '小猫在睡觉。', '外面下着很大的雨。', '妈妈在厨房做饭。'],
    ['ja', '猫が寝ています。', '強い雨が降りました。', '母は台所で料理をします。'],
    ['ko', '고양이가 잡니다.', '밖에는 비가 아주 많이 옵니다.', '엄마는 밥을 합니다.'],
  ])('follows a skipped sentence in %s', (language, first, skipped, last) => {
    const reading = startReading(`${first} ${skipped} ${last}`, createEmptyTable(language));

    reading.sendSegments(first, last);

    const expectedTokens = reading.passage.tokens.filter((token) => token.sentenceIndex !== 1);
    expect(reading.getCorrectIndexes()).toEqual(expectedTokens.map((token) => token.index));
  });

  test('does not jump on a Japanese ending that any sentence could have', () => {
    const reading = startReading('弟は毎朝公園で犬と遊んでいます。', createEmptyTable('ja'));

    reading.sendSegments('父が新聞を読んでいます');

    expect(reading.getCorrectText()).toBe('');
  });
});

describe('a refrain', () => {
  const REFRAIN = 'Splash goes the little green frog.';
  const SONG = `${REFRAIN} Rain falls down hard. ${REFRAIN} Sun comes out again. ${REFRAIN}`;

  test('is credited once for one reading', () => {
    const reading = startReading(SONG);

    reading.sendSegments(REFRAIN);

    expect(reading.getCorrectIndexes()).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('does not jump to a later repetition when it is reread', () => {
    const reading = startReading(SONG);

    reading.sendSegments(REFRAIN, REFRAIN);

    expect(reading.getCorrectIndexes()).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test('does not jump to a later repetition after a misread word', () => {
    const reading = startReading(SONG);

    reading.sendSegments('splash goes the litter green frog');

    expect(reading.getCorrectIndexes()).toEqual([0, 1, 2, 4, 5]);
  });

  test('is credited in its own position when the line before it is skipped', () => {
    const reading = startReading(SONG);

    reading.sendSegments(REFRAIN, REFRAIN, 'sun comes out again', REFRAIN);

    expect(reading.getPendingText()).toBe('Rain falls down hard');
  });
});
