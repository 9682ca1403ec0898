import { StackActions, useNavigation } from '@react-navigation/native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { useAction } from '../../hooks/useAction';
import type { BillingService, ProductId } from '../../services/billing/BillingService';
import {
  purchasePlan,
  restorePlan,
  type PurchaseOutcome,
} from '../../store/entitlement/purchaseThunks';
import { useStoreDispatch } from '../../store/hooks';

/** A queued purchase has a banner instead, which stays until the server confirms it. */
const TOASTS_BY_OUTCOME: Record<Exclude<PurchaseOutcome, 'queued'>, ToastShowParams> = {
  activated: {
    type: 'success',
    text1: 'Your plan is active',
    text2: 'Alerts can now go by text and call too.',
  },
  expired: {
    type: 'info',
    text1: 'That plan has already ended',
    text2: 'Choose a new one for texts and calls.',
  },
  cancelled: { type: 'info', text1: 'Purchase cancelled', text2: 'You haven’t been charged.' },
  purchaseFailed: {
    type: 'error',
    text1: 'The purchase didn’t go through',
    text2: 'Try again. If you were charged, press Restore.',
  },
  restoreFailed: { type: 'error', text1: 'The store can’t be reached', text2: 'Try again later.' },
  nothingToRestore: {
    type: 'info',
    text1: 'Nothing to restore',
    text2: 'This store account has no Holdfast purchases.',
  },
};

interface BillingActions {
  purchaseProduct: (productId: ProductId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  manageSubscription: () => Promise<void>;
  isPurchasing: boolean;
  isRestoring: boolean;
}

/** Each action shows its outcome. One that activates a plan returns to Home. */
export function useBillingActions(billing: BillingService): BillingActions {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();

  function showOutcome(outcome: PurchaseOutcome): void {
    if (outcome !== 'queued') {
      Toast.show(TOASTS_BY_OUTCOME[outcome]);
    }
    // An alert may have opened above this screen, and must stay.
    if (outcome === 'activated' && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  }

  const purchase = useAction((id: ProductId) =>
    dispatch(purchasePlan(billing, id)).then(showOutcome),
  );
  const restoration = useAction(() => dispatch(restorePlan(billing)).then(showOutcome));
  const management = useAction(() => billing.manageSubscription());

  return {
    purchaseProduct: purchase.runAction,
    restorePurchases: restoration.runAction,
    manageSubscription: management.runAction,
    isPurchasing: purchase.isRunning,
    isRestoring: restoration.isRunning,
  };
}
