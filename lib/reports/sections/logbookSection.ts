import type { GlucoseUnit } from '../../api/generated';
import { GLUCOSE_FEEDBACK_LABELS } from '../../glucose/glucoseReading';
import { GLUCOSE_UNIT_LABELS } from '../../glucose/glucoseUnits';
import {
  classifyReading,
  formatReadingValue,
  getContextLabel,
  isLowReading,
  sortReadings,
  type MeterReading,
} from '../../glucose/meterReading';
import { sumInsulinByDate, type InsulinTotals } from '../../medications/doseHistory';
import { isMarked } from '../../medications/doseOccurrences';
import { isInsulinKind } from '../../medications/drugClasses';
import { formatDoseAmount } from '../../medications/formatMedication';
import type { DoseLog } from '../../medications/types';
import type { FoodLogRecord } from '../../nutrition/foodLogs';
import { formatGrams } from '../../nutrition/formatFood';
import { MEAL_LABELS } from '../../nutrition/meals';
import { sumFoodLogs } from '../../nutrition/totals';
import { formatClockTime, formatLocalDate } from '../../time/formatTime';
import { HOUR_MS, type LocalDate } from '../../time/localDate';
import { getDateAtOffset } from '../../time/timeZone';
import {
  CONTENT_WIDTH_PX,
  createHeading,
  createRow,
  createRowFactory,
  type BlockGroup,
  type Cell,
  type Section,
} from '../document/blocks';
import type { ReportSummary } from '../summarizeReport';

const TIME_WIDTH_PX = 60;
const VALUE_WIDTH_PX = 36;
const GLUCOSE_WIDTH_PX = 252;
/** Replaces the glucose column's width when that column holds only the dates. */
const DAY_WIDTH_PX = 150;
const CARBS_WIDTH_PX = 180;
const INSULIN_WIDTH_PX = 240;

interface LogbookEntry {
  instantMs: number;
  time: string;
  value: string;
  text: string;
  isAlert?: boolean;
}

interface LogbookColumn {
  label: string;
  /** The width when all three columns are present. */
  baseWidthPx: number;
  dates: LocalDate[];
  listEntries: (date: LocalDate) => LogbookEntry[];
  /** The column's text in a day's heading. */
  describeDay: (date: LocalDate) => string;
}

function groupByDate<Item extends { localDate: LocalDate }>(
  items: readonly Item[],
): Map<LocalDate, Item[]> {
  const itemsByDate = new Map<LocalDate, Item[]>();
  for (const item of items) {
    const dayItems = itemsByDate.get(item.localDate) ?? [];
    dayItems.push(item);
    itemsByDate.set(item.localDate, dayItems);
  }
  return itemsByDate;
}

function createGlucoseEntry(reading: MeterReading, unit: GlucoseUnit): LogbookEntry {
  const { takenAt, utcOffsetMinutes, note } = reading;
  const feedback = classifyReading(reading);
  const status = feedback === 'in_range' ? '' : ` · ${GLUCOSE_FEEDBACK_LABELS[feedback]}`;
  return {
    instantMs: Date.parse(takenAt),
    time: formatClockTime(takenAt, utcOffsetMinutes),
    value: formatReadingValue(reading, unit),
    text: `${getContextLabel(reading)}${status}${note ? ` “${note}”` : ''}`,
    isAlert: isLowReading(reading),
  };
}

/** Foods of one meal slot that were logged within an hour of the first make one entry. */
function listCarbEntries(foodLogs: FoodLogRecord[]): LogbookEntry[] {
  const getLabel = (log: FoodLogRecord): string =>
    log.isLowTreatment ? 'To treat a low' : MEAL_LABELS[log.meal];
  const meals: FoodLogRecord[][] = [];
  for (const log of [...foodLogs].sort(
    (first, second) => Date.parse(first.loggedAt) - Date.parse(second.loggedAt),
  )) {
    const meal = meals.find(
      ([first]) =>
        getLabel(first) === getLabel(log) &&
        Date.parse(log.loggedAt) - Date.parse(first.loggedAt) <= HOUR_MS,
    );
    if (meal) meal.push(log);
    else meals.push([log]);
  }
  return meals.map((logs) => {
    const { carbsG, lowTreatmentCarbsG } = sumFoodLogs(logs);
    return {
      instantMs: Date.parse(logs[0].loggedAt),
      time: formatClockTime(logs[0].loggedAt, logs[0].utcOffsetMinutes),
      value: String(Math.round(carbsG + lowTreatmentCarbsG)),
      text: getLabel(logs[0]),
    };
  });
}

/** A dose is listed under its schedule date, with a note if it was taken on another date. */
function createInsulinEntry(log: DoseLog): LogbookEntry {
  const { status, medicationName, amount, localDate, utcOffsetMinutes } = log;
  const instant = log.takenAt ?? log.scheduledAt ?? localDate;
  const timeFields = {
    instantMs: Date.parse(instant),
    time: formatClockTime(instant, utcOffsetMinutes),
  };
  if (status === 'skipped')
    return { ...timeFields, value: '–', text: `${medicationName}, skipped` };

  const takenDate = getDateAtOffset(instant, utcOffsetMinutes);
  const dateNote =
    takenDate === localDate ? '' : ` (taken on ${formatLocalDate(takenDate, 'd MMM')})`;
  return { ...timeFields, value: String(amount ?? '–'), text: medicationName + dateNote };
}

