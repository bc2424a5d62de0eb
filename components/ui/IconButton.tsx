import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'brand',
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'tinted' && [styles.tinted, { backgroundColor: colors.brandTint }],
        variant === 'filled' && [styles.filled, { backgroundColor: colors.brand }],
      ]}
    >
      <Icon name={icon} size="lg" color={variant === 'filled' ? 'onBrand' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.minimumTarget,
    height: sizes.minimumTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { width: sizes.control, height: sizes.control, borderRadius: radius.input },
  filled: { width: sizes.control, height: sizes.control, borderRadius: radius.full },
});
