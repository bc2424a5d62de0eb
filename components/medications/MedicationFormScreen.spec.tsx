import { fireEvent, screen } from 'expo-router/testing-library';

import { stopMedication } from '../../lib/medications/scheduleEdits';
import {
  createScheduledLog,
  createTestInsulin,
  createTestMedication,
  listOccurrencesOn,
} from '../../test/medicationFactories';
import { pressControl } from '../../test/pressControl';
import { pickDateTime, renderApp } from '../../test/renderApp';

const NOW = '2027-01-12T10:00:00.000Z';
const metformin = createTestMedication();

async function renderForm(path, records = {}) {
  const phone = await renderApp({
    route: `/medications/${path}`,
    now: NOW,
    timeZone: 'UTC',
    isOnline: false,
    records,
  });
  return () => phone.getAccount().store.getRecords('medications');
}

async function fillForm(name, amountText) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Amount each time'), amountText);
}

describe('adding a medication offline', () => {
  it('takes the kind and unit from a suggestion for a misspelled name', async () => {
    const listMedications = await renderForm('new');
    await fillForm('lantis', '10');
    await pressControl(/^Lantus/);

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([
      { name: 'Lantus', kind: 'insulin_basal', doseUnit: 'units', drugClasses: ['insulin'] },
    ]);
  });

  it('suggests no amount', async () => {
    await renderForm('new');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'metf');

    await pressControl('Metformin');

    expect(screen.getByLabelText('Amount each time')).toHaveDisplayValue('');
  });

  it('accepts free text without a schedule', async () => {
    const listMedications = await renderForm('new');
    await fillForm('  Bitter gourd   capsule ', '250');
    await pressControl('As needed', 'radio');

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([{ name: 'Bitter gourd capsule', times: [] }]);
  });

  it('takes the classes of an unknown brand from the chosen ingredients', async () => {
    const listMedications = await renderForm('new');
    await fillForm('Sugarex M', '2');
    await pressControl('Metformin', 'checkbox');
    await pressControl('Glimepiride', 'checkbox');

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([
      { name: 'Sugarex M (glimepiride + metformin)', drugClasses: ['biguanide', 'sulfonylurea'] },
    ]);
  });

  it('offers the ingredients of any unknown name on request', async () => {
    await renderForm('new');
    await fillForm('Sugarex', '2');

    await pressControl('Add ingredients');

    expect(screen.getByRole('checkbox', { name: 'Gliclazide' })).not.toBeChecked();
  });

  it('defaults a weekly drug to one weekday', async () => {
    const listMedications = await renderForm('new');
    await fillForm('Trulicity', '1,5');

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([{ weekdays: [2], doseAmount: 1.5 }]);
  });

  it('moves a weekly drug to another day in one tap', async () => {
    const listMedications = await renderForm('new');
    await fillForm('Trulicity', '1.5');
    await pressControl('Fri', 'radio');

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([{ weekdays: [5] }]);
  });

  it('says that a weekly time that has passed starts next week', async () => {
    await renderForm('new');

    await fillForm('Ozempic', '0.25');

    expect(
      screen.getByText('This schedule starts on Tue 19 January at 8:00 am.'),
    ).toBeOnTheScreen();
  });

  it('updates the start when the day changes', async () => {
    await renderForm('new');
    await fillForm('Ozempic', '0.25');

    await pressControl('Wed', 'radio');

    expect(screen.getByText('This schedule starts tomorrow at 8:00 am.')).toBeOnTheScreen();
  });

  it('asks before adding a drug that is already listed', async () => {
    await renderForm('new', { medications: [metformin] });
    await fillForm('Glucophage', '500');

    await pressControl('Save medication');

    expect(await screen.findByText('Metformin is already on your list')).toBeOnTheScreen();
  });
});

