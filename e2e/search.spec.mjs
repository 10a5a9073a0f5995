import { backupWith, fourYears, shiftOn } from './support/backups.mjs';
import { scrollUntilVisible } from './support/scrolling.mjs';
import { expect, test } from './support/test.mjs';

test.beforeEach(async ({ app, page }) => {
  await app.launch({
    backup: backupWith([
      shiftOn('2025-06-01', { note: 'Fête on the patio' }),
      shiftOn('2026-06-01', { note: 'FETE again' }),
      shiftOn('2027-01-05'),
    ]),
  });
  await app.tap('Search');
  await page.keyboard.type('fete');
});

test('Search shows the count and total of the matches', async ({ app }) => {
  await expect(app.text('2 shifts')).toBeVisible();
  await expect(app.text('$334.00')).toBeVisible();
});

test('editing a result updates the results', async ({ app }) => {
  await app.tap('Sun, Jun 1', 'Cash tips');
  await app.keys('140');
  await app.tap('Save');
  await expect(app.text('$434.00')).toBeVisible();
});

test('scrolling reaches the oldest of 560 results', async ({ app, page }) => {
  await app.launch({ backup: fourYears });
  await app.tap('Search');
  await page.keyboard.type('bistro');
  await app.id('shift-row').first().hover();
  await scrollUntilVisible(page, app.text(/Jan \d+, 2023/).first(), 3000);
});
