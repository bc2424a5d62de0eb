import { useEffect, useState, type ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { deleteDevice, listDevices, type Device } from '../../lib/api/generated';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useTimeZone, useToday } from '../../lib/time/useClock';
import { useSaveAction } from '../app/useSaveAction';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { Skeleton } from '../ui/Skeleton';
import { StatusBadge } from '../ui/StatusBadge';

function DeviceItem({
  device,
  onRemoved,
}: {
  device: Device;
  onRemoved: () => void;
}): ReactElement {
  const { api } = useAccount();
  const confirm = useConfirm();
  const runSave = useSaveAction();
  const lastUsedDate = getLocalDate(new Date(device.lastUsedAt), useTimeZone());
  const name = device.deviceName || 'Phone';

  async function removeDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Sign out ${name}?`,
      message: 'It will need a new code from your e-mail to get back in.',
      confirmLabel: 'Sign it out',
    });
    if (!isConfirmed) return;
    if (await runSave(() => deleteDevice({ client: api, path: { id: device.id } }))) onRemoved();
  }

  return (
    <ListItem
      icon="phone-portrait"
      title={name}
      subtitle={`Last used: ${formatRelativeDate(lastUsedDate, useToday())}`}
      trailing={
        device.isCurrent ? (
          <StatusBadge icon="checkmark-circle" tone="success" label="This phone" />
        ) : (
          <ActionButton
            variant="secondary"
            isCompact
            label="Sign out"
            aria-label={`Sign out ${name}`}
            onPress={removeDevice}
          />
        )
      }
    />
  );
}

function sortCurrentFirst(devices: Device[]): Device[] {
  return [...devices].sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
}

export function DevicesScreen(): ReactElement {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const [devices, setDevices] = useState<Device[] | 'loading' | 'failed'>('loading');
  const [requestCount, setRequestCount] = useState(1);
  const reloadDevices = (): void => setRequestCount(requestCount + 1);

  function retryLoad(): void {
    setDevices('loading');
    reloadDevices();
  }

  useEffect(() => {
    listDevices({ client: api }).then(
      ({ data }) => setDevices(sortCurrentFirst(data.results)),
      () => setDevices('failed'),
    );
  }, [api, isOnline, requestCount]);

  return (
    <PageContainer title="Signed-in devices">
      {devices !== 'failed' && (
        <EmptyState
          drawing="phone"
          message="Lost a phone, or see one that is not yours? Sign it out here."
        />
      )}
      {devices === 'loading' && <Skeleton variant="list" count={2} />}
      {devices === 'failed' && <ErrorState isOffline={!isOnline} onRetry={retryLoad} />}
      {Array.isArray(devices) && (
        <ListCard>
          {devices.map((device) => (
            <DeviceItem key={device.id} device={device} onRemoved={reloadDevices} />
          ))}
        </ListCard>
      )}
    </PageContainer>
  );
}
