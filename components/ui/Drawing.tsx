import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes } from '../../lib/theme/tokens';

interface DrawingDefinition {
  tone: Tone;
  /** Shapes inherit an outline in the tone and a card-coloured fill. `ink` is the tone's colour. */
  renderShapes: (ink: string) => ReactElement;
}

const CLOUD_PATH = 'M40 82a16 16 0 0 1-1-32 22 22 0 0 1 42 3 14.5 14.5 0 0 1 0 29Z';

const DRAWINGS = {
  glucose: {
    tone: 'brand',
    renderShapes: (ink) => (
      <>
        <Path d="M48 40V24h10v16" />
        <Rect x={32} y={38} width={42} height={58} rx={13} />
        <Rect x={40} y={47} width={26} height={20} rx={5} />
        <Path d="M47 57h3M56 57h3" />
        <Circle cx={53} cy={81} r={4} fill={ink} />
        <Path d="M88 34c4 7 9 11 9 17a9 9 0 0 1-18 0c0-6 5-10 9-17Z" fill={ink} />
      </>
    ),
  },
  weight: {
    tone: 'weight',
    renderShapes: (ink) => (
      <>
        <Rect x={29} y={30} width={62} height={62} rx={16} />
        <Path d="M42 48a26 26 0 0 1 36 0l-7 11H49Z" />
        <Path d="M60 58l4-10M46 72v8M74 72v8" />
        <Circle cx={60} cy={58} r={2} fill={ink} />
      </>
    ),
  },
  heart: {
    tone: 'weight',
    renderShapes: () => (
      <>
        <Path d="M60 92C38 77 27 65 27 51a17 17 0 0 1 33-6 17 17 0 0 1 33 6c0 14-11 26-33 41Z" />
        <Path d="M38 62h11l5-9 9 20 6-11h13" fill="none" />
      </>
    ),
  },
  steps: {
    tone: 'activity',
    renderShapes: (ink) => (
      <>
        <Path d="M30 76V44c7 7 15 6 20-3l5 2c4 12 14 19 28 22 8 2 12 5 12 11Z" />
        <Path d="M30 76h65v3a6 6 0 0 1-6 6H35a5 5 0 0 1-5-5Z" fill={ink} />
        <Path d="M59 52l-6 5M66 59l-5 5M16 58h7M13 68h10" />
      </>
    ),
  },
  food: {
    tone: 'food',
    renderShapes: () => (
      <>
        <Path d="M37 61a23 17 0 0 1 46 0" />
        <Path d="M27 61h66c0 12-7 22-19 27v5H46v-5c-12-5-19-15-19-27Z" />
        <Path
          d="M49 35c-4-5 4-7 0-12M61 33c-4-5 4-7 0-12M76 48l19-17M40 71c2 4 5 7 9 9"
          fill="none"
        />
      </>
    ),
  },
  medication: {
    tone: 'medication',
    renderShapes: (ink) => (
      <>
        <Rect x={32} y={39} width={42} height={54} rx={9} />
        <Rect x={29} y={28} width={48} height={12} rx={4} fill={ink} />
        <Path d="M53 57v18M44 66h18" />
        <Circle cx={84} cy={82} r={12} />
        <Path d="M76 90l16-16" />
      </>
    ),
  },
  lesson: {
    tone: 'activity',
    renderShapes: () => (
      <>
        <Path d="M60 42c-9-7-21-8-34-6v48c13-2 25-1 34 6 9-7 21-8 34-6V36c-13-2-25-1-34 6Z" />
        <Path
          d="M60 42v48M36 51q8 0 14 3M36 63q8 0 14 3M70 54q6-3 14-3M70 66q6-3 14-3"
          fill="none"
        />
      </>
    ),
  },
  chat: {
    tone: 'brand',
    renderShapes: (ink) => (
      <>
        <Path
          d="M64 56h21a11 11 0 0 1 11 11v26l-10-8H64a11 11 0 0 1-11-11v-7a11 11 0 0 1 11-11Z"
          fill={ink}
        />
        <Path d="M37 31h31a12 12 0 0 1 12 12v13a12 12 0 0 1-12 12H37l-12 9V43a12 12 0 0 1 12-12Z" />
        <Path d="M39 44h27M39 55h16" />
      </>
    ),
  },
  report: {
    tone: 'brand',
    renderShapes: () => (
      <>
        <Path d="M42 25h28l16 16v46a8 8 0 0 1-8 8H42a8 8 0 0 1-8-8V33a8 8 0 0 1 8-8Z" />
        <Path d="M69 26v16h16M45 44h12M45 70l9-10 9 7 12-12M45 83h30" fill="none" />
      </>
    ),
  },
  search: {
    tone: 'brand',
    renderShapes: () => (
      <>
        <Path d="M72 72l18 18" strokeWidth={9} />
        <Circle cx={54} cy={54} r={25} />
        <Path d="M40 53a14 14 0 0 1 13-13" fill="none" />
      </>
    ),
  },
  mail: {
    tone: 'brand',
    renderShapes: (ink) => (
      <>
        <Path d="M26 56v29a8 8 0 0 0 8 8h52a8 8 0 0 0 8-8V56L60 40Z" fill={ink} />
        <Rect x={35} y={28} width={50} height={50} rx={7} />
        <Path d="M47 46h1M59.5 46h1M72 46h1" strokeWidth={6} />
        <Path d="M26 56l34 20 34-20v29a8 8 0 0 1-8 8H34a8 8 0 0 1-8-8Z" />
      </>
    ),
  },
  phone: {
    tone: 'brand',
    renderShapes: (ink) => (
      <>
        <Rect x={34} y={24} width={44} height={72} rx={11} />
        <Path d="M51 33h10" />
        <Path d="M80 54l16 6v11c0 9-6 16-16 20-10-4-16-11-16-20V60Z" />
        <Path d="M73 72l5 5 9-10" fill="none" />
        <Circle cx={56} cy={86} r={1} fill={ink} />
      </>
    ),
  },
  synced: {
    tone: 'success',
    renderShapes: () => (
      <>
        <Path d={CLOUD_PATH} />
        <Path d="M49 63l8 8 15-16" fill="none" />
      </>
    ),
  },
  uploading: {
    tone: 'warning',
    renderShapes: () => (
      <>
        <Path d={CLOUD_PATH} />
        <Path d="M60 73V52M51 60l9-9 9 9" fill="none" />
      </>
    ),
  },
  offline: {
    tone: 'neutral',
    renderShapes: () => (
      <>
        <Path d={CLOUD_PATH} />
        <Path d="M32 30l58 62" />
      </>
    ),
  },
  error: {
    tone: 'warning',
    renderShapes: (ink) => (
      <>
        <Path d="M53 32a8 8 0 0 1 14 0l26 45a8 8 0 0 1-7 12H34a8 8 0 0 1-7-12Z" />
        <Path d="M60 48v17" />
        <Circle cx={60} cy={76} r={1.5} fill={ink} />
      </>
    ),
  },
} satisfies Record<string, DrawingDefinition>;

export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name }: { name: DrawingName }): ReactElement {
  const { colors } = useTheme();
  const { tone, renderShapes }: DrawingDefinition = DRAWINGS[name];
  const tint = colors[`${tone}Tint`];
  return (
    <Svg width={sizes.drawing} height={sizes.drawing} viewBox="0 0 120 120" aria-hidden>
      <Path d="M62 8c30 0 51 22 51 52s-25 53-55 53S7 92 7 63 30 8 62 8Z" fill={tint} />
      <Circle cx={108} cy={16} r={6} fill={tint} />
      <Circle cx={11} cy={104} r={4} fill={tint} />
      <G
        stroke={colors[tone]}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={colors.card}
      >
        {renderShapes(colors[tone])}
      </G>
    </Svg>
  );
}
