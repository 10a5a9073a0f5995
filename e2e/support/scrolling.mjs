import { expect } from './test.mjs';

/** Scrolls by `deltaY` until `locator` is rendered, and fails the test if it never is. */
export function scrollUntilVisible(page, locator, deltaY) {
  return expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [20] });
}
