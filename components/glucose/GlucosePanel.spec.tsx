import { fireEvent, screen } from 'expo-router/testing-library';

import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const DAY_MINUTES = 24 * 60;
const READINGS = [
  createGlucoseReading(100, -60),
  createGlucoseReading(120, -DAY_MINUTES),
  createGlucoseReading(200, -2 * DAY_MINUTES, { context: 'after_meal' }),
];

function renderPanel(glucose = READINGS) {
  return renderApp({ route: '/vitals', records: { glucose } });
}

it('prompts for a first reading', async () => {
  await renderPanel([]);

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

it('asks for more readings under two points', async () => {
  await renderPanel([READINGS[0]]);

  expect(await screen.findByText(/add more readings/i)).toBeOnTheScreen();
});

it('summarizes the chart for screen readers', async () => {
  await renderPanel();

  expect(
    await screen.findByLabelText(
      /3 readings from 100 to 200 mg\/dL, average 140. 0 low, 2 in range, 1 high/,
    ),
  ).toBeOnTheScreen();
});

it('shows the detail of the touched point', async () => {
  await renderPanel();
  const chart = await screen.findByLabelText(/Glucose chart/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 315, locationY: 150 } });

  expect(screen.getByText('100 mg/dL · In range Fasting · Today, 9:00 am')).toBeOnTheScreen();
});

it('includes older readings in a longer range', async () => {
  await renderPanel([...READINGS, createGlucoseReading(140, -60 * DAY_MINUTES)]);

  fireEvent.press(await screen.findByRole('tab', { name: '90 days' }));

  expect(await screen.findByLabelText('4 readings')).toBeOnTheScreen();
});

it('filters by context', async () => {
  await renderPanel();

  fireEvent(await screen.findByLabelText('Show'), 'valueChange', 'fasting', 1);

  expect(screen.getByLabelText('110 average')).toBeOnTheScreen();
  expect(screen.queryByText('200 mg/dL')).toBeNull();
});

it('shows averages by context', async () => {
  await renderPanel();

  await pressControl('See patterns');

  expect(screen.getByLabelText('Fasting, 110 mg/dL, 2 readings · 100% in range')).toBeOnTheScreen();
});

it('loads older readings across an empty year', async () => {
  await renderPanel([createGlucoseReading(143, -400 * DAY_MINUTES)]);

  await pressControl('Show older entries');

  expect(await screen.findByText('143 mg/dL')).toBeOnTheScreen();
});

it('deletes a reading with the swipe action', async () => {
  await renderPanel([READINGS[0]]);

  fireEvent.press(await screen.findByText('Delete', { includeHiddenElements: true }));

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

it('restores a deleted reading under the same id', async () => {
  const { getAccount } = await renderPanel([READINGS[0]]);
  await pressControl(/^100 mg\/dL/);
  await pressControl('Delete reading');

  await pressControl('Undo');

  expect(getAccount().store.getRecords('glucose')).toMatchObject([READINGS[0]]);
});

it('marks a reading that the server refused', async () => {
  await renderApp({
    route: '/vitals',
    prepare: ({ server, getAccount }) => {
      server.table.getRefusal = () => 'That time is in the future.';
      return getAccount().store.saveRecord('glucose', READINGS[0]);
    },
  });

  expect(
    await screen.findByRole('button', { name: /^100 mg.*Needs attention$/ }),
  ).toBeOnTheScreen();
});

it('offers no edit or delete for a read-only account', async () => {
  await renderApp({
    route: '/vitals',
    records: { glucose: READINGS },
    prepare: ({ getAccount }) => Object.assign(getAccount(), { isReadOnly: true }),
  });

  expect(await screen.findByText('100 mg/dL')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^100 mg/ })).toBeNull();
  expect(screen.queryByText('Delete', { includeHiddenElements: true })).toBeNull();
});

describe('with a LO', () => {
  function renderWithLo(glucose = READINGS, minuteOffset = -120) {
    const offScaleReadings = [createOffScaleReading('lo', minuteOffset)];
    return renderApp({ route: '/vitals', records: { glucose, offScaleReadings } });
  }

  it('lists it in time order among the readings', async () => {
    await renderWithLo();

    const titles = await screen.findAllByText(/^(\d+ mg\/dL|LO)$/);

    expect(titles.map((title) => title.props.children)).toEqual([
      '100 mg/dL',
      'LO',
      '120 mg/dL',
      '200 mg/dL',
    ]);
  });

  it('says that the chart and the average leave it out', async () => {
    await renderWithLo();

    expect(await screen.findByText('The meter showed LO once')).toBeOnTheScreen();
  });

  it('offers it as an older entry when there is no other reading', async () => {
    await renderWithLo([], -200 * DAY_MINUTES);

    await pressControl('Show older entries');

    expect(await screen.findByText('LO')).toBeOnTheScreen();
  });

  it('deletes it from its edit form', async () => {
    const { getAccount } = await renderWithLo([]);

    await pressControl(/^LO, Very low/);
    await pressControl('Delete reading');

    expect(getAccount().store.getRecords('offScaleReadings')).toEqual([]);
  });
});

it('shows no figures for a range that cannot be loaded', async () => {
  const { getAccount } = await renderPanel();
  jest.spyOn(getAccount().store, 'loadRecordsInRange').mockRejectedValue(new Error('Read failed'));

  await pressControl('90 days', 'tab');

  expect(await screen.findByText(/so the chart is hidden/)).toBeOnTheScreen();
  expect(screen.queryByText('of readings in range')).toBeNull();
});
