import { screen } from 'expo-router/testing-library';

import type { Profile } from '../../lib/api/generated';
import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';
import { renderApp } from '../../test/renderApp';

const LOGGED_AT = '2026-12-20T02:00:00.000Z';
const LOCAL_TIME = { localDate: '2026-12-20', utcOffsetMinutes: 480 };

function renderSummary(
  weightKg: number,
  glucoseValues: number[] = [],
  profile: Partial<Profile> = {},
) {
  return renderApp({
    route: '/lessons/summary',
    profile: { enrolment: { startDate: '2026-09-15', currentWeek: 16 }, ...profile },
    records: {
      vitals: [
        {
          id: 'weight',
          type: 'weight',
          value1: weightKg,
          value2: null,
          source: 'manual',
          recordedAt: LOGGED_AT,
          ...LOCAL_TIME,
        },
      ],
      glucose: glucoseValues.map((valueMgdl) => ({
        id: `reading-${valueMgdl}`,
        valueMgdl,
        context: 'fasting',
        feedback: 'very_high',
        note: '',
        lowCause: '',
        takenAt: LOGGED_AT,
        ...LOCAL_TIME,
      })),
    },
  });
}

it('shows weight progress after a loss', async () => {
  await renderSummary(96.5);

  expect(
    await screen.findByText('You lost 3.5 kg. That is 50% of the way to your goal.'),
  ).toBeOnTheScreen();
});

it('uses neutral words after a gain', async () => {
  await renderSummary(101);

  expect(await screen.findByText(/The scale tells only part of the story/)).toBeOnTheScreen();
});

it('refers weight loss beside very high readings to a doctor', async () => {
  await renderSummary(92, [280, 310]);

  expect(await screen.findByText('Please see your doctor')).toBeOnTheScreen();
  expect(screen.queryByText(/You lost/)).toBeNull();
});

it('does not praise weight loss for a keep-steady member', async () => {
  await renderSummary(96.5, [], { maternityStatus: 'breastfeeding' });

  expect(await screen.findByText('Your goal is to keep steady and well fed.')).toBeOnTheScreen();
});

it('prompts for a first entry when nothing is logged', async () => {
  await renderApp({ route: '/lessons/summary' });

  expect(await screen.findByRole('button', { name: 'Go to Today' })).toBeOnTheScreen();
});

it("counts a meter's HI as a reading out of range", async () => {
  await renderApp({
    route: '/lessons/summary',
    records: {
      glucose: [createGlucoseReading(100, -60)],
      offScaleReadings: [createOffScaleReading('hi', -30)],
    },
  });

  expect(await screen.findByLabelText('50% of readings in range')).toBeOnTheScreen();
});
