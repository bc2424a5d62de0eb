import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import accounts from '../../dev/accounts.json';
import { redeemReceipt, sendMessage } from '../../lib/api/generated';
import { DAY_MS } from '../../lib/time/localDate';

import { createMember, signInUser, type TestUser } from './fixtures';

const PLATE_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#B98A5E"/><circle cx="600" cy="450" r="400" fill="#FAFAF5"/>
  <path d="M585 130a320 320 0 0 0 0 640z" fill="#5C9E4A"/>
  <path d="M615 130a320 320 0 0 1 305 305H615z" fill="#D9944B"/>
  <path d="M920 465a320 320 0 0 1-305 305V465z" fill="#EFE3C2"/></svg>`;

/** Creates a member whose premium, with the demo coach, ends after `durationMs`. */
export async function createPremiumMember(durationMs = 30 * DAY_MS) {
  const member = await createMember();
  const receipt = `fake|${randomUUID()}|${new Date(Date.now() + durationMs).toISOString()}`;
  await redeemReceipt({ client: member.api, body: { receipt } });
  return member;
}

let coachSignIn: Promise<TestUser> | undefined;

/** A new code voids the address's previous one, so parallel workers may need another attempt. */
export function signInDemoCoach() {
  const signIn = () => signInUser(accounts.coach.email);
  coachSignIn ??= signIn().catch(signIn).catch(signIn);
  return coachSignIn;
}

export async function sendCoachReply(member: TestUser, text: string) {
  const { api } = await signInDemoCoach();
  await sendMessage({ client: api, body: { threadId: member.profile.id, text } });
}

export async function sendChatText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function attachChatPhoto(page: Page) {
  const buffer = await sharp(Buffer.from(PLATE_DRAWING)).jpeg().toBuffer();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await (await chooser).setFiles({ name: 'lunch.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByText('Photo ready to send').waitFor();
}
