import { act, screen } from 'expo-router/testing-library';

import { createFakeChat } from '../../test/createFakeChat';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { createLessonHandlers, createTip } from '../../test/lessonFactories';
import { createTestMedication } from '../../test/medicationFactories';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { createActivity, createVital } from '../../test/vitalFactories';

const renderText = jest.spyOn(jest.requireActual('../ui/StyledText'), 'StyledText');

it('rolls over at local midnight while it is open', async () => {
  const { services } = await renderApp({ now: '2027-01-12T15:59:00Z' });

  await act(async () => services.clock.setNow('2027-01-12T16:00:00Z'));

  expect(screen.getByText(/^Wednesday 13 January/)).toBeOnTheScreen();
});

it('offers activity instead of glucose to a member without a meter', async () => {
  await renderApp({ profile: { hasMeter: false } });

  expect(screen.getAllByRole('button', { name: 'Log activity' })).not.toHaveLength(0);
  expect(screen.queryByText(/glucose/i)).toBeNull();
});

describe('without a meter', () => {
  const profile = { hasMeter: false, condition: 'prediabetes' } as const;

  it.each([
    [96.5, 'Weight · Yesterday, 96.5 kg, 3.5 kg down, Start 100.0 kg, Goal 93.0 kg'],
    [101, 'Weight · Yesterday, 101.0 kg, Start 100.0 kg, Goal 93.0 kg'],
    [92, 'Weight · Yesterday, 92.0 kg, Goal reached, Start 100.0 kg, Goal 93.0 kg'],
  ])('leads with a weight of %d kg', async (weightKg, expectedLabel) => {
    await renderApp({ profile, records: { vitals: [createVital('weight', weightKg, 1)] } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows no loss goal in pregnancy', async () => {
    await renderApp({
      profile: { ...profile, maternityStatus: 'pregnant' },
      records: { vitals: [createVital('weight', 96.5)] },
    });

    expect(screen.getByLabelText('Weight · Today, 96.5 kg, Keep steady')).toBeOnTheScreen();
  });

  it('does not praise a loss beside a very high reading', async () => {
    await renderApp({
      profile,
      records: {
        vitals: [createVital('weight', 96.5)],
        glucose: [createGlucoseReading(290, -600)],
      },
    });

    expect(screen.queryByText('3.5 kg down')).toBeNull();
  });

  it('offers a weigh-in when the last one is a week old', async () => {
    await renderApp({ profile, records: { vitals: [createVital('weight', 99, 7)] } });

    await pressButton('Weigh in this week');

    expect(await screen.findByLabelText('Your weight')).toBeOnTheScreen();
  });

  it("shows the week's active minutes", async () => {
    await renderApp({ profile, records: { activities: [createActivity(45, 1)] } });

    expect(screen.getByLabelText('Active minutes: 45 min, of 150 a week')).toBeOnTheScreen();
  });

  it.each([
    ['Log steps', []],
    ['Log dose', [createTestMedication()]],
  ])('offers "%s" according to the medication list', async (expectedLabel, medications) => {
    await renderApp({ profile, records: { medications } });

    expect(screen.getByRole('button', { name: /^Log (steps|dose)$/ })).toHaveAccessibleName(
      expectedLabel,
    );
  });
});

it.each([
  ['a safety message above', true, ['Check-in', 'Dose']],
  ['any other message below', false, ['Dose', 'Check-in']],
])('places %s the log buttons', async (_, isSafety, expectedOrder) => {
  await renderApp({
    prepare: (phone) =>
      createFakeChat(phone).storeMessage({ senderKind: 'auto', text: 'Check-in', isSafety }),
  });

  await screen.findByText('Check-in');

  const labels = screen.getAllByText(/^(Check-in|Dose)$/).map(({ props }) => props.children);
  expect(labels).toEqual(expectedOrder);
});

it('says that logging works offline', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText('You are offline. You can still log.')).toBeOnTheScreen();
});

it('tells the member when stored data cannot be read', async () => {
  await renderApp({
    prepare: (phone) => {
      phone.storedValues.set('v1/member-1/records/glucose/2027-01', 'corrupt');
      return phone.restartSession();
    },
  });

  expect(screen.getByText('Some saved data could not be read')).toBeOnTheScreen();
});

it('re-renders only the glucose card when a reading is saved', async () => {
  const { getAccount } = await renderApp({
    records: { medications: [createTestMedication()] },
    handlers: { ...createLessonHandlers(), 'GET /tips': () => ({ data: { tips: [createTip()] } }) },
  });
  renderText.mockClear();

  await act(() => getAccount().store.saveRecord('glucose', createGlucoseReading(112)));

  const renderedText = renderText.mock.calls.flatMap(([props]: any[]) => props.children).join('|');
  expect(renderedText).toContain('112');
  expect(renderedText).not.toMatch(
    /Good morning|Metformin|carbs|steps|meal|active minutes|lesson|Weight/i,
  );
});

it('stops asking for medications after the first week', async () => {
  await renderApp({ profile: { enrolment: { startDate: '2027-01-05', currentWeek: 2 } } });

  expect(screen.queryByText('Add what you take to get reminders')).toBeNull();
});
