import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStackNavigation } from '../../features/routes';
import { useStores } from '../../stores/stores';
import { AppText } from '../../ui/components/AppText';
import { Hint } from '../../ui/components/Hint';
import type { IconName } from '../../ui/components/Icon';
import { IconButton } from '../../ui/components/IconButton';
import { ListRow } from '../../ui/components/ListRow';
import { Page } from '../../ui/components/Page';
import { RowGroup } from '../../ui/components/RowGroup';
import { useViewport } from '../../ui/theme';
import { SHORT_SCREEN_HEIGHT, space } from '../../ui/tokens';
import { ProductChoice } from './components/ProductChoice';
import { PurchaseButtons } from './components/PurchaseButtons';
import { StoreStatus } from './components/StoreStatus';
import { SubscriptionCard } from './components/SubscriptionCard';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'chart-bar',
    title: 'Comparisons',
    detail: 'By weekday, shift type and job',
  },
  {
    icon: 'trending-up',
    title: 'Month-end projection',
    detail: 'See where this month is heading',
  },
  { icon: 'flag-outline', title: 'Goals', detail: 'Weekly, monthly or yearly' },
  {
    icon: 'file-document-outline',
    title: 'Annual summary PDF',
    detail: 'The whole year on paper',
  },
  {
    icon: 'eye-off-outline',
    title: 'No ads',
    detail: 'Home without the banner',
  },
];

export function PremiumScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { premiumStore } = useStores();
  const { isPremium, products } = useStore(premiumStore);
  // On a short screen the benefits would push the price out of view while Buy stays visible.
  const showsPlanFirst = useViewport().height < SHORT_SCREEN_HEIGHT;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProduct =
    products?.find(product => product.id === selectedId) ?? products?.[0];

  useEffect(() => {
    void premiumStore.loadProducts();
  }, [premiumStore]);

  function renderPlan(): ReactNode {
    if (isPremium) return <SubscriptionCard />;
    if (!products || !selectedProduct) return <StoreStatus />;
    return (
      <ProductChoice
        products={products}
        selectedProduct={selectedProduct}
        onSelect={setSelectedId}
      />
    );
  }

  return (
    <Page
      hero={
        <View style={styles.hero}>
          <IconButton
            icon="close"
            label="Close"
            color="heroText"
            onPress={() => navigation.goBack()}
            style={styles.closeButton}
          />
          <AppText variant="eyebrow" color="heroGold">
            Apronbook Premium
          </AppText>
          <AppText role="heading" variant="title" color="heroText">
            {isPremium
              ? 'You have Premium.'
              : 'Find the shifts worth picking up.'}
          </AppText>
        </View>
      }
      footer={
        <PurchaseButtons product={isPremium ? undefined : selectedProduct} />
      }
    >
      {showsPlanFirst && renderPlan()}
      <RowGroup>
        {BENEFITS.map(benefit => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
      {!showsPlanFirst && renderPlan()}
      <Hint text="Recording, totals and exporting are always free." />
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs },
  closeButton: { alignSelf: 'flex-start', marginLeft: -space.sm },
});
