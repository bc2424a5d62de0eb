import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';
import { getTextMetrics } from '../../lib/theme/typography';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { useInputBoxStyle } from './useInputBoxStyle';

export interface TextInputFieldProps extends FieldProps, TextInputProps {
  /** Draws the text large, centred and spaced. */
  isCode?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextInputField({
  label,
  isLabelHidden,
  hint,
  error,
  isCode = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextInputFieldProps): ReactElement {
  const { colors, appTextScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isFocused });
  const { font, maxFontSizeMultiplier } = getTextMetrics(isCode ? 'title' : 'body', appTextScale);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={boxStyle}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            { color: colors.textPrimary },
            isCode && styles.code,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { textAlign: 'center', letterSpacing: spacing.xs },
  multiline: { maxHeight: sizes.control * 3, textAlignVertical: 'top' },
});