describe('bad input saves nothing', () => {
  async function selectRepeatedTime() {
    await pressControl('Add another time');
    await pressControl(/^Time 2/);
    await pickDateTime('2027-01-12T08:00');
  }

  it.each([
    ['an empty name', ' ', '500', () => undefined, /Enter the name/],
    ['101 units of insulin', 'Lantus', '101', () => undefined, /from 0.5 to 100 units/],
    ['an ambiguous amount', 'Metformin', '1,000', () => undefined, /can be read two ways/],
    [
      'no weekday',
      'Metformin',
      '500',
      () => pressControl('Certain days', 'radio'),
      /at least one day/,
    ],
    [
      'no weekly day',
      'Metformin',
      '500',
      () => pressControl('Once a week', 'radio'),
      /Choose a day/,
    ],
    ['a repeated time', 'Metformin', '500', selectRepeatedTime, /8:00 am is there twice/],
  ])('%s', async (_, name, amountText, editSchedule, expectedError) => {
    const listMedications = await renderForm('new');
    await fillForm(name, amountText);
    await editSchedule();

    await pressControl('Save medication');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(listMedications()).toEqual([]);
  });
});

describe('an existing medication', () => {
  it('is unchanged when saved without an edit', async () => {
    const listMedications = await renderForm('metformin', { medications: [metformin] });

    await pressControl('Save medication');

    expect(listMedications()).toEqual([metformin]);
  });

  it('changes from tomorrow when a dose of today is marked', async () => {
    const doseLogs = [createScheduledLog(listOccurrencesOn(metformin, '2027-01-12')[0])];
    const listMedications = await renderForm('metformin', { medications: [metformin], doseLogs });
    await fillForm('Metformin', '850');
    expect(screen.getByText(/change starts tomorrow at 8:00\sam/)).toBeOnTheScreen();

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([
      { doseAmount: 850, startDate: '2027-01-13', previousSchedules: [{ doseAmount: 500 }] },
    ]);
  });

  it('asks before doubling an insulin amount', async () => {
    await renderForm('glargine', { medications: [createTestInsulin()] });
    await fillForm('Insulin glargine', '100');

    await pressControl('Save medication');

    expect(await screen.findByText(/Is 100\sunits right\?/)).toBeOnTheScreen();
  });

  it('is stopped and replaced when its name changes to another drug', async () => {
    const listMedications = await renderForm('metformin', { medications: [metformin] });
    await fillForm('Glimepiride', '2');
    await pressControl('Save medication');

    await pressControl('Replace it');

    expect(listMedications()).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'Metformin', doseAmount: 500, active: false }),
        expect.objectContaining({ name: 'Glimepiride', startDate: '2027-01-12', active: true }),
      ]),
    );
  });

  it('does not pass its amount on to another drug', async () => {
    await renderForm('metformin', { medications: [metformin] });

    fireEvent.changeText(await screen.findByLabelText('Name'), 'Glimepiride');

    expect(screen.getByLabelText('Amount each time')).toHaveDisplayValue('');
  });

  it('is renamed in place when only its brand changes', async () => {
    const listMedications = await renderForm('metformin', { medications: [metformin] });
    await fillForm('Glucophage', '500');

    await pressControl('Save medication');

    expect(listMedications()).toMatchObject([{ id: 'metformin', name: 'Glucophage' }]);
  });

  it('can be stopped', async () => {
    const listMedications = await renderForm('metformin', { medications: [metformin] });
    await pressControl('Stop this medication');

    await pressControl('Stop it');

    expect(listMedications()).toMatchObject([{ active: false, stoppedAt: NOW }]);
  });

  it('can be restarted', async () => {
    const listMedications = await renderForm('metformin', {
      medications: [stopMedication(metformin, new Date('2027-01-05'))],
    });

    await pressControl('Restart this medication');

    expect(listMedications()).toMatchObject([{ active: true, startDate: '2027-01-12' }]);
  });

  it.each([
    ['archived when it has past doses', '2027-01-01T00:00:00Z', [{ isArchived: true }]],
    ['erased when it has none', '2027-01-12T09:00:00Z', []],
  ])('is %s', async (_, addedAt, expectedMedications) => {
    const listMedications = await renderForm('metformin', {
      medications: [createTestMedication({ addedAt })],
    });
    await pressControl('Delete medication');

    await pressControl('Delete');

    expect(listMedications()).toMatchObject(expectedMedications);
  });
});
