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
  const { colors } = useTheme();
  return (
    <Row wraps align="stretch">
      {figures.map(({ value, caption }) => (
        <Stack
          key={caption}
          accessible
          gap="xxs"
          style={[styles.tile, styles.figure, { backgroundColor: colors.brandTint }]}
        >
          <StyledText variant="subtitle" color="brand" align="center">
            {value}
          </StyledText>
          <StyledText variant="caption" color="textPrimary" align="center">
            {caption}
          </StyledText>
        </Stack>
      ))}
    </Row>
  );
}

export function SwapList({ swaps }: { swaps: ContentSwap[] }): ReactElement {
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
      {bars.map(({ caption, value }) => (
        <Stack
          key={caption}
          accessible
          role="img"
          aria-label={`${caption}: ${value} ${unit}`}
          gap="xxs"
        >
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
      <StyledText variant="caption" isBold color="food" align="right" aria-hidden>
        {unit}
      </StyledText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input, padding: spacing.sm },
  figure: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  bar: { height: sizes.bar, minWidth: sizes.bar / 2, borderRadius: radius.full },
});
