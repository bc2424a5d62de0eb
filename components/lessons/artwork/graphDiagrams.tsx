import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Palette } from '../../../lib/theme/palettes';

import type { DiagramDefinition } from './diagramDefinition';

const WEIGHT_SAMPLES = [64, 92, 72, 54, 86, 100, 70, 58, 90, 76, 98, 66, 84];
const STAIR_HEIGHTS = [26, 42, 58, 74, 90, 106];

function renderAxes(colors: Palette): ReactElement {
  return <Path d="M12 12v126h278" stroke={colors.outline} strokeWidth={1.5} />;
}

/** Diagrams of a quantity over time. */
export const GRAPH_DIAGRAMS = {
  'two-curves': {
    markers: [
      { tone: 'high', x: 168, y: 30 },
      { tone: 'inRange', x: 116, y: 88 },
    ],
    renderShapes: (colors) => (
      <>
        <Path d="M14 120C64 120 72 22 114 22s70 92 174 96v19H14Z" fill={colors.highTint} />
        <Path d="M14 120c54 0 62-66 102-66s74 66 172 66v17H14Z" fill={colors.inRangeTint} />
        <Path d="M14 120C64 120 72 22 114 22s70 92 174 96" stroke={colors.highFill} />
        <Path d="M14 120c54 0 62-66 102-66s74 66 172 66" stroke={colors.inRangeFill} />
        {renderAxes(colors)}
      </>
    ),
  },
  'noisy-trend': {
    markers: [
      { tone: 'weight', x: 90, y: 28 },
      { tone: 'brand', x: 280, y: 108 },
    ],
    renderShapes: (colors) => (
      <>
        <Path
          d={`M${WEIGHT_SAMPLES.map((y, index) => `${30 + index * 20} ${y}`).join('L')}`}
          stroke={colors.weight}
          strokeWidth={1}
          opacity={0.5}
        />
        {WEIGHT_SAMPLES.map((y, index) => (
          <Circle key={index} cx={30 + index * 20} cy={y} r={4.5} fill={colors.weight} />
        ))}
        <Path d="M24 74c80 0 160 6 260 8" stroke={colors.brand} />
        {renderAxes(colors)}
      </>
    ),
  },
  staircase: {
    markers: [
      { tone: 'activity', x: 84, y: 76 },
      { tone: 'inRange', x: 32, y: 32 },
    ],
    renderShapes: (colors) => (
      <>
        {STAIR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={24 + index * 44}
            y={138 - height}
            width={34}
            height={height}
            rx={8}
            fill={colors.activity}
            opacity={0.45 + index * 0.11}
          />
        ))}
        <Path d="M52 32h186" stroke={colors.inRangeFill} strokeDasharray="2 9" />
      </>
    ),
  },
  'slip-path': {
    markers: [
      { tone: 'brand', x: 238, y: 18 },
      { tone: 'high', x: 186, y: 116 },
    ],
    renderShapes: (colors) => (
      <>
        <Path
          d="M16 128c24-4 30-34 50-34s16 16 30 16 26-52 50-52 24 32 40 32 34-44 56-46 26-14 42-24"
          stroke={colors.brand}
        />
        <Circle cx={96} cy={110} r={7} fill={colors.highFill} />
        <Circle cx={186} cy={90} r={7} fill={colors.highFill} />
        {renderAxes(colors)}
      </>
    ),
  },
  'breath-wave': {
    markers: [
      { tone: 'activity', x: 40, y: 54 },
      { tone: 'brand', x: 232, y: 54 },
    ],
    renderShapes: (colors) => (
      <>
        <Path d="M14 116c48 0 60-92 110-92v92Z" fill={colors.activityTint} />
        <Path d="M124 24c66 0 84 92 162 92H124Z" fill={colors.brandTint} />
        <Path d="M14 116c48 0 60-92 110-92" stroke={colors.activity} />
        <Path d="M124 24c66 0 84 92 162 92" stroke={colors.brand} />
        {Array.from({ length: 10 }, (_, index) => (
          <Circle
            key={index}
            cx={28 + index * 27.2}
            cy={134}
            r={5}
            fill={index < 4 ? colors.activity : colors.brand}
          />
        ))}
      </>
    ),
  },
  'habit-rise': {
    markers: [
      { tone: 'high', x: 72, y: 26 },
      { tone: 'brand', x: 244, y: 16 },
    ],
    renderShapes: (colors) => (
      <>
        <Path
          d="M16 26c34 0 38 70 62 70s20-40 42-40 22 52 46 52 22-36 44-36 22 32 40 32 22-18 36-22"
          stroke={colors.highFill}
        />
        <Path d="M16 130c110 0 110-92 270-96" stroke={colors.brand} />
        {renderAxes(colors)}
      </>
    ),
  },
} satisfies Record<string, DiagramDefinition>;
