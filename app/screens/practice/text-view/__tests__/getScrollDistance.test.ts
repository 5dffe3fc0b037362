import { getScrollDistance } from '../getScrollDistance';

const VIEWPORT = { y: 100, height: 400 };
const LINE_HEIGHT = 40;

test.each([100, 200, 360])('does not scroll for a visible word at y = %i', (y) => {
  expect(getScrollDistance({ y, height: LINE_HEIGHT }, VIEWPORT)).toBe(0);
});

test.each([
  ['in the lowest quarter', 361],
  ['on line 30', VIEWPORT.y + 29 * LINE_HEIGHT],
  ['above the viewport', 20],
])('moves a word %s to a quarter of the height', (_position, y) => {
  const distance = getScrollDistance({ y, height: LINE_HEIGHT }, VIEWPORT);

  expect(y - distance).toBe(200);
});
