import { loadPronunciations, startReading } from './startReading';

const PASSAGE = 'The ship sailed past three islands.';

function getHeardTexts(reading) {
  return reading.passage.tokens.map((token) => reading.matcher.getHeardText(token.index));
}

test.each([
  [
    'a substitution',
    'the sheep sailed past three islands',
    [null, 'sheep', null, null, null, null],
  ],
  ['adjacent substitutions', 'the sheep sold past', [null, 'sheep', 'sold', null, null, null]],
  ['the last attempted token', 'the ship sailed past tree', [null, null, null, null, 'tree', null]],
  ['nothing for a skipped word', 'the sailed past', [null, null, null, null, null, null]],
  ['the likelier of two words', 'the um sheep sailed', [null, 'sheep', null, null, null, null]],
  ['the likelier of two tokens', 'the ship fast three', [null, null, null, 'fast', null, null]],
  ['no hesitation', 'the ship um', [null, null, null, null, null, null]],
])('reports %s', (_, transcript, expectedTexts) => {
  const reading = startReading(PASSAGE);

  reading.sendSegments(transcript);

  expect(getHeardTexts(reading)).toEqual(expectedTexts);
});

test('reports a substitution at the end of a segment', () => {
  const reading = startReading(PASSAGE);

  reading.sendSegments('the sheep', 'sailed past');

  expect(reading.matcher.getHeardText(1)).toBe('sheep');
});

test('reports the latest revision', () => {
  const reading = startReading(PASSAGE);
  reading.sendPartial('the shin');
  reading.matcher.getHeardText(1);

  reading.sendPartial('the sheep');

  expect(reading.matcher.getHeardText(1)).toBe('sheep');
});

test('reports nothing for a word that was then corrected', () => {
  const reading = startReading(PASSAGE);

  reading.sendSegments('the sheep sailed ship');

  expect(reading.matcher.getHeardText(1)).toBeNull();
});

test('reports nothing for long unrelated speech', () => {
  const reading = startReading(`${PASSAGE} Gulls followed it all the way to the harbour.`);

  reading.sendSegments('the ship', 'mum can I go and play outside now please');

  expect(getHeardTexts(reading).filter(Boolean)).toEqual([]);
});

test('reports a substitution that unrelated speech follows', () => {
  const reading = startReading(PASSAGE);

  reading.sendSegments('the sheep', 'mum can I go and play outside now please');

  expect(getHeardTexts(reading).filter(Boolean)).toEqual(['sheep']);
});

test('uses passage indexes in a range', () => {
  const reading = startReading(PASSAGE, undefined, { tokenStart: 3, tokenEnd: 6 });

  reading.sendSegments('past tree islands');

  expect(getHeardTexts(reading)).toEqual([null, null, null, null, 'tree', null]);
});

describe('in a one-word passage', () => {
  test.each([
    ['en', 'through', 'True.', 'True'],
    ['en', 'through', 'true true true true true true', 'true'],
    ['es', 'perro', '¿Pero?', 'Pero'],
    ['zh', '买', '卖。', '卖'],
    ['ja', 'かき', 'かぎ', 'ぎ'],
    ['ko', '달', '딸', '딸'],
  ])('%s: reports %s heard as "%s"', async (language, word, transcript, expectedText) => {
    const reading = startReading(word, await loadPronunciations(language));

    reading.sendSegments(transcript);

    expect(getHeardTexts(reading).at(-1)).toBe(expectedText);
  });

  test('reports the latest attempt', () => {
    const reading = startReading('through');

    reading.sendSegments('throw', 'true');

    expect(reading.matcher.getHeardText(0)).toBe('true');
  });

  test('keeps the word when the final result is empty', () => {
    const reading = startReading('through');

    reading.sendPartial('true');
    reading.sendFinal('');

    expect(reading.matcher.getHeardText(0)).toBe('true');
  });
});
