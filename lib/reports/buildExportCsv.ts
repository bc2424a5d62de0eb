import { unparse } from 'papaparse';

import type { Message, Profile } from '../api/generated';
import { GLUCOSE_CONTEXT_LABELS } from '../glucose/glucoseReading';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../glucose/glucoseUnits';
import { getContextLabel, OFF_SCALE_LABELS } from '../glucose/meterReading';
import type { DoseLog } from '../medications/types';
import { sumFoodLogs } from '../nutrition/totals';
import type { CollectionName, StoredRecord } from '../store/records';
import { getDateAtOffset, getTimeOfDay } from '../time/timeZone';
import { ACTIVITY_LABELS } from '../vitals/activity';
import { formatBloodPressure } from '../vitals/bloodPressure';
import { formatHba1cValue, HBA1C_UNIT_LABELS } from '../vitals/hba1c';
import { getBloodPressure, VITAL_LABELS, type Vital } from '../vitals/vitalRecords';
import { formatWeightValue } from '../vitals/weightUnits';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
const LEADING_COLUMNS = ['recordType', 'localDate', 'localTime', 'item', 'value', 'unit', 'note'];
const SYNC_FIELDS = ['version', 'revision', 'modifiedAt', 'partitions'];

export type ExportRecords = { [Name in CollectionName]?: readonly StoredRecord<Name>[] };
type Row = Record<string, unknown>;

/** A record's main value in the member's units. */
interface Summary {
  instant?: string | null;
  item: string;
  value: string | number | null;
  unit: string;
  note?: string;
}

function summarizeVital(vital: Vital, { weightUnit, hba1cUnit }: Profile): Summary {
  const fields = { instant: vital.recordedAt, item: VITAL_LABELS[vital.type] };
  switch (vital.type) {
    case 'weight':
      return { ...fields, value: formatWeightValue(vital.value1, weightUnit), unit: weightUnit };
    case 'hba1c':
      return {
        ...fields,
        value: formatHba1cValue(vital.value1, hba1cUnit),
        unit: HBA1C_UNIT_LABELS[hba1cUnit],
      };
    case 'bp':
      return { ...fields, value: formatBloodPressure(getBloodPressure(vital)), unit: 'mmHg' };
    case 'steps':
      return { item: fields.item, value: vital.value1, unit: 'steps' };
  }
}

/** A dose keeps its schedule date, so `localDate` with `localTime` would misdate a late one. */
function describeTakenDate({ takenAt, localDate, utcOffsetMinutes }: DoseLog): string | undefined {
  if (takenAt === null) return undefined;
  const takenDate = getDateAtOffset(takenAt, utcOffsetMinutes);
  return takenDate === localDate ? undefined : `Taken on ${takenDate}`;
}

/** A collection without an entry here is still exported, with its stored fields only. */
const SUMMARIZERS: {
  [Name in CollectionName]?: (record: StoredRecord<Name>, profile: Profile) => Summary;
} = {
  glucose: (reading, { glucoseUnit }) => ({
    instant: reading.takenAt,
    item: GLUCOSE_CONTEXT_LABELS[reading.context],
    value: formatGlucoseValue(reading.valueMgdl, glucoseUnit),
    unit: GLUCOSE_UNIT_LABELS[glucoseUnit],
  }),
  offScaleReadings: (reading) => ({
    instant: reading.takenAt,
    item: getContextLabel(reading),
    value: OFF_SCALE_LABELS[reading.display],
    unit: '',
  }),
  vitals: summarizeVital,
  activities: ({ performedAt, kind, minutes }) => ({
    instant: performedAt,
    item: ACTIVITY_LABELS[kind],
    value: minutes,
    unit: 'min',
  }),
  medications: ({ name, doseAmount, doseUnit }) => ({
    item: name,
    value: doseAmount,
    unit: doseUnit,
  }),
  doseLogs: (log) => ({
    instant: log.takenAt ?? log.scheduledAt,
    item: `${log.medicationName} (${log.status})`,
    value: log.status === 'taken' ? log.amount : null,
    unit: log.doseUnit,
    note: describeTakenDate(log),
  }),
  foodLogs: (log) => {
    const { carbsG, lowTreatmentCarbsG } = sumFoodLogs([log]);
    return {
      instant: log.loggedAt,
      item: log.name,
      value: (carbsG + lowTreatmentCarbsG).toFixed(1),
      unit: 'g carbs',
    };
  },
};

function createRow(recordType: string, record: object): Row {
  const row: Row = { recordType };
  for (const [field, value] of Object.entries(record)) {
    if (SYNC_FIELDS.includes(field)) continue;
    row[field] = typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
  }
  return row;
}

function listRecordRows<Name extends CollectionName>(
  collection: Name,
  records: ExportRecords,
  profile: Profile,
): Row[] {
  const getSortKey = (row: Row): string => `${row.localDate ?? ''} ${row.localTime ?? ''}`;
  return (records[collection] ?? [])
    .map((record) => {
      const row = createRow(collection, record);
      const { instant, ...summary } = SUMMARIZERS[collection]?.(record, profile) ?? {};
      return {
        ...row,
        ...summary,
        localTime: instant && getTimeOfDay(instant, Number(row.utcOffsetMinutes)),
      };
    })
    .map((row) => ({ row, sortKey: getSortKey(row) }))
    .sort(
      (first, second) =>
        Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
    )
    .map(({ row }) => row);
}

/** One row for each record: readable columns first, then one column for every stored field. */
export function buildExportCsv(
  profile: Profile,
  records: ExportRecords,
  messages: readonly Message[],
): string {
  const collections = (Object.keys(records) as CollectionName[]).sort();
  const rows = [
    ...collections.flatMap((collection) => listRecordRows(collection, records, profile)),
    ...messages.map((message) => createRow('messages', message)),
    createRow('profile', profile),
  ];
  const columns = new Set(LEADING_COLUMNS);
  for (const row of rows) Object.keys(row).forEach((column) => columns.add(column));
  return (
    BYTE_ORDER_MARK + unparse(rows, { columns: [...columns], escapeFormulae: FORMULA_PATTERN })
  );
}
