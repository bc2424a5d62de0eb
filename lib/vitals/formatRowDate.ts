import { formatLocalDate, formatRelativeDate } from '../time/formatTime';
import { countDaysBetween, type LocalDate } from '../time/localDate';

/** Returns `Today`, `Yesterday` or `Thu 7 Jan`, for a row under a heading that gives the year. */
export function formatRowDate(localDate: LocalDate, today: LocalDate): string {
  return countDaysBetween(localDate, today) > 1
    ? formatLocalDate(localDate, 'EEE d MMM')
    : formatRelativeDate(localDate, today);
}
