import {
  indexDoseLogs,
  listDoseOccurrences,
  MISSED_AFTER_MS,
  type DoseOccurrence,
} from '../medications/doseOccurrences';
import { findRecentDose } from '../medications/doseSafety';
import { indexTakenDoses, type TakenDose } from '../medications/takenDoses';
import { formatDoseAmount, formatInstant, joinWithAnd } from '../medications/formatMedication';
import type { DoseLog, Medication } from '../medications/types';
import { addLocalDays, DAY_MS, MINUTE_MS } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { HORIZON_DAY_COUNT, type PlannedReminder } from './plannedReminder';

const FOLLOW_UP_DELAY_MS = 30 * MINUTE_MS;
export const SNOOZE_DURATION_MS = 15 * MINUTE_MS;

/** When each snoozed dose reminds again, as ISO 8601 instants by dose key. */
export type Snoozes = Record<string, string>;

export interface DoseReminderInput {
  now: Date;
  timeZone: string;
  medications: readonly Medication[];
  doseLogs: readonly DoseLog[];
  snoozes: Snoozes;
  showsDetails: boolean;
}

type ReminderType = 'dose' | 'follow-up' | 'snooze';

interface ReminderGroup {
  type: ReminderType;
  atMs: number;
  doses: { occurrence: DoseOccurrence; recentDose?: TakenDose }[];
}

const TITLES: Record<ReminderType, string> = {
  dose: 'Your reminder',
  'follow-up': 'Not marked yet',
  snooze: 'Your snoozed reminder',
};

function formatBody(
  { atMs, doses }: ReminderGroup,
  { timeZone, showsDetails }: DoseReminderInput,
): string {
  const dueNames: string[] = [];
  const lastTakenSentences = new Set<string>();
  for (const { occurrence, recentDose } of doses) {
    const { medication, schedule } = occurrence;
    if (recentDose) {
      const sentence = `Last taken ${formatInstant(recentDose.takenAtMs, new Date(atMs), timeZone)}.`;
      lastTakenSentences.add(showsDetails ? `${medication.name}: ${sentence}` : sentence);
    } else {
      dueNames.push(
        `${medication.name} ${formatDoseAmount(schedule.doseAmount, schedule.doseUnit)}`,
      );
    }
  }
  const dueSentence = showsDetails
    ? `${joinWithAnd(dueNames)} ${dueNames.length === 1 ? 'is' : 'are'} on your schedule.`
    : `You have ${dueNames.length === 1 ? '1 item' : `${dueNames.length} items`} on your schedule.`;
  return [
    ...lastTakenSentences,
    ...(dueNames.length > 0 ? [dueSentence] : []),
    lastTakenSentences.size > 0 ? 'Open Steadyleaf and check first.' : 'Tap to mark.',
  ].join(' ');
}

/**
 * Returns dose reminders, earliest first: one for each time with unmarked doses, and one
 * follow-up, which a snooze replaces. It stops once more than `maxCount` that are not
 * follow-ups are known to be earliest.
 */
export function planDoseReminders(input: DoseReminderInput, maxCount: number): PlannedReminder[] {
  const { now, timeZone, medications, doseLogs, snoozes } = input;
  const logsByKey = indexDoseLogs(doseLogs);
  const takenDoseIndex = indexTakenDoses(doseLogs);
  const groupsById = new Map<string, ReminderGroup>();

  /** Returns the recent dose that the reminder names instead of prompting, if there is one. */
  function addReminder(
    type: ReminderType,
    atMs: number,
    occurrence: DoseOccurrence,
  ): TakenDose | undefined {
    const id = `${type}:${atMs}`;
    const group = groupsById.get(id) ?? { type, atMs, doses: [] };
    const recentDose = findRecentDose(occurrence, atMs, takenDoseIndex, medications);
    group.doses.push({ occurrence, recentDose });
    groupsById.set(id, group);
    return recentDose;
  }

  const today = getLocalDate(now, timeZone);
  // A schedule's zone can be up to 26 hours behind the phone's.
  for (let dayOffset = -2; dayOffset <= HORIZON_DAY_COUNT; dayOffset++) {
    const date = addLocalDays(today, dayOffset);
    // No zone starts `date` earlier than this, so the groups before it are complete.
    const completeBeforeMs = Date.parse(date) - DAY_MS;
    const completeCount = [...groupsById.values()].filter(
      ({ type, atMs }) => type !== 'follow-up' && atMs > now.getTime() && atMs < completeBeforeMs,
    ).length;
    if (completeCount > maxCount) break;

    for (const occurrence of listDoseOccurrences(medications, { startDate: date, endDate: date })) {
      const { key, scheduledAtMs, medication } = occurrence;
      if (logsByKey.has(key) || !medication.active) continue;
      const snoozedUntil = snoozes[key];
      if (snoozedUntil) {
        addReminder('snooze', Date.parse(snoozedUntil), occurrence);
      } else if (now.getTime() - scheduledAtMs < MISSED_AFTER_MS) {
        const recentDose = addReminder('dose', scheduledAtMs, occurrence);
        if (!recentDose) addReminder('follow-up', scheduledAtMs + FOLLOW_UP_DELAY_MS, occurrence);
      }
    }
  }

  const groups = [...groupsById].sort(([, first], [, second]) => first.atMs - second.atMs);
  return groups.map(([id, group]) => ({
    id,
    deliverAt: new Date(group.atMs).toISOString(),
    title: TITLES[group.type],
    body: formatBody(group, input),
    channel: 'doses',
    route: '/medications/log',
    doseKeys: group.doses.map(({ occurrence }) => occurrence.key),
  }));
}
