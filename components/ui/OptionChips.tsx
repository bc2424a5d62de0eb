import { useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { Chip } from './Chip';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import type { Option } from './option';

export interface OptionChipsProps<Value> extends ChipGroupProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionChips<Value>({
  options,
  value,
  onChange,
  ...groupProps
}: OptionChipsProps<Value>): ReactElement {
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});

  function trackOffset(chipValue: Value): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) =>
      setChipOffsets((offsets) => ({ ...offsets, [String(chipValue)]: layout.x }));
  }

  return (
    <ChipGroup role="radiogroup" checkedChipOffset={chipOffsets[String(value)]} {...groupProps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          isStretched={groupProps.layout === 'fill'}
          onPress={() => onChange(option.value)}
          onLayout={groupProps.layout === 'scroll' ? trackOffset(option.value) : undefined}
        />
      ))}
    </ChipGroup>
  );
}
