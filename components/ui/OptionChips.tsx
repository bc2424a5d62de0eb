import type { ReactElement } from 'react';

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
  return (
    <ChipGroup role="radiogroup" {...groupProps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          isStretched={groupProps.layout === 'fill'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
