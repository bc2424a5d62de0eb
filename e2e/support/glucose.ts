import type { Page } from '@playwright/test';

/** Fills and submits the open glucose form. Without `contextLabel` the suggested context is kept. */
export async function submitReading(page: Page, valueText: string, contextLabel?: string) {
  await page.getByRole('textbox', { name: 'The number on your meter' }).fill(valueText);
  if (contextLabel) await page.getByRole('radio', { name: contextLabel }).click();
  await page.getByRole('button', { name: 'Save reading' }).click();
}

export function createReadingInput(valueMgdl: number, ageMinutes: number, context = 'fasting') {
  return { valueMgdl, context, takenAt: new Date(Date.now() - ageMinutes * 60_000).toISOString() };
}
