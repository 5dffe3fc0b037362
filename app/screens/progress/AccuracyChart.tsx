import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useColors } from '../../design-system';
import { AxisLabel, formatLocalDate } from './chartParts';
import {
  CHART_HEIGHT,
  PLOT_BOTTOM,
  PLOT_LEFT,
  type ChartGeometry,
  type PlottedPoint,
} from './getChartGeometry';

interface AccuracyChartProps {
  geometry: ChartGeometry;
  width: number;
  selectedPoint: PlottedPoint | undefined;
  lastLabel: string;
}

export function AccuracyChart({
  geometry,
  width,
  selectedPoint,
  lastLabel,
}: AccuracyChartProps): ReactElement {
  const { accentText, card, control } = useColors();
  const { points, lines, gridLines } = geometry;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {gridLines.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={PLOT_LEFT} x2={width} y1={y} y2={y} stroke={control} />
          <AxisLabel text={String(value)} x={0} y={y + 4} />
        </Fragment>
      ))}
      {lines.map((line, index) => {
        const coordinates = line.map(({ x, y }) => `${x},${y}`).join(' ');
        const baseline = `${line.at(-1)?.x},${PLOT_BOTTOM} ${line[0]?.x},${PLOT_BOTTOM}`;
        return (
          <Fragment key={index}>
            <Polygon points={`${coordinates} ${baseline}`} fill={accentText} fillOpacity={0.14} />
            <Polyline
              points={coordinates}
              fill="none"
              stroke={accentText}
              strokeWidth={3}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </Fragment>
        );
      })}
      {points.map(
        (point) =>
          point.accuracy !== null && (
            <Circle
              key={point.date}
              cx={point.x}
              cy={point.y}
              r={point === selectedPoint ? 7 : 4.5}
              fill={accentText}
              stroke={card}
              strokeWidth={2}
            />
          ),
      )}
      {points[0] && (
        <AxisLabel
          text={formatLocalDate(points[0].date, 'd MMM')}
          x={PLOT_LEFT}
          y={CHART_HEIGHT - 3}
        />
      )}
      <AxisLabel text={lastLabel} x={width} y={CHART_HEIGHT - 3} anchor="end" />
    </Svg>
  );
}
