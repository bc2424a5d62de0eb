import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths } from '../../lib/theme/tokens';
import { getTextMetrics } from '../../lib/theme/typography';

import { FieldFrame } from './FieldFrame';
import { Row } from './Row';
import { StyledText } from './StyledText';
import { SurfaceCard } from './SurfaceCard';
import { TextInputField, type TextInputFieldProps } from './TextInputField';

/** Widths that fit three and five characters.  */
const HERO_WIDTHS_EM = { short: 2.3, long: 3.3 };

export interface NumberInputProps extends Omit<TextInputFieldProps, 'leading' | 'trailing'> {
  unit?: string;
  /** Selects the keypad without a decimal separator. */
  isInteger?: boolean;
  /** Draws the field as the dominant number of its screen. */
  isHero?: boolean;
}

/** `value` is the text as typed. The form parses it, so an invalid entry stays in the field. */
export function NumberInput({
  unit,
  isInteger = false,
  isHero = false,
  ...fieldProps
}: NumberInputProps): ReactElement {
  const inputMode = isInteger ? 'numeric' : 'decimal';
  const unitText = unit ? <StyledText color="textSecondary">{unit}</StyledText> : null;
  if (isHero) return <HeroNumberInput inputMode={inputMode} trailing={unitText} {...fieldProps} />;
  return (
    <TextInputField inputMode={inputMode} autoCorrect={false} trailing={unitText} {...fieldProps} />
  );
}

function HeroNumberInput({
  label,
  isLabelHidden,
  hint,
  error,
  trailing,
  ...inputProps
}: TextInputFieldProps): ReactElement {
  const { colors, appTextScale, fontScale, isDark } = useTheme();
  const { font, maxFontSizeMultiplier } = getTextMetrics('hero', appTextScale);
  const renderedFontSize =
    font.fontSize * Math.min(fontScale / appTextScale, maxFontSizeMultiplier);
  return (
    <FieldFrame label={label} isLabelHidden hint={hint} error={error}>
      <SurfaceCard gap="none">
        {!isLabelHidden && (
          <StyledText variant="caption" align="center">
            {label}
          </StyledText>
        )}
        <Row wraps justify="center" align="baseline" gap="xs">
          <TextInput
            aria-label={label}
            autoCorrect={false}
            cursorColor={colors.brand}
            placeholderTextColor={colors.outline}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            {...inputProps}
            style={[
              styles.hero,
              font,
              {
                width:
                  renderedFontSize *
                  HERO_WIDTHS_EM[(inputProps.value?.length ?? 0) > 3 ? 'long' : 'short'],
                color: colors.textPrimary,
                borderBottomColor: error ? colors.danger : colors.brand,
              },
            ]}
          />
          {trailing}
        </Row>
      </SurfaceCard>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  hero: {
    maxWidth: '100%',
    padding: 0,
    textAlign: 'center',
    borderBottomWidth: borderWidths.accent,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
