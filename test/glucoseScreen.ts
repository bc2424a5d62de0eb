import { fireEvent, screen } from 'expo-router/testing-library';

import type { TestPhone } from './createTestPhone';
import { pressControl } from './pressControl';

/** Fills and submits the open glucose form. Without `contextLabel` the suggested context is kept. */
export async function submitReading(valueText: string, contextLabel?: string) {
  fireEvent.changeText(await screen.findByLabelText('The number on your meter'), valueText);
  if (contextLabel) await pressControl(contextLabel, 'radio');
  await pressControl('Save reading');
}

export async function listRecheckTimes({ services }: TestPhone) {
  const notifications = await services.notifier.listScheduledNotifications();
  return notifications.flatMap(({ channel, deliverAt }) =>
    channel === 'recheck' && deliverAt ? [new Date(deliverAt)] : [],
  );
}
