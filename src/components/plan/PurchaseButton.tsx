import type { ReactElement } from 'react';
import type { Entitlement } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useNow } from '../../hooks/useNow';
import type { ProductId } from '../../services/billing/BillingService';
import { PLAN_LABELS } from '../../utils/labels';
import { describeReplacement } from '../../utils/plans';
import { Banner, Button } from '../common';

interface PurchaseButtonProps {
  productId: ProductId;
  entitlement: Entitlement;
  isLoading: boolean;
  isDisabled: boolean;
  onPurchase: () => Promise<void>;
}

/** Asks first if a paid plan is running, because the purchase replaces it. */
export function PurchaseButton({
  productId,
  entitlement,
  onPurchase,
  ...buttonProps
}: PurchaseButtonProps): ReactElement {
  const nowMs = useNow(60_000);
  const hasPass = entitlement.plan === 'pass';
  const { requestConfirmation, confirmationSheet } = useConfirmation({
    title: hasPass ? 'Replace your pass?' : 'Replace your plan?',
    body: describeReplacement(productId, entitlement, nowMs),
    children: productId === 'pass' && !hasPass && (
      <Banner
        tone="warning"
        icon="credit-card"
        title="A pass doesn’t cancel your subscription"
        body="Cancel it in your app store, or it will keep renewing."
      />
    ),
    confirmLabel: 'Continue to payment',
    onConfirm: onPurchase,
  });

  return (
    <>
      <Button
        label={`Continue with ${PLAN_LABELS[productId]}`}
        onPress={entitlement.active ? requestConfirmation : onPurchase}
        {...buttonProps}
      />
      {confirmationSheet}
    </>
  );
}
