import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DiagramName } from '../../../lib/api/generated';
import type { Palette, Tone } from '../../../lib/theme/palettes';

import { GOLD } from './coverMotifs';

export interface DiagramMarker {
  tone: Tone;
  x: number;
  y: number;
}

export interface DiagramDefinition {
  /** One numbered marker for each legend entry, in the legend's order. */
  markers: DiagramMarker[];
  /** Draws in a 300 × 150 box. Shapes inherit a round 4-unit stroke and no fill. */
  renderShapes: (colors: Palette) => ReactElement;
}

const WEIGHT_SAMPLES = [64, 92, 72, 54, 86, 100, 70, 58, 90, 76, 98, 66, 84];
const STAIR_HEIGHTS = [26, 42, 58, 74, 90, 106];

function renderAxes(colors: Palette): ReactElement {
  return <Path d="M12 12v126h278" stroke={colors.outline} strokeWidth={1.5} />;
}

function renderPerson(x: number, y: number, color: string): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill={color}>
      <Circle cy={-12} r={10} />
      <Path d="M-17 20a17 18 0 0 1 34 0Z" />
    </G>
  );
}

export const DIAGRAM_DEFINITIONS: Record<DiagramName, DiagramDefinition> = {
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
  plate: {
    markers: [
      { tone: 'inRange', x: 60, y: 75 },
      { tone: 'veryHigh', x: 232, y: 36 },
      { tone: 'high', x: 232, y: 114 },
    ],
    renderShapes: (colors) => (
      <>
        <Circle
          cx={150}
          cy={75}
          r={71}
          fill={colors.cardMuted}
          stroke={colors.divider}
          strokeWidth={2}
        />
        <Path d="M147 16a59 59 0 0 0 0 118Z" fill={colors.inRangeFill} />
        <Path d="M153 16a59 59 0 0 1 56 56h-56Z" fill={colors.veryHighFill} />
        <Path d="M153 134a59 59 0 0 0 56-56h-56Z" fill={GOLD} />
        <G fill={colors.card} opacity={0.85}>
          <Path d="M116 58c-2-14 8-24 22-24 1 15-8 25-22 24ZM138 116c-14 1-23-8-23-21 14-1 24 7 23 21Z" />
          <Circle cx={106} cy={76} r={7} />
          <Circle cx={130} cy={76} r={9} />
          <Rect x={161} y={32} width={16} height={14} rx={4} />
          <Rect x={161} y={51} width={16} height={14} rx={4} />
          <Rect x={182} y={49} width={16} height={14} rx={4} />
        </G>
        <Path
          d="M163 88l6 3M178 87l6-2M192 90l3 4M164 104l5-4M177 99l6 4M164 118l6 2M179 113l4-3"
          stroke={colors.card}
        />
      </>
    ),
  },
  'effort-dial': {
    markers: [
      { tone: 'activity', x: 36, y: 80 },
      { tone: 'inRange', x: 150, y: 15 },
      { tone: 'veryHigh', x: 264, y: 80 },
    ],
    renderShapes: (colors) => (
      <>
        <G strokeWidth={22} strokeLinecap="butt">
          <Path d="M62 134a88 88 0 0 1 41-74" stroke={colors.activity} />
          <Path d="M108 57a88 88 0 0 1 84 0" stroke={colors.inRangeFill} />
          <Path d="M197 60a88 88 0 0 1 41 74" stroke={colors.veryHighFill} />
        </G>
        <Path
          d="M143 130l9-58 5 58Z"
          fill={colors.textPrimary}
          stroke={colors.textPrimary}
          strokeWidth={2}
        />
        <Circle cx={150} cy={130} r={11} fill={colors.textPrimary} />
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
  'habit-loop': {
    markers: [
      { tone: 'activity', x: 20, y: 22 },
      { tone: 'food', x: 122, y: 22 },
      { tone: 'weight', x: 224, y: 22 },
    ],
    renderShapes: (colors) => (
      <>
        <Circle cx={48} cy={58} r={35} fill={colors.activityTint} />
        <Circle cx={150} cy={58} r={35} fill={colors.foodTint} />
        <Circle cx={252} cy={58} r={35} fill={colors.weightTint} />
        <Circle cx={48} cy={58} r={19} stroke={colors.activity} />
        <Path d="M48 47v11h-9" stroke={colors.activity} />
        <Circle cx={150} cy={58} r={19} stroke={colors.food} />
        <Path d="M143 52h.1M156 50h.1M146 65h.1M158 62h.1" stroke={colors.food} strokeWidth={5} />
        <Path
          d="M252 76c-13-8-20-15-20-24a10.5 10.5 0 0 1 20-4 10.5 10.5 0 0 1 20 4c0 9-7 16-20 24Z"
          stroke={colors.weight}
        />
        <Path
          d="M90 58h17m-6-6 6 6-6 6M192 58h17m-6-6 6 6-6 6M252 102c0 44-204 44-204 0m-5 8 5-8 8 5"
          stroke={colors.outline}
          strokeWidth={3}
        />
      </>
    ),
  },
  chain: {
    markers: [
      { tone: 'inRange', x: 44, y: 116 },
      { tone: 'veryHigh', x: 252, y: 126 },
    ],
    renderShapes: (colors) => (
      <>
        <Path d="M50 55H32a15 15 0 0 0 0 30h22a15 15 0 0 0 15-15" stroke={colors.inRangeFill} />
        <Path d="M58 44l3-9M67 51l8-6" stroke={colors.inRangeFill} strokeWidth={3} />
        <Rect
          x={76}
          y={53}
          width={62}
          height={34}
          rx={17}
          stroke={colors.outline}
          strokeWidth={6}
        />
        <Rect
          x={146}
          y={50}
          width={62}
          height={40}
          rx={20}
          stroke={colors.outline}
          strokeWidth={8}
        />
        <Rect
          x={218}
          y={45}
          width={70}
          height={50}
          rx={25}
          stroke={colors.veryHighFill}
          strokeWidth={12}
        />
        <Path d="M58 70h30M126 70h32M196 70h38" stroke={colors.textSecondary} strokeWidth={7} />
      </>
    ),
  },
  fork: {
    markers: [
      { tone: 'veryHigh', x: 280, y: 126 },
      { tone: 'inRange', x: 280, y: 30 },
    ],
    renderShapes: (colors) => (
      <>
        <Path d="M14 58h50" stroke={colors.outline} />
        <Path d="M104 66c50 6 70 60 152 60m-9-8 9 8-9 8" stroke={colors.veryHighFill} />
        <Path d="M104 66c50 6 70-36 152-36m-9-8 9 8-9 8" stroke={colors.inRangeFill} />
        <Circle cx={84} cy={62} r={33} fill={colors.weightTint} />
        <Path
          d="M65 76V58l30-13 8 13v18ZM65 58h38M65 67h38"
          stroke={colors.weight}
          strokeWidth={3}
        />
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
  circle: {
    markers: [
      { tone: 'brand', x: 178, y: 96 },
      { tone: 'medication', x: 278, y: 36 },
    ],
    renderShapes: (colors) => (
      <>
        <Ellipse
          cx={150}
          cy={76}
          rx={112}
          ry={56}
          stroke={colors.outline}
          strokeWidth={2}
          strokeDasharray="1 8"
        />
        <Circle cx={150} cy={66} r={38} fill={colors.brandTint} />
        <Circle cx={42} cy={62} r={30} fill={colors.medicationTint} />
        <Circle cx={252} cy={62} r={30} fill={colors.medicationTint} />
        <Circle cx={92} cy={119} r={30} fill={colors.medicationTint} />
        {renderPerson(150, 66, colors.brand)}
        {renderPerson(42, 62, colors.medication)}
        {renderPerson(252, 62, colors.medication)}
        {renderPerson(92, 119, colors.medication)}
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
  'injection-sites': {
    markers: [
      { tone: 'medication', x: 84, y: 42 },
      { tone: 'activity', x: 222, y: 120 },
    ],
    renderShapes: (colors) => (
      <>
        <Path
          d="M110 3c4 18 0 30-4 46s-8 34-6 56l6 42h36l8-52 8 52h36l6-42c2-22-2-40-6-56s-8-28-4-46Z"
          fill={colors.cardMuted}
          stroke={colors.outline}
          strokeWidth={2}
        />
        <Rect
          x={116}
          y={20}
          width={68}
          height={46}
          rx={18}
          fill={colors.medication}
          opacity={0.6}
        />
        <Circle cx={150} cy={43} r={13} fill={colors.cardMuted} />
        <Circle cx={150} cy={43} r={2.5} fill={colors.outline} />
        <Rect x={107} y={98} width={19} height={38} rx={9} fill={colors.activity} opacity={0.6} />
        <Rect x={174} y={98} width={19} height={38} rx={9} fill={colors.activity} opacity={0.6} />
      </>
    ),
  },
};
