import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentBar, ContentFigure, ContentSwap } from '../../lib/api/generated';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

export function FigureTiles({ figures }: { figures: ContentFigure[] }): ReactElement {
  const { colors, isNarrow } = useTheme();
  return (
    <Row stacksWhenNarrow align="stretch">
      {figures.map(({ value, caption }) => (
        <Stack
          key={caption}
          accessible
          gap="xxs"
          flex={!isNarrow}
          style={[styles.tile, { backgroundColor: colors.brandTint }]}
        >
          <StyledText variant="subtitle" color="brand" align="center">
            {/* A tile is too narrow for a number and a long unit, so the unit may wrap. */}
            {value.replace('\u00a0', ' ')}
          </StyledText>
          <StyledText variant="caption" color="textPrimary" align="center">
            {caption}
          </StyledText>
        </Stack>
      ))}
    </Row>
  );
}

export function SwapTiles({ swaps }: { swaps: ContentSwap[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack gap="xs">
      {swaps.map(({ before, after }) => (
        <Stack
          key={before}
          accessible
          role="img"
          aria-label={`Instead of: ${before}. Try: ${after}`}
          gap="xxs"
          style={[styles.tile, { backgroundColor: colors.successTint }]}
        >
          <StyledText variant="caption">{before}</StyledText>
          <Row gap="xs" align="start">
            <Icon name="return-down-forward" color="success" />
            <StyledText flex isBold color="success">
              {after}
            </StyledText>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

export function ComparisonBars({ bars, unit }: { bars: ContentBar[]; unit: string }): ReactElement {
  const { colors } = useTheme();
  const maximumValue = Math.max(...bars.map(({ value }) => value));
  return (
    <Stack style={[styles.tile, { backgroundColor: colors.foodTint }]}>
      <StyledText variant="overline" color="food">
        {unit}
      </StyledText>
      {bars.map(({ caption, value }) => (
        <Stack key={caption} accessible role="img" aria-label={`${caption}: ${value}`} gap="xxs">
          <Row justify="between" align="end">
            <StyledText variant="caption" color="textPrimary">
              {caption}
            </StyledText>
            <View>
              <StyledText variant="caption" isBold color="food">
                {value}
              </StyledText>
            </View>
          </Row>
          <View
            style={[
              styles.bar,
              { width: `${(100 * value) / maximumValue}%`, backgroundColor: colors.food },
            ]}
          />
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input, padding: spacing.sm },
  bar: { height: sizes.bar, minWidth: sizes.bar / 2, borderRadius: radius.full },
});
