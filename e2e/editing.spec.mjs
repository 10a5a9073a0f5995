import { backupWith, shiftOn } from './support/backups.mjs';
import { expect, test } from './support/test.mjs';

test.beforeEach(({ app }) =>
  app.launch({ backup: backupWith([shiftOn('2027-01-05')]) }),
);

async function killWithDraft({ page }, text) {
  await expect
    .poll(() => page.evaluate(() => window.dev.storage.getItem('draft')))
    .toContain(text);
  await page.reload();
}

test('acceptance 4: Move to date moves the amount on the calendar', async ({
  app,
}) => {
  await app.tap('Calendar', 'Tuesday, January 5');
  await app.id('shift-row').click();
  await app.pick('Move to date', '2027-01-06');
  await expect(app.text('Moved to Wed, Jan 6')).toBeVisible();
  await app.tap('Close');
  await expect(app.id('day-2027-01-06')).toContainText('$167');
  await expect(app.id('day-2027-01-05')).toHaveText('5');
});

test('a new shift survives a killed process, and never returns once saved', async ({
  app,
  page,
}) => {
  await app.tap('Calendar', 'Saturday, January 2', 'Add shift on this day');
  await app.keys('83');
  await killWithDraft(app, '"83"');
  await expect(app.text('Unsaved shift for Sat, Jan 2')).toBeVisible();
  await expect(app.control('Cash tips')).toHaveValue('83');
  await expect(page.locator('input:focus')).toHaveCount(0);
  await app.tap('Save');
  await expect(app.text('Shift saved')).toBeVisible();
  await page.reload();
  await app.tap('Month');
  await expect(app.id('total-shifts')).toHaveText('2');
});

test('an edit survives a killed process, and closing it can be undone', async ({
  app,
}) => {
  await app.id('shift-row').click();
  await app.keys('50');
  await killWithDraft(app, '"50"');
  await expect(app.text('Unsaved edit of Tue, Jan 5')).toBeVisible();
  await app.tap('Close');
  await expect(app.id('total-net')).toHaveText('$167.00');
  await app.tap('Undo', 'Save');
  await expect(app.id('total-net')).toHaveText('$177.00');
});

test('Delete asks first and can be undone', async ({ app }) => {
  await app.id('shift-row').click();
  await app.tap('Delete');
  await expect(app.text('Delete this shift?')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('No shifts yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.id('total-net')).toHaveText('$167.00');
});

test('no toast covers a control, on a small phone either', async ({
  app,
  page,
}) => {
  const coveredControls = () =>
    page.getByRole('status').evaluate(toast => {
      const { left, right, top, bottom } = toast.getBoundingClientRect();
      const points = [left + 1, (left + right) / 2, right - 1].flatMap(x =>
        [top + 1, bottom - 1].map(y => [x, y]),
      );
      const below = points.flatMap(point =>
        document.elementsFromPoint(...point),
      );
      return below.filter(
        element =>
          element.matches(
            'button, input, textarea, [role=radio], [role=tab]',
          ) && !toast.contains(element),
      ).length;
    });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.id('shift-row').click();
  await app.pick('Move to date', '2027-01-06');
  await expect.poll(coveredControls).toBe(0);
  await app.tap('Save');
  await expect(app.text('Shift saved')).toBeVisible();
  await expect.poll(coveredControls).toBe(0);
});
