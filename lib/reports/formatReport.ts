import type { PaperSize } from '../services/DocumentExporter';
import { formatLocalDate } from '../time/formatTime';
import type { DateRange, LocalDate } from '../time/localDate';

export const A4_PAPER: PaperSize = { width: 595, height: 842 };
export const LETTER_PAPER: PaperSize = { width: 612, height: 792 };

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'VE'];
const MAX_FILE_NAME_PART_LENGTH = 40;
/** Control characters, white space, and ASCII punctuation, some of which file systems or URIs reserve. */
const FILE_NAME_SEPARATORS = /[\u0000-/:-@[-`{-\u00a0\s]+/;

export function getPaperSize(country: string): PaperSize {
  return LETTER_COUNTRIES.includes(country) ? LETTER_PAPER : A4_PAPER;
}

/** Names the month, because readers in different countries order numeric dates differently. */
export function formatReportDate(localDate: LocalDate): string {
  return formatLocalDate(localDate, 'd MMM yyyy');
}

export function formatPeriod({ startDate, endDate }: DateRange): string {
  return `${formatReportDate(startDate)} to ${formatReportDate(endDate)}`;
}

/** `formatPeriod` for a screen: a line can break only between the two dates. */
export function formatNonBreakingPeriod(range: DateRange): string {
  return formatPeriod(range).replaceAll(' ', '\u00a0').replace('to\u00a0', 'to ');
}

/** Returns `Steadyleaf-report-Mei-Lin-2026-12-14-to-2027-01-12.pdf`. */
export function buildReportFileName(memberName: string, { startDate, endDate }: DateRange): string {
  const nameParts = Array.from(memberName)
    .slice(0, MAX_FILE_NAME_PART_LENGTH)
    .join('')
    .split(FILE_NAME_SEPARATORS)
    .filter(Boolean);
  return `${['Steadyleaf', 'report', ...nameParts, startDate, 'to', endDate].join('-')}.pdf`;
}
