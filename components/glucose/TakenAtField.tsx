import { useState, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '../../lib/theme/ThemeProvider';
import type { LoggedTime } from '../../lib/time/entryStamp';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { useNow, useTimeZone } from '../../lib/time/useClock';
import { EntryTimeInput } from '../records/EntryTimeInput';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

interface TakenAtFieldProps {
  /** Null means the moment of saving. */
  value: Date | null;
  onChange: (value: Date) => void;
  original?: LoggedTime;
  error?: string;
  /** Placed beside the collapsed row, or below the pickers. */
  action?: ReactNode;
}

/** One row with the current time, which expands to date and time pickers. */
export function TakenAtField({
  value,
  onChange,
  original,
  error,
  action,
}: TakenAtFieldProps): ReactElement {
  const { isNarrow } = useTheme();
  const now = useNow();
  const timeZone = useTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);

  if (value || isExpanded || isNarrow) {
    return (
      <>
        <EntryTimeInput
          label="Taken at"
          value={value ?? now}
          original={original}
          onChange={onChange}
          error={error}
        />
        {action}
      </>
    );
  }

  return (
    <ListCard>
      <ListItem
        leading={<Icon name="time-outline" />}
        title={`Today, ${formatTimeOfDay(getZonedTimeOfDay(now, timeZone))}`}
        subtitle="Change the time"
        hasChevron={false}
        action={action}
        onPress={() => setIsExpanded(true)}
      />
    </ListCard>
  );
}
