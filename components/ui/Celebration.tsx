import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { durationsMs, radius, sizes } from '../../lib/theme/tokens';

import { playSuccessHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { StyledText } from './StyledText';
import { useReducedMotion } from './useReducedMotion';

const CONFETTI_COLORS: ColorName[] = [
  'highFill',
  'brand',
  'weight',
  'inRangeFill',
  'activity',
  'veryHighFill',
  'medication',
];
const CONFETTI = [...CONFETTI_COLORS, ...CONFETTI_COLORS].map((color, index, pieces) => ({
  color,
  angle: `${(index * 360) / pieces.length}deg`,
  distance: index % 2 === 0 ? 66 : 53,
}));

interface CelebrationProps {
  title: string;
  message?: string;
  icon?: IconName;
}

/** A medal with a confetti burst. With reduced motion the confetti is drawn at rest. */
export function Celebration({ title, message, icon = 'trophy' }: CelebrationProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));

  useEffect(playSuccessHaptic, []);
  useEffect(() => {
    if (isMotionReduced) return undefined;
    progress.setValue(0);
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationsMs.long,
      easing: Easing.out(Easing.back(2)),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  return (
    <Stack align="center" gap="xs">
      <View aria-hidden style={[styles.centred, styles.stage]}>
        {CONFETTI.map(({ color, angle, distance }) => (
          <Animated.View
            key={angle}
            style={[
              styles.piece,
              {
                backgroundColor: colors[color],
                transform: [
                  { rotate: angle },
                  { translateY: Animated.multiply(progress, -distance) },
                ],
              },
            ]}
          />
        ))}
        <View style={[styles.centred, styles.medal, { backgroundColor: colors.brand }]}>
          <Icon name={icon} size="xl" color="onBrand" />
        </View>
      </View>
      <StyledText variant="title" role="heading" align="center">
        {title}
      </StyledText>
      {message ? (
        <StyledText color="textSecondary" align="center">
          {message}
        </StyledText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  stage: { width: 152, height: 152 },
  medal: { width: sizes.ring, height: sizes.ring, borderRadius: radius.full },
  piece: { position: 'absolute', width: 6, height: 13, borderRadius: radius.full },
});
