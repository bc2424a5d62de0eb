import type { ReactElement } from 'react';

import { findForeignOffsetMinutes, type LoggedTime } from '../../lib/time/entryStamp';
import { MINUTE_MS } from '../../lib/time/localDate';
import { useNow, useTimeZone } from '../../lib/time/useClock';
import { DateTimeInput, type DateTimeInputProps } from '../ui/DateTimeInput';

export interface EntryTimeInputProps extends Omit<DateTimeInputProps, 'timeZone' | 'maximumDate'> {
  /** The time of the record that is being edited. */
  original?: LoggedTime;
}

/** A past time. A record from another time zone is edited on the clock where it was logged. */
export function EntryTimeInput({ original, ...props }: EntryTimeInputProps): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone();
  const offsetMinutes = original && findForeignOffsetMinutes(original, timeZone);
  if (offsetMinutes === undefined) return <DateTimeInput {...props} maximumDate={now} />;

  // `DateTimeInput` takes a named zone, so a fixed offset is edited as a shifted UTC time.
  const offsetMs = offsetMinutes * MINUTE_MS;
  return (
    <DateTimeInput
      {...props}
      hint="The time where you were then"
      timeZone="UTC"
      value={new Date(props.value.getTime() + offsetMs)}
      maximumDate={new Date(now.getTime() + offsetMs)}
      onChange={(wallClock) => props.onChange(new Date(wallClock.getTime() - offsetMs))}
    />
  );
}
