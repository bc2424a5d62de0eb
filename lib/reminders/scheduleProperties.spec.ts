import * as fc from 'fast-check';

import { createScheduledLog, createTestInsulin } from '../../test/medicationFactories';
import { listPendingReminders } from '../../test/reminderFactories';
import { listDoseOccurrences } from '../medications/doseOccurrences';
import {
  editMedication,
  moveScheduleToZone,
  resumeMedication,
  stopMedication,
} from '../medications/scheduleEdits';
import {
  addLocalDays,
  DAY_MS,
  getIsoWeekday,
  listDatesInRange,
  MINUTE_MS,
} from '../time/localDate';
import { getLocalDate } from '../time/timeZone';

const RUN_OPTIONS = { seed: 20270112, numRuns: 150 };

const zoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
// Each date is two days before a daylight-saving change in one of the zones.
const startDateArbitrary = fc.constantFrom(
  '2027-03-12',
  '2027-03-26',
  '2027-04-02',
  '2027-09-03',
  '2027-10-01',
  '2027-10-29',
  '2027-11-05',
);
const regimenArbitrary = fc.record({
  doseAmount: fc.integer({ min: 1, max: 40 }),
  times: fc.subarray(['00:00', '00:30', '01:30', '02:00', '02:30', '08:00', '21:00', '23:30'], {
    minLength: 1,
    maxLength: 3,
  }),
  weekdays: fc.oneof(
    fc.constant([1, 2, 3, 4, 5, 6, 7]),
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  ),
});

function createScenarioArbitrary(actions) {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...actions),
    elapsedMinutes: fc.integer({ min: 1, max: 20 * 60 }),
    regimen: regimenArbitrary,
    timeZone: zoneArbitrary,
  });
  return fc.record({
    startDate: startDateArbitrary,
    timeZone: zoneArbitrary,
    regimen: regimenArbitrary,
    steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 10 }),
  });
}

const anyScenario = createScenarioArbitrary(['edit', 'move', 'mark', 'mark', 'stop']);

function applyStep({ medication, doseLogs, range, now: previousNow }, step) {
  const now = new Date(previousNow.getTime() + step.elapsedMinutes * MINUTE_MS);
  const state = { medication, doseLogs, range, now };
  if (!medication.active) return { ...state, medication: resumeMedication(medication, now) };
  if (step.action === 'stop') return { ...state, medication: stopMedication(medication, now) };
  if (step.action === 'move')
    return { ...state, medication: moveScheduleToZone(medication, step.timeZone, state) };
  if (step.action === 'edit')
    return {
      ...state,
      medication: editMedication(medication, { ...medication, ...step.regimen }, state),
    };
  const latestDose = listOccurrences(state).findLast(
    ({ scheduledAtMs }) => scheduledAtMs <= now.getTime() + 60 * MINUTE_MS,
  );
  if (!latestDose || doseLogs.some(({ id }) => id === latestDose.key)) return state;
  return { ...state, doseLogs: [...doseLogs, createScheduledLog(latestDose, now.toISOString())] };
}

/** Returns the state before the first step and after each step. */
function runScenario({ startDate, timeZone, regimen, steps }) {
  const addedAt = new Date(Date.parse(startDate) - 4 * DAY_MS).toISOString();
  const range = { startDate: addLocalDays(startDate, -2), endDate: addLocalDays(startDate, 12) };
  const states = [
    {
      medication: createTestInsulin({ ...regimen, timeZone, addedAt }),
      doseLogs: [],
      range,
      now: new Date(startDate),
    },
  ];
  for (const step of steps) states.push(applyStep(states.at(-1), step));
  return states;
}

function listOccurrences({ medication, range }) {
  return listDoseOccurrences([medication], range);
}

function summarizeDoses(state, isIncluded) {
  return listOccurrences(state)
    .filter(isIncluded)
    .map(({ key, scheduledAtMs, schedule }) => [key, scheduledAtMs, schedule.doseAmount]);
}

function assertForEachStep(scenarioArbitrary, assertStep) {
  const assertScenario = (scenario) => {
    const states = runScenario(scenario);
    states.slice(1).forEach((state, index) => assertStep(state, states[index], scenario));
  };
  fc.assert(fc.property(scenarioArbitrary, assertScenario), RUN_OPTIONS);
}

it('yields exactly one dose for each schedule date and time across zone moves', () => {
  assertForEachStep(createScenarioArbitrary(['move', 'mark']), (state, _, { regimen }) => {
    const expectedKeys = listDatesInRange(state.range)
      .filter((date) => regimen.weekdays.includes(getIsoWeekday(date)))
      .flatMap((date) => regimen.times.map((time) => `glargine:${date}:${time}`));
    expect(
      listOccurrences(state)
        .map(({ key }) => key)
        .sort(),
    ).toEqual(expectedKeys);
  });
});

it('never repeats a schedule date and time across edits', () => {
  assertForEachStep(anyScenario, (state) => {
    const keys = listOccurrences(state).map(({ key }) => key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

it('never changes the doses of an earlier day', () => {
  assertForEachStep(anyScenario, (state, previousState) => {
    const isEarlierDay = ({ date, schedule }) => date < getLocalDate(state.now, schedule.timeZone);
    expect(summarizeDoses(state, isEarlierDay)).toEqual(
      summarizeDoses(previousState, isEarlierDay),
    );
  });
});

it('never changes a past dose that is marked', () => {
  assertForEachStep(anyScenario, (state, previousState) => {
    const isMarked = ({ key, scheduledAtMs }) =>
      scheduledAtMs <= previousState.now.getTime() &&
      previousState.doseLogs.some(({ id }) => id === key);
    expect(summarizeDoses(state, isMarked)).toEqual(summarizeDoses(previousState, isMarked));
  });
});

it('never prompts for a dose that is taken', () => {
  assertForEachStep(anyScenario, ({ medication, doseLogs, now }) => {
    const promptedKeys = listPendingReminders({ medications: [medication], doseLogs, now }).flatMap(
      ({ doseKeys }) => doseKeys ?? [],
    );
    expect(doseLogs.filter(({ id }) => promptedKeys.includes(id))).toEqual([]);
  });
});

it('reminds exactly once for each unmarked dose of the next three days', () => {
  assertForEachStep(anyScenario, (state) => {
    const { medication, doseLogs, now } = state;
    const isWithinWindow = (instantMs) =>
      instantMs > now.getTime() && instantMs < now.getTime() + 3 * DAY_MS;
    const remindedKeys = listPendingReminders({ medications: [medication], doseLogs, now })
      .filter(
        ({ id, deliverAt }) => id.startsWith('dose:') && isWithinWindow(Date.parse(deliverAt)),
      )
      .flatMap(({ doseKeys }) => doseKeys);
    const expectedKeys = listOccurrences(state)
      .filter(
        ({ key, scheduledAtMs }) =>
          isWithinWindow(scheduledAtMs) && !doseLogs.some(({ id }) => id === key),
      )
      .map(({ key }) => key);
    expect(remindedKeys).toEqual(expectedKeys);
  });
});
