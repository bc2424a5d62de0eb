import { router, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '../../lib/api/generated';
import type { Tone } from '../../lib/theme/palettes';
import { spacing } from '../../lib/theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { MessageCardTitle } from './MessageCardTitle';

interface AutomaticMessageCardProps {
  message: Message;
  /** The action opens a member's screen, so a coach gets none. */
  hasAction: boolean;
  /** The tint of a message that is not about safety. */
  tone?: Tone;
  onAction?: () => void;
}

export const AutomaticMessageCard = memo(function AutomaticMessageCard({
  message: { title, text, isSafety, action },
  hasAction,
  tone,
  onAction,
}: AutomaticMessageCardProps): ReactElement {
  const visibleAction = hasAction ? action : null;
  return (
    <SurfaceCard gap="xs" tone={isSafety ? 'danger' : tone}>
      <MessageCardTitle
        icon={isSafety ? 'alert-circle' : 'sparkles'}
        color={isSafety ? 'danger' : 'brand'}
        title={`Automatic · ${title}`}
      />
      <StyledText selectable>{text}</StyledText>
      {visibleAction && (
        <Row style={styles.action}>
          <ActionButton
            isCompact
            variant={isSafety ? 'dangerText' : 'text'}
            label={visibleAction.label}
            onPress={() => {
              onAction?.();
              router.navigate(visibleAction.route as Href);
            }}
          />
        </Row>
      )}
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  // The button's touch target supplies the space around its label.
  action: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
