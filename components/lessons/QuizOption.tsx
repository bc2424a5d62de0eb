import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, sizes, spacing } from '../../lib/theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { Touchable } from '../ui/Touchable';

export type OptionState = 'idle' | 'selected' | 'correct' | 'incorrect';

const APPEARANCES: Record<OptionState, { icon: IconName; tone?: Tone; note?: string }> = {
  idle: { icon: 'ellipse-outline' },
  selected: { icon: 'radio-button-on', tone: 'brand' },
  correct: { icon: 'checkmark-circle', tone: 'success', note: 'Right answer' },
  incorrect: { icon: 'close-circle', tone: 'warning', note: 'Your answer' },
};

interface QuizOptionProps {
  label: string;
  state: OptionState;
  isChosen: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function QuizOption({
  label,
  state,
  isChosen,
  isDisabled,
  onPress,
}: QuizOptionProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone, note } = APPEARANCES[state];
  const optionColors = tone
    ? { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }
    : { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <Touchable
      role="radio"
      aria-label={note ? `${label}. ${note}` : label}
      aria-checked={isChosen}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.option, optionColors]}
    >
      <Icon name={icon} size="lg" color={tone ?? 'outline'} />
      <Stack flex gap="none">
        <StyledText>{label}</StyledText>
        {note ? (
          <StyledText variant="caption" isBold color={tone}>
            {note}
          </StyledText>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.largeTile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.input,
    borderWidth: borderWidths.thick,
    // The options stay readable after the answer disables them.
    opacity: 1,
  },
});
