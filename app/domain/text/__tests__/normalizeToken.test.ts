import { normalizeToken } from '../normalizeToken';

test.each([
  ['Habló', 'hablo'],
  ['NIÑO', 'niño'],
  ['Cœur', 'coeur'],
  ['It’s', "it's"],
  ['ＡＢ１', 'ab1'],
  ['が', 'が'],
  ['학교', '학교'],
])('compares "%s" as "%s"', (text, expectedForm) => {
  expect(normalizeToken(text)).toBe(expectedForm);
});
