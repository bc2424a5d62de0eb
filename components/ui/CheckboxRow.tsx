import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../lib/theme/tokens';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { StyledText } from './StyledText';
import { Touchable } from './Touchable';

export interface CheckboxRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function CheckboxRow({ label, value, onChange, error }: CheckboxRowProps): ReactElement {
  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-label={label}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size="xl"
          color={value ? 'brand' : 'outline'}
        />
        <StyledText flex>{label}</StyledText>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.minimumTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
