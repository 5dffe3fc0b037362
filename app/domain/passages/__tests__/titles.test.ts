import { getDefaultTitle, getPartTitle, normalizeTitle } from '../titles';

test('the default title has the local date', () => {
  expect(getDefaultTitle(new Date(2026, 2, 5, 23, 59))).toBe('Text 5 Mar 2026');
});

test.each([
  ['line breaks and spaces', ' My\r\n\r\n  story\u0000 ', 'My story'],
  ['only invisible characters', ' \u200b\u3164\n', ''],
  ['81 letters', 'a'.repeat(81), 'a'.repeat(80)],
  ['an emoji at the limit', `${'a'.repeat(79)}😀`, 'a'.repeat(79)],
  ['ligatures that expand', 'ﬁ'.repeat(80), 'fi'.repeat(40)],
])('normalises a title with %s', (_name, title, expectedTitle) => {
  expect(normalizeTitle(title)).toBe(expectedTitle);
});

test.each([
  ['Story', 0, 1, 'Story'],
  ['Story', 0, 3, 'Story 1/3'],
  ['a'.repeat(80), 11, 12, `${'a'.repeat(74)} 12/12`],
])('numbers "%s" at index %i of %i parts', (title, partIndex, partCount, expectedTitle) => {
  expect(getPartTitle(title, partIndex, partCount)).toBe(expectedTitle);
});
