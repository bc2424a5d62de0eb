import { shallow } from 'zustand/shallow';

import type { Account } from '../accounts/Account';
import type { ChannelStatus } from '../services/Notifier';
import type { LocalValue } from '../store/openLocalState';

/** The channels whose notifications a member's safety can depend on. */
export type AlertChannel = 'doses' | 'recheck';

export const CHANNEL_STATUSES: LocalValue<Record<AlertChannel, ChannelStatus>> = {
  name: 'reminders.channelStatuses',
  defaultValue: { doses: 'audible', recheck: 'audible' },
};

export async function refreshChannelStatuses({ services, localState }: Account): Promise<void> {
  const statuses = {
    doses: await services.notifier.getChannelStatus('doses'),
    recheck: await services.notifier.getChannelStatus('recheck'),
  };
  if (shallow(statuses, localState.getValue(CHANNEL_STATUSES))) return;
  // The value is visible at once and is read again at launch, so a failed write loses nothing.
  await localState.setValue(CHANNEL_STATUSES, statuses).catch(() => undefined);
}
