import { parse } from 'papaparse';

import { createProfile } from '../../test/createProfile';
import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';
import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { createVital } from '../../test/vitalFactories';
import type { Profile } from '../api/generated';
import { buildExportCsv, type ExportRecords } from './buildExportCsv';

function buildRows(records: ExportRecords, profile: Partial<Profile> = {}) {
  return parse<Record<string, string>>(buildExportCsv(createProfile(profile), records, []), {
    header: true,
  }).data;
}

it('keeps a note with a comma, a quote, a line break and markup in one cell', () => {
  const note = 'Rice, "large"\n<b>late</b> 饭';

  expect(buildRows({ glucose: [createGlucoseReading(110, 0, { note })] })).toMatchObject([
    { note },
    { recordType: 'profile' },
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
  'keeps the formula %j as text',
  (note) => {
    expect(buildRows({ glucose: [createGlucoseReading(110, 0, { note })] })[0].note).toBe(
      `'${note}`,
    );
  },
);

it('leaves a negative number numeric', () => {
  const reading = createGlucoseReading(110, 0, { utcOffsetMinutes: -300 });

  expect(buildRows({ glucose: [reading] })[0].utcOffsetMinutes).toBe('-300');
});

it("gives the value in the member's unit beside the stored value", () => {
  expect(
    buildRows({ glucose: [createGlucoseReading(126)] }, { glucoseUnit: 'mmol' })[0],
  ).toMatchObject({
    localDate: '2027-01-12',
    localTime: '10:00',
    value: '7.0',
    unit: 'mmol/L',
    valueMgdl: '126',
  });
});

it('orders the records of a type by date', () => {
  const vitals = [createVital('weight', 80), createVital('weight', 81, 5)];

  expect(buildRows({ vitals }).map((row) => row.value)).toEqual(['81.0', '80.0', '']);
});

it('writes a nested field as JSON', () => {
  const [row] = buildRows({ medications: [createTestMedication({ times: ['08:00', '20:00'] })] });

  expect(JSON.parse(row.times)).toEqual(['08:00', '20:00']);
});

it('starts with a byte order mark', () => {
  expect(buildExportCsv(createProfile(), {}, [])).toMatch(/^\ufeffrecordType,/);
});

it('names the date of a dose that was taken after midnight', () => {
  const [occurrence] = listOccurrencesOn(createTestInsulin({ times: ['23:00'] }), '2027-01-11');
  const log = createScheduledLog(occurrence, '2027-01-12T00:20:00Z');

  expect(buildRows({ doseLogs: [log] })[0]).toMatchObject({
    localDate: '2027-01-11',
    localTime: '00:20',
    note: 'Taken on 2027-01-12',
  });
});

it('exports LO without a number or a unit', () => {
  const [row] = buildRows({ offScaleReadings: [createOffScaleReading('lo')] });

  expect(row).toMatchObject({ localTime: '10:00', value: 'LO', unit: '' });
});
