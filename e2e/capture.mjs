import { test } from './support/test.mjs';
import { EXTREME_TOURS, TOURS, waitForStableScreen } from './support/tours.mjs';

const OUTPUT_DIRECTORY = 'build/screens';
const MAX_PAGE_COUNT = 3;
const DEVICES = {
  320: { viewport: { width: 320, height: 568 } },
  390: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
  },
  820: { viewport: { width: 820, height: 1180 } },
  '320-large-text': { viewport: { width: 320, height: 568 }, fontScale: 2 },
  '390-large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

/** Runs in the page. Scrolls the frontmost scroll view by one screen and returns whether it moved. */
function scrollOnePage() {
  const root = document.querySelector('[aria-modal]') ?? document;
  const scrollView = [...root.querySelectorAll('div')].findLast(
    element =>
      getComputedStyle(element).overflowY === 'auto' &&
      element.scrollHeight - element.scrollTop > element.clientHeight + 80,
  );
  scrollView?.scrollBy(0, scrollView.clientHeight - 20);
  return Boolean(scrollView);
}

for (const [
  deviceName,
  { viewport, insets = {}, fontScale = 1 },
] of Object.entries(DEVICES)) {
  for (const colorScheme of ['light', 'dark']) {
    for (const [tourName, runTour] of Object.entries({
      ...TOURS,
      ...EXTREME_TOURS,
    })) {
      test(`${deviceName}-${colorScheme} ${tourName}`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        const devtools = await page.context().newCDPSession(page);
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });

        async function captureScreen(screenName) {
          for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
            await waitForStableScreen(page);
            await page.screenshot({
              path: `${OUTPUT_DIRECTORY}/${deviceName}-${colorScheme}/${tourName}.${screenName}.${pageNumber}.png`,
            });
            if (!(await page.evaluate(scrollOnePage))) break;
          }
        }

        await runTour(app, captureScreen, { fontScale });
      });
    }
  }
}
