import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../../core/billing/billing';
import { AppText } from '../../../ui/components/AppText';
import { Hint } from '../../../ui/components/Hint';
import { Icon } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { layout } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';

interface Props {
  products: readonly Product[];
  selectedProduct: Product;
  onSelect(productId: string): void;
}

export function ProductChoice({
  products,
  selectedProduct,
  onSelect,
}: Props): ReactNode {
  const { fill, stroke } = useTheme();
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={layout.wrap}>
        {products.map(product => {
          const isSelected = product === selectedProduct;
          return (
            <Touchable
              key={product.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${product.title}, ${product.price} a ${product.period}`}
              onPress={() => onSelect(product.id)}
              style={[
                styles.product,
                fill.card,
                isSelected ? stroke.gold : stroke.line,
              ]}
            >
              <View style={layout.spread}>
                <AppText variant="caption" color="soft">
                  {product.title}
                </AppText>
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color="goldText"
                  size={18}
                />
              </View>
              <AppText variant="figure">{product.price}</AppText>
            </Touchable>
          );
        })}
      </View>
      <Hint
        text={`Renews at ${selectedProduct.price} every ${selectedProduct.period} until you cancel it in your store account.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  product: {
    flexGrow: 1,
    minWidth: '45%',
    padding: space.sm,
    borderWidth: 2,
    borderRadius: radius.md,
  },
});
