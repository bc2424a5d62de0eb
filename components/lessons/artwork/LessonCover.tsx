import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../lib/theme/ThemeProvider';
import { radius, sizes } from '../../../lib/theme/tokens';

import { COVER_MOTIFS } from './coverMotifs';

const COVER_ASPECT_RATIO = 340 / 160;
const CLOUD_PATH = 'M0 0a9 9 0 0 1 3-17 13 13 0 0 1 25 0 8.5 8.5 0 0 1 2 17Z';
const SPRIG_PATH =
  'M0 0V-30M0-10C-12-10-16-18-16-25-6-25 0-19 0-10M0-20C11-20 15-28 15-36 5-36 0-29 0-20';

function MotifShapes({ week }: { week: number }): ReactElement {
  const { colors } = useTheme();
  const { tone, renderShapes } = COVER_MOTIFS[week - 1];
  return (
    <G
      stroke={colors[tone]}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={colors.card}
    >
      {renderShapes(colors)}
    </G>
  );
}

/** The week's motif in a landscape, as wide as its parent. */
export function LessonCover({ week }: { week: number }): ReactElement {
  const { colors } = useTheme();
  const { tone } = COVER_MOTIFS[week - 1];
  const ink = colors[tone];
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Svg width="100%" height="100%" viewBox="0 0 340 160" preserveAspectRatio="xMidYMid slice">
        <Circle cx={170} cy={82} r={72} fill={colors.card} opacity={0.55} />
        <G fill={colors.card} opacity={0.8}>
          <Path d={CLOUD_PATH} transform="translate(30 50)" />
          <Path d={CLOUD_PATH} transform="translate(312 64) scale(-1.25 1.25)" />
        </G>
        <Path d="M0 118q60-26 140 4t200-14v52H0Z" fill={ink} opacity={0.1} />
        <Path d="M0 142q90-14 170-6t170-6v30H0Z" fill={ink} opacity={0.12} />
        <G
          stroke={ink}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill={ink}
          opacity={0.35}
        >
          <Path d={SPRIG_PATH} transform="translate(52 134)" />
          <Path d={SPRIG_PATH} transform="translate(286 138) scale(-0.8 0.8)" />
          <Path d={SPRIG_PATH} transform="translate(312 130) scale(0.55)" />
        </G>
        <G transform="translate(104 18) scale(1.1)">
          <MotifShapes week={week} />
        </G>
      </Svg>
    </View>
  );
}

/** The week's motif alone, as a square tile. */
export function LessonThumbnail({ week }: { week: number }): ReactElement {
  const { colors } = useTheme();
  const { tone } = COVER_MOTIFS[week - 1];
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Svg width="100%" height="100%" viewBox="-14 -14 148 148">
        <MotifShapes week={week} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  thumbnail: { width: sizes.largeTile, height: sizes.largeTile, borderRadius: radius.input },
});
