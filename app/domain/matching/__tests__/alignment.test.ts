import { startReading } from './startReading';
import { STORY } from './story';

describe('reading in order', () => {
  test('turns each word correct on the first partial result that contains it', () => {
    const reading = startReading('The cat sat.');

    const updates = ['the', 'the cat', 'the cat sat'].map(reading.sendPartial);

    expect(updates.map((update) => update.correctTokenIndexes)).toEqual([[0], [1], [2]]);
  });

  test('ignores case and punctuation', () => {
    const reading = startReading('“Stop!” said Tom.');

    reading.sendSegments('stop, Said tom');

    expect(reading.getPendingText()).toBe('');
  });

  test('lets one word skip three tokens, which stay pending', () => {
    const reading = startReading('Red orange yellow green blue indigo violet');

    reading.sendSegments('red blue');

    expect(reading.getCorrectText()).toBe('Red blue');
  });

  test('does not let one word skip four tokens', () => {
    const reading = startReading('Red orange yellow green blue indigo violet');

    reading.sendSegments('red indigo');

    expect(reading.getCorrectText()).toBe('Red');
  });

  test('accepts the second word at once when the first is misread', () => {
    const reading = startReading('Three birds sang.');

    reading.sendSegments('tree birds');

    expect(reading.getCorrectText()).toBe('birds');
  });

  test('accepts a word that the reader goes back to correct', () => {
    const reading = startReading('The ship sailed far away.');

    reading.sendSegments('the sheep sailed ship far away');

    expect(reading.getPendingText()).toBe('');
  });

  test('accepts a word at once after several failed attempts', () => {
    const reading = startReading('The ship sailed far away.');

    reading.sendSegments('the sheep chip sip sheep ship');

    expect(reading.getCorrectText()).toBe('The ship');
  });
});

describe('a range', () => {
  const SECOND_SENTENCE = { tokenStart: 7, tokenEnd: 14 };

  test('starts at its first token, and reports indexes in the passage', () => {
    const reading = startReading(STORY, undefined, SECOND_SENTENCE);

    const update = reading.sendPartial('she');

    expect(update).toEqual({ correctTokenIndexes: [7], nextTokenIndex: 8 });
  });

  test('credits no token outside it', () => {
    const reading = startReading(STORY, undefined, SECOND_SENTENCE);

    reading.sendSegments(STORY);

    expect(reading.getCorrectText()).toBe('She washed it in a rock pool');
  });

  test('can be the rest of the passage', () => {
    const reading = startReading(STORY, undefined, { tokenStart: 14, tokenEnd: 25 });

    const update = reading.sendFinal('her brother wanted to keep it they carried it home together');

    expect(update.correctTokenIndexes).toHaveLength(11);
    expect(update.nextTokenIndex).toBe(25);
  });

  test('can be empty', () => {
    expect(startReading('…').sendFinal('hello')).toEqual({
      correctTokenIndexes: [],
      nextTokenIndex: 0,
    });
  });

  test('of one word accepts it after any number of attempts', () => {
    const reading = startReading('through');

    reading.sendSegments('true true throw true trough true though through');

    expect(reading.getCorrectText()).toBe('through');
  });
});

describe('nextTokenIndex', () => {
  test('does not go back when a partial result is revised', () => {
    const reading = startReading(STORY);
    const partials = ['Mia found a', 'Mia found', 'Mia founder', 'Mia found a shell'];

    const indexes = partials.map((partial) => reading.sendPartial(partial).nextTokenIndex);

    expect(indexes).toEqual([3, 3, 3, 4]);
  });

  test('stays ahead while a sentence is reread', () => {
    const reading = startReading(STORY);
    reading.sendSegments('Mia found a shell on the beach');

    const update = reading.sendPartial('Mia found a shell');

    expect(update.nextTokenIndex).toBe(7);
  });

  test('stays ahead when the reader corrects an earlier word', () => {
    const reading = startReading(STORY);
    reading.sendWordByWord('Mia fund a shelf on');

    const update = reading.sendPartial('Mia fund a shelf on found');

    expect(update).toEqual({ correctTokenIndexes: [1], nextTokenIndex: 5 });
  });

  test('follows the reader back to a skipped sentence', () => {
    const reading = startReading(STORY);
    reading.sendSegments('Mia found a shell on the beach', 'her brother wanted to keep it');

    const update = reading.sendPartial('she washed it in');

    expect(update.nextTokenIndex).toBe(11);
  });
});
