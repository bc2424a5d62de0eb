import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';

import { playSelectionHaptic } from './haptics';
import { ListItem, type ListItemProps } from './ListItem';
import { Row } from './Row';

export interface ToggleRowProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({
  value,
  onChange,
  isDisabled,
  ...itemProps
}: ToggleRowProps): ReactElement {
  const { colors, isDark } = useTheme();

  function handleChange(nextValue: boolean): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <Row gap="xs">
      {/* The native switch is under 48 pt, so its text is a target too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => handleChange(!value)}
        style={styles.label}
      >
        <ListItem {...itemProps} />
      </Pressable>
      <Switch
        aria-label={itemProps.title}
        value={value}
        disabled={isDisabled}
        onValueChange={handleChange}
        hitSlop={spacing.sm}
        trackColor={{ true: colors.brand, false: colors.outline }}
        thumbColor={isDark ? colors.textPrimary : colors.card}
        ios_backgroundColor={colors.outline}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
