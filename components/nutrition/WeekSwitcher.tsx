import type { ReactElement } from 'react';

import { formatLocalDate } from '../../lib/time/formatTime';
import {
  addLocalDays,
  countDaysBetween,
  getWeekRange,
  type LocalDate,
} from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { useChangeAnnouncement } from '../ui/useChangeAnnouncement';

const WEEK_NAMES: Record<number, string | undefined> = {
  [-7]: 'Last week',
  0: 'This week',
  7: 'Next week',
};

interface WeekSwitcherProps {
  selectedDate: LocalDate;
  minimumDate?: LocalDate;
  maximumDate: LocalDate;
  /** Receives today if it is in the new week, and otherwise that week's Monday. */
  onSelect: (localDate: LocalDate) => void;
}

export function WeekSwitcher({
  selectedDate,
  minimumDate = '',
  maximumDate,
  onSelect,
}: WeekSwitcherProps): ReactElement {
  const today = useToday();
  const currentMonday = getWeekRange(today).startDate;
  const { startDate, endDate } = getWeekRange(selectedDate);
  const title =
    WEEK_NAMES[countDaysBetween(currentMonday, startDate)] ??
    `${formatLocalDate(startDate, 'd\u00a0MMM')} to ${formatLocalDate(endDate, 'd\u00a0MMM\u00a0yyyy')}`;
  useChangeAnnouncement(title);

  function moveWeek(dayCount: number): void {
    const monday = addLocalDays(startDate, dayCount);
    onSelect(monday === currentMonday ? today : monday);
  }

  return (
    <Row gap="none">
      <IconButton
        icon="chevron-back"
        label="Previous week"
        isDisabled={startDate <= minimumDate}
        onPress={() => moveWeek(-7)}
      />
      <StyledText flex isBold align="center">
        {title}
      </StyledText>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        isDisabled={endDate >= maximumDate}
        onPress={() => moveWeek(7)}
      />
    </Row>
  );
}
