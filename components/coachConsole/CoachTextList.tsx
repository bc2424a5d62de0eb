import { useState, type ReactElement } from 'react';

import type { CoachText, CoachTexts } from '../../lib/coachConsole/useCoachTexts';
import { useServices } from '../../lib/services/ServicesContext';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useTimeZone, useToday } from '../../lib/time/useClock';
import { useSaveAction } from '../app/useSaveAction';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import type { DrawingName } from '../ui/Drawing';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';

import { RemoteStatus } from './RemoteStatus';
import { TextEditorSheet } from './TextEditorSheet';

interface CoachTextListProps {
  texts: CoachTexts;
  /** Lower case and singular, such as `note`. */
  noun: string;
  description: string;
  emptyTitle: string;
  drawing: DrawingName;
}

type Draft = Pick<CoachText, 'id' | 'text'>;

/** Lists, adds, edits and deletes a coach's notes or saved replies, inside a scrolling page. */
export function CoachTextList({
  texts,
  noun,
  description,
  emptyTitle,
  drawing,
}: CoachTextListProps): ReactElement {
  const { createId } = useServices();
  const runSave = useSaveAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const timeZone = useTimeZone();
  const [draft, setDraft] = useState<Draft | null>(null);
  const storedText = texts.data?.find(({ id }) => id === draft?.id)?.text;
  const addAction = {
    label: `Add a ${noun}`,
    icon: 'add',
    onPress: () => setDraft({ id: createId(), text: '' }),
  } as const;

  async function saveDraft({ id, text }: Draft): Promise<void> {
    if (!(await runSave(() => texts.saveText(id, text)))) return;
    await texts.reload();
    setDraft(null);
    showToast({ message: 'Saved' });
  }

  async function closeEditor({ id, text }: Draft): Promise<void> {
    setDraft(null);
    if (text.trim() === (storedText ?? '')) return;
    const shouldDiscard = await confirm({
      title: 'Close without saving?',
      message: 'What you typed will be lost.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!shouldDiscard) setDraft({ id, text });
  }

  async function deleteText(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: 'You cannot undo this.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await runSave(() => texts.deleteText(id)))) await texts.reload();
  }

  return (
    <>
      <RemoteStatus result={texts} />
      {texts.data?.length === 0 && (
        <EmptyState drawing={drawing} title={emptyTitle} message={description} action={addAction} />
      )}
      {Boolean(texts.data?.length) && (
        <>
          <StyledText variant="caption">{description}</StyledText>
          <ActionButton variant="secondary" {...addAction} />
        </>
      )}
      {texts.data?.map(({ id, text, createdAt }) => (
        <SurfaceCard key={id} gap="none">
          <StyledText selectable>{text}</StyledText>
          <Row gap="none">
            <StyledText flex variant="caption">
              {formatRelativeDate(getLocalDate(new Date(createdAt), timeZone), today)}
            </StyledText>
            <IconButton
              icon="create-outline"
              label={`Edit ${noun}`}
              onPress={() => setDraft({ id, text })}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${noun}`}
              color="textSecondary"
              onPress={() => deleteText(id)}
            />
          </Row>
        </SurfaceCard>
      ))}
      {draft && (
        <TextEditorSheet
          title={`${storedText === undefined ? 'New' : 'Edit'} ${noun}`}
          label={`Your ${noun}`}
          initialText={draft.text}
          onSave={(text) => saveDraft({ ...draft, text })}
          onClose={(text) => closeEditor({ ...draft, text })}
        />
      )}
    </>
  );
}
