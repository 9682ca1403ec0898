import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProductId } from '../../services/billing/BillingService';
import { spacing } from '../../theme';
import { getAnnualSavingPercent, type ProductAvailability } from '../../utils/plans';
import { Banner, Footnote, SkeletonView } from '../common';
import { ProductCard } from './ProductCard';
import type { ProductQuery } from './useProducts';

interface ProductListProps {
  query: ProductQuery;
  selectedId: ProductId | undefined;
  getAvailability: (productId: ProductId) => ProductAvailability;
  onSelect: (productId: ProductId) => void;
}

export function ProductList({
  query: { status, products, reloadProducts },
  selectedId,
  getAvailability,
  onSelect,
}: ProductListProps): ReactElement {
  if (status === 'loading') {
    return <SkeletonView label="Loading the plans" />;
  }
  if (status === 'failed') {
    return (
      <Banner
        isAnnounced
        tone="neutral"
        icon="cloud-off"
        title="The plans didn’t load"
        body="The store can’t be reached. Your current plan isn’t affected."
        action={{ label: 'Retry', icon: 'refresh', onPress: reloadProducts }}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plans" style={styles.list}>
        {products.map(product => (
          <ProductCard
            key={product.id}
            product={product}
            availability={getAvailability(product.id)}
            savingPercent={product.id === 'annual' ? getAnnualSavingPercent(products) : 0}
            isSelected={product.id === selectedId}
            onSelect={() => onSelect(product.id)}
          />
        ))}
      </View>
      <Footnote text="A subscription renews until you cancel it in your app store. Email alerts are always free." />
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
