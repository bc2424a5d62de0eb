import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createProfile } from '../../test/createProfile';
import { pressButton } from '../../test/pressButton';
import { renderApp, renderPhone } from '../../test/renderApp';

const NEW_MEMBER = {
  isOnboarded: false,
  enrolment: null,
  condition: null,
  birthYear: null,
  sex: null,
  heightCm: null,
  startWeightKg: null,
  goalWeightKg: null,
  privacyAccepted: false,
};

function renderOnboarding(countryCode = 'SG') {
  return renderApp({
    profile: NEW_MEMBER,
    prepare: ({ server, services }) => {
      services.deviceInfo.countryCode = countryCode;
      server.handlers['PATCH /me'] = ({ body }) => ({
        data: (server.profile = createProfile(body)),
      });
    },
  });
}

async function continueToStep(stepNumber: number) {
  await pressButton('Continue');
  await screen.findByText(`Step ${stepNumber} of 5`);
}

async function answerConditionStep() {
  fireEvent.press(await screen.findByRole('radio', { name: /Prediabetes/ }));
  fireEvent.press(screen.getByRole('radio', { name: 'Yes' }));
  fireEvent.press(screen.getByRole('checkbox'));
  await continueToStep(2);
}

function fillBodyStep(fields: Record<string, string> = {}) {
  const values = { Height: '170', 'Weight today': '100', 'Year of birth': '1965', ...fields };
  for (const [label, text] of Object.entries(values)) {
    const field = screen.queryByLabelText(label);
    if (field) fireEvent.changeText(field, text);
  }
  fireEvent.press(screen.getByRole('radio', { name: 'Female' }));
}

async function finishRemainingSteps() {
  for (const stepNumber of [3, 4, 5]) await continueToStep(stepNumber);
  await pressButton('See my plan');
}

it('check 4: shows a goal of 93.0 kg for a start weight of 100 kg', async () => {
  await renderOnboarding();
  await answerConditionStep();
  fillBodyStep();

  await finishRemainingSteps();

  expect(await screen.findByText('93.0 kg')).toBeOnTheScreen();
});

it('stores pounds and feet as kilograms and centimetres', async () => {
  const { server } = await renderOnboarding('US');
  await answerConditionStep();
  fillBodyStep({ 'Height in feet': '5', 'And inches': '10', 'Weight today': '220' });

  await finishRemainingSteps();

  await screen.findByText('204.6 lb');
  expect(server.profile).toMatchObject({
    heightCm: expect.closeTo(177.8),
    startWeightKg: expect.closeTo(99.79),
  });
});

it.each([
  ['a goal under a BMI of 20', () => fillBodyStep({ 'Weight today': '60' })],
  [
    'pregnancy',
    () => (
      fillBodyStep({ 'Year of birth': '1992' }),
      fireEvent.press(screen.getByRole('radio', { name: 'Pregnant' }))
    ),
  ],
])('plans a steady weight for %s', async (_, fillStep) => {
  await renderOnboarding();
  await answerConditionStep();
  fillStep();

  await finishRemainingSteps();

  expect(await screen.findByText('Keep steady')).toBeOnTheScreen();
});

it('requires an answer about the meter', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(await screen.findByText('Choose yes or no.')).toBeOnTheScreen();
});

it('requires the privacy notice', async () => {
  await renderOnboarding();
  fireEvent.press(await screen.findByRole('radio', { name: /Prediabetes/ }));

  await pressButton('Continue');

  expect(await screen.findByText('Tick the box to continue.')).toBeOnTheScreen();
});

it.each([
  ['Year of birth', '2015', 'Steadyleaf is for adults aged 18 or older.'],
  ['Year of birth', '65', 'Enter the year with 4 digits, like 1965.'],
  ['Weight today', '301', 'That looks too high. Enter a number from 30 to 300 kg.'],
  ['Height', '1,70', 'That looks too low. Enter a number from 100 to 250 cm.'],
])('refuses %s %s', async (label, text, expectedMessage) => {
  await renderOnboarding();
  await answerConditionStep();
  fillBodyStep({ [label]: text });

  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('lets the member go back from a step with invalid answers and forward again', async () => {
  await renderOnboarding();
  await answerConditionStep();

  await pressButton('Back');
  await continueToStep(2);

  expect(screen.getByText('About you')).toBeOnTheScreen();
});

it('shows the country’s emergency number to confirm', async () => {
  await renderOnboarding('IN');
  await answerConditionStep();
  fillBodyStep();

  await continueToStep(3);

  expect(screen.getByLabelText('Emergency number')).toHaveDisplayValue('112');
});

it('resumes the draft after a restart', async () => {
  const phone = await renderOnboarding();
  await answerConditionStep();
  fillBodyStep({ 'Weight today': '88,5' });
  await act(() => jest.advanceTimersByTimeAsync(0));
  screen.unmount();

  await phone.restartSession();
  await renderPhone(phone);

  expect(await screen.findByLabelText('Weight today')).toHaveDisplayValue('88,5');
});

it('explains that finishing needs a connection', async () => {
  const { server } = await renderOnboarding();
  await answerConditionStep();
  fillBodyStep();
  server.isReachable = () => false;

  await finishRemainingSteps();

  expect(await screen.findByText(/We could not reach Steadyleaf/)).toBeOnTheScreen();
});

it('warns that the ranges are not those for pregnancy', async () => {
  await renderOnboarding();
  await answerConditionStep();
  fillBodyStep({ 'Year of birth': '1992' });

  fireEvent.press(screen.getByRole('radio', { name: 'Pregnant' }));

  expect(await screen.findByText('Pregnancy has its own targets')).toBeOnTheScreen();
});

describe('the permissions step', () => {
  async function openPermissionsStep() {
    const phone = await renderOnboarding();
    phone.services.notifier.permission = 'undetermined';
    await answerConditionStep();
    fillBodyStep();
    for (const stepNumber of [3, 4, 5]) await continueToStep(stepNumber);
    return phone;
  }

  it.each(['Turn on reminders', 'Count my steps'])('confirms a grant after "%s"', async (label) => {
    await openPermissionsStep();

    await pressButton(label);

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  it('finishes after a denial', async () => {
    const { services } = await openPermissionsStep();
    services.notifier.promptResult = 'denied';
    await pressButton('Turn on reminders');
    await screen.findByText(/Reminders are off/);

    await pressButton('See my plan');

    expect(await screen.findByText('Your plan is ready')).toBeOnTheScreen();
  });
});
