import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import type { Option } from './option';

export interface MultiOptionChipsProps<Value> extends ChipGroupProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Receives the checked values in the order of `options`. */
  onChange: (values: Value[]) => void;
}

export function MultiOptionChips<Value>({
  options,
  values,
  onChange,
  ...groupProps
}: MultiOptionChipsProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    onChange(
      options
        .map((option) => option.value)
        .filter((value) => values.includes(value) !== (value === toggledValue)),
    );
  }

  return (
    <ChipGroup role="group" {...groupProps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          isChecked={values.includes(option.value)}
          isStretched={groupProps.layout === 'fill'}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
