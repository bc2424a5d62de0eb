import { act, screen } from 'expo-router/testing-library';

import { createFakeChat } from '../../test/createFakeChat';
import { createGlucoseReading } from '../../test/glucoseFactories';
import { createTestMedication } from '../../test/medicationFactories';
import { renderApp } from '../../test/renderApp';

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
  const { getAccount } = await renderApp({ records: { medications: [createTestMedication()] } });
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
