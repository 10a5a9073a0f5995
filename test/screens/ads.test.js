import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { withSettings } from '../../src/core/book/changes';
import { createBilling, PREMIUM_ANSWER } from '../support/billing';
import { createDeferred } from '../support/deferred';
import { aBook, aShift } from '../support/records';
import { pressEach, renderApp, wait } from '../support/renderApp';

function createAdSlot(callbackName) {
  return function TestAdSlot(props) {
    const callback = props[callbackName];
    useEffect(() => callback?.(), [callback]);
    return null;
  };
}

function renderHome({
  adsConsent = true,
  shifts = [aShift()],
  ...services
} = {}) {
  return renderApp({
    book: withSettings(aBook({ shifts }), { adsConsent }),
    AdSlot: createAdSlot('onLoaded'),
    ...services,
  });
}

test('a loaded ad stays past the load timeout', async () => {
  await renderHome();
  await wait(5000);
  expect(screen.getByTestId('ad-slot')).toBeOnTheScreen();
});

test.each([
  ['loading fails', { AdSlot: createAdSlot('onFailed') }],
  ['loading times out', { AdSlot: createAdSlot() }],
  ['consent is missing', { adsConsent: null }],
  ['consent is refused', { adsConsent: false }],
  [
    'the user has premium',
    { billing: createBilling({ getEntitlement: async () => PREMIUM_ANSWER }) },
  ],
])('the ad space collapses when %s', async (_name, options) => {
  await renderHome(options);
  await wait(2000);
  expect(screen.queryByTestId('ad-space')).toBeNull();
});

test('the ad space collapses only after the current touch ends', async () => {
  await renderHome({ AdSlot: createAdSlot() });
  fireEvent(screen.getByText('Cash tips'), 'touchStart');
  await wait(10_000);
  expect(screen.getByTestId('ad-space')).toBeOnTheScreen();
  fireEvent(screen.getByText('Cash tips'), 'touchEnd');
  await wait(2000);
  expect(screen.queryByTestId('ad-space')).toBeNull();
});

test('no ad is mounted while a save is pending', async () => {
  const { repository } = await renderHome();
  jest.spyOn(repository, 'save').mockReturnValue(createDeferred().promise);
  await pressEach('Add shift', '5', 'Save');
  expect(
    screen.queryByTestId('ad-slot', { includeHiddenElements: true }),
  ).toBeNull();
});

test('consent is requested only after the first shift', async () => {
  await renderHome({ adsConsent: null, shifts: [] });
  expect(screen.queryByLabelText('Allow ads')).toBeNull();
  await pressEach('Add shift', '5', 'Save');
  expect(screen.getByLabelText('Allow ads')).toBeOnTheScreen();
});
