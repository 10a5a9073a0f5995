import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../../stores/stores';
import { ListRow } from '../../../ui/components/ListRow';
import { RowGroup } from '../../../ui/components/RowGroup';
import { TextButton } from '../../../ui/components/TextButton';
import { useTheme } from '../../../ui/theme';

/** Replaces the product list while it is loading or after it failed to load. */
export function StoreStatus(): ReactNode {
  const { premiumStore } = useStores();
  const { colors } = useTheme();
  const failure = useStore(premiumStore, state => state.productsFailure);
  return (
    <RowGroup>
      {failure ? (
        <ListRow
          icon="store-off-outline"
          title={failure.title}
          detail={failure.message}
        />
      ) : (
        <ListRow
          leading={<ActivityIndicator aria-hidden color={colors.goldText} />}
          title="Asking the store for prices"
        />
      )}
      {failure && failure.kind !== 'storeUnavailable' && (
        <TextButton
          label="Try again"
          onPress={() => void premiumStore.loadProducts()}
        />
      )}
    </RowGroup>
  );
}
