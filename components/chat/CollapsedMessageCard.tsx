import { useState, type ReactElement } from 'react';

import type { Message } from '../../lib/api/generated';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { MessageCardTitle } from './MessageCardTitle';

const COLLAPSED_LINE_COUNT = 2;

/** A routine automatic message as a coach sees it, so that it does not bury the member's words. */
export function CollapsedMessageCard({ message }: { message: Message }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <SurfaceCard tone="neutral" gap="xxs" padding="sm" onPress={() => setIsExpanded(!isExpanded)}>
      <Row gap="xs">
        <Stack flex>
          <MessageCardTitle
            icon="sparkles"
            color="neutral"
            title={`Automatic · ${message.title}`}
          />
        </Stack>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="neutral" />
      </Row>
      <StyledText variant="caption" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {message.text}
      </StyledText>
    </SurfaceCard>
  );
}
