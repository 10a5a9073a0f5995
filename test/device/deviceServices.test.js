import { createPhone, PLATFORMS } from './fakes/phone';

describe.each(PLATFORMS)('the device services on %s', os => {
  let phone;
  let services;

  beforeEach(() => {
    phone = createPhone(os);
    phone.launch();
    services =
      require('../../src/device/deviceServices').createDeviceServices();
  });

  it('has no billing and no ads', () => {
    expect(services).toMatchObject({ billing: null, AdSlot: null });
  });

  it('loads the three text fonts under their family names', async () => {
    await services.loadFonts();
    expect(phone.fonts).toEqual({
      'Inter-Medium': expect.any(Number),
      'Inter-Bold': expect.any(Number),
      'SourceSerif4-Bold': expect.any(Number),
    });
  });

  it('follows a change of the system text size', () => {
    const { act, renderHook } = require('@testing-library/react-native/pure');
    const { Dimensions } = require('react-native');
    const { result, unmount } = renderHook(services.useFontScale);
    const window = { ...Dimensions.get('window'), fontScale: 1.35 };
    act(() => Dimensions.set({ window }));
    expect(result.current).toBe(1.35);
    unmount();
  });
});
