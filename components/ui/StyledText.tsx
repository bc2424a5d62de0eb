import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { getTextMetrics, type TextOptions, type TextVariant } from '../../lib/theme/typography';

export interface StyledTextProps extends TextProps, TextOptions {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for regular captions and overlines, otherwise `textPrimary`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Fills the remaining width of a row. */
  flex?: boolean | number;
}

export function StyledText({
  variant = 'body',
  isBold,
  maxScale,
  color,
  align,
  flex,
  style,
  ...textProps
}: StyledTextProps): ReactElement {
  const { colors, appTextScale } = useTheme();
  const { font, lineHeight, maxFontSizeMultiplier } = getTextMetrics(variant, appTextScale, {
    isBold,
    maxScale,
  });
  const isSecondary = variant === 'overline' || (variant === 'caption' && !isBold);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        font,
        {
          lineHeight,
          textAlign: align,
          color: colors[color ?? (isSecondary ? 'textSecondary' : 'textPrimary')],
        },
        variant === 'overline' && styles.uppercase,
        flex ? { flex: Number(flex) } : null,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  uppercase: { textTransform: 'uppercase' },
});
