import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import type { ChartLayout, PositionedPoint } from '../../lib/charts/layoutChart';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';

interface ChartCanvasProps {
  layout: ChartLayout;
  width: number;
  height: number;
  selectedPoint: PositionedPoint | undefined;
}

export function ChartCanvas({
  layout,
  width,
  height,
  selectedPoint,
}: ChartCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { plotLeft, bands, valueTicks, referenceLines, paths } = layout;
  return (
    <Svg width={width} height={height}>
      {bands.map((band) => (
        <Rect
          key={band.y}
          x={plotLeft}
          y={band.y}
          width={width - plotLeft}
          height={band.height}
          rx={spacing.xs}
          fill={colors[band.color]}
        />
      ))}
      {bands.length === 0 &&
        valueTicks.map(({ y }) => (
          <Line key={y} x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.divider} />
        ))}
      {referenceLines.map(({ y, color }, index) => (
        <Line
          key={index}
          x1={plotLeft}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeDasharray="4 5"
        />
      ))}
      {paths.map(({ role, color, commands }, index) =>
        role === 'marks' ? (
          <Path key={index} d={commands} fill={colors[color]} />
        ) : (
          <Path
            key={index}
            d={commands}
            fill="none"
            stroke={colors[color]}
            strokeWidth={role === 'line' ? 3 : 1.5}
            strokeOpacity={role === 'line' ? 1 : 0.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={0}
            y2={height}
            stroke={colors.outline}
          />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={7}
            fill={colors[selectedPoint.color]}
            stroke={colors.textPrimary}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
}
