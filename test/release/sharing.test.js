import { PLATFORMS } from '../device/fakes/phone';
import { launchOnboardedApp, logShift, SHIFT_NOTE } from './releaseApp';

describe.each(PLATFORMS)('sharing in the release on %s', os => {
  let app;

  beforeEach(async () => {
    app = await launchOnboardedApp(os);
    await logShift(app);
    await app.press('Settings');
  });

  it('delivers the CSV file', async () => {
    await app.press('Backup & Export', 'Export CSV');
    expect(app.phone.user.received).toMatchObject([
      {
        name: 'apronbook-shifts-2027-01-07.csv',
        text: expect.stringContaining(`,172.00,${SHIFT_NOTE}\r\n`),
      },
    ]);
  });

  it('delivers the backup file', async () => {
    await app.press('Backup & Export', 'Export backup');
    const [backup] = app.phone.user.received;
    expect(backup.name).toBe('apronbook-backup-2027-01-07.json');
    expect(JSON.parse(backup.text).shifts).toMatchObject([
      { note: SHIFT_NOTE },
    ]);
  });

  it('delivers the tip report', async () => {
    await app.press('Paychecks', 'Share tip report');
    expect(app.phone.user.received).toMatchObject([
      { text: expect.stringContaining('Tips kept: $100.00') },
    ]);
  });

  it('reports a disk that fills during an export and leaves no partial file', async () => {
    app.phone.disk.setFreeBytes(50);
    await app.press('Backup & Export', 'Export backup');
    expect(app.screen.queryByText('Storage is full')).not.toBeNull();
    expect([...app.phone.disk.files.keys()]).toEqual([]);
    expect(app.phone.user.received).toEqual([]);
  });
});
