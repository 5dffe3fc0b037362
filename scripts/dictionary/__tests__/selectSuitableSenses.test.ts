import { selectSuitableSenses } from '../selectSuitableSenses';

const selectTexts = (senses) => selectSuitableSenses(senses, (sense) => sense);

test.each([
  'sex',
  'to have sex',
  '(vulgar) an insult',
  'to fornicate',
  'a street name for a drug',
  'to stimulate sexually',
])('drops the sense "%s"', (sense) => {
  expect(selectTexts(['kite', sense])).toEqual(['kite']);
});

test.each([
  'sex; gender',
  'sexual reproduction',
  'a wild ass of Asia',
  'rape blossom',
  'shiitake',
  'lustre',
])('keeps the sense "%s"', (sense) => {
  expect(selectTexts([sense])).toEqual([sense]);
});

test('drops every sense of a word whose senses are mostly unsuitable', () => {
  expect(selectTexts(['erotic', 'pornographic', 'passion'])).toEqual([]);
});
