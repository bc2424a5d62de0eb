import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { borderWidths, sizes, spacing } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

/** A compact button shares its line with other text. */
const MAX_COMPACT_SCALE = 1.5;

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText' | 'inverse';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { content: 'onBrand', fill: 'brand' },
  secondary: { content: 'brand', fill: 'card', border: 'outline' },
  danger: { content: 'onBrand', fill: 'danger' },
  text: { content: 'brand' },
  dangerText: { content: 'danger' },
  inverse: { content: 'brand', fill: 'card' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface ActionButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** 48 pt high instead of 56, for headers and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row with its siblings. */
  flex?: boolean | number;
  'aria-label'?: string;
}

export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  flex,
  'aria-label': accessibleName = label,
}: ActionButtonProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const { content, fill, border } = VARIANT_COLORS[variant];
  // With large text the label needs the icon's width.
  const hasIcon = icon && !isLoading && (isCompact || !isNarrow);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        border && { borderWidth: borderWidths.thin, borderColor: colors[border] },
        flex ? [styles.flexible, !isNarrow && styles.equalWidth] : null,
        isLoading && styles.loading,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} aria-hidden />}
      {hasIcon && <Icon name={icon} color={content} />}
      <StyledText
        maxScale={isCompact ? MAX_COMPACT_SCALE : undefined}
        isBold
        color={content}
        align="center"
      >
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.control / 2,
  },
  compact: { minHeight: sizes.minimumTarget, minWidth: sizes.minimumTarget },
  unfilled: { paddingHorizontal: spacing.none },
  flexible: { flexGrow: 1, flexShrink: 1 },
  equalWidth: { flexBasis: 0, paddingHorizontal: spacing.sm },
  loading: { opacity: 1 },
});
