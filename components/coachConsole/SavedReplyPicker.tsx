import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useSavedReplies } from '../../lib/coachConsole/useCoachTexts';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { RemoteStatus } from './RemoteStatus';

/** `onSelect` receives the reply's text. Nothing is sent. */
export function SavedReplyPicker({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const replies = useSavedReplies();
  const [isOpen, setIsOpen] = useState(false);

  function selectReply(text: string): void {
    setIsOpen(false);
    onSelect(text);
  }

  function openEditor(): void {
    setIsOpen(false);
    router.push('/account/replies');
  }

  return (
    <Row>
      <ActionButton
        label="Saved replies"
        icon="flash"
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title="Saved replies"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <ActionButton label="Add or edit replies" variant="secondary" onPress={openEditor} />
        }
      >
        <RemoteStatus result={replies} />
        {replies.data?.length === 0 && (
          <EmptyState
            drawing="chat"
            message="Save the answers you give often, and pick them here."
          />
        )}
        {replies.data?.map(({ id, text }) => (
          <SurfaceCard key={id} tone="brand" onPress={() => selectReply(text)}>
            <StyledText numberOfLines={4}>{text}</StyledText>
          </SurfaceCard>
        ))}
      </BottomSheet>
    </Row>
  );
}
