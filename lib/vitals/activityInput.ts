import { getParsedValue } from '../input/parseNumber';
import type { Services } from '../services/Services';
import { getEntryStamp } from '../time/entryStamp';
import { parseActivityMinutes, type Activity, type ActivityKind } from './activity';

/** The first lesson's action. */
const DEFAULT_ACTIVITY = { kind: 'walk', minutes: 10 } as const;

export interface ActivityFormValues {
  kind: ActivityKind;
  minutes: string;
  performedAt: Date;
}

/** A new entry starts as a copy of the latest one, so that a routine takes one tap. */
export function getInitialActivityValues(
  original: Activity | undefined,
  activities: readonly Activity[],
  now: Date,
): ActivityFormValues {
  const latest = activities.reduce<Activity | undefined>(
    (result, activity) => (result && result.performedAt > activity.performedAt ? result : activity),
    undefined,
  );
  const { kind, minutes } = original ?? latest ?? DEFAULT_ACTIVITY;
  return {
    kind,
    minutes: String(minutes),
    performedAt: original ? new Date(original.performedAt) : now,
  };
}

/** `values` must have passed validation. */
export function buildActivity(
  { kind, minutes, performedAt }: ActivityFormValues,
  original: Activity | undefined,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): Activity {
  return {
    id: original?.id ?? createId(),
    kind,
    minutes: getParsedValue(parseActivityMinutes(minutes)),
    performedAt: performedAt.toISOString(),
    ...getEntryStamp(
      performedAt,
      clock.getTimeZone(),
      original && { ...original, instant: original.performedAt },
    ),
  };
}
