import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../lib/theme/tokens';

import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';
import { useInputBoxStyle } from './useInputBoxStyle';

interface PickerFieldProps {
  label: string;
  valueText: string;
  /** Leading icon. Without one, the field ends with a chevron. */
  icon?: IconName;
  hasError: boolean;
  onPress: () => void;
}

/** Input-shaped button that shows a value and opens its picker. */
export function PickerField({
  label,
  valueText,
  icon,
  hasError,
  onPress,
}: PickerFieldProps): ReactElement {
  const boxStyle = useInputBoxStyle({ hasError });

  function openPicker(): void {
    // iOS would otherwise restore the keyboard, and scroll to its field, when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      onPress={openPicker}
      style={[boxStyle, styles.field]}
    >
      {icon && <Icon name={icon} />}
      <StyledText style={styles.value}>{valueText}</StyledText>
      {!icon && <Icon name="chevron-down" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.xs },
  value: { flexGrow: 1 },
});
