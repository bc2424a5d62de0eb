import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/ThemeProvider';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { StyledText } from './StyledText';
import { useChangeAnnouncement } from './useChangeAnnouncement';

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
  const { isNarrow } = useTheme();
  useChangeAnnouncement(caption ? `${valueText}, ${caption}` : valueText);
  const value = (
    <Stack flex={!isNarrow} gap="none" accessible>
      <StyledText variant="title" align="center">
        {valueText}
      </StyledText>
      {caption ? (
        <StyledText variant="caption" align="center">
          {caption}
        </StyledText>
      ) : null}
    </Stack>
  );
  return (
    <Stack>
      {isNarrow && value}
      <Row justify="around">
        <IconButton
          icon="remove"
          variant="tinted"
          label={`Decrease ${label}`}
          isDisabled={!canDecrement}
          onPress={onDecrement}
        />
        {!isNarrow && value}
        <IconButton
          icon="add"
          variant="tinted"
          label={`Increase ${label}`}
          isDisabled={!canIncrement}
          onPress={onIncrement}
        />
      </Row>
    </Stack>
  );
}
