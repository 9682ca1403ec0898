import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entitlement } from '../../api/types';
import { useIsTallWindow } from '../../hooks/useIsTallWindow';
import { useNow } from '../../hooks/useNow';
import type { BillingService, ProductId } from '../../services/billing/BillingService';
import { selectUnsentReceipt } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { getProductAvailability, type ProductAvailability } from '../../utils/plans';
import { Button, Screen } from '../common';
import { PlanExpiryBanner } from './PlanExpiryBanner';
import { PlanHero } from './PlanHero';
import { ProductList } from './ProductList';
import { PurchaseButton } from './PurchaseButton';
import { QueuedPurchaseBanner } from './QueuedPurchaseBanner';
import { useBillingActions } from './useBillingActions';
import { useProducts } from './useProducts';

interface PlanStoreViewProps {
  billing: BillingService;
  entitlement: Entitlement;
}

export function PlanStoreView({ billing, entitlement }: PlanStoreViewProps): ReactElement {
  const nowMs = useNow(60_000);
  const isTallWindow = useIsTallWindow();
  const productQuery = useProducts(billing);
  const { purchaseProduct, restorePurchases, manageSubscription, isPurchasing, isRestoring } =
    useBillingActions(billing);
  const hasUnsentReceipt = useStoreSelector(selectUnsentReceipt) !== null;
  const [preferredId, setPreferredId] = useState<ProductId>(
    entitlement.plan === 'pass' ? 'pass' : 'annual',
  );

  function getAvailability(productId: ProductId): ProductAvailability {
    return getProductAvailability(productId, entitlement, nowMs);
  }

  const isPurchaseQueued = hasUnsentReceipt && !isPurchasing && !isRestoring;
  const availableIds = productQuery.products
    .map(product => product.id)
    .filter(id => getAvailability(id) === 'available');
  const selectedId = availableIds.includes(preferredId) ? preferredId : availableIds[0];

  const purchaseButton = selectedId && !isPurchaseQueued && (
    <PurchaseButton
      productId={selectedId}
      entitlement={entitlement}
      isLoading={isPurchasing}
      isDisabled={isRestoring}
      onPurchase={() => purchaseProduct(selectedId)}
    />
  );
  const links = (
    <View style={styles.links}>
      <Button
        label="Restore"
        variant="link"
        isLoading={isRestoring}
        isDisabled={isPurchasing}
        onPress={restorePurchases}
      />
      <Button label="Manage subscription" variant="link" onPress={manageSubscription} />
    </View>
  );

  const footer = isTallWindow ? (
    <>
      {purchaseButton}
      {links}
    </>
  ) : (
    purchaseButton
  );

  return (
    <Screen title="Plan" footer={footer}>
      {isPurchaseQueued && <QueuedPurchaseBanner />}
      <PlanHero entitlement={entitlement} />
      <PlanExpiryBanner entitlement={entitlement} />
      {!isPurchaseQueued && (
        <ProductList
          query={productQuery}
          selectedId={selectedId}
          getAvailability={getAvailability}
          onSelect={setPreferredId}
        />
      )}
      {!isTallWindow && links}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
});
