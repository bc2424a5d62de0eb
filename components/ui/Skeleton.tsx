import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';

import { Row } from './Row';
import { Stack } from './Stack';
import { SurfaceCard } from './SurfaceCard';

interface SkeletonProps {
  variant?: 'list' | 'card' | 'chart';
  /** Number of rows for `list`, otherwise the number of cards. */
  count?: number;
  /** Omits the card around a `card` or `chart`, for use inside another card. */
  isFlat?: boolean;
}

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radius.small, backgroundColor: colors.cardMuted }}
    />
  );
}

export function Skeleton({
  variant = 'list',
  count = variant === 'list' ? 3 : 1,
  isFlat = false,
}: SkeletonProps): ReactElement {
  const indexes = Array.from({ length: count }, (_, index) => index);
  const Frame = isFlat ? Stack : SurfaceCard;
  return (
    <Stack accessible role="progressbar" aria-label="Loading" aria-busy>
      {variant === 'list' ? (
        <SurfaceCard gap="lg">
          {indexes.map((index) => (
            <Row key={index}>
              <SkeletonBlock width={sizes.tile} height={sizes.tile} />
              <Stack flex gap="xs">
                <SkeletonBlock width="65%" height={spacing.md} />
                <SkeletonBlock width="40%" height={spacing.sm} />
              </Stack>
            </Row>
          ))}
        </SurfaceCard>
      ) : (
        indexes.map((index) => (
          <Frame key={index}>
            <SkeletonBlock width="45%" height={spacing.md} />
            <SkeletonBlock
              width="100%"
              height={variant === 'chart' ? sizes.chart : sizes.control}
            />
            <SkeletonBlock width="70%" height={spacing.sm} />
          </Frame>
        ))
      )}
    </Stack>
  );
}
