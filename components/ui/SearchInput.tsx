import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInputField, type TextInputFieldProps } from './TextInputField';

interface SearchInputProps extends TextInputFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({
  label,
  value,
  onChangeText,
  ...inputProps
}: SearchInputProps): ReactElement {
  return (
    <TextInputField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="outline"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -spacing.sm } });
