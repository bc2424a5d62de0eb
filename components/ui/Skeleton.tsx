import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { durationsMs, opacities, radius, sizes, spacing } from '../../lib/theme/tokens';

import { Row } from './Row';
import { Stack } from './Stack';
import { SurfaceCard } from './SurfaceCard';
import { useReducedMotion } from './useReducedMotion';

const CHART_FIGURE_COUNT = 3;
const CHART_BAR_FRACTIONS = [0.45, 0.65, 0.5, 0.85, 0.6, 0.75, 0.55];
const PULSE_STYLE = {
  animationName: { to: { opacity: opacities.pressed } },
  animationDuration: durationsMs.long,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  variant?: 'list' | 'card' | 'chart';
  /** Number of rows for `list`, otherwise the number of cards. */
  count?: number;
  /** Omits the card around a `card` or `chart`, for use inside another card. */
  isFlat?: boolean;
}

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radius.small, backgroundColor: colors.cardMuted }}
    />
  );
}

function RowSkeleton(): ReactElement {
  return (
    <Row>
      <SkeletonBlock width={sizes.tile} height={sizes.tile} />
      <Stack flex gap="xs">
        <SkeletonBlock width="65%" height={spacing.md} />
        <SkeletonBlock width="40%" height={spacing.sm} />
      </Stack>
    </Row>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock width="35%" height={spacing.sm} />
      <SkeletonBlock width="60%" height={spacing.xl} />
      <SkeletonBlock width="100%" height={spacing.sm} />
      <SkeletonBlock width="80%" height={spacing.sm} />
    </>
  );
}

function ChartSkeleton(): ReactElement {
  return (
    <>
      <Row>
        {listIndexes(CHART_FIGURE_COUNT).map((index) => (
          <Stack key={index} flex align="center" gap="xs">
            <SkeletonBlock width="50%" height={spacing.lg} />
            <SkeletonBlock width="75%" height={spacing.sm} />
          </Stack>
        ))}
      </Row>
      <Row align="end" justify="between" gap="none" style={{ height: sizes.chart }}>
        {CHART_BAR_FRACTIONS.map((fraction) => (
          <SkeletonBlock key={fraction} width="10%" height={sizes.chart * fraction} />
        ))}
      </Row>
    </>
  );
}

export function Skeleton({
  variant = 'list',
  count = variant === 'list' ? 3 : 1,
  isFlat = false,
}: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const indexes = listIndexes(count);
  const Frame = isFlat ? Stack : SurfaceCard;
  const Content = variant === 'chart' ? ChartSkeleton : CardSkeleton;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      aria-busy
      style={isMotionReduced ? undefined : PULSE_STYLE}
    >
      <Stack>
        {variant === 'list' ? (
          <SurfaceCard gap="lg">
            {indexes.map((index) => (
              <RowSkeleton key={index} />
            ))}
          </SurfaceCard>
        ) : (
          indexes.map((index) => (
            <Frame key={index}>
              <Content />
            </Frame>
          ))
        )}
      </Stack>
    </Animated.View>
  );
}
