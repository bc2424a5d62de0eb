import type { Account } from '../accounts/Account';
import type { ExportedFile } from '../services/DocumentExporter';
import type { LocalValue } from '../store/openLocalState';
import type { RecordStore } from '../store/RecordStore';
import type { StoredRecord } from '../store/records';
import type { DateRange } from '../time/localDate';
import { buildReportHtml } from './buildReportHtml';
import { buildReportFileName, getPaperSize } from './formatReport';
import { summarizeReport, type ReportRecords } from './summarizeReport';

export type Report = StoredRecord<'reports'>;

export const MAX_NAME_LENGTH = 80;
export const MAX_QUESTIONS_LENGTH = 500;

/** Null until the member edits it. The profile's display name is the default. */
export const REPORT_NAME: LocalValue<string | null> = { name: 'reportName', defaultValue: null };
export const REPORT_QUESTIONS: LocalValue<string> = { name: 'reportQuestions', defaultValue: '' };

const TIME_SERIES = [
  'glucose',
  'offScaleReadings',
  'vitals',
  'activities',
  'doseLogs',
  'foodLogs',
] as const;

export function getReportRange({ rangeStart, rangeEnd }: Report): DateRange {
  return { startDate: rangeStart, endDate: rangeEnd };
}

export function isHistoryIncomplete({ state }: RecordStore): boolean {
  const { position, unreadableNames } = state.getState();
  return !position.hasFullHistory || unreadableNames.length > 0;
}

/** Tries to finish a new phone's download. Offline, or after a failure, the history stays partial. */
export async function downloadMissingHistory({ store, sync }: Account): Promise<void> {
  if (!store.state.getState().position.hasFullHistory) await sync.syncNow();
}

/** Includes records that are still pending. */
export async function loadReportRecords(
  store: RecordStore,
  range: DateRange,
): Promise<ReportRecords> {
  for (const collection of TIME_SERIES) await store.loadRecordsInRange(collection, range);

  // Each series' latest record is always loaded. If it follows the range, the one before may not be.
  const vitals = store.getRecords('vitals');
  const needsOlderVitals = (['hba1c', 'weight'] as const).some((type) => {
    const series = vitals.filter((vital) => vital.type === type);
    return series.length > 0 && series.every((vital) => vital.localDate > range.endDate);
  });

  return {
    glucose: store.getRecords('glucose'),
    offScaleReadings: store.getRecords('offScaleReadings'),
    vitals: needsOlderVitals ? await store.loadAllRecords('vitals') : vitals,
    activities: store.getRecords('activities'),
    medications: store.getRecords('medications'),
    doseLogs: store.getRecords('doseLogs'),
    foodLogs: store.getRecords('foodLogs'),
  };
}

export async function printReport(
  account: Account,
  range: DateRange,
  questions: string,
): Promise<ExportedFile> {
  await downloadMissingHistory(account);
  const { store, profileStore, localState, services } = account;
  const profile = profileStore.getProfile();
  const typedName = (localState.getValue(REPORT_NAME) ?? profile.displayName).trim();
  const paperSize = getPaperSize(profile.country);
  const summary = summarizeReport(await loadReportRecords(store, range), {
    profile,
    range,
    now: services.clock.getNow(),
    timeZone: services.clock.getTimeZone(),
  });
  const html = buildReportHtml(summary, {
    memberName: typedName || profile.email,
    questions,
    paperSize,
    isHistoryIncomplete: isHistoryIncomplete(store),
  });
  return services.documentExporter.createPdf(
    buildReportFileName(typedName, range),
    html,
    paperSize,
  );
}

/** Prints the report and lists it. The id derives from `range`, so a retry adds no second entry. */
export async function createReport(
  account: Account,
  range: DateRange,
  questions: string,
): Promise<ExportedFile> {
  const file = await printReport(account, range, questions);
  await account.store.saveRecord('reports', {
    id: `report:${range.startDate}:${range.endDate}`,
    rangeStart: range.startDate,
    rangeEnd: range.endDate,
    createdAt: account.services.clock.getNow().toISOString(),
    fileUri: file.uri,
    questions: questions.trim(),
  });
  return file;
}
