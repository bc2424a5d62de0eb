import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, radius, sizes, spacing } from '../../lib/theme/tokens';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Option } from './option';
import { Stack } from './Stack';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

export interface OptionCardsProps<Value> extends FieldProps {
  options: readonly (Option<Value> & { description?: string; icon?: IconName })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Single choice among options that need a sentence each. */
export function OptionCards<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionCardsProps<Value>): ReactElement {
  const { colors, isNarrow } = useTheme();
  return (
    <FieldFrame {...fieldProps}>
      <Stack role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChecked}
              aria-label={option.label}
              accessibilityHint={option.description}
              onPress={() => onChange(option.value)}
              style={[
                styles.card,
                {
                  backgroundColor: colors.card,
                  borderColor: isChecked ? colors.brand : colors.divider,
                },
              ]}
            >
              {option.icon && !isNarrow && <IconTile icon={option.icon} />}
              <Stack flex gap="none">
                <StyledText isBold>{option.label}</StyledText>
                {option.description ? (
                  <StyledText variant="caption">{option.description}</StyledText>
                ) : null}
              </Stack>
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size="lg"
                color={isChecked ? 'brand' : 'outline'}
              />
            </Touchable>
          );
        })}
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: borderWidths.thick,
  },
});
