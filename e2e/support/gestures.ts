import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger across `row`. A mouse drag would end in a click, which a touch drag does not. */
export async function swipeLeft(row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * (0.9 - (0.8 * stepIndex) / STEP_COUNT), y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
