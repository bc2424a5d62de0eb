import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatGrams } from '../../lib/nutrition/formatFood';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

interface NutrientTilesProps {
  /** Null is an unknown figure, which is never shown as zero. */
  gramsByLabel: Record<string, number | null>;
}

export function NutrientTiles({ gramsByLabel }: NutrientTilesProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  return (
    <Row wraps gap="xs" align="stretch">
      {Object.entries(gramsByLabel).map(([label, grams]) => (
        <Stack
          key={label}
          gap="none"
          align="center"
          justify="end"
          accessible
          role="group"
          aria-label={`${label} ${grams === null ? 'not known' : formatGrams(grams)}`}
          style={[styles.tile, isNarrow && styles.wideTile, { backgroundColor: colors.cardMuted }]}
        >
          {grams === null ? (
            <StyledText variant="caption" align="center">
              Unknown
            </StyledText>
          ) : (
            <StyledText isBold>{formatGrams(grams)}</StyledText>
          )}
          <StyledText variant="caption">{label}</StyledText>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, paddingVertical: spacing.xs, borderRadius: radius.small },
  wideTile: { flexBasis: '40%' },
});
