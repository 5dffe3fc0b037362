import fc from 'fast-check';

import { FULL_IMAGE, moveCorner } from '../moveCorner';

const ROUNDING_TOLERANCE = 1e-9;

test.each([
  [{ isLeft: true, isTop: true }, 0.25, 0.5, { x: 0.25, y: 0.5, w: 0.75, h: 0.5 }],
  [{ isLeft: false, isTop: true }, -0.25, 0.5, { x: 0, y: 0.5, w: 0.75, h: 0.5 }],
  [{ isLeft: true, isTop: false }, 0.25, -0.5, { x: 0.25, y: 0, w: 0.75, h: 0.5 }],
  [{ isLeft: false, isTop: false }, -0.25, -0.5, { x: 0, y: 0, w: 0.75, h: 0.5 }],
])('moves corner %j and keeps the opposite one', (corner, deltaX, deltaY, expectedCrop) => {
  expect(moveCorner(FULL_IMAGE, corner, deltaX, deltaY)).toEqual(expectedCrop);
});

test('keeps the crop inside the image and at least 15% of it after any drags', () => {
  const delta = fc.double({ min: -2, max: 2, noNaN: true });
  const drag = fc.tuple(fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() }), delta, delta);

  const property = fc.property(fc.array(drag), (drags) => {
    const { x, y, w, h } = drags.reduce((crop, move) => moveCorner(crop, ...move), FULL_IMAGE);

    expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
    expect(Math.max(x + w, y + h)).toBeLessThan(1 + ROUNDING_TOLERANCE);
    expect(Math.min(w, h)).toBeGreaterThan(0.15 - ROUNDING_TOLERANCE);
  });

  fc.assert(property, { seed: 20_270_113 });
});
