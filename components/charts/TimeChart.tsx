import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { ChartData, ChartPoint } from '../../lib/charts/chartData';
import { findNearestPoint, layoutChart } from '../../lib/charts/layoutChart';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';
import { getTextMetrics } from '../../lib/theme/typography';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { ChartCanvas } from './ChartCanvas';
import { ChartLegend } from './ChartLegend';

const MAX_LABEL_SCALE = 1.25;

interface TimeChartProps {
  /** Memoize it: a new identity repeats the layout and clears the selection. */
  data: ChartData;
  /** Read by screen readers in place of the drawing. */
  summary: string;
}

export function TimeChart({ data, summary }: TimeChartProps): ReactElement {
  const { fontScale } = useTheme();
  const [width, setWidth] = useState(0);
  const [selectedSource, setSelectedSource] = useState<ChartPoint>();
  const { font, lineHeight } = getTextMetrics('caption', Math.max(fontScale, 1), {
    maxScale: MAX_LABEL_SCALE,
  });
  const { fontSize } = font;
  const layout = useMemo(
    () => (width > 0 ? layoutChart(data, { width, height: sizes.chart, fontSize }) : null),
    [data, fontSize, width],
  );
  const selectedPoint = layout?.points.find((point) => point.source === selectedSource);

  function selectPoint({ nativeEvent }: GestureResponderEvent): void {
    setSelectedSource(
      findNearestPoint(layout?.points ?? [], nativeEvent.locationX, nativeEvent.locationY)?.source,
    );
  }

  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectPoint}
        onResponderMove={selectPoint}
        style={{ height: sizes.chart + spacing.xs + lineHeight }}
      >
        {layout && (
          <View style={styles.drawing}>
            <ChartCanvas
              layout={layout}
              width={width}
              height={sizes.chart}
              selectedPoint={selectedPoint}
            />
            {layout.valueTicks.map(({ y, label }) => (
              <StyledText
                key={label}
                variant="caption"
                align="right"
                maxScale={MAX_LABEL_SCALE}
                numberOfLines={1}
                style={[
                  styles.label,
                  { top: y - lineHeight / 2, left: -spacing.xs, width: layout.plotLeft },
                ]}
              >
                {label}
              </StyledText>
            ))}
            {layout.dateTicks.map(({ left, width: labelWidth, label, align }) => (
              <StyledText
                key={left}
                variant="caption"
                align={align}
                maxScale={MAX_LABEL_SCALE}
                numberOfLines={1}
                style={[styles.label, { top: sizes.chart + spacing.xs, left, width: labelWidth }]}
              >
                {label}
              </StyledText>
            ))}
          </View>
        )}
      </View>
      <ChartLegend data={data} />
      <StyledText variant="caption" align="center" isBold={Boolean(selectedPoint)}>
        {selectedPoint?.source.describe?.() ?? 'Touch the chart for details'}
      </StyledText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Touch coordinates must be relative to the chart, not to the child that was hit.
  drawing: { flex: 1, pointerEvents: 'none' },
  label: { position: 'absolute' },
});
