export const EXPIRES_AT = '2027-02-01T12:00:00.000Z';
export const PREMIUM_ANSWER = {
  premium: true,
  productId: 'monthly',
  expiresAt: EXPIRES_AT,
};
export const FREE_ANSWER = { premium: false, productId: null, expiresAt: null };

export function createBilling(overrides) {
  return {
    getProducts: async () => [
      { id: 'monthly', title: 'Monthly', price: '$2.99', period: 'month' },
    ],
    purchase: async () => PREMIUM_ANSWER,
    restore: async () => FREE_ANSWER,
    getEntitlement: async () => FREE_ANSWER,
    ...overrides,
  };
}
