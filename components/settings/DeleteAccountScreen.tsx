import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useSession } from '../../lib/accounts/useSession';
import { describeApiError } from '../../lib/api/apiFailure';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { StyledText } from '../ui/StyledText';

export function DeleteAccountScreen(): ReactElement {
  const session = useSession();
  const { email } = useProfile();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete everything?',
      message: `This deletes ${email} and all its records. It cannot be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await session
      .deleteAccount()
      .catch((error: unknown) => setErrorMessage(describeApiError(error)));
    setIsDeleting(false);
  }

  return (
    <PageContainer
      title="Delete my account"
      footer={
        <>
          {!isOnline && (
            <Notice
              tone="neutral"
              icon="cloud-offline"
              message="You need a connection to delete your account."
            />
          )}
          {isOnline && errorMessage && <Notice tone="danger" message={errorMessage} />}
          <ActionButton
            variant="danger"
            label="Delete my account"
            isDisabled={!isOnline}
            isLoading={isDeleting}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <StyledText color="textSecondary">Here is what will happen. It cannot be undone.</StyledText>
      <ListCard>
        <ListItem
          icon="trash"
          tone="danger"
          title="Your records are erased"
          subtitle="Logs, lessons, messages and photos. Every copy is gone within 30 days."
        />
        <ListItem
          icon="notifications-off"
          tone="warning"
          title="Dose reminders stop"
          subtitle="Each of your phones is signed out and cleared. Set up another way to remember your medicine."
        />
        <ListItem
          icon="card"
          tone="neutral"
          title="Premium ends"
          subtitle="If you pay in the App Store or Google Play, end the subscription there too."
        />
      </ListCard>
      <ActionButton
        variant="secondary"
        icon="download"
        label="Export my data first"
        onPress={() => router.push('/reports/export')}
      />
    </PageContainer>
  );
}
