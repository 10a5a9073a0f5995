import { PLATFORMS } from '../device/fakes/phone';
import { launchOnboardedApp, logShift } from './releaseApp';

describe.each(PLATFORMS)('billing and ads in the release on %s', os => {
  it('says that the store is unavailable instead of offering Buy', async () => {
    const app = await launchOnboardedApp(os);
    await app.press('Settings', 'Premium');
    expect(app.screen.queryByText('The store is unavailable')).not.toBeNull();
    expect(app.screen.queryByLabelText('Buy')).toBeNull();
  });

  it('has no ad slot and never asks for ad consent', async () => {
    const app = await launchOnboardedApp(os);
    // The consent card is only due after the first shift.
    await logShift(app);
    expect(app.screen.queryByTestId('ad-slot')).toBeNull();
    expect(app.screen.queryByText('Allow ads')).toBeNull();
    await app.press('Settings');
    expect(app.screen.queryByText('Allow ads')).toBeNull();
  });
});
