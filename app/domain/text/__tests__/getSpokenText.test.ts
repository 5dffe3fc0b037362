import { getSpokenText } from '../getSpokenText';

test('the spoken text has no emoji or gap lines, and keeps every offset', () => {
  expect(getSpokenText('I 👍🏽 ___ it')).toBe('I          it');
});
