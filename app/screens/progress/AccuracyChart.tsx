import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { formatLocalDate } from '../../components/labels';
import { useColors } from '../../design-system';
import { AxisLabel } from './AxisLabel';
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

function formatPoints(points: readonly PlottedPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** The line is solid between neighbouring values, and dotted across a gap. */
export function AccuracyChart({
  geometry,
  width,
  selectedPoint,
  lastLabel,
}: AccuracyChartProps): ReactElement {
  const { accentText, card, control } = useColors();
  const { points, lines, gridLines } = geometry;
  const scoredPoints = points.filter((point) => point.accuracy !== null);
  const baseline = `${scoredPoints.at(-1)?.x},${PLOT_BOTTOM} ${scoredPoints[0]?.x},${PLOT_BOTTOM}`;
  const lineProps = {
    fill: 'none',
    stroke: accentText,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id="accuracyArea" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={accentText} stopOpacity={0.24} />
          <Stop offset={1} stopColor={accentText} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {gridLines.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={PLOT_LEFT} x2={width} y1={y} y2={y} stroke={control} />
          <AxisLabel text={String(value)} x={0} y={y + 4} />
        </Fragment>
      ))}
      {scoredPoints.length > 1 && (
        <>
          <Polygon points={`${formatPoints(scoredPoints)} ${baseline}`} fill="url(#accuracyArea)" />
          <Polyline
            {...lineProps}
            points={formatPoints(scoredPoints)}
            strokeWidth={2}
            strokeDasharray="1 5"
          />
        </>
      )}
      {lines.map((line, index) => (
        <Polyline key={index} {...lineProps} points={formatPoints(line)} strokeWidth={3} />
      ))}
      {scoredPoints.map((point) => (
        <Circle key={point.date} cx={point.x} cy={point.y} r={3.5} fill={accentText} />
      ))}
      {selectedPoint?.accuracy != null && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={5.5}
          fill={card}
          stroke={accentText}
          strokeWidth={3}
        />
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
