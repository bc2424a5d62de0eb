import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';
import { getTextMetrics } from '../../lib/theme/typography';
import { StyledText } from '../ui/StyledText';
import { useInputBoxStyle } from '../ui/useInputBoxStyle';

const MAX_LINE_COUNT = 4;
const MAX_NARROW_LINE_COUNT = 2;
const MAX_TEXT_SCALE = 1.5;

interface MessageInputProps {
  value: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
}

/** A pill that grows with its text. A hidden copy of the text sets the height. */
export function MessageInput({ value, hasError, onChangeText }: MessageInputProps): ReactElement {
  const { colors, appTextScale, isDark, isNarrow } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isFocused });
  const { font, lineHeight, maxFontSizeMultiplier } = getTextMetrics('body', appTextScale, {
    maxScale: MAX_TEXT_SCALE,
  });
  return (
    <View style={[boxStyle, styles.box]}>
      <View aria-hidden style={styles.sizer}>
        <StyledText
          maxScale={MAX_TEXT_SCALE}
          numberOfLines={isNarrow ? MAX_NARROW_LINE_COUNT : MAX_LINE_COUNT}
        >
          {`${value}\u200b`}
        </StyledText>
      </View>
      <TextInput
        multiline
        aria-label="Message"
        placeholder="Message"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          font,
          { lineHeight, color: colors.textPrimary },
        ]}
      />
    </View>
  );
}

const textPadding = { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + spacing.xxs };

const styles = StyleSheet.create({
  box: { flex: 1, paddingHorizontal: spacing.none, borderRadius: sizes.control / 2 },
  sizer: { ...textPadding, flex: 1, opacity: 0 },
  input: { ...textPadding, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
