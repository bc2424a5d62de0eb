import type { ReactElement } from 'react';
import { Image } from 'react-native';

import type { Conversation } from '../../lib/chat/createConversation';
import type { OutgoingMessage } from '../../lib/chat/outboxStorage';
import { useIsSocketConnected } from '../../lib/chat/useChat';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { useAnnouncement } from '../ui/useAnnouncement';

import { MessageBubble } from './MessageBubble';
import { getPhotoFrameStyle } from './MessagePhoto';

interface OutgoingMessageRowProps {
  conversation: Conversation;
  message: OutgoingMessage;
  canSend: boolean;
}

export function OutgoingMessageRow({
  conversation: { outbox, socket },
  message: { clientId, text, image, sequence, failureMessage },
  canSend,
}: OutgoingMessageRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const confirm = useConfirm();
  const isConnected = useIsSocketConnected(socket);
  const failureText = failureMessage && `Not sent. ${failureMessage}`;
  const pendingText = isConnected ? 'Sending…' : 'Waiting for a connection';
  useAnnouncement(failureText);

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It will not be sent again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) outbox.discardMessage(clientId);
  }

  const photo = image && (
    <Image
      accessible
      aria-label="Your photo"
      source={{ uri: image.uri }}
      style={getPhotoFrameStyle(image.width / image.height)}
    />
  );
  return (
    <Stack gap="xs">
      <MessageBubble isOwn text={text} author="You" photo={photo} />
      {failureText ? (
        <Stack gap="none">
          <Row gap="xs" justify="end">
            {!isNarrow && <Icon name="alert-circle" size="sm" color="danger" />}
            <StyledText isBold variant="caption" color="danger" align="right">
              {failureText}
            </StyledText>
          </Row>
          <Row wraps gap="lg" justify="end">
            <ActionButton isCompact variant="dangerText" label="Delete" onPress={discardMessage} />
            {canSend && (
              <ActionButton
                isCompact
                variant="text"
                icon="refresh"
                label="Try again"
                onPress={() => outbox.retryMessage(clientId)}
              />
            )}
          </Row>
        </Stack>
      ) : (
        <Row gap="xs" justify="end">
          {!sequence && !isNarrow && <Icon name="time-outline" size="sm" color="textSecondary" />}
          <StyledText variant="caption" align="right">
            {sequence ? 'Sent' : pendingText}
          </StyledText>
        </Row>
      )}
    </Stack>
  );
}
