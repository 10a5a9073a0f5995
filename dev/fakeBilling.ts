import moment from 'moment';
import type { StoreApi } from 'zustand';
import type {
  Billing,
  Product,
  StoreAnswer,
} from '../src/core/billing/billing';
import type { Clock } from '../src/core/dates/clock';
import { Failure } from '../src/core/errors/failure';
import type { Switches } from './switches';

const YEARLY_PRODUCT: Product = {
  id: 'premium.yearly',
  title: 'Yearly',
  price: '$19.99',
  period: 'year',
};
export const MONTHLY_PRODUCT: Product = {
  id: 'premium.monthly',
  title: 'Monthly',
  price: '$2.99',
  period: 'month',
};
const PRODUCTS = [YEARLY_PRODUCT, MONTHLY_PRODUCT];

const NORMAL_LATENCY_MS = 150;
const SLOW_LATENCY_MS = 5000;

export function createSubscription(
  product: Product,
  clock: Clock,
): Switches['subscription'] {
  return {
    productId: product.id,
    expiresAt: moment(clock.now()).add(1, product.period).toISOString(),
  };
}

/** A store whose latency, failures and subscription are controlled by `switches`. */
export function createFakeBilling(
  switches: StoreApi<Switches>,
  clock: Clock,
): Billing {
  async function simulateRequest(): Promise<void> {
    const { storeMode } = switches.getState();
    const latencyMs =
      storeMode === 'slow' ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS;
    await new Promise(resolve => setTimeout(resolve, latencyMs));
    if (storeMode === 'unreachable') throw new Failure('storeUnreachable');
    if (storeMode === 'refusing') throw new Failure('storeRefused');
  }

  function buildAnswer(): StoreAnswer {
    const { subscription } = switches.getState();
    const isActive =
      subscription &&
      Date.parse(subscription.expiresAt) > clock.now().getTime();
    return isActive
      ? { premium: true, ...subscription }
      : { premium: false, productId: null, expiresAt: null };
  }

  async function getEntitlement(): Promise<StoreAnswer> {
    await simulateRequest();
    return buildAnswer();
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateRequest();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new Failure('storeRefused');
      switches.setState({ subscription: createSubscription(product, clock) });
      return buildAnswer();
    },
  };
}
