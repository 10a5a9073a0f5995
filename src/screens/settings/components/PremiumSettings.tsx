import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStackNavigation } from '../../../features/routes';
import { useServices } from '../../../services/ServicesContext';
import { useBook, useStores } from '../../../stores/stores';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { SectionLabel } from '../../../ui/components/SectionLabel';
import { SwitchRow } from '../../../ui/components/SwitchRow';

export function PremiumSettings(): ReactNode {
  const navigation = useStackNavigation();
  const { bookStore, premiumStore } = useStores();
  const { AdSlot } = useServices();
  const { isPremium, pendingRequest } = useStore(premiumStore);
  const adsConsent = useBook(book => book.settings.adsConsent);
  return (
    <>
      <SectionLabel title="Subscription" />
      <RowGroup>
        <ListRow
          icon="star-four-points-outline"
          title="Premium"
          detail={isPremium ? 'Active' : 'Insights, goals and the annual PDF'}
          onPress={() => navigation.navigate('Premium')}
        />
        <ListRow
          icon="restore"
          title="Restore purchases"
          detail={
            pendingRequest
              ? 'Asking the store…'
              : 'If you subscribed on another phone'
          }
          trailing={null}
          onPress={() => void premiumStore.restorePurchases()}
        />
        {AdSlot && !isPremium && (
          <SwitchRow
            title="Allow ads"
            detail="One banner on Home"
            on={adsConsent === true}
            onChange={isOn => void bookStore.setAdsConsent(isOn)}
          />
        )}
      </RowGroup>
    </>
  );
}
