import { HOUR_MS } from '../time/localDate';

const REPLY_TARGET_MS = 12 * HOUR_MS;
const OVERDUE_AFTER_MS = 24 * HOUR_MS;

export type WaitLevel = 'on_time' | 'late' | 'overdue';

export function classifyWait(durationMs: number): WaitLevel {
  if (durationMs > OVERDUE_AFTER_MS) return 'overdue';
  return durationMs > REPLY_TARGET_MS ? 'late' : 'on_time';
}
