import type { Page } from '@playwright/test';

import { sendMessage, type Message, type MessagePage } from '../../lib/api/generated';
import { DAY_MS } from '../../lib/time/localDate';
import { createMessage } from '../../test/createFakeChat';
import {
  attachChatPhoto,
  createPremiumMember,
  sendChatText,
  sendCoachReply,
} from '../support/chat';
import { createMember, expect, navigateTo, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const AUTOMATIC_MESSAGES: Partial<Message>[] = [
  {
    title: 'Two lows this week',
    text: 'You had 2 lows in the last 7 days. Please tell your doctor about them.',
    isSafety: true,
    action: { label: 'Read the guide to lows', route: '/guides/lows' },
  },
  {
    title: 'Your week',
    text: 'You lost 0.6 kg and walked on 5 of 7 days.',
    action: { label: 'See my progress', route: '/vitals' },
  },
];

async function editThreadResponse(page: Page, editPage: (body: MessagePage) => void) {
  await page.route(/\/threads\//, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editPage(json);
    await route.fulfill({ response, json });
  });
}

const setOnline = (page: Page, isOnline: boolean) =>
  page.evaluate((value) => steadyleaf.services.connectivity.setOnline(value), isOnline);

test('free member', async ({ page }) => {
  await openApp(page, { user: await createMember(), route: '/coach' });
  await page.getByText('Log a few days').waitFor();
  await captureScreen(page, 'chat/free-empty');

  await editThreadResponse(page, (body) => {
    const sentAt = new Date().toISOString();
    body.thread.lastSequence = AUTOMATIC_MESSAGES.length;
    body.results = AUTOMATIC_MESSAGES.map((fields, index) =>
      createMessage({ ...fields, sequence: index + 1, senderKind: 'auto', sentAt }),
    );
  });
  await page.goto('/');
  await page.getByText('Automatic · Two lows this week').waitFor();
  await captureScreen(page, 'chat/today-nudge');
  await navigateTo(page, '/coach');
  await page.getByText('Talk to your own coach').waitFor();
  await captureScreen(page, 'chat/free');
});

test('conversation', async ({ page }) => {
  const user = await createPremiumMember();
  const text = 'My sugar always jumps after chicken rice. Do I have to give it up?';
  await sendMessage({ client: user.api, body: { text } });
  await sendCoachReply(user, 'Not at all. Ask for half the rice, then check 2 hours later.');
  await openApp(page, { user, route: '/coach' });
  await page.getByText('Not at all.').waitFor();
  await captureScreen(page, 'chat/conversation');

  await attachChatPhoto(page);
  await page.getByRole('textbox', { name: 'Message' }).fill('Lunch today, with extra cucumber.');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await captureScreen(page, 'chat/draft');
  await page.getByRole('button', { name: 'Close photo options' }).click();

  await page.route(/\/uploads$/, (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByText('Not sent.').waitFor();
  await captureScreen(page, 'chat/failed');

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Enlarge photo' }).click();
  await captureScreen(page, 'chat/photo');
  await page.getByRole('button', { name: 'Close photo' }).click();

  await setOnline(page, false);
  await sendChatText(page, 'It was 8.1 two hours later.');
  await captureScreen(page, 'chat/offline');
});

test('late reply', async ({ page }) => {
  const user = await createPremiumMember();
  await sendMessage({ client: user.api, body: { text: 'Is it fine to skip breakfast?' } });
  await openApp(page, { user, route: '/coach', now: new Date(Date.now() + 2 * DAY_MS) });
  await page.getByText('this is taking longer').waitFor();
  await captureScreen(page, 'chat/late-reply');
});

test('lapsed member', async ({ page }) => {
  const user = await createPremiumMember();
  await sendCoachReply(user, 'Five walks in a week is a real habit.');
  await editThreadResponse(page, ({ thread }) =>
    Object.assign(thread, { canSend: false, hasLapsed: true, coach: null }),
  );
  await openApp(page, { user, route: '/coach' });
  await page.getByText('Your Premium has ended').waitFor();
  await captureScreen(page, 'chat/lapsed');
});

test('upgrade', async ({ page }) => {
  const paymentButton = page.getByRole('button', { name: 'Continue to payment' });
  const setBillingResult = (result: typeof steadyleaf.services.billing.result) =>
    page.evaluate((value) => void (steadyleaf.services.billing.result = value), result);
  await openApp(page, { user: await createMember(), route: '/upgrade' });
  await paymentButton.waitFor();
  await captureScreen(page, 'billing/plans');

  await setBillingResult('failure');
  await paymentButton.click();
  await page.getByText('The payment did not go through').waitFor();
  await captureScreen(page, 'billing/failure');

  await setOnline(page, false);
  await captureScreen(page, 'billing/offline');

  await setBillingResult('unavailable');
  await setOnline(page, true);
  await page.getByText('Premium is not sold in the app').waitFor();
  await captureScreen(page, 'billing/unavailable');

  await page.reload();
  await paymentButton.click();
  await page.getByText('Welcome to Premium').waitFor();
  await captureScreen(page, 'billing/success');

  await page.reload();
  await page.getByText('Active until').waitFor();
  await captureScreen(page, 'billing/active');
});

test('long thread on a small phone with large text', async ({ page }) => {
  const user = await createPremiumMember();
  for (let index = 1; index <= 55; index += 1) await sendCoachReply(user, `Reply ${index}`);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { user, route: '/coach', fontScale: 2 });
  await page.getByText('Reply 55').waitFor();
  await page.screenshot({ path: '.screenshots/chat/small-phone.png' });

  await page.setViewportSize({ width: 390, height: 844 });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('is now your coach').last()).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000 });
  await page.screenshot({ path: '.screenshots/chat/oldest-page.png' });
});
