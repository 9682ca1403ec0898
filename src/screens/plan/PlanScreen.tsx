import type { ReactElement } from 'react';
import { Banner, LoadErrorView, SkeletonView, Screen } from '../../components/common';
import { PlanExpiryBanner } from '../../components/plan/PlanExpiryBanner';
import { PlanHero } from '../../components/plan/PlanHero';
import { PlanStoreView } from '../../components/plan/PlanStoreView';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useServices } from '../../services/ServicesContext';
import { selectEntitlement } from '../../store/entitlement/entitlementSlice';
import { refreshEntitlement } from '../../store/entitlement/entitlementThunks';
import { useStoreSelector } from '../../store/hooks';

export function PlanScreen(): ReactElement {
  const { billing } = useServices();
  const entitlement = useStoreSelector(selectEntitlement);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshEntitlement);

  if (entitlement === null) {
    return (
      <Screen title="Plan">
        {errorMessage === null ? (
          <SkeletonView label="Loading your plan" />
        ) : (
          <LoadErrorView title="Your plan didn’t load" body={errorMessage} onRetry={retryRefresh} />
        )}
      </Screen>
    );
  }
  if (billing === null) {
    return (
      <Screen title="Plan">
        <PlanHero entitlement={entitlement} />
        <PlanExpiryBanner entitlement={entitlement} />
        <Banner
          tone="neutral"
          icon="storefront"
          title="Plans can’t be bought in the app yet"
          body="To change your plan, ask whoever provides Holdfast for you. Email alerts are always free."
        />
      </Screen>
    );
  }
  return <PlanStoreView billing={billing} entitlement={entitlement} />;
}
