import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { sizes, spacing } from '../../lib/theme/tokens';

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

/** With an `action` it is a whole screen's content, and centres itself in any spare height. */
export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      gap="md"
      style={[styles.frame, isNarrow && styles.narrow, action && styles.growing]}
    >
      <Drawing name={drawing} />
      <Stack gap="xs" style={styles.text}>
        {title ? (
          <StyledText variant="subtitle" role="heading" align="center">
            {title}
          </StyledText>
        ) : null}
        <StyledText color="textSecondary" align="center">
          {message}
        </StyledText>
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <ActionButton {...action} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.md, paddingHorizontal: spacing.md },
  narrow: { paddingHorizontal: spacing.none },
  growing: { flexGrow: 1 },
  text: { maxWidth: '100%' },
  action: { minWidth: sizes.minimumActionWidth, maxWidth: '100%' },
});
