import { createEmptyTable, startReading } from './startReading';

const PASSAGE = 'The cat sat on the mat. The dog ran home.';
const FIRST_NINE_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

describe('after a pause', () => {
  test('follows a transcript that resets without a final result', () => {
    const reading = startReading(PASSAGE);

    ['the cat sat on the mat', 'the', 'the dog ran'].forEach(reading.sendPartial);

    expect(reading.getCorrectIndexes()).toEqual(FIRST_NINE_INDEXES);
  });

  test('waits for the next partial result when a lone word could be a revision', () => {
    const reading = startReading(PASSAGE);
    reading.sendPartial('the cat sat on the mat');

    const update = reading.sendPartial('the');

    expect(update.correctTokenIndexes).toEqual([]);
  });

  test('accepts that lone word when a final result confirms it', () => {
    const reading = startReading(PASSAGE);
    ['the cat sat on the mat', 'the'].forEach(reading.sendPartial);

    const update = reading.sendFinal('the');

    expect(update.correctTokenIndexes).toEqual([6]);
  });

  test('accepts the first word of a reset transcript at once if it is unambiguous', () => {
    const reading = startReading(PASSAGE);
    reading.sendPartial('the cat sat on the mat the');

    const update = reading.sendPartial('dog');

    expect(update.correctTokenIndexes).toEqual([7]);
  });

  test('keeps its position when a reset transcript starts with noise', () => {
    const reading = startReading(PASSAGE);

    ['the cat sat on the mat the', 'um', 'um dog'].forEach(reading.sendPartial);

    expect(reading.getPendingText()).toBe('ran home');
  });

  test('follows a reset to a line that starts like the last one', () => {
    const reading = startReading('I can see a red bird. I can see a blue horse.');

    reading.sendWordByWord('I can see a red bird');
    reading.sendWordByWord('I can see a blue horse');

    expect(reading.getPendingText()).toBe('');
  });

  test('follows a new segment after a final result', () => {
    const reading = startReading(PASSAGE);

    reading.sendFinal('the cat sat on the mat');
    reading.sendPartial(' the dog ran');

    expect(reading.getCorrectIndexes()).toEqual(FIRST_NINE_INDEXES);
  });

  test('follows a cumulative transcript', () => {
    const reading = startReading(PASSAGE);

    ['the cat sat on the mat', 'the cat sat on the mat the dog ran'].forEach(reading.sendPartial);

    expect(reading.getCorrectIndexes()).toEqual(FIRST_NINE_INDEXES);
  });

  test('does not score a final result again when a cumulative transcript repeats it', () => {
    const reading = startReading('The cat sat. The dog ran. The hen hid.');

    reading.sendFinal('the cat sat the dog ran');
    reading.sendPartial('the cat sat the dog ran um');

    expect(reading.getPendingText()).toBe('The hen hid');
  });

  test('continues after a recogniser restart', () => {
    const reading = startReading('Run, run, run home.');

    reading.sendPartial('run');
    reading.matcher.endSegment();
    reading.sendPartial('run');

    expect(reading.getCorrectIndexes()).toEqual([0, 1]);
  });
});

describe('a revised transcript', () => {
  test('credits a repeated partial result once', () => {
    const reading = startReading(PASSAGE);

    ['the', 'the', 'the', 'the cap', 'the cat sat'].forEach(reading.sendPartial);
    reading.sendFinal('the cat sat');

    expect(reading.getCorrectIndexes()).toEqual([0, 1, 2]);
  });

  test('credits an earlier word that is corrected', () => {
    const reading = startReading(PASSAGE);
    reading.sendWordByWord('the cap sat on the mat the dog ran home');

    const update = reading.sendFinal('The cat sat on the mat. The dog ran home.');

    expect(update.correctTokenIndexes).toEqual([1]);
  });

  test('is not taken for the next repetition of a refrain', () => {
    const reading = startReading('Row your boat. Row your boat.');

    ['roe your boat', 'row your boat'].forEach(reading.sendPartial);

    expect(reading.getCorrectIndexes()).toEqual([0, 1, 2]);
  });

  test('keeps a word that an empty final result drops', () => {
    const reading = startReading('Shock.');

    reading.sendPartial('Shock');
    const update = reading.sendFinal('');

    expect(update.nextTokenIndex).toBe(1);
    expect(reading.getCorrectText()).toBe('Shock');
  });

  test('aligns Chinese by character, however it is spaced', () => {
    const reading = startReading('我们去图书馆', createEmptyTable('zh'));

    reading.sendFinal('我 们去 图书 馆');

    expect(reading.getPendingText()).toBe('');
  });
});

describe('words heard while the model voice speaks', () => {
  function startWithIgnoredWord() {
    const reading = startReading(PASSAGE);
    reading.sendPartial('the');
    reading.matcher.ignoreHypothesis({ transcript: 'the cat', isFinal: false });
    return reading;
  }

  test('are not scored when later results repeat them', () => {
    const reading = startWithIgnoredWord();

    ['the cat', 'the cat sat'].forEach(reading.sendPartial);
    reading.sendFinal('The cat sat.');

    expect(reading.getCorrectText()).toBe('The sat');
  });

  test('are not scored when the words before them are revised', () => {
    const reading = startWithIgnoredWord();

    reading.sendPartial('a cat');

    expect(reading.getCorrectText()).toBe('The');
  });

  test('are not scored when they are revised themselves', () => {
    const reading = startReading(PASSAGE);
    reading.matcher.ignoreHypothesis({ transcript: 'the cap', isFinal: false });

    reading.sendPartial('the cat');

    expect(reading.getCorrectText()).toBe('');
  });

  test('are scored when the reader says them again', () => {
    const reading = startWithIgnoredWord();

    const update = reading.sendPartial('the cat cat');

    expect(update.correctTokenIndexes).toEqual([1]);
  });

  test('do not hide the words of the next segment', () => {
    const reading = startReading('through');
    reading.matcher.ignoreHypothesis({ transcript: 'through', isFinal: true });

    const update = reading.sendPartial('through');

    expect(update.correctTokenIndexes).toEqual([0]);
  });

  test('do not count as unrelated speech', () => {
    const reading = startReading(PASSAGE);
    reading.matcher.ignoreHypothesis({ transcript: PASSAGE, isFinal: false });

    const update = reading.sendPartial(`${PASSAGE} the`);

    expect(update.correctTokenIndexes).toEqual([0]);
  });

  test('are not reported as heard', () => {
    expect(startWithIgnoredWord().matcher.getHeardText(1)).toBeNull();
  });
});
