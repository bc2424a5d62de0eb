import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { ChartData } from '../../lib/charts/chartData';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';

const SWATCH_STROKES = {
  marker: { x1: 9, x2: 9.1, strokeWidth: 9 },
  band: { x1: 5, x2: 13, strokeWidth: 10 },
  line: { x1: 2, x2: 16, strokeWidth: 3 },
  dashes: { x1: 1, x2: 17, strokeWidth: 1.5, strokeDasharray: '3 4' },
};

/** Lists the series, bands and reference lines that have a label. */
export function ChartLegend({ data }: { data: ChartData }): ReactElement | null {
  const { colors } = useTheme();
  const entries = [
    ...data.series.map(({ label, color, kind }) => ({
      label,
      color,
      stroke: SWATCH_STROKES[kind === 'line' ? 'line' : 'marker'],
    })),
    ...(data.bands ?? []).map(({ label, color }) => ({
      label,
      color,
      stroke: SWATCH_STROKES.band,
    })),
    ...(data.referenceLines ?? []).map(({ label, color }) => ({
      label,
      color,
      stroke: SWATCH_STROKES.dashes,
    })),
  ].filter((entry) => entry.label);
  if (entries.length === 0) return null;
  return (
    <Row wraps justify="center">
      {entries.map(({ label, color, stroke }) => (
        <Row key={label} gap="xs" style={{ maxWidth: '100%' }}>
          <Svg width={18} height={10} aria-hidden>
            <Line y1={5} y2={5} stroke={colors[color]} strokeLinecap="round" {...stroke} />
          </Svg>
          <StyledText variant="caption">{label}</StyledText>
        </Row>
      ))}
    </Row>
  );
}
