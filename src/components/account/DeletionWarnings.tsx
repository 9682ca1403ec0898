import type { ReactElement } from 'react';
import { showError } from '../../hooks/showError';
import { useServices } from '../../services/ServicesContext';
import { selectHasAlertToEnd } from '../../store/account/accountSelectors';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { selectIsTimerRunning } from '../../store/timer/timerSlice';
import { Banner } from '../common';

export function DeletionWarnings(): ReactElement {
  const { billing } = useServices();
  const hasAlertToEnd = useStoreSelector(selectHasAlertToEnd);
  const isTimerRunning = useStoreSelector(selectIsTimerRunning);
  const entitlement = useStoreSelector(selectEntitlement);
  // A lapsed subscription counts, because the store may still be retrying its payment.
  const mayHaveSubscription = entitlement?.plan !== 'pass' && entitlement?.expiresAt !== null;

  return (
    <>
      {hasAlertToEnd && (
        <Banner
          tone="warning"
          title="Your alert is still active"
          body="Your account is deleted when it ends. You stay signed in until then."
        />
      )}
      {isTimerRunning && (
        <Banner
          tone="warning"
          title="Your timer is still running"
          body="It won’t alert anyone once your account is gone."
        />
      )}
      {billing && mayHaveSubscription && (
        <Banner
          tone="neutral"
          icon="credit-card"
          title="This doesn’t cancel a subscription"
          body="If you have one, cancel it in your app store, or it will keep renewing."
          action={{
            label: 'Manage subscription',
            onPress: () => billing.manageSubscription().catch(showError),
          }}
        />
      )}
    </>
  );
}
