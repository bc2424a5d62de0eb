import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';

const MAX_HEIGHT = 4000;
const SETTLE_DELAY_MS = 250;
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', width: 390, fontScale: 1 },
  { suffix: 'dark', colorScheme: 'dark', width: 390, fontScale: 1 },
  { suffix: 'large', colorScheme: 'light', width: 320, fontScale: 2 },
] as const;

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]) {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate((fontScale) => {
    steadyleaf.services.deviceInfo.fontScale = fontScale;
  }, variant.fontScale);
  await page.setViewportSize({ width: variant.width, height: 844 });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/** Grows the viewport until the screen's scroll view shows all of its content. */
async function fitViewportToContent(page: Page, width: number) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0) return;
  await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT, 844 + hiddenHeight) });
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

/**
 * Saves the current screen as `.screenshots/<name>.{light,dark,large}.png`, the last at 320 pt and
 * 200% text, and fails the test at its end on a serious accessibility violation.
 */
export async function captureScreen(page: Page, name: string) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await fitViewportToContent(page, variant.width);
    await page.screenshot({ path: `.screenshots/${name}.${variant.suffix}.png` });
  }
  await applyVariant(page, VARIANTS[0]);

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}
