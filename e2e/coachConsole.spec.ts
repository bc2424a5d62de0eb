import { deleteAccount } from '../lib/api/generated';

import {
  attachChatPhoto,
  createPremiumMember,
  sendChatText,
  signInDemoCoach,
} from './support/chat';
import { addRecords, expect, openApp, test } from './support/fixtures';

test('a member sends a photo, and the coach replies and sets a target that reaches Today', async ({
  page: coachPage,
  browser,
}) => {
  const member = await createPremiumMember();
  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  await openApp(coachPage, { user: await signInDemoCoach() });
  await coachPage.getByRole('textbox', { name: /^Search/ }).fill(member.profile.email);
  const memberCard = coachPage.getByRole('button', { name: member.profile.email });
  await expect(memberCard).toContainText('No messages yet');

  await openApp(memberPage, { user: member, route: '/coach' });
  await attachChatPhoto(memberPage);
  await memberPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(memberCard).toContainText('Sent a photo');
  await memberCard.click();
  await expect(coachPage.getByRole('button', { name: 'Enlarge photo' }).locator('img')).toHaveCount(
    1,
  );
  await sendChatText(coachPage, 'A well balanced plate.');
  await expect(memberPage.getByText('A well balanced plate.')).toBeVisible();

  await memberPage.getByRole('tab', { name: 'Today' }).click();
  await expect(memberPage.getByText('of 160 g carbs')).toBeVisible();
  await coachPage.getByRole('tab', { name: 'Week' }).click();
  await coachPage.getByRole('button', { name: 'Edit targets' }).click();
  await coachPage.getByRole('textbox', { name: 'Carbs a day' }).fill('140');
  await coachPage.getByRole('button', { name: 'Save targets' }).click();

  await expect(memberPage.getByText('of 140 g carbs')).toBeVisible();
  await memberPage.getByRole('tab', { name: 'Coach' }).click();
  await expect(memberPage.getByText('Carbs a day: 140 g (was 160 g)').last()).toBeVisible();
  await memberContext.close();
});

test('an open member disappears from the screen of a coach whose access ends', async ({ page }) => {
  const member = await createPremiumMember();
  const takenAt = new Date().toISOString();
  await addRecords(member, { glucose: [{ valueMgdl: 61, context: 'random', takenAt }] });
  await openApp(page, { user: await signInDemoCoach(), route: `/members/${member.profile.id}` });
  await expect(page.getByText('Lowest 61 mg/dL')).toBeVisible();

  await deleteAccount({ client: member.api });

  await expect(page.getByText('No longer your member')).toBeVisible();
  await expect(page.getByText('Lowest 61 mg/dL')).toBeHidden();
});
