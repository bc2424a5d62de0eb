import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { pageStyles } from '../ui/pageStyles';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

/** The bar is pinned, so an unlimited text scale would leave no room for the messages. */
const MAX_TEXT_SCALE = 1.2;

interface AlertBarProps {
  appearance: { tone: Tone; icon: IconName };
  text: string;
  /** Read after `text` by a screen reader. */
  actionLabel: string;
  onPress: () => void;
}

/** One pressable line, pinned above the chat. */
export function AlertBar({ appearance, text, actionLabel, onPress }: AlertBarProps): ReactElement {
  const { colors } = useTheme();
  const { tone, icon } = appearance;
  return (
    <View style={[pageStyles.column, styles.frame]}>
      <Touchable
        aria-label={`${text}. ${actionLabel}`}
        onPress={onPress}
        style={[styles.bar, { backgroundColor: colors[`${tone}Tint`] }]}
      >
        <Icon name={icon} size="sm" color={tone} />
        <StyledText flex isBold variant="caption" color={tone} maxScale={MAX_TEXT_SCALE}>
          {text}
        </StyledText>
        <Icon name="chevron-forward" size="sm" color={tone} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: spacing.xs },
  bar: {
    minHeight: sizes.minimumTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
});
