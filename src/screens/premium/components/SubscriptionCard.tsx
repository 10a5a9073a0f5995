import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { localDay, type Day } from '../../../core/dates/day';
import { formatDay } from '../../../core/dates/formatDay';
import { useBook, useStores, useToday } from '../../../stores/stores';
import { Hint } from '../../../ui/components/Hint';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';

function describeExpiry(expiresAt: string | null, today: Day): string {
  if (expiresAt === null) return 'Active';
  const expiryDay = localDay(Date.parse(expiresAt));
  const date = formatDay(expiryDay, 'full');
  return expiryDay < today
    ? `Was due ${date}. Connect to the store to keep it.`
    : `Renews or ends ${date}`;
}

export function SubscriptionCard(): ReactNode {
  const entitlement = useBook(book => book.entitlement);
  const products = useStore(useStores().premiumStore, state => state.products);
  const product = products?.find(({ id }) => id === entitlement?.productId);
  const today = useToday();
  return (
    <>
      <RowGroup>
        <ListRow
          icon="check-decagram"
          title={product ? `${product.title} plan` : 'Your plan'}
          detail={describeExpiry(entitlement?.expiresAt ?? null, today)}
        />
      </RowGroup>
      <Hint text="Change or cancel it in your store account. Your shifts and goals stay either way." />
    </>
  );
}
