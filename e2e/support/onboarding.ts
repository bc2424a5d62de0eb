import type { Page } from '@playwright/test';

export async function answerConditionStep(page: Page) {
  await page.getByRole('radio', { name: /Prediabetes/ }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('checkbox').click();
}

export async function answerBodyStep(page: Page) {
  await page.getByRole('textbox', { name: 'Height' }).fill('170');
  await page.getByRole('textbox', { name: 'Weight today' }).fill('100');
  await page.getByRole('textbox', { name: 'Year of birth' }).fill('1965');
  await page.getByRole('radio', { name: 'Female' }).click();
}

export async function continueToStep(page: Page, stepNumber: number) {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText(`Step ${stepNumber} of 5`).waitFor();
}
