import { Circle, G, Path, Rect } from 'react-native-svg';

import { GOLD } from './coverMotifs';
import type { DiagramDefinition } from './diagramDefinition';

/** Diagrams that show how to eat, exercise or inject. */
export const INSTRUCTION_DIAGRAMS = {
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
} satisfies Record<string, DiagramDefinition>;