/** Returns rows in time order. Entries of different columns share a row only within an hour. */
function alignEntries(columns: LogbookEntry[][]): LogbookEntry[][] {
  const timeline = columns
    .flatMap((entries, columnIndex) => entries.map((entry) => ({ entry, columnIndex })))
    .sort((first, second) => first.entry.instantMs - second.entry.instantMs);
  const rows: LogbookEntry[][] = [];
  let rowStartMs = -Infinity;
  for (const { entry, columnIndex } of timeline) {
    if (entry.instantMs - rowStartMs > HOUR_MS || rows[rows.length - 1][columnIndex]) {
      rows.push([]);
      rowStartMs = entry.instantMs;
    }
    rows[rows.length - 1][columnIndex] = entry;
  }
  return rows;
}

function createEntryCells(entry: LogbookEntry | undefined, widthPx: number): Cell[] {
  if (!entry) return [{ text: '', widthPx }];
  return [
    { text: entry.time, widthPx: TIME_WIDTH_PX, className: 'time' },
    {
      text: entry.value,
      widthPx: VALUE_WIDTH_PX,
      className: entry.isAlert ? 'alert number' : 'strong number',
    },
    { text: entry.text, widthPx: widthPx - TIME_WIDTH_PX - VALUE_WIDTH_PX },
  ];
}

function describeInsulinTotal(totals: InsulinTotals | undefined): string {
  if (!totals) return '';
  const units = Number(
    (totals.basalUnits + totals.mealtimeUnits + totals.premixedUnits).toFixed(2),
  );
  return `${formatDoseAmount(units, 'units')} in all`;
}

function describeCarbTotal(foodLogs: FoodLogRecord[]): string {
  if (foodLogs.length === 0) return '';
  const { carbsG, lowTreatmentCarbsG } = sumFoodLogs(foodLogs);
  return `${formatGrams(carbsG)}${lowTreatmentCarbsG > 0 ? ` + ${formatGrams(lowTreatmentCarbsG)} for lows` : ' in all'}`;
}

/** Omits a column without entries, except the first, which also holds each day's date. */
function listColumns({ records, readings, profile }: ReportSummary): LogbookColumn[] {
  const unit = profile.glucoseUnit;
  const insulinLogs = records.doseLogs.filter((log) => isInsulinKind(log.kind) && isMarked(log));
  const readingsByDate = groupByDate(sortReadings(readings));
  const foodLogsByDate = groupByDate(records.foodLogs);
  const insulinLogsByDate = groupByDate(insulinLogs);
  const insulinTotalsByDate = sumInsulinByDate(insulinLogs);
  const columns: LogbookColumn[] = [
    {
      label: readings.length > 0 ? `Glucose, ${GLUCOSE_UNIT_LABELS[unit]}` : 'Day',
      baseWidthPx: readings.length > 0 ? GLUCOSE_WIDTH_PX : DAY_WIDTH_PX,
      dates: [...readingsByDate.keys()],
      listEntries: (date) =>
        (readingsByDate.get(date) ?? []).map((reading) => createGlucoseEntry(reading, unit)),
      describeDay: (date) => formatLocalDate(date, 'EEEE d MMM yyyy'),
    },
    {
      label: 'Carbohydrate, g',
      baseWidthPx: CARBS_WIDTH_PX,
      dates: [...foodLogsByDate.keys()],
      listEntries: (date) => listCarbEntries(foodLogsByDate.get(date) ?? []),
      describeDay: (date) => describeCarbTotal(foodLogsByDate.get(date) ?? []),
    },
    {
      label: 'Insulin, units',
      baseWidthPx: INSULIN_WIDTH_PX,
      dates: [...insulinLogsByDate.keys()],
      listEntries: (date) => (insulinLogsByDate.get(date) ?? []).map(createInsulinEntry),
      describeDay: (date) => describeInsulinTotal(insulinTotalsByDate.get(date)),
    },
  ];
  return columns.filter(({ dates }, index) => index === 0 || dates.length > 0);
}

/** Has no groups when the range holds no reading, food or insulin. */
export function createLogbookSection(summary: ReportSummary): Section {
  const columns = listColumns(summary);
  const baseWidthSumPx = columns.reduce((sumPx, column) => sumPx + column.baseWidthPx, 0);
  const widthsPx = columns.map(({ baseWidthPx }) =>
    Math.floor((baseWidthPx * CONTENT_WIDTH_PX) / baseWidthSumPx),
  );
  const createSpanningRow = createRowFactory(
    widthsPx.map((widthPx, index) => ({ widthPx, className: index === 0 ? 'strong' : '' })),
  );

  function createDayGroup(date: LocalDate): BlockGroup {
    const rows = alignEntries(columns.map((column) => column.listEntries(date)));
    return {
      heading: createSpanningRow(
        columns.map((column) => column.describeDay(date)),
        'day',
      ),
      blocks: rows.map((entries) =>
        createRow(
          widthsPx.flatMap((widthPx, index) => createEntryCells(entries[index], widthPx)),
          'plain',
        ),
      ),
    };
  }

  const lowLegend = summary.lowEpisodes.length > 0 ? ' Lows are on black.' : '';
  const dates = new Set(columns.flatMap((column) => column.dates));
  return {
    heading: [
      createHeading('Logbook', `Oldest first.${lowLegend} Days without entries are left out`),
      createSpanningRow(
        columns.map((column) => column.label),
        'labels strong',
      ),
    ],
    groups: [...dates].sort().map(createDayGroup),
  };
}
