import type { TrendPoint } from '../../domain/progress/charts';

export const CHART_HEIGHT = 164;
export const PLOT_LEFT = 36;
export const PLOT_BOTTOM = 138;
const PLOT_TOP = 10;
const PLOT_RIGHT_MARGIN = 8;

export interface PlottedPoint extends TrendPoint {
  x: number;
  y: number;
}

export interface ChartGeometry {
  points: PlottedPoint[];
  /** Each holds consecutive points that have a value. A gap separates two lines. */
  lines: PlottedPoint[][];
  gridLines: { value: number; y: number }[];
  columnWidth: number;
}

export function getChartGeometry(trend: readonly TrendPoint[], width: number): ChartGeometry {
  const minimum = trend.some(({ accuracy }) => accuracy !== null && accuracy < 50) ? 0 : 50;
  const columnWidth = (width - PLOT_LEFT - PLOT_RIGHT_MARGIN) / (trend.length - 1);
  const getY = (value: number): number =>
    PLOT_BOTTOM - ((value - minimum) / (100 - minimum)) * (PLOT_BOTTOM - PLOT_TOP);
  const points = trend.map((point, index) => ({
    ...point,
    x: PLOT_LEFT + index * columnWidth,
    y: getY(point.accuracy ?? minimum),
  }));

  const lines: PlottedPoint[][] = [[]];
  for (const point of points) {
    if (point.accuracy === null) lines.push([]);
    else lines.at(-1)?.push(point);
  }
  return {
    points,
    lines: lines.filter((line) => line.length > 1),
    gridLines: [100, (100 + minimum) / 2, minimum].map((value) => ({ value, y: getY(value) })),
    columnWidth,
  };
}
