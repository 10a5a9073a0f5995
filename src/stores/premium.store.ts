import { createStore, type StoreApi } from 'zustand';
import type {
  Billing,
  Entitlement,
  Product,
  StoreAnswer,
} from '../core/billing/billing';
import { isEntitled } from '../core/billing/entitlement';
import { Failure, toFailure } from '../core/errors/failure';
import { joinParts } from '../core/text/text';
import type { Services } from '../services/services';
import { showBackgroundToast } from './backgroundToast';
import type { BookStore } from './book.store';
import type { ViewStore } from './view.store';

export type BillingAction = 'purchase' | 'restore';

export interface PremiumState {
  isPremium: boolean;
  /** Null until the store has answered. */
  products: readonly Product[] | null;
  productsFailure: Failure | null;
  /** The request that the UI is waiting for. */
  pendingRequest: { action: BillingAction } | null;
}

/** No action rejects. Failures are shown as toasts or stored in `productsFailure`. */
export interface PremiumStore extends StoreApi<PremiumState> {
  /** Re-evaluates the cached entitlement against the clock. */
  checkExpiry(): void;
  refreshEntitlement(): Promise<void>;
  loadProducts(): Promise<void>;
  purchaseProduct(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  /** Stops waiting. The store's answer is still applied when it arrives. */
  cancelWait(): void;
}

export function createPremiumStore(
  { billing, clock }: Services,
  bookStore: BookStore,
  viewStore: ViewStore,
): PremiumStore {
  const store = createStore<PremiumState>(() => ({
    isPremium: false,
    products: null,
    productsFailure: null,
    pendingRequest: null,
  }));
  let hasReportedRefreshFailure = false;

  function getCachedEntitlement(): Entitlement | null {
    return bookStore.getState().book.entitlement;
  }

  function checkExpiry(): void {
    const isPremium =
      billing !== null &&
      isEntitled(getCachedEntitlement(), clock.now().getTime());
    store.setState({ isPremium });
  }

  function cacheAnswer(answer: StoreAnswer): void {
    // An unchanged "not premium" would cost a free user one write on every resume.
    if (!answer.premium && !getCachedEntitlement()?.premium) return;
    const entitlement = { ...answer, lastCheckedAt: clock.now().toISOString() };
    void bookStore.update(book => ({ ...book, entitlement }));
  }

  function reportFailure(error: unknown): void {
    const { title, message } = toFailure(error, 'storeUnreachable');
    const premiumNote =
      store.getState().isPremium && 'Premium stays on for now.';
    showBackgroundToast(viewStore, {
      title,
      message: joinParts([premiumNote, message], ' '),
      failed: true,
    });
  }

  async function sendRequest(
    action: BillingAction,
    callStore: (client: Billing) => Promise<StoreAnswer | null>,
  ): Promise<void> {
    if (store.getState().pendingRequest) return;
    const request = { action };
    store.setState({ pendingRequest: request });
    try {
      if (!billing) throw new Failure('storeUnavailable');
      const answer = await callStore(billing);
      if (!answer) return;
      cacheAnswer(answer);
      showBackgroundToast(viewStore, {
        title: answer.premium
          ? 'Premium is on'
          : 'No active subscription was found',
        failed: !answer.premium,
      });
    } catch (error) {
      if (store.getState().pendingRequest === request) reportFailure(error);
    } finally {
      if (store.getState().pendingRequest === request)
        store.setState({ pendingRequest: null });
    }
  }

  bookStore.subscribe(({ book }, previous) => {
    if (book.entitlement !== previous.book.entitlement) checkExpiry();
  });

  return {
    ...store,
    checkExpiry,

    async refreshEntitlement() {
      checkExpiry();
      if (!billing || bookStore.getState().phase !== 'ready') return;
      const entitlementBefore = getCachedEntitlement();
      try {
        const answer = await billing.getEntitlement();
        // A purchase that completed in the meantime is newer than this answer.
        if (getCachedEntitlement() === entitlementBefore) cacheAnswer(answer);
        hasReportedRefreshFailure = false;
      } catch (error) {
        if (entitlementBefore?.premium && !hasReportedRefreshFailure)
          reportFailure(error);
        hasReportedRefreshFailure = true;
      }
    },

    async loadProducts() {
      store.setState({ productsFailure: null });
      try {
        const products = await billing?.getProducts();
        if (!products?.length) throw new Failure('storeUnavailable');
        store.setState({ products });
      } catch (error) {
        store.setState({
          productsFailure: toFailure(error, 'storeUnreachable'),
        });
      }
    },

    purchaseProduct: productId =>
      sendRequest('purchase', client => client.purchase(productId)),
    restorePurchases: () => sendRequest('restore', client => client.restore()),
    cancelWait: () => store.setState({ pendingRequest: null }),
  };
}
