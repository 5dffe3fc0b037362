import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCardContentWidth } from '../../components/contentLayout';
import { formatAccuracy, formatLocalDate } from '../../components/labels';
import { AppText, Card, Column, Row, SegmentedControl } from '../../design-system';
import { getAccuracyTrend, type TrendPeriod, type TrendPoint } from '../../domain/progress/charts';
import type { ProgressSummary } from '../../stores/queries/progressQueries';
import { AccuracyChart } from './AccuracyChart';
import { ChartTarget } from './ChartTarget';
import { CHART_HEIGHT, getChartGeometry } from './getChartGeometry';

const PERIODS: readonly TrendPeriod[] = ['days', 'weeks'];
const PERIOD_LABELS = { days: 'Days', weeks: 'Weeks' };

function describePoint({ date, accuracy }: TrendPoint, period: TrendPeriod): string {
  const name =
    period === 'days'
      ? formatLocalDate(date, 'EEE d MMM')
      : `Week of ${formatLocalDate(date, 'd MMM')}`;
  return `${name}: ${accuracy === null ? 'no sessions' : formatAccuracy(accuracy)}`;
}

export function AccuracyCard({ summary }: { summary: ProgressSummary }): ReactElement {
  const width = useCardContentWidth();
  const [period, setPeriod] = useState<TrendPeriod>('days');
  const [selectedDate, setSelectedDate] = useState<string>();
  const geometry = getChartGeometry(
    getAccuracyTrend(summary.dailyTotals, summary.today, period),
    width,
  );
  const { points, columnWidth } = geometry;
  const scoredPoints = points.filter((point) => point.accuracy !== null);
  const selectedPoint = points.find((point) => point.date === selectedDate) ?? scoredPoints.at(-1);
  const emptyText = `No sessions in ${points.length} ${period}`;
  const chartSummary =
    scoredPoints.map((point) => describePoint(point, period)).join('. ') || emptyText;

  return (
    <Card>
      <Row justify="space-between" isWrapping gap="xs">
        <Column>
          <AppText variant="strong" role="heading">
            Accuracy
          </AppText>
          <AppText variant="caption" tone="secondaryText">
            {selectedPoint ? describePoint(selectedPoint, period) : emptyText}
          </AppText>
        </Column>
        <SegmentedControl
          label="Period"
          values={PERIODS}
          labels={PERIOD_LABELS}
          selectedValue={period}
          isOnCard
          onSelect={setPeriod}
        />
      </Row>
      <View>
        <View accessible role="img" aria-label={`Accuracy chart. ${chartSummary}`}>
          <AccuracyChart
            geometry={geometry}
            width={width}
            selectedPoint={selectedPoint}
            lastLabel={period === 'days' ? 'Today' : 'This week'}
          />
        </View>
        {points.map((point) => (
          <ChartTarget
            key={point.date}
            label={describePoint(point, period)}
            frame={{
              left: point.x - columnWidth / 2,
              top: 0,
              width: columnWidth,
              height: CHART_HEIGHT,
            }}
            hasData={point.accuracy !== null}
            onPress={() => setSelectedDate(point.date)}
          />
        ))}
      </View>
    </Card>
  );
}
