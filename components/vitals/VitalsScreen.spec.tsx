import { act, screen } from 'expo-router/testing-library';

import { HOUR_MS } from '../../lib/time/localDate';
import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';
import { createTestInsulin } from '../../test/medicationFactories';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { createActivity, createVital } from '../../test/vitalFactories';

describe('tabs', () => {
  it('opens on weight for a member without a meter', async () => {
    await renderApp({ route: '/vitals', profile: { hasMeter: false } });

    expect(await screen.findByRole('radio', { name: 'Weight' })).toBeChecked();
  });

  it('lists weight, steps and activity first for a member without a meter', async () => {
    await renderApp({ route: '/vitals', profile: { hasMeter: false } });

    const tabs = await screen.findAllByRole('radio');

    expect(tabs[1]).toHaveAccessibleName('Steps');
    expect(tabs[2]).toHaveAccessibleName('Activity');
  });

  it('shows no chart figures when part of the range cannot be read', async () => {
    await renderApp({
      route: '/vitals?tab=weight',
      records: { vitals: [1, 2, 20].map((daysAgo) => createVital('weight', 99, daysAgo)) },
      prepare: async (phone) => {
        await phone.restartSession();
        jest
          .spyOn(phone.getAccount().store, 'loadRecordsInRange')
          .mockRejectedValue(new Error('storage read failed'));
      },
    });

    await screen.findAllByRole('button', { name: 'Try again' });

    expect(screen.queryByText('kg change')).toBeNull();
  });

  it('dates each row under its month heading', async () => {
    await renderApp({
      route: '/vitals?tab=steps',
      records: { vitals: [createVital('steps', 5000, 5)] },
    });

    expect(await screen.findByLabelText('5,000 steps, Thu 7 Jan')).toBeOnTheScreen();
  });

  it('asks for more readings under two points', async () => {
    await renderApp({
      route: '/vitals?tab=weight',
      records: { vitals: [createVital('weight', 99)] },
    });

    expect(await screen.findByText(/Add more readings/)).toBeOnTheScreen();
  });

  it.each([
    ['weight', /^Weight chart, 2 weigh-ins/],
    ['hba1c', /^HbA1c chart, 2 tests/],
    ['bp', /^Blood pressure chart, 2 readings/],
    ['steps', /^Steps chart, 2 days/],
    ['activity', /^Activity chart: 60 minutes on 2 days/],
  ])('gives the %s chart a spoken summary at two points', async (tab, expectedSummary) => {
    const vitals = [1, 3].flatMap((daysAgo) => [
      createVital('weight', 99, daysAgo),
      createVital('hba1c', 7, daysAgo * 100),
      createVital('bp', 130, daysAgo, { value2: 80 }),
      createVital('steps', 5000, daysAgo),
    ]);

    await renderApp({
      route: `/vitals?tab=${tab}`,
      records: { vitals, activities: [createActivity(30, 1), createActivity(30, 3)] },
    });

    expect(await screen.findByLabelText(expectedSummary)).toBeOnTheScreen();
  });

  it('restores a deleted entry under its id on undo', async () => {
    const steps = createVital('steps', 5000, 1);
    const phone = await renderApp({ route: '/vitals?tab=steps', records: { vitals: [steps] } });
    await pressButton(/^5,000 steps/);
    await pressButton('Delete entry');

    await pressButton('Undo');

    expect(phone.getAccount().store.getRecords('vitals')).toMatchObject([steps]);
  });

  it('keeps the crisis guidance on the tab while it is the latest reading', async () => {
    await renderApp({
      route: '/vitals?tab=bp',
      records: { vitals: [createVital('bp', 150, 0, { value2: 120 })] },
    });

    expect(await screen.findByText('That reading was very high')).toBeOnTheScreen();
  });
});

