import { memo, type ReactElement } from 'react';

import type { Message } from '../../lib/api/generated';
import { formatClockTime } from '../../lib/time/formatTime';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { MessageBubble } from './MessageBubble';
import { MessagePhoto } from './MessagePhoto';

interface SentMessageRowProps {
  message: Message;
  utcOffsetMinutes: number;
  /** The message is from the viewer's side of the thread. */
  isOwn: boolean;
  isRead: boolean;
  currentCoachId: string | undefined;
}

export const SentMessageRow = memo(function SentMessageRow({
  message,
  utcOffsetMinutes,
  isOwn,
  isRead,
  currentCoachId,
}: SentMessageRowProps): ReactElement {
  const { text, imageUrl, imageAspectRatio, senderKind, senderId, senderName, sentAt } = message;
  const isFromFormerCoach = senderKind === 'coach' && senderId !== currentCoachId;
  const captionParts = [
    isFromFormerCoach && senderName,
    formatClockTime(sentAt, utcOffsetMinutes),
    isOwn && (isRead ? 'Read' : 'Sent'),
  ];
  return (
    <Stack gap="xs">
      <MessageBubble
        text={text}
        author={isOwn && !isFromFormerCoach ? 'You' : senderName || 'Member'}
        isOwn={isOwn}
        photo={imageUrl && <MessagePhoto imageUrl={imageUrl} aspectRatio={imageAspectRatio ?? 1} />}
      />
      <StyledText variant="caption" align={isOwn ? 'right' : 'left'}>
        {captionParts.filter(Boolean).join(' · ')}
      </StyledText>
    </Stack>
  );
});
