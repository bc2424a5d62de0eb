import type { ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, sizes, spacing } from '../../lib/theme/tokens';

import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  /** Grows to fill its line. */
  isStretched: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({
  label,
  role,
  isChecked,
  isStretched,
  onPress,
  onLayout,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.chip,
        isStretched && styles.stretched,
        isChecked
          ? [styles.checked, { backgroundColor: colors.brand, borderColor: colors.brand }]
          : { backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      {isChecked && <Icon name="checkmark" size="sm" color="onBrand" />}
      <StyledText isBold color={isChecked ? 'onBrand' : 'textPrimary'}>
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.minimumTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 20,
    paddingVertical: spacing.xs,
    borderRadius: sizes.control / 2,
    borderWidth: borderWidths.thin,
  },
  // The check mark and its gap replace 20 pt of padding, so selecting a chip never reflows the group.
  checked: { paddingHorizontal: 10 },
  stretched: { flexGrow: 1 },
});
