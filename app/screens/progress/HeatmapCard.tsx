import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useCardContentWidth } from '../../components/contentLayout';
import { formatCount, formatLocalDate } from '../../components/labels';
import { AppText, Card, Row, useColors } from '../../design-system';
import { getHeatmapDays, WEEK_COUNT, type HeatmapDay } from '../../domain/progress/charts';
import type { ProgressSummary } from '../../stores/queries/progressQueries';
import { AxisLabel } from './AxisLabel';
import { ChartTarget } from './ChartTarget';

const LABEL_WIDTH = 20;
const LABEL_HEIGHT = 20;
const ROW_HEIGHT = 25;
const CELL_GAP = 4;
const WEEKDAY_LABELS = ['M', '', 'W', '', 'F', '', 'S'];
const ROW_COUNT = WEEKDAY_LABELS.length;

function describeDay({ date, sessionCount }: HeatmapDay): string {
  return `${formatLocalDate(date, 'EEE d MMM')}: ${formatCount(sessionCount, 'session')}`;
}

/** A month is labelled at the column of its first Monday. */
function isFirstMonday({ date }: HeatmapDay, index: number): boolean {
  return index % ROW_COUNT === 0 && Number(date.slice(-2)) <= ROW_COUNT;
}

export function HeatmapCard({ summary }: { summary: ProgressSummary }): ReactElement {
  const colors = useColors();
  const width = useCardContentWidth();
  const days = useMemo(() => getHeatmapDays(summary.dailyTotals, summary.today), [summary]);
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find((day) => day.date === selectedDate);
  const sessionCount = formatCount(
    days.reduce((sum, day) => sum + day.sessionCount, 0),
    'session',
  );
  const activeDayCount = formatCount(days.filter((day) => day.sessionCount > 0).length, 'day');
  const columnWidth = (width - LABEL_WIDTH) / WEEK_COUNT;
  const getLeft = (index: number): number =>
    LABEL_WIDTH + Math.floor(index / ROW_COUNT) * columnWidth;
  const getTop = (index: number): number => LABEL_HEIGHT + (index % ROW_COUNT) * ROW_HEIGHT;

  return (
    <Card>
      <Row justify="space-between" isWrapping gap="xs">
        <AppText variant="strong" role="heading">{`Last ${WEEK_COUNT} weeks`}</AppText>
        <AppText variant="caption" tone="secondaryText">
          {selectedDay ? describeDay(selectedDay) : sessionCount}
        </AppText>
      </Row>
      <View>
        <View
          accessible
          role="img"
          aria-label={`${sessionCount} on ${activeDayCount} in the last ${WEEK_COUNT} weeks`}
        >
          <Svg width={width} height={LABEL_HEIGHT + ROW_COUNT * ROW_HEIGHT}>
            {WEEKDAY_LABELS.map(
              (label, index) =>
                label !== '' && <AxisLabel key={index} text={label} x={0} y={getTop(index) + 17} />,
            )}
            {days.map(
              (day, index) =>
                isFirstMonday(day, index) && (
                  <AxisLabel
                    key={day.date}
                    text={formatLocalDate(day.date, 'MMM')}
                    x={getLeft(index) + columnWidth / 2}
                    y={12}
                    anchor="middle"
                  />
                ),
            )}
            {days.map((day, index) => (
              <Rect
                key={day.date}
                x={getLeft(index) + CELL_GAP / 2}
                y={getTop(index) + CELL_GAP / 2}
                width={columnWidth - CELL_GAP}
                height={ROW_HEIGHT - CELL_GAP}
                rx={6}
                fill={colors.heatmap[Math.min(day.sessionCount, colors.heatmap.length - 1)]}
                stroke={day === selectedDay ? colors.text : 'none'}
                strokeWidth={2}
              />
            ))}
          </Svg>
        </View>
        {days.map((day, index) => (
          <ChartTarget
            key={day.date}
            label={describeDay(day)}
            frame={{
              left: getLeft(index),
              top: getTop(index),
              width: columnWidth,
              height: ROW_HEIGHT,
            }}
            hasData={day.sessionCount > 0}
            onPress={() => setSelectedDate(day === selectedDay ? undefined : day.date)}
          />
        ))}
      </View>
    </Card>
  );
}
