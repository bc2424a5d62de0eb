import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DiagramDefinition } from './diagramDefinition';

function renderPerson(x: number, y: number, color: string): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`} fill={color}>
      <Circle cy={-12} r={10} />
      <Path d="M-17 20a17 18 0 0 1 34 0Z" />
    </G>
  );
}

/** Diagrams of habits, choices and support. */
export const BEHAVIOUR_DIAGRAMS = {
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
} satisfies Record<string, DiagramDefinition>;
