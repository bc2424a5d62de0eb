import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { StyledText } from './StyledText';

interface StepperProps {
  /** Names the buttons: "Decrease {label}" and "Increase {label}". */
  label: string;
  valueText: string;
  caption?: string;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

export function Stepper({
  label,
  valueText,
  caption,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
}: StepperProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon="remove"
        variant="tinted"
        label={`Decrease ${label}`}
        isDisabled={!canDecrement}
        onPress={onDecrement}
      />
      <Stack flex gap="none" accessible aria-live="polite">
        <StyledText variant="title" align="center">
          {valueText}
        </StyledText>
        {caption ? (
          <StyledText variant="caption" align="center">
            {caption}
          </StyledText>
        ) : null}
      </Stack>
      <IconButton
        icon="add"
        variant="tinted"
        label={`Increase ${label}`}
        isDisabled={!canIncrement}
        onPress={onIncrement}
      />
    </Row>
  );
}
