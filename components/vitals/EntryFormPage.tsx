import type { ReactElement, ReactNode } from 'react';

import { useSingleSubmit } from '../app/useSingleSubmit';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';

interface EntryFormPageProps {
  title: string;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onSave: () => Promise<void>;
  /** Present when an existing record is edited. */
  onDelete?: () => void;
  children: ReactNode;
}

export function EntryFormPage({
  title,
  isSaving,
  hasSaveFailed,
  onSave,
  onDelete,
  children,
}: EntryFormPageProps): ReactElement {
  const saveOnce = useSingleSubmit(onSave);
  return (
    <PageContainer
      title={title}
      footer={
        <>
          {hasSaveFailed && (
            <Notice
              tone="danger"
              message="We could not save that on this phone. Please try again."
            />
          )}
          <ActionButton label="Save" icon="checkmark" isLoading={isSaving} onPress={saveOnce} />
        </>
      }
    >
      {children}
      {onDelete && (
        <ActionButton
          label="Delete entry"
          icon="trash-outline"
          variant="dangerText"
          onPress={onDelete}
        />
      )}
    </PageContainer>
  );
}
