import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../lib/accounts/useAccount';
import { resolveMessages } from '../../lib/api/generated';
import { getLastSequence } from '../../lib/chat/threadHistory';
import { useChatSession } from '../../lib/chat/useChat';
import { useSaveAction } from '../app/useSaveAction';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { useToast } from '../ui/ToastHost';

/** Takes a waiting member off the list without a reply, as after a "Thanks". */
export function ResolveButton({ memberId }: { memberId: string }): ReactElement | null {
  const { api } = useAccount();
  const { history, outbox } = useChatSession().getConversation(memberId);
  const { thread, messages } = useStore(history.state);
  const hasOutgoing = useStore(outbox.state, (state) => state.outgoingMessages.length > 0);
  const [isSaving, setIsSaving] = useState(false);
  const runSave = useSaveAction();
  const showToast = useToast();
  if (!thread?.waitingSince || hasOutgoing) return null;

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
        message: 'Marked as needing no reply',
        onUndo: () => void runSave(() => putResolution(previousSequence)),
      });
    });
    setIsSaving(false);
  }

  return (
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
}
