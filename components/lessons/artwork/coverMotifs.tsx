import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { palettes, type Palette, type Tone } from '../../../lib/theme/palettes';

export interface CoverMotif {
  tone: Tone;
  /** Draws in a 120 × 120 box. Shapes inherit an outline in the tone and a card-coloured fill. */
  renderShapes: (colors: Palette) => ReactElement;
}

/** The light palette's amber is darkened for charts, and looks brown as a large fill. */
export const GOLD = palettes.dark.highFill;

const LEAF_PATH = 'M0 0C-2-16 8-27 26-27 27-9 17 1 0 0Z';
const STAR_PATH = 'M0-8 2.5-2.5 8 0 2.5 2.5 0 8-2.5 2.5-8 0-2.5-2.5Z';

/** In week order. */
export const COVER_MOTIFS: CoverMotif[] = [
  {
    // A seedling
    tone: 'inRange',
    renderShapes: (colors) => (
      <>
        <Path d="M60 74V44" />
        <Path d={LEAF_PATH} transform="translate(60 47)" fill={colors.inRangeFill} />
        <Path
          d={LEAF_PATH}
          transform="translate(60 60) scale(-0.9 0.9)"
          fill={colors.inRangeFill}
        />
        <Path d="M41 82h38l-5 23H46Z" fill={GOLD} />
        <Rect x={36} y={72} width={48} height={11} rx={4} />
      </>
    ),
  },
  {
    // A notebook under a magnifier
    tone: 'activity',
    renderShapes: () => (
      <>
        <Rect x={22} y={18} width={58} height={80} rx={9} />
        <Path d="M16 36h12M16 58h12M16 80h12M38 36h28M38 50h14M38 80h10" />
        <Path d="M90 86l15 16" strokeWidth={9} />
        <Circle cx={76} cy={70} r={22} fill={GOLD} />
        <Path d="M63 75l8-10 8 8 10-11" fill="none" />
      </>
    ),
  },
  {
    // A plate in three parts
    tone: 'food',
    renderShapes: (colors) => (
      <>
        <Circle cx={66} cy={60} r={42} />
        <Path d="M63 29a31 31 0 0 0 0 62Z" fill={colors.inRangeFill} />
        <Path d="M70 29a31 31 0 0 1 27 28H70Z" fill={colors.veryHighFill} />
        <Path d="M70 91a31 31 0 0 0 27-27H70Z" fill={GOLD} />
        <Path d="M6 26v16a6 6 0 0 0 12 0V26M12 26v72" fill="none" />
      </>
    ),
  },
  {
    // Bread and wheat
    tone: 'high',
    renderShapes: () => (
      <>
        <Path d="M92 104V38" />
        {[40, 56, 72].map((y) => (
          <Path
            key={y}
            d={`M92 ${y + 12}c-9-1-13-7-13-15 9 1 13 7 13 15 0-8 4-14 13-15 0 8-4 14-13 15Z`}
            fill={GOLD}
          />
        ))}
        <Path d="M92 38c-7-6-7-13 0-20 7 7 7 14 0 20Z" fill={GOLD} />
        <Path d="M20 62c-13-9-4-26 23-26s36 17 23 26v36a6 6 0 0 1-6 6H26a6 6 0 0 1-6-6Z" />
        <Path d="M34 62h.1M50 70h.1M36 82h.1M52 90h.1M48 52h.1" strokeWidth={5} />
      </>
    ),
  },
  {
    // A walking shoe
    tone: 'activity',
    renderShapes: () => (
      <G transform="rotate(-8 60 70)">
        <Path d="M24 80V36c10 10 21 8 27-4l7 3c5 17 19 26 37 30 11 3 16 7 16 15Z" fill={GOLD} />
        <Path d="M24 80h87v5a8 8 0 0 1-8 8H31a7 7 0 0 1-7-7Z" />
        <Path d="M62 46l-8 6M71 56l-7 7M82 62l-5 7M6 54h10M2 67h14" />
      </G>
    ),
  },
  {
    // Soup and an apple
    tone: 'food',
    renderShapes: (colors) => (
      <>
        <Path d="M30 46c-7-8 7-12 0-22M47 44c-7-8 7-12 0-22M64 46c-7-8 7-12 0-22" fill="none" />
        <Path d="M8 58h78c0 17-9 31-24 37v7H32v-7C17 89 8 75 8 58Z" />
        <Path d="M8 58h78q0 6-2 12H10q-2-6-2-12Z" fill={GOLD} />
        <Path
          d="M94 74c14-7 23 4 19 17s-12 14-19 11c-7 3-15 2-19-11s5-24 19-17Z"
          fill={colors.inRangeFill}
        />
        <Path d="M94 74q0-8 5-12" fill="none" />
      </>
    ),
  },
  {
    // A dumbbell
    tone: 'medication',
    renderShapes: () => (
      <G transform="rotate(-24 60 60)">
        <Rect x={6} y={54} width={108} height={12} rx={6} />
        <Rect x={14} y={42} width={14} height={36} rx={5} />
        <Rect x={92} y={42} width={14} height={36} rx={5} />
        <Rect x={26} y={32} width={16} height={56} rx={6} fill={GOLD} />
        <Rect x={78} y={32} width={16} height={56} rx={6} fill={GOLD} />
      </G>
    ),
  },
  {
    // A fruit bowl
    tone: 'weight',
    renderShapes: (colors) => (
      <>
        <Path d="M60 26q0-8 6-11" fill="none" />
        <Path
          d="M60 26c8 0 9 9 11 15s9 10 9 25H40c0-15 7-19 9-25s3-15 11-15Z"
          fill={colors.inRangeFill}
        />
        <Circle cx={34} cy={58} r={16} fill={colors.veryHighFill} />
        <Circle cx={86} cy={58} r={16} fill={GOLD} />
        <Path d="M10 64h100c-3 17-17 28-36 31l4 9H42l4-9C27 92 13 81 10 64Z" />
        <Path d="M32 76q7 7 17 8" fill="none" />
      </>
    ),
  },
  {
    // A light bulb
    tone: 'high',
    renderShapes: () => (
      <>
        <Path d="M60 6v8M24 20l6 6M96 20l-6 6M12 52h9M99 52h9" />
        <Path d="M47 86c0-13-14-17-14-35a27 27 0 0 1 54 0c0 18-14 22-14 35Z" fill={GOLD} />
        <Path d="M60 86V64l-9-9M60 64l9-9" fill="none" />
        <Path d="M47 86h26v11a9 9 0 0 1-9 9h-8a9 9 0 0 1-9-9Z" />
      </>
    ),
  },
  {
    // A food stall
    tone: 'veryHigh',
    renderShapes: (colors) => (
      <>
        <Path d="M22 46v34M98 46v34" />
        <Path d="M20 18h80l10 22a12.5 11 0 0 1-25 0 12.5 11 0 0 1-25 0 12.5 11 0 0 1-25 0 12.5 11 0 0 1-25 0Z" />
        <Path
          d="M40 18h20v22a12.5 11 0 0 1-25 0ZM80 18h20l10 22a12.5 11 0 0 1-25 0Z"
          fill={colors.veryHighFill}
        />
        <Path d="M42 80a18 16 0 0 1 36 0ZM60 64v-4" fill={GOLD} />
        <Rect x={14} y={80} width={92} height={24} rx={6} />
      </>
    ),
  },
  {
    // Two speech bubbles
    tone: 'weight',
    renderShapes: (colors) => (
      <>
        <Path d="M22 16h34a12 12 0 0 1 12 12v14a12 12 0 0 1-12 12H22L10 63V28a12 12 0 0 1 12-12Z" />
        <Path d="M22 37l6-9 6 10 6-10 6 9 6-8" fill="none" />
        <Path d="M54 44h42a14 14 0 0 1 14 14v50L96 96H54a14 14 0 0 1-14-14V58a14 14 0 0 1 14-14Z" />
        <Path
          d="M75 86c-11-7-17-13-17-21a9 9 0 0 1 17-4 9 9 0 0 1 17 4c0 8-6 14-17 21Z"
          fill={colors.weight}
        />
      </>
    ),
  },
  {
    // A map with a route
    tone: 'brand',
    renderShapes: () => (
      <>
        <Path d="M12 42l32-8 32 8 32-8v62l-32 8-32-8-32 8Z" />
        <Path
          d="M26 88c4-24 22-28 24-14s-16 8-4-6c10-10 22 16 38 0"
          fill="none"
          strokeDasharray="1 7"
        />
        <Path d="M86 64C76 52 69 43 69 33a17 17 0 0 1 34 0c0 10-7 19-17 31Z" fill={GOLD} />
        <Circle cx={86} cy={33} r={6} />
      </>
    ),
  },
  {
    // The moon and a cloud
    tone: 'medication',
    renderShapes: () => (
      <>
        <Path d="M54 16a38 38 0 1 0 40 50A32 32 0 0 1 54 16Z" fill={GOLD} />
        <Path d="M58 104a12 12 0 0 1 0-24 17 17 0 0 1 33 0h5a12 12 0 0 1 0 24Z" />
        <Path d={STAR_PATH} transform="translate(82 30)" />
        <Path d={STAR_PATH} transform="translate(104 48) scale(0.7)" />
      </>
    ),
  },
  {
    // A lotus on water
    tone: 'brand',
    renderShapes: (colors) => (
      <>
        <Path
          d="M60 86C36 90 16 80 8 62c22-4 42 4 52 24 10-20 30-28 52-24-8 18-28 28-52 24Z"
          fill={colors.inRangeFill}
        />
        <Path d="M60 86C36 80 24 60 26 36c22 6 34 26 34 50 0-24 12-44 34-50 2 24-10 44-34 50Z" />
        <Path d="M60 86C40 66 42 40 60 20c18 20 20 46 0 66Z" fill={GOLD} />
        <Path d="M26 100h26M62 100h32" />
      </>
    ),
  },
  {
    // Three people under bunting
    tone: 'veryHigh',
    renderShapes: (colors) => (
      <>
        <Path d="M10 12q50 18 100 0" fill="none" />
        <Path d="M22 16l4 14 10-11ZM53 21l7 13 7-13ZM84 19l10 11 4-14Z" fill={GOLD} />
        <Path d="M8 104v-6a19 19 0 0 1 38 0v6Z" fill={colors.inRangeFill} />
        <Path d="M74 104v-6a19 19 0 0 1 38 0v6Z" fill={GOLD} />
        <Path d="M36 104v-8a24 24 0 0 1 48 0v8Z" fill={colors.veryHighFill} />
        <Circle cx={27} cy={64} r={10} />
        <Circle cx={93} cy={64} r={10} />
        <Ellipse cx={60} cy={55} rx={12} ry={12.5} />
      </>
    ),
  },
  {
    // A flag on a summit
    tone: 'inRange',
    renderShapes: (colors) => (
      <>
        <Path d="M62 104l26-42 26 42Z" />
        <Path d="M6 104l44-64 44 64Z" fill={colors.inRangeFill} />
        <Path d="M50 40l15 22-9 6-6-7-7 7-8-6Z" />
        <Path d="M50 40V10" />
        <Path d="M50 10h28l-7 8 7 9H50Z" fill={GOLD} />
      </>
    ),
  },
];
