import { DAY_MS } from '../../src/core/dates/clock';
import { Failure } from '../../src/core/errors/failure';
import {
  createBilling,
  EXPIRES_AT,
  FREE_ANSWER,
  PREMIUM_ANSWER,
} from '../support/billing';
import { createDeferred } from '../support/deferred';
import { createTestClock } from '../support/memoryDevices';
import { aBook } from '../support/records';
import { openStores } from '../support/testServices';

const GRACE_END = Date.parse(EXPIRES_AT) + 3 * DAY_MS;
const premiumBook = aBook({ entitlement: PREMIUM_ANSWER });

describe.each(['storeUnreachable', 'storeRefused'])(
  'after a %s failure',
  kind => {
    test.each([
      [-1, true],
      [0, false],
    ])(
      '%d ms from expiresAt plus 3 days, isPremium is %s',
      async (offsetMs, expected) => {
        const { premiumStore } = await openStores({
          book: premiumBook,
          clock: createTestClock(GRACE_END + offsetMs),
          billing: createBilling({
            getEntitlement: () => Promise.reject(new Failure(kind)),
          }),
        });
        await premiumStore.refreshEntitlement();
        expect(premiumStore.getState().isPremium).toBe(expected);
      },
    );
  },
);

test('a "not premium" answer takes effect immediately', async () => {
  const { premiumStore } = await openStores({
    book: premiumBook,
    billing: createBilling(),
  });
  await premiumStore.refreshEntitlement();
  expect(premiumStore.getState().isPremium).toBe(false);
});

test('without billing a cached entitlement grants nothing', async () => {
  const { premiumStore } = await openStores({
    book: premiumBook,
    billing: null,
  });
  await premiumStore.refreshEntitlement();
  expect(premiumStore.getState().isPremium).toBe(false);
});

test('a slow refresh does not overwrite a newer purchase', async () => {
  const refresh = createDeferred();
  const { premiumStore } = await openStores({
    billing: createBilling({ getEntitlement: () => refresh.promise }),
  });
  const refreshing = premiumStore.refreshEntitlement();
  await premiumStore.purchaseProduct('monthly');
  refresh.resolve(FREE_ANSWER);
  await refreshing;
  expect(premiumStore.getState().isPremium).toBe(true);
});
