import type { LocalNotification } from '../services/Notifier';

export const HORIZON_DAY_COUNT = 30;

export type PlannedReminder = LocalNotification & { deliverAt: string };

const PLANNED_ID_PATTERN = /^(dose|follow-up|snooze|tip|recheck|refill)(:|$)/;

/** Other notifications, such as the test reminder and reply alerts, are not the planner's. */
export function isPlannedReminder({ id }: LocalNotification): boolean {
  return PLANNED_ID_PATTERN.test(id);
}