describe('weight goal', () => {
  it("measures progress against a coach's goal", async () => {
    await renderApp({
      profile: { coachGoalWeightKg: 95 },
      records: { vitals: [createVital('weight', 96.5)] },
    });

    expect(await screen.findByLabelText('Weight goal: 70%, to 95.0 kg')).toBeOnTheScreen();
  });

  it('leads with the current weight, and labels the goal', async () => {
    await renderApp({
      route: '/vitals?tab=weight',
      records: { vitals: [createVital('weight', 96.5, 1)] },
    });

    expect(await screen.findByLabelText('96.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('Goal: 93.0 kg')).toBeOnTheScreen();
  });

  it('uses neutral words after a gain', async () => {
    await renderApp({
      route: '/vitals?tab=weight',
      records: { vitals: [createVital('weight', 102)] },
    });

    expect(await screen.findByText('9.0 kg to go')).toBeOnTheScreen();
    expect(screen.getByText('One week at a time')).toBeOnTheScreen();
  });

  it('shows no loss goal when the goal is under BMI 20', async () => {
    await renderApp({ route: '/vitals?tab=weight', profile: { startWeightKg: 60 } });

    expect(await screen.findByText('Keep steady')).toBeOnTheScreen();
    expect(screen.queryByText(/55\.8/)).toBeNull();
  });

  it("refers a loss beside a meter's HI to a doctor", async () => {
    const records = {
      vitals: [createVital('weight', 96)],
      offScaleReadings: [createOffScaleReading('hi', -600)],
    };

    await renderApp({ route: '/vitals?tab=weight', records });

    expect(await screen.findByText('Please tell your doctor')).toBeOnTheScreen();
  });

  it('refers a loss beside a very high reading to a doctor', async () => {
    const records = {
      vitals: [createVital('weight', 96)],
      glucose: [createGlucoseReading(290, -600)],
    };

    await renderApp({ route: '/vitals?tab=weight', records });

    expect(await screen.findByText('Please tell your doctor')).toBeOnTheScreen();
  });
});

describe('steps', () => {
  function renderCountingApp() {
    return renderApp({
      prepare: ({ services }) => services.stepCounter.setPermissionStatus('granted'),
    });
  }

  it.each(['denied', 'unavailable'] as const)(
    'shows "Steps off" on Today when the permission is %s',
    async (status) => {
      await renderApp({
        prepare: ({ services }) => services.stepCounter.setPermissionStatus(status),
      });

      expect(await screen.findByText('Steps off')).toBeOnTheScreen();
    },
  );

  it('turns counting on from Today', async () => {
    await renderApp({ prepare: ({ services }) => services.stepCounter.setStepCount(4200) });
    await pressButton(/Steps off/);

    await pressButton('Turn on step counting');

    expect(await screen.findByText('2,800 to go')).toBeOnTheScreen();
  });

  it('syncs after an hour while open', async () => {
    const { services } = await renderCountingApp();
    await screen.findByText('of 7,000 steps');
    services.stepCounter.setStepCount(4200);

    await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));

    expect(screen.getByText('4,200')).toBeOnTheScreen();
  });

  it('syncs on a return to the foreground', async () => {
    const { services } = await renderCountingApp();
    await screen.findByText('of 7,000 steps');
    services.stepCounter.setStepCount(4200);

    await act(async () => services.clock.emitChange());

    expect(await screen.findByText('4,200')).toBeOnTheScreen();
  });
});

describe('activity', () => {
  it("repeats the latest entry with one tap and updates the week's total", async () => {
    await renderApp({ records: { activities: [createActivity(45, 1, { kind: 'yoga' })] } });
    await pressButton('Add minutes');

    await pressButton('Save');

    expect(await screen.findByText('90 of 150 active minutes')).toBeOnTheScreen();
  });

  it("celebrates the entry that completes the week's goal", async () => {
    await renderApp({
      route: '/vitals/activity',
      records: { activities: [createActivity(75, 1)] },
    });

    await pressButton('Save');

    expect(await screen.findByText('You met this week’s goal')).toBeOnTheScreen();
  });

  it('warns of lows for a member on insulin', async () => {
    await renderApp({ route: '/vitals/activity', records: { medications: [createTestInsulin()] } });

    expect(await screen.findByText(/can cause a low/)).toBeOnTheScreen();
  });
});
