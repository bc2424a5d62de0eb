import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';

import type { IconName } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Stack } from './Stack';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

interface RingSummaryProps {
  /** Names the measure for screen readers, before `value` and `caption`. */
  label: string;
  /** Fraction from 0 to 1. */
  progress: number;
  tone: Tone;
  icon: IconName;
  value: string;
  caption: string;
  onPress: () => void;
}

function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?=(?:kg|lb|g|min)\b)/g, '$1\u00A0');
}

/** One of the rings that share a `Row stacksWhenNarrow` on Today. */
export function RingSummary({
  label,
  progress,
  tone,
  icon,
  value,
  caption,
  onPress,
}: RingSummaryProps): ReactElement {
  const { isNarrow } = useTheme();
  const align = isNarrow ? undefined : 'center';
  return (
    <Touchable
      aria-label={`${label}: ${value}, ${caption}`}
      onPress={onPress}
      style={isNarrow ? styles.row : styles.column}
    >
      <View aria-hidden>
        <ProgressRing progress={progress} tone={tone} icon={icon} label={label} />
      </View>
      <Stack gap="none" flex={isNarrow}>
        <StyledText isBold align={align}>
          {value}
        </StyledText>
        <StyledText variant="caption" align={align}>
          {joinNumbersToUnits(caption)}
        </StyledText>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
