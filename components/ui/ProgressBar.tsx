import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes } from '../../lib/theme/tokens';

import { convertToPercent, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** Fraction from 0 to 1; other values are clamped. */
  progress: number;
  /** Accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'brand' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = convertToPercent(progress);
  return (
    <View
      {...getProgressAccessibilityProps(label, percent)}
      style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar, borderRadius: radius.full, overflow: 'hidden' },
});
