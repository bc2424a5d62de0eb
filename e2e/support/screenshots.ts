import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '../../lib/theme/tokens';

import { expect } from './fixtures';

const MAX_HEIGHT = 6000;
const SETTLE_DELAY_MS = 250;
// A switch is absent: it keeps the platform's size, and ToggleRow makes its whole row the target.
const CONTROL_SELECTOR =
  'button, a, select, textarea, input:not([role=switch]), [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';
// react-native-web removes the role, but not aria-modal, from a Modal that another one covers.
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';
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

/** Describes each visible control that is narrower or shorter than the minimum target. */
function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls
        .filter((control) => !control.closest('[aria-hidden="true"]'))
        .flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const shortSide = Math.round(Math.min(width, height));
          if (shortSide === 0 || shortSide >= minimumSize) return [];
          const name = control.getAttribute('aria-label') ?? control.textContent;
          return [`${name}: ${Math.round(width)} x ${Math.round(height)}`];
        }),
    sizes.minimumTarget,
  );
}

/**
 * Saves the current screen as `.screenshots/<name>.{light,dark,large}.png`, the last at 320 pt and
 * 200% text, and fails the test at its end on a serious accessibility violation or a small target.
 */
export async function captureScreen(page: Page, name: string) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await fitViewportToContent(page, variant.width);
    await page.screenshot({ path: `.screenshots/${name}.${variant.suffix}.png` });
    expect
      .soft(await listSmallTargets(page), `Small targets in ${name}.${variant.suffix}`)
      .toEqual([]);
  }
  await applyVariant(page, VARIANTS[0]);

  const { violations } = await new AxeBuilder({ page }).exclude(COVERED_MODAL_SELECTOR).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}
