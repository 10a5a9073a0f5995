import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Product } from '../../../core/billing/billing';
import { useStores } from '../../../stores/stores';
import { Button } from '../../../ui/components/Button';

/** `product` is undefined when there is nothing to buy. */
export function PurchaseButtons({
  product,
}: {
  product: Product | undefined;
}): ReactNode {
  const { premiumStore } = useStores();
  const pendingAction = useStore(
    premiumStore,
    state => state.pendingRequest?.action,
  );
  if (pendingAction) {
    return (
      <>
        <Button
          busy
          label={pendingAction === 'purchase' ? 'Buying…' : 'Restoring…'}
        />
        <Button kind="plain" label="Cancel" onPress={premiumStore.cancelWait} />
      </>
    );
  }
  return (
    <>
      {product && (
        <Button
          label="Buy"
          onPress={() => void premiumStore.purchaseProduct(product.id)}
        />
      )}
      <Button
        kind="plain"
        label="Restore purchases"
        onPress={() => void premiumStore.restorePurchases()}
      />
    </>
  );
}
