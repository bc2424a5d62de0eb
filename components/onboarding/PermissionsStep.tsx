import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { ProfileFormValues } from '../../lib/accounts/profileForm';
import { useAccount, useLocalValue } from '../../lib/accounts/useAccount';
import {
  enableNotifications,
  NOTIFICATION_PERMISSION,
} from '../../lib/reminders/notificationPermission';
import type { PermissionStatus } from '../../lib/services/PermissionStatus';
import { enableStepCounting, STEP_SYNC_STATUS } from '../../lib/vitals/syncSteps';
import { ActionButton } from '../ui/ActionButton';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';

interface PermissionCardProps extends Pick<ListItemProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  status: PermissionStatus;
  buttonLabel: string;
  /** Shown when the permission is denied or unavailable. */
  offMessage: string;
  onRequest: () => Promise<void>;
}

function PermissionCard(props: PermissionCardProps): ReactElement {
  const { status, buttonLabel, offMessage, onRequest, ...item } = props;
  const showToast = useToast();
  const requestPermission = (): Promise<void> =>
    onRequest().catch(() => showToast({ kind: 'error', message: offMessage }));
  return (
    <SurfaceCard gap="xs">
      <ListItem {...item} />
      {status === 'undetermined' && (
        <ActionButton variant="secondary" label={buttonLabel} onPress={requestPermission} />
      )}
      {status === 'granted' && (
        <Row>
          <StatusBadge icon="checkmark-circle" tone="success" label="On" />
        </Row>
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <StyledText color="textSecondary">{offMessage}</StyledText>
      )}
    </SurfaceCard>
  );
}

export function PermissionsStep(): ReactElement {
  const account = useAccount();
  const [notificationPermission] = useLocalValue(NOTIFICATION_PERMISSION);
  const hasMeter = useWatch<ProfileFormValues, 'hasMeter'>({ name: 'hasMeter' });
  const [stepStatus] = useLocalValue(STEP_SYNC_STATUS);
  return (
    <>
      <PermissionCard
        icon="notifications"
        tone="medication"
        title="Reminders"
        subtitle={
          hasMeter
            ? 'For doses, a recheck after a low, and one tip a day'
            : 'For doses and one tip a day'
        }
        status={notificationPermission ?? 'undetermined'}
        buttonLabel="Turn on reminders"
        offMessage="Reminders are off. You can turn them on later in Settings."
        onRequest={() => enableNotifications(account)}
      />
      <PermissionCard
        icon="footsteps"
        tone="activity"
        title="Steps"
        subtitle="Your phone counts them, so you do not have to"
        status={stepStatus?.permission ?? 'undetermined'}
        buttonLabel="Count my steps"
        offMessage="Step counting is off. You can type your steps in Vitals."
        onRequest={() => enableStepCounting(account)}
      />
    </>
  );
}
