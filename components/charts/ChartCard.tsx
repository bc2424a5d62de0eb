import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartData } from '../../lib/charts/chartData';
import { useTheme } from '../../lib/theme/ThemeProvider';
import type { DrawingName } from '../ui/Drawing';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import type { Option } from '../ui/option';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { StatValue } from '../ui/StatValue';
import { SurfaceCard } from '../ui/SurfaceCard';

import { TimeChart } from './TimeChart';

const MINIMUM_POINT_COUNT = 2;

export const DAY_RANGE_OPTIONS: readonly Option<number>[] = [7, 30, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export interface ChartFigure {
  value: string;
  label: string;
}

interface ChartCardProps<Range> {
  rangeOptions: readonly Option<Range>[];
  range: Range;
  onRangeChange: (range: Range) => void;
  /** Up to three numbers above the chart. */
  figures?: readonly ChartFigure[];
  /** Placed between the figures and the chart. */
  header?: ReactNode;
  /** Memoize it: see `TimeChart`. */
  data: ChartData;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** Shown when no series has two points. */
  drawing: DrawingName;
  isLoading?: boolean;
  /** Hides the figures, the chart and `children`, which would cover only part of the range. */
  hasError?: boolean;
  onRetry?: () => void;
  /** Placed below the chart. */
  children?: ReactNode;
}

/** The frame of every chart: range control, figures, drawing and its too-few-points state. */
export function ChartCard<Range>({
  rangeOptions,
  range,
  onRangeChange,
  figures = [],
  header,
  data,
  summary,
  drawing,
  isLoading = false,
  hasError = false,
  onRetry,
  children,
}: ChartCardProps<Range>): ReactElement {
  const { isNarrow } = useTheme();
  const hasEnoughPoints = data.series.some(({ points }) => points.length >= MINIMUM_POINT_COUNT);
  return (
    <SurfaceCard>
      <SegmentedControl
        label="Chart range"
        options={rangeOptions}
        value={range}
        onChange={onRangeChange}
      />
      {isLoading && <Skeleton variant="chart" isFlat />}
      {hasError && (
        <Notice
          tone="warning"
          message="We could not open all of these days, so the chart is hidden."
          action={onRetry && { label: 'Try again', onPress: onRetry }}
        />
      )}
      {!isLoading && !hasError && (
        <>
          {figures.length > 0 && (
            <Row wraps={isNarrow} gap={isNarrow ? 'lg' : 'sm'} justify="around" align="start">
              {figures.map((figure) => (
                // Only a label of several words can wrap to keep the figures in one row.
                <View key={figure.label} style={figure.label.includes(' ') && styles.shrinkable}>
                  <StatValue {...figure} />
                </View>
              ))}
            </Row>
          )}
          {header}
          {hasEnoughPoints ? (
            <TimeChart data={data} summary={summary} />
          ) : (
            <EmptyState
              drawing={drawing}
              message="Add more readings. A chart needs at least two."
            />
          )}
          {children}
        </>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
