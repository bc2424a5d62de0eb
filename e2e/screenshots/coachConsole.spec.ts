import type { Page } from '@playwright/test';

import { sendMessage, setMemberTargets } from '../../lib/api/generated';
import { createPremiumMember, signInDemoCoach } from '../support/chat';
import { addRecords, expect, navigateTo, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function openDemoMember(page: Page, name: string) {
  await openApp(page, { user: await signInDemoCoach() });
  await page.getByRole('textbox', { name: /^Search/ }).fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('tab', { name: 'Week' }).click();
  await expect(page.getByText('Their time')).toBeVisible();
}

test('member list and settings', async ({ page }) => {
  await openApp(page, { user: await signInDemoCoach() });
  await expect(page.getByText('Anita Desai')).toBeVisible();
  await captureScreen(page, 'coachConsole/waiting');
  await page.getByRole('tab', { name: /At risk/ }).click();
  await captureScreen(page, 'coachConsole/at-risk');
  await page.getByRole('textbox', { name: /^Search/ }).fill('zzz');
  await captureScreen(page, 'coachConsole/no-match');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'coachConsole/settings');
  await page.getByRole('button', { name: /Saved replies/ }).click();
  await expect(page.getByText('Thank you for logging')).toBeVisible();
  await captureScreen(page, 'coachConsole/saved-replies');
});

test('new member with a draft', async ({ page }) => {
  const member = await createPremiumMember();
  const takenAt = new Date().toISOString();
  await addRecords(member, { offScaleReadings: [{ display: 'lo', takenAt }] });
  await sendMessage({ client: member.api, body: { text: 'My meter said LO. I had some juice.' } });
  const coach = await signInDemoCoach();
  const path = { id: member.profile.id };
  await setMemberTargets({ client: coach.api, path, body: { stepGoal: 5000 } });
  await openApp(page, { user: coach, route: `/members/${path.id}?section=chat` });
  await page.getByRole('textbox', { name: 'Message' }).fill('Are you feeling better now?');
  await expect(page.getByText('1 very low this week')).toBeVisible();
  await captureScreen(page, 'coachConsole/chat-waiting');
  await page.getByRole('tab', { name: 'Week' }).click();
  await captureScreen(page, 'coachConsole/week-off-scale');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('checkbox', { name: /new$/ }).click();
  await captureScreen(page, 'coachConsole/new');
});

test('member week and logs', async ({ page }) => {
  await openDemoMember(page, 'Marcus Bell');
  await captureScreen(page, 'coachConsole/week');
  await page.getByRole('tab', { name: 'Logs' }).click();
  for (const log of [
    'Glucose',
    'Food',
    'Doses',
    'Weight',
    'Steps',
    'Activity',
    'Blood pressure',
    'HbA1c',
  ]) {
    await page.getByRole('radio', { name: log, exact: true }).click();
    await captureScreen(page, `coachConsole/log-${log.toLowerCase().replace(' ', '-')}`);
  }
});

test('targets, chat and notes', async ({ page }) => {
  await openDemoMember(page, 'Robert');
  await page.getByRole('button', { name: 'Edit targets' }).click();
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('120');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await captureScreen(page, 'coachConsole/targets');
  await page.getByRole('textbox', { name: 'Goal weight' }).fill('');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('Which dressing').last()).toBeVisible();
  await captureScreen(page, 'coachConsole/chat');
  await page.getByRole('button', { name: 'Saved replies' }).click();
  await captureScreen(page, 'coachConsole/reply-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByText('Works shifts')).toBeVisible();
  await captureScreen(page, 'coachConsole/notes');
  await page.getByRole('button', { name: 'Edit note' }).click();
  await captureScreen(page, 'coachConsole/note-editor');
});

test('empty, closed and offline states', async ({ page }) => {
  const memberRoute = `/members/${(await createPremiumMember()).profile.id}`;
  await openApp(page, { user: await signInDemoCoach(), route: memberRoute });
  await expect(page.getByText('No readings this week')).toBeVisible();
  await captureScreen(page, 'coachConsole/week-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await navigateTo(page, `/members/${crypto.randomUUID()}`);
  await expect(page.getByText('No longer your member')).toBeVisible();
  await captureScreen(page, 'coachConsole/member-closed');
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByText('Anita Desai')).toBeVisible();
  await page.evaluate(() => steadyleaf.services.connectivity.setOnline(false));
  await captureScreen(page, 'coachConsole/list-offline');
  await navigateTo(page, memberRoute);
  await captureScreen(page, 'coachConsole/member-offline');
});
