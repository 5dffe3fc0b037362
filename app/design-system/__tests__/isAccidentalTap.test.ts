import { isAccidentalTap } from '../isAccidentalTap';

function createTap(pageX) {
  return { nativeEvent: { pageX, pageY: 700 } };
}

beforeAll(() => jest.useFakeTimers());

test.each([
  ['another button under the same finger at once', 'Done', createTap(302), 200, true],
  ['the same button again', 'Stop', createTap(300), 200, false],
  ['another button elsewhere', 'Done', createTap(100), 200, false],
  ['another button after a pause', 'Done', createTap(300), 600, false],
  ['an activation by a screen reader', 'Done', undefined, 200, false],
])('classifies a tap on %s', (_name, label, event, delayMs, expected) => {
  jest.advanceTimersByTime(1000);
  isAccidentalTap('Stop', createTap(300));
  jest.advanceTimersByTime(delayMs);

  expect(isAccidentalTap(label, event)).toBe(expected);
});
