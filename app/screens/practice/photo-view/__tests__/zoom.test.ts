import { NO_ZOOM, panZoom, scaleZoom } from '../zoom';

const BOUNDS = { content: { width: 400, height: 500 }, viewport: { width: 400, height: 600 } };

/** Returns the image's unscaled offset from its centre that is shown at a viewport point. */
function getImagePoint({ scale, x, y }, viewportX, viewportY) {
  return [(viewportX - 200 - x) / scale, (viewportY - 300 - y) / scale];
}

test('keeps the focal point in position while it zooms', () => {
  const zoom = { scale: 2, x: 40, y: -30 };

  const scaledZoom = scaleZoom(zoom, 2, 120, 380, BOUNDS);

  expect(getImagePoint(scaledZoom, 120, 380)).toEqual(getImagePoint(zoom, 120, 380));
});

test('limits the scale to 5', () => {
  expect(scaleZoom(NO_ZOOM, 100, 200, 300, BOUNDS).scale).toBe(5);
});

test('centres the whole image when it zooms out fully', () => {
  const { scale, x, y } = scaleZoom({ scale: 3, x: 150, y: -90 }, 0.01, 10, 10, BOUNDS);

  expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
});

test('pans a zoomed image', () => {
  expect(panZoom({ scale: 2, x: 10, y: 0 }, 30, -20, BOUNDS)).toEqual({ scale: 2, x: 40, y: -20 });
});

test('stops panning at the edges of the image', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, 999, -999, BOUNDS)).toMatchObject({ x: 200, y: -200 });
});

test('does not pan an image that fits', () => {
  expect(panZoom(NO_ZOOM, 50, 50, BOUNDS)).toEqual(NO_ZOOM);
});
