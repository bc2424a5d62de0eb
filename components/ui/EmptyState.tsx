import type { ReactElement } from 'react';

import { ActionButton, type ButtonAction } from './ActionButton';
import { Drawing, type DrawingName } from './Drawing';
import { Stack } from './Stack';
import { StyledText } from './StyledText';

interface EmptyStateProps {
  drawing: DrawingName;
  title?: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" padding="md" gap="md">
      <Drawing name={drawing} />
      <Stack gap="xs">
        {title ? (
          <StyledText variant="subtitle" role="heading" align="center">
            {title}
          </StyledText>
        ) : null}
        <StyledText color="textSecondary" align="center">
          {message}
        </StyledText>
      </Stack>
      {action && <ActionButton {...action} />}
    </Stack>
  );
}
