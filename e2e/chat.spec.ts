import { getProfile, listMessages, signOut } from '../lib/api/generated';

import { attachChatPhoto, createPremiumMember, sendChatText, sendCoachReply } from './support/chat';
import { createMember, expect, openApp, test, type TestUser } from './support/fixtures';

async function listSentTexts({ api }: TestUser) {
  const { results } = (await listMessages({ client: api })).data;
  return results.filter(({ senderKind }) => senderKind === 'member').map(({ text }) => text);
}

test('check 9: the send box appears and a coach is assigned after a payment', async ({ page }) => {
  const user = await createMember();
  await openApp(page, { user, route: '/coach' });
  const upgradeButton = page.getByRole('button', { name: 'Upgrade to Premium' });
  await expect(upgradeButton).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveCount(0);

  await upgradeButton.click();
  await page.getByRole('button', { name: 'Continue to payment' }).click();
  await page.getByRole('button', { name: 'Message your coach' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByText('Expect a reply within hours').filter({ visible: true })).toHaveCount(
    1,
  );
  expect((await getProfile({ client: user.api })).data.coachId).not.toBeNull();
});

test('a photo is sent, a reply arrives live, and the photo enlarges', async ({ page }) => {
  const user = await createPremiumMember();
  await openApp(page, { user, route: '/coach' });

  await attachChatPhoto(page);
  await sendChatText(page, 'Is this a good plate?');
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await sendCoachReply(user, 'It is a very good plate.');

  await expect(page.getByText('It is a very good plate.')).toBeVisible();
  await page.getByRole('button', { name: 'Enlarge photo' }).click();
  await expect(page.getByLabel('Enlarged photo')).toBeVisible();
});

test('a dropped connection loses and repeats nothing', async ({ page }) => {
  const user = await createPremiumMember();
  let hasDropped = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      if (hasDropped || !frame.includes('Before the drop')) return socket.send(frame);
      hasDropped = true;
      void socket.close();
    });
  });
  await openApp(page, { user, route: '/coach' });

  await sendChatText(page, 'Before the drop');
  await expect.poll(() => hasDropped).toBe(true);
  await Promise.all([
    sendCoachReply(user, 'During the drop'),
    sendChatText(page, 'After the drop'),
  ]);

  await expect(page.getByText(/· Sent$/)).toHaveCount(2);
  await expect(page.getByText(/the drop$/).and(page.locator('[aria-label]'))).toHaveCount(3);
  expect(await listSentTexts(user)).toEqual(['Before the drop', 'After the drop']);
});

test('messages and the draft survive a restart without the server', async ({ page }) => {
  const user = await createPremiumMember();
  await sendCoachReply(user, 'Welcome aboard.');
  await openApp(page, { user, route: '/coach' });
  await expect(page.getByText('Welcome aboard.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');

  await page.route(/\/threads\//, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();

  await expect(page.getByText('Welcome aboard.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
  await expect(page.getByText('Reconnecting. Messages will send later.')).toBeVisible();
});

test('a revoked session signs the open app out', async ({ page }) => {
  const user = await createPremiumMember();
  await openApp(page, { user, route: '/coach' });
  await sendChatText(page, 'Hello');
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  await signOut({ client: user.api });

  await expect(page.getByLabel('Your e-mail')).toBeVisible();
});
