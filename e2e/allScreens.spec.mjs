import AxeBuilder from '@axe-core/playwright';
import {
  findBrokenWords,
  findOverflowingText,
  findSmallTargets,
} from './support/layoutChecks.mjs';
import { expect, test } from './support/test.mjs';
import { EXTREME_TOURS, TOURS, waitForStableScreen } from './support/tours.mjs';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

for (const colorScheme of ['light', 'dark']) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`axe finds no violation: ${tourName}, ${colorScheme}`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await runTour(app, async screenName => {
        await waitForStableScreen(page);
        expect.soft(await findAxeViolations(page), screenName).toEqual([]);
      });
    });
  }
}

for (const fontScale of [1, 2]) {
  for (const [tourName, runTour] of Object.entries({
    empty: TOURS.empty,
    errors: TOURS.errors,
    ...EXTREME_TOURS,
  })) {
    test(`the layout fits 320 points: ${tourName}, font scale ${fontScale}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize({ width: 320, height: 568 });

      async function checkLayout(screenName) {
        await waitForStableScreen(page);
        for (const findProblems of [
          findSmallTargets,
          findOverflowingText,
          findBrokenWords,
        ])
          expect
            .soft(
              await page.evaluate(findProblems),
              `${screenName}: ${findProblems.name}`,
            )
            .toEqual([]);
      }

      await runTour(app, checkLayout, { fontScale });
    });
  }
}

test('the app requests nothing but its own bundle and fonts', async ({
  app,
  page,
  baseURL,
}) => {
  const requestedUrls = new Set();
  page.on('request', request => requestedUrls.add(request.url()));
  page.on('websocket', socket => requestedUrls.add(socket.url()));
  for (const runTour of [TOURS.shifts, TOURS.settings, TOURS.insights])
    await runTour(app, () => waitForStableScreen(page));
  expect(
    [...requestedUrls].filter(url => !url.startsWith(`${baseURL}/assets/`)),
  ).toEqual([`${baseURL}/`]);
});
