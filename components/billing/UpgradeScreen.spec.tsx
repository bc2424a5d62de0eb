import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakeBillingResult } from '../../dev/services/createFakeBilling';
import type { Subscription } from '../../lib/api/generated';
import { createFakeChat, TEST_COACH } from '../../test/createFakeChat';
import { createErrorReply } from '../../test/createFakeServer';
import { createTestPhone } from '../../test/createTestPhone';
import { renderPhone } from '../../test/renderApp';

async function renderUpgrade(billingResult: FakeBillingResult = 'success') {
  const phone = createTestPhone();
  const chat = createFakeChat(phone);
  const subscription: Subscription = {
    tier: 'free',
    coach: null,
    hasCoachCapacity: true,
    status: null,
    providedBy: null,
    currentPeriodEnd: null,
  };
  function acceptReceipt() {
    const changes = { tier: 'premium', coach: TEST_COACH, currentPeriodEnd: '2027-02-11T20:00Z' };
    Object.assign(chat.thread, { canSend: true, coach: TEST_COACH });
    phone.server.profile.tier = 'premium';
    return { data: Object.assign(subscription, changes) };
  }
  phone.server.handlers['GET /subscription'] = () => ({ data: subscription });
  phone.server.handlers['POST /subscription'] = acceptReceipt;
  phone.services.billing.result = billingResult;
  await phone.signIn();
  await renderPhone(phone, '/upgrade');
  return { ...phone, billing: phone.services.billing, subscription, acceptReceipt };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('buys the selected plan', async () => {
  const { billing } = await renderUpgrade();
  fireEvent.press(await screen.findByRole('radio', { name: '$239.99 a year' }));

  await pressButton('Continue to payment');

  expect(billing.purchasedPlanIds).toEqual(['premium_yearly']);
});

it('introduces the coach after a payment', async () => {
  await renderUpgrade();

  await pressButton('Continue to payment');

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  expect(screen.getByText('Priya Nair')).toBeOnTheScreen();
  expect(screen.getByText('Active until 12 February 2027')).toBeOnTheScreen();
});

it.each([
  ['cancelled', /You cancelled the payment/],
  ['failure', /The payment did not go through/],
] as const)('changes nothing after a %s result', async (billingResult, expectedText) => {
  const { subscription } = await renderUpgrade(billingResult);

  await pressButton('Continue to payment');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(subscription.tier).toBe('free');
});

it('offers no payment when the store is unavailable', async () => {
  await renderUpgrade('unavailable');

  expect(await screen.findByText('Premium is not sold in the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue to payment' })).toBeNull();
});

it('offers no payment offline', async () => {
  const { services } = await renderUpgrade();

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByText('Connect to the internet to upgrade.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue to payment' })).toBeNull();
});

it('takes no payment when the last slot went while the screen was open', async () => {
  const { billing, subscription } = await renderUpgrade();
  await screen.findByRole('button', { name: 'Continue to payment' });
  subscription.hasCoachCapacity = false;

  await pressButton('Continue to payment');

  expect(await screen.findByText('Our coaches are fully booked')).toBeOnTheScreen();
  expect(billing.purchasedPlanIds).toEqual([]);
});

it('confirms a paid receipt again without a second payment', async () => {
  const { billing, server, acceptReceipt } = await renderUpgrade();
  server.handlers['POST /subscription'] = () => createErrorReply(503, 'unavailable');
  await pressButton('Continue to payment');
  await screen.findByText('Your payment went through');
  server.handlers['POST /subscription'] = acceptReceipt;

  await pressButton('Try again');

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  expect(billing.purchasedPlanIds).toHaveLength(1);
});

it('confirms a paid receipt by itself on reconnection', async () => {
  const { server, socket, acceptReceipt } = await renderUpgrade();
  server.handlers['POST /subscription'] = () => createErrorReply(503, 'unavailable');
  await pressButton('Continue to payment');
  await screen.findByText('Your payment went through');
  server.handlers['POST /subscription'] = acceptReceipt;

  await act(async () => socket.receiveEvent('connect'));

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const { billing } = await renderUpgrade();
  billing.latestReceipt = 'receipt';

  await pressButton('Restore a purchase');

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderUpgrade();

  await pressButton('Restore a purchase');

  expect(await screen.findByText('We found no active purchase to restore.')).toBeOnTheScreen();
});

it("shows the server's reason for refusing a receipt", async () => {
  const { billing, server } = await renderUpgrade();
  billing.latestReceipt = 'receipt';
  server.handlers['POST /subscription'] = () => createErrorReply(409, 'receipt_in_use', 'In use.');

  await pressButton('Restore a purchase');

  expect(await screen.findByText('In use.')).toBeOnTheScreen();
});
