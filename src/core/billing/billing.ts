export interface Entitlement {
  premium: boolean;
  productId: string | null;
  expiresAt: string | null;
  lastCheckedAt: string;
}

export type StoreAnswer = Omit<Entitlement, 'lastCheckedAt'>;

export interface Product {
  id: string;
  title: string;
  /** As the store formats it, currency included. */
  price: string;
  period: 'month' | 'year';
}

/** An app store's billing. Calls reject with a `storeUnreachable` or `storeRefused` failure. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user backs out of the store's own sheet. */
  purchase(productId: string): Promise<StoreAnswer | null>;
  restore(): Promise<StoreAnswer>;
  getEntitlement(): Promise<StoreAnswer>;
}
