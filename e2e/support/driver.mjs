import { readFile } from 'node:fs/promises';

const escape = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Works the app as a user does, finding controls by their accessible names. */
export function createDriver(page) {
  const app = {
    page,
    /** Taps so far, digits aside. */
    taps: 0,

    /** A name may be followed by the control's value. The last match is the one in front. */
    control: name =>
      page
        .getByLabel(
          typeof name === 'string' ? new RegExp(`^${escape(name)}(,|$)`) : name,
        )
        .filter({ visible: true })
        .last(),
    text: text =>
      page
        .getByText(text, { exact: typeof text === 'string' })
        .filter({ visible: true }),
    id: testId => page.getByTestId(testId).filter({ visible: true }),

    async tap(...names) {
      for (const name of names) {
        await app.control(name).click();
        app.taps++;
      }
    },
    async keys(typed) {
      for (const key of typed)
        await app
          .control({ '.': 'Decimal point', '+': 'Plus' }[key] ?? key)
          .click();
    },
    async fill(fields) {
      for (const [name, text] of Object.entries(fields))
        await app.control(name).fill(text);
    },
    async pick(name, value) {
      await app.tap(name);
      await page.locator('dialog input').fill(value);
      await page
        .locator('dialog')
        .getByRole('button', { name: 'Confirm' })
        .click();
    },
    async download(name) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.tap(name),
      ]);
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
    async chooseFile(name, content, fileName = 'chosen.txt') {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        app.tap(name),
      ]);
      await chooser.setFiles({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },

    setSwitches: switches =>
      page.evaluate(patch => window.dev.switches.setState(patch), switches),
    setClock: time =>
      page.evaluate(
        local =>
          window.dev.switches.setState({
            clockOffsetMs: Date.parse(local) - Date.now(),
          }),
        time,
      ),

    /** Launches at a local time, by default a Thursday evening, with a backup's records already stored. */
    async launch({ backup, now = '2027-01-07T20:00', ...switches } = {}) {
      await page.goto('/');
      await app.setClock(now);
      await app.setSwitches(switches);
      if (backup)
        await page.evaluate(
          text => window.dev.storeBackup(text),
          JSON.stringify(backup),
        );
      await page.reload();
    },
  };
  return app;
}
