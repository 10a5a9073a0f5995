import { expect } from './test.mjs';

/** Scrolls by `deltaY` until `locator` is rendered, and fails the test if it never is. */
export function scrollUntilVisible(page, locator, deltaY) {
  return expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [20] });
}

export async function swipeRight(page, y) {
  const devtools = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: 100, y }]);
  for (const x of [130, 170, 220, 280])
    await dispatchTouch('touchMove', [{ x, y }]);
  await dispatchTouch('touchEnd', []);
}
