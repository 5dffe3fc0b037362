import { CHART_HEIGHT, getChartGeometry, PLOT_BOTTOM, PLOT_LEFT } from '../getChartGeometry';

const WIDTH = 300;

function createGeometry(accuracies) {
  const trend = accuracies.map((accuracy, index) => ({ date: `2027-01-1${index}`, accuracy }));
  return getChartGeometry(trend, WIDTH);
}

test('spaces the points evenly inside the plot', () => {
  const { points, columnWidth } = createGeometry([60, null, 80]);

  expect(points.map(({ x }) => x)).toEqual(
    [0, 1, 2].map((index) => PLOT_LEFT + index * columnWidth),
  );
  expect(points[2].x).toBeLessThan(WIDTH);
});

test.each([
  { accuracies: [50, 100], axisValues: [100, 75, 50] },
  { accuracies: [49.9, 100], axisValues: [100, 50, 0] },
  { accuracies: [null, null], axisValues: [100, 75, 50] },
])('labels the axis $axisValues for $accuracies', ({ accuracies, axisValues }) => {
  expect(createGeometry(accuracies).gridLines.map(({ value }) => value)).toEqual(axisValues);
});

test('plots a value on its grid line, with higher values above', () => {
  const { points, gridLines } = createGeometry([100, 50, 0]);

  expect(points.map(({ y }) => y)).toEqual(gridLines.map(({ y }) => y));
  expect(points[0].y).toBeGreaterThan(0);
  expect(points[0].y).toBeLessThan(points[1].y);
  expect(points[2].y).toBe(PLOT_BOTTOM);
  expect(points[2].y).toBeLessThan(CHART_HEIGHT);
});

test('joins only consecutive values into lines', () => {
  const { lines } = createGeometry([60, 70, null, 80, null, null, 90, 95, 100]);

  expect(lines.map((line) => line.map(({ accuracy }) => accuracy))).toEqual([
    [60, 70],
    [90, 95, 100],
  ]);
});

test('draws no line without values', () => {
  expect(createGeometry([null, null, null]).lines).toEqual([]);
});
