import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../lib/accounts/useAccount';
import { resolveMessages } from '../../lib/api/generated';
import { getLastSequence, listWaitingMessages } from '../../lib/chat/threadHistory';
import { useChatSession } from '../../lib/chat/useChat';
import { useSaveAction } from '../app/useSaveAction';
import { MessageCardTitle } from '../chat/MessageCardTitle';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';

/** Ends a waiting member's chat with a way to take them off the list, as after a "Thanks". */
export function WaitingFooter({ memberId }: { memberId: string }): ReactElement | null {
  const { api } = useAccount();
  const { history, outbox } = useChatSession().getConversation(memberId);
  const { thread, messages } = useStore(history.state);
  const hasOutgoing = useStore(outbox.state, (state) => state.outgoingMessages.length > 0);
  const [isSaving, setIsSaving] = useState(false);
  const runSave = useSaveAction();
  const showToast = useToast();
  const waitingMessages = listWaitingMessages({ thread, messages });
  if (waitingMessages.length === 0 || hasOutgoing) return null;

  /** Returns the sequence that undoes the request. */
  async function putResolution(sequence: number): Promise<number> {
    const path = { id: memberId };
    const { data } = await resolveMessages({ client: api, path, body: { sequence } });
    // After the coach has left the member, the thread is not downloaded again.
    if (history.state.getState().thread) await history.refreshMessages();
    return data.previousSequence;
  }

  async function resolveShownMessages(): Promise<void> {
    setIsSaving(true);
    await runSave(async () => {
      const previousSequence = await putResolution(getLastSequence(messages));
      showToast({
        message: 'No longer waiting',
        onUndo: () => void runSave(() => putResolution(previousSequence)),
      });
    });
    setIsSaving(false);
  }

  const button = (
    <Row justify="center">
      <ActionButton
        isCompact
        variant="secondary"
        icon="checkmark-done"
        label="No reply needed"
        isLoading={isSaving}
        onPress={resolveShownMessages}
      />
    </Row>
  );
  // Automatic messages push a question off the screen, so it is repeated after them.
  const isLastInThread = messages.at(-waitingMessages.length) === waitingMessages[0];
  if (isLastInThread) return button;
  return (
    <SurfaceCard>
      <MessageCardTitle icon="time" color="brand" title="Waiting for your reply" />
      {waitingMessages.map(({ id, text }) => (
        <StyledText key={id}>{text ? `“${text}”` : 'Sent a photo'}</StyledText>
      ))}
      {button}
    </SurfaceCard>
  );
}
